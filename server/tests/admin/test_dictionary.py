from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from sqlmodel import select, update

from quebao.admin.models import DictionaryUpload, DictionaryUploadChunk
from quebao.admin.services import uploads
from quebao.dictionary.archive import MAX_PACKED_BYTES, MAX_UNPACKED_BYTES
from quebao.middleware import MAX_BODY_BYTES
from tests.admin.pages import open_page
from tests.dictionary.workbooks import IDIOMS_FILE_NAME, build_main_row, write_workbook
from tests.processes import start_worker, wait_until

PAGE_PATH = "/admin/dictionary"


@pytest.fixture
def workbook_content(tmp_path):
    return write_workbook(tmp_path / "workbook.xlsx", [build_main_row()]).read_bytes()


def submit_upload(console, content, file_name=IDIOMS_FILE_NAME):
    page = open_page(console, PAGE_PATH)
    return page.submit_form(PAGE_PATH, files={"file": (file_name, content)})


def test_uploaded_workbook_loads_through_a_worker(console, settings, workbook_content, monkeypatch):
    monkeypatch.setattr(uploads, "CHUNK_BYTES", 1000)
    submit_upload(console, workbook_content)

    with start_worker(settings):
        wait_until(lambda: "added1" in open_page(console, PAGE_PATH).text)

    assert console.get("/idioms/未雨綢繆").json()["dictionaryVersion"] == "2020_20260101"


def test_invalid_file_shows_the_reason(console, resources):
    submit_upload(console, b"plain text", "notes.xlsx")

    uploads.load_pending_uploads(resources)

    assert "notes.xlsx: not a readable" in open_page(console, PAGE_PATH).text


def test_finished_uploads_keep_no_content(console, resources, session, workbook_content):
    submit_upload(console, b"plain text")
    submit_upload(console, workbook_content)

    uploads.load_pending_uploads(resources)

    assert session.exec(select(DictionaryUploadChunk)).all() == []


def test_upload_may_exceed_the_general_body_limit(console):
    assert "File received" in submit_upload(console, bytes(MAX_BODY_BYTES + 1)).text


@pytest.mark.parametrize("excess_byte_count", [1, MAX_BODY_BYTES + 1])
def test_file_over_the_packed_limit_is_refused(console, excess_byte_count):
    page = submit_upload(console, bytes(MAX_PACKED_BYTES + excess_byte_count))

    assert page.status_code == 413
    assert "can be at most 64 MiB" in page.text


def test_file_over_the_unpacked_limit_is_refused(console, resources):
    content = BytesIO()
    with ZipFile(content, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr(IDIOMS_FILE_NAME, bytes(MAX_UNPACKED_BYTES + 1))
    submit_upload(console, content.getvalue(), "release.zip")

    uploads.load_pending_uploads(resources)

    assert "release.zip: unpacked size" in open_page(console, PAGE_PATH).text


def test_empty_file_is_refused(console):
    assert "Choose a file that is not empty" in submit_upload(console, b"").text


@pytest.mark.parametrize("file_name", ["../escape.xlsx", "..", "成" * 300 + ".xlsx"])
def test_unusable_file_name_is_replaced(console, resources, session, workbook_content, file_name):
    submit_upload(console, workbook_content, file_name)

    uploads.load_pending_uploads(resources)

    upload = session.exec(select(DictionaryUpload)).one()
    assert upload.status == "loaded"
    assert "/" not in upload.file_name


def test_file_name_without_a_version_gets_a_warning(console, resources, workbook_content):
    submit_upload(console, workbook_content, "idioms.xlsx")

    uploads.load_pending_uploads(resources)

    assert "has no version" in open_page(console, PAGE_PATH).text


def test_repeatedly_interrupted_load_fails(console, resources, workbook_content):
    submit_upload(console, workbook_content)
    with resources.begin_session() as session:
        session.exec(update(DictionaryUpload).values(attempt_count=uploads.MAX_ATTEMPT_COUNT))

    uploads.load_pending_uploads(resources)

    assert "interrupted 3 times" in open_page(console, PAGE_PATH).text
