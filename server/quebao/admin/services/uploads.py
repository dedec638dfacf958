"""Dictionary files on their way from the console to a worker."""

import re
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import BinaryIO

from sqlmodel import Session, col, delete, func, insert, select

from quebao.admin.listing import Page, load_page
from quebao.admin.models import (
    MAX_FILE_NAME_LENGTH,
    AuditAction,
    DictionaryUpload,
    DictionaryUploadChunk,
    Moderator,
    TargetType,
    UploadStatus,
    UploadSummary,
)
from quebao.admin.services.audit import AuditTarget, record_action
from quebao.clock import get_epoch_ms
from quebao.dictionary.errors import DictionaryFormatError
from quebao.dictionary.loader import LoadSummary, begin_load_session, load_dictionary
from quebao.idioms.models import Idiom
from quebao.idioms.service import build_dict_ref
from quebao.resources import Resources

# Far below MySQL's `max_allowed_packet`, which a whole file can exceed.
CHUNK_BYTES = 1024 * 1024
# A file that makes the worker run out of memory would otherwise be retried forever.
MAX_ATTEMPT_COUNT = 3
UPLOAD_PAGE_SIZE = 10


def store_upload(session: Session, *, moderator: Moderator, file_name: str, file: BinaryIO) -> None:
    upload = DictionaryUpload(
        file_name=_sanitize_file_name(file_name),
        byte_count=0,
        moderator_email=moderator.email,
        created_at=get_epoch_ms(),
    )
    session.add(upload)
    session.flush()
    while content := file.read(CHUNK_BYTES):
        chunk = {"upload_id": upload.id, "byte_offset": upload.byte_count, "content": content}
        session.exec(insert(DictionaryUploadChunk).values(chunk))
        upload.byte_count += len(content)
    target = AuditTarget(TargetType.DICTIONARY, upload.file_name)
    record_action(session, moderator=moderator, action=AuditAction.UPLOAD, target=target)


def list_uploads(
    session: Session, *, status: UploadStatus | None, page_number: int
) -> Page[DictionaryUpload]:
    statement = select(DictionaryUpload).order_by(col(DictionaryUpload.id).desc())
    if status:
        statement = statement.filter_by(status=status)
    return load_page(session, statement, page_number=page_number, page_size=UPLOAD_PAGE_SIZE)


def count_entries_by_dictionary(session: Session) -> dict[str, int]:
    """Map each dictionary's title and newest version to its number of entries."""
    statement = select(col(Idiom.dictionary), func.max(Idiom.dictionary_version), func.count())
    rows = session.exec(statement.group_by(Idiom.dictionary).order_by(func.count().desc()))
    return {build_dict_ref(dictionary, version): count for dictionary, version, count in rows}


def load_pending_uploads(resources: Resources) -> None:
    """Load the pending uploads, oldest first. The caller excludes concurrent calls."""
    while upload := _begin_next_attempt(resources):
        if upload.attempt_count > MAX_ATTEMPT_COUNT:
            error = f"the load was interrupted {MAX_ATTEMPT_COUNT} times; see the worker's log"
            _record_failure(resources, upload, error)
            continue
        try:
            with begin_load_session(resources) as session:
                upload.summary = _convert_summary(_load_upload(session, upload))
                _finish_upload(session, upload, UploadStatus.LOADED)
        except DictionaryFormatError as format_error:
            _record_failure(resources, upload, str(format_error))


def _sanitize_file_name(file_name: str) -> str:
    """Return a name without a directory that keeps the end of `file_name`, with its version."""
    return re.sub(r"[^\w.-]", "_", file_name)[-MAX_FILE_NAME_LENGTH:].strip(".") or "upload"


def _begin_next_attempt(resources: Resources) -> DictionaryUpload | None:
    statement = select(DictionaryUpload).filter_by(status=UploadStatus.PENDING)
    with resources.begin_session() as session:
        upload = session.exec(statement.order_by(col(DictionaryUpload.id)).limit(1)).first()
        if upload:
            upload.attempt_count += 1
        return upload


def _load_upload(session: Session, upload: DictionaryUpload) -> LoadSummary:
    chunks = select(DictionaryUploadChunk.content).filter_by(upload_id=upload.id)
    with TemporaryDirectory() as directory:
        path = Path(directory, upload.file_name)
        with path.open("wb") as file:
            file.writelines(session.exec(chunks.order_by(col(DictionaryUploadChunk.byte_offset))))
        return load_dictionary(session, path=path)


def _convert_summary(summary: LoadSummary) -> UploadSummary:
    return UploadSummary(
        dict_ref=build_dict_ref(summary.dictionary, summary.version),
        version=summary.version,
        added_count=summary.added_count,
        changed_count=summary.changed_count,
        unchanged_count=summary.unchanged_count,
        skipped_counts={reason.value: count for reason, count in summary.skipped_counts.items()},
    )


def _record_failure(resources: Resources, upload: DictionaryUpload, error: str) -> None:
    with resources.begin_session() as session:
        upload.error = error
        _finish_upload(session, upload, UploadStatus.FAILED)


def _finish_upload(session: Session, upload: DictionaryUpload, status: UploadStatus) -> None:
    upload.status = status
    session.add(upload)
    session.exec(delete(DictionaryUploadChunk).filter_by(upload_id=upload.id))
