from pathlib import Path
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from quebao.dictionary import archive
from quebao.dictionary.errors import DictionaryFormatError
from quebao.dictionary.workbook import MAX_CELL_LENGTH, read_workbook
from tests.dictionary.workbooks import IDIOMS_FILE_NAME, MEANING, build_main_row, write_workbook

# openpyxl cannot write xls. This file holds `build_main_row()`.
XLS_PATH = Path(__file__).with_name("one_entry.xls")


@pytest.fixture
def workbook_path(tmp_path):
    return write_workbook(tmp_path / IDIOMS_FILE_NAME, [build_main_row()])


def write_zip(workbook_path, *member_names):
    path = workbook_path.with_name("download.zip")
    with ZipFile(path, "w", ZIP_DEFLATED) as zip_file:
        for member_name in member_names or [workbook_path.name]:
            zip_file.write(workbook_path, member_name)
    return path


def test_reads_the_workbook_inside_a_zip_file(workbook_path):
    assert read_workbook(write_zip(workbook_path)) == read_workbook(workbook_path)


def test_ignores_macos_metadata_in_a_zip_file(workbook_path):
    path = write_zip(workbook_path, "data/a.xlsx", "__MACOSX/data/._a.xlsx")

    assert len(read_workbook(path).rows) == 1


def test_reads_the_xls_format(workbook_path):
    assert read_workbook(XLS_PATH).rows == read_workbook(workbook_path).rows


def test_takes_the_version_from_the_file_name(workbook_path):
    assert read_workbook(workbook_path).version == "2020_20260101"


def test_finds_columns_in_any_order(workbook_path, tmp_path):
    path = write_workbook(tmp_path / "a.xlsx", [dict(reversed(build_main_row().items()))])

    assert read_workbook(path).rows == read_workbook(workbook_path).rows


def test_accepts_the_header_of_an_earlier_release(tmp_path):
    row = build_main_row()
    row["用法-語意說明"] = row.pop("用法說明-語義說明")

    assert read_workbook(write_workbook(tmp_path / "a.xlsx", [row])).rows[0]["meaning"] == MEANING


def test_ignores_a_title_and_empty_rows(workbook_path, tmp_path):
    rows = [build_main_row(), {"編號": " "}]
    path = write_workbook(tmp_path / "a.xlsx", rows, leading_rows=[["成語"], []])

    assert read_workbook(path).rows == read_workbook(workbook_path).rows


@pytest.mark.parametrize("header", ["成語", "漢語拼音", "典故說明"])
def test_names_a_missing_column(tmp_path, header):
    row = build_main_row()
    del row[header]

    with pytest.raises(DictionaryFormatError, match=f"^a.xlsx: required column {header} "):
        read_workbook(write_workbook(tmp_path / "a.xlsx", [row]))


def test_refuses_a_column_that_appears_twice(tmp_path):
    path = write_workbook(tmp_path / "a.xlsx", [build_main_row() | {"注音 ": "ㄅ"}])

    with pytest.raises(DictionaryFormatError, match="注音 appears 2 times"):
        read_workbook(path)


@pytest.mark.parametrize("content", [b"", b"<html>Not found</html>", b"PK\x03\x04truncated"])
def test_refuses_a_file_that_is_no_workbook(workbook_path, content):
    workbook_path.write_bytes(content)

    with pytest.raises(DictionaryFormatError, match="not a readable zip, xlsx or xls file"):
        read_workbook(workbook_path)


def test_refuses_a_missing_file(tmp_path):
    with pytest.raises(DictionaryFormatError, match="No such file"):
        read_workbook(tmp_path / "a.xlsx")


@pytest.mark.parametrize("member_names", [["notice.pdf"], ["a.xlsx", "b.xlsx"]])
def test_refuses_a_zip_file_without_exactly_one_workbook(workbook_path, member_names):
    with pytest.raises(DictionaryFormatError, match="expected 1 xlsx or xls file"):
        read_workbook(write_zip(workbook_path, *member_names))


def test_refuses_a_corrupt_zip_file(workbook_path):
    path = write_zip(workbook_path)
    content = path.read_bytes()
    path.write_bytes(content[:200] + bytes(50) + content[250:])

    with pytest.raises(DictionaryFormatError, match="unreadable zip file"):
        read_workbook(path)


def test_refuses_a_file_over_the_packed_limit(workbook_path, monkeypatch):
    monkeypatch.setattr(archive, "MAX_PACKED_BYTES", 100)

    with pytest.raises(DictionaryFormatError, match=r"exceeds the limit of 100$"):
        read_workbook(workbook_path)


def test_refuses_a_zipped_xlsx_file_over_the_unpacked_limit(workbook_path, monkeypatch):
    monkeypatch.setattr(archive, "MAX_UNPACKED_BYTES", workbook_path.stat().st_size)

    with pytest.raises(DictionaryFormatError, match=f"^{IDIOMS_FILE_NAME}: unpacked size"):
        read_workbook(write_zip(workbook_path))


def test_refuses_a_cell_that_overflows_its_column(tmp_path):
    row = build_main_row(origin_story="雨" * (MAX_CELL_LENGTH + 1))

    with pytest.raises(DictionaryFormatError, match="a cell of entry '未雨綢繆' exceeds"):
        read_workbook(write_workbook(tmp_path / "a.xlsx", [row]))
