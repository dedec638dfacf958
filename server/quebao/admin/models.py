from enum import StrEnum

from sqlalchemy import JSON, BigInteger, Text
from sqlalchemy.dialects.mysql import MEDIUMBLOB
from sqlmodel import Field
from typing_extensions import TypedDict

from quebao.database import TableModel, build_enum_column

MAX_EMAIL_LENGTH = 254
# At 4 bytes a character, this stays within a file system's 255 bytes.
MAX_FILE_NAME_LENGTH = 60


class Moderator(TableModel, table=True):
    email: str = Field(primary_key=True, max_length=MAX_EMAIL_LENGTH)
    password_hash: str = Field(max_length=255)


class ModeratorSession(TableModel, table=True):
    __tablename__ = "moderator_session"

    # Only the token's SHA-256 is stored, so a database dump opens no session.
    token_hash: str = Field(primary_key=True, max_length=64)
    moderator_email: str = Field(
        foreign_key="moderator.email", ondelete="CASCADE", max_length=MAX_EMAIL_LENGTH
    )
    expires_at: int = Field(sa_type=BigInteger)


class TargetType(StrEnum):
    STORY = "story"
    IDIOM = "idiom"
    NICKNAME = "nickname"
    DICTIONARY = "dictionary"
    PIPELINE = "pipeline"


class AuditAction(StrEnum):
    HIDE = "hide"
    HIDE_FOR_POLARITY = "hide_for_polarity"
    RESTORE = "restore"
    SET_SENSITIVE = "set_sensitive"
    CORRECT = "correct"
    DISMISS_REPORTS = "dismiss_reports"
    RESET = "reset"
    UPLOAD = "upload"
    START_RUN = "start_run"


class FieldChange(TypedDict):
    field_name: str
    old_value: str
    new_value: str


class AuditEntry(TableModel, table=True):
    """Has no foreign keys, so that it outlives its moderator and its target."""

    __tablename__ = "audit_entry"

    id: int | None = Field(default=None, primary_key=True)
    moderator_email: str = Field(max_length=MAX_EMAIL_LENGTH)
    action: AuditAction = Field(sa_column=build_enum_column(AuditAction))
    target_type: TargetType = Field(sa_column=build_enum_column(TargetType))
    target_id: str | None = Field(max_length=32, index=True)
    target_label: str = Field(max_length=255)
    changes: list[FieldChange] = Field(sa_type=JSON)
    created_at: int = Field(sa_type=BigInteger)


class UploadStatus(StrEnum):
    PENDING = "pending"
    LOADED = "loaded"
    FAILED = "failed"


class UploadSummary(TypedDict):
    dict_ref: str
    version: str
    added_count: int
    changed_count: int
    unchanged_count: int
    skipped_counts: dict[str, int]


class DictionaryUpload(TableModel, table=True):
    __tablename__ = "dictionary_upload"

    id: int | None = Field(default=None, primary_key=True)
    file_name: str = Field(max_length=MAX_FILE_NAME_LENGTH)
    byte_count: int
    moderator_email: str = Field(max_length=MAX_EMAIL_LENGTH)
    status: UploadStatus = Field(
        default=UploadStatus.PENDING, sa_column=build_enum_column(UploadStatus)
    )
    attempt_count: int = 0
    summary: UploadSummary | None = Field(default=None, sa_type=JSON)
    error: str | None = Field(default=None, sa_type=Text)
    created_at: int = Field(sa_type=BigInteger)


class DictionaryUploadChunk(TableModel, table=True):
    """A part of a pending upload. The API and the workers share no file system."""

    __tablename__ = "dictionary_upload_chunk"

    upload_id: int = Field(primary_key=True, foreign_key="dictionary_upload.id", ondelete="CASCADE")
    byte_offset: int = Field(primary_key=True)
    content: bytes = Field(sa_type=MEDIUMBLOB)
