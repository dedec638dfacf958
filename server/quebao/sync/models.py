from enum import StrEnum
from typing import Any

from sqlalchemy import JSON, BigInteger, Index, PrimaryKeyConstraint, Text
from sqlmodel import Field

from quebao.accounts.models import ID_LENGTH
from quebao.database import TABLE_OPTIONS, TableModel, build_enum_column
from quebao.idioms.models import MAX_IDIOM_ID_LENGTH


class WrongItemKind(StrEnum):
    QUIZ = "quiz"
    CROSSWORD = "crossword"


class SyncedRow(TableModel):
    user_id: str = Field(foreign_key="account.id", ondelete="CASCADE", max_length=ID_LENGTH)
    # The `Account.sync_sequence` of this row's latest change.
    sequence: int = Field(sa_type=BigInteger)
    updated_at: int = Field(sa_type=BigInteger)
    # Digests of the latest pushes whose stamps were clamped. A resend would otherwise be clamped
    # to a later time, and overwrite the edits made since its first arrival.
    clamped_digests: list[str] = Field(default_factory=list, sa_type=JSON)


class FavoriteRow(SyncedRow, table=True):
    __tablename__ = "favorite"
    __table_args__ = (
        PrimaryKeyConstraint("user_id", "idiom_id"),
        Index(None, "user_id", "sequence"),
        TABLE_OPTIONS,
    )

    idiom_id: str = Field(max_length=MAX_IDIOM_ID_LENGTH)
    note: str = Field(sa_type=Text)
    created_at: int = Field(sa_type=BigInteger)
    deleted: bool
    seen_note_stamps: list[int] = Field(sa_type=JSON)
    # The version whose note this one replaced, so that a resend gets the same answer.
    overwritten: dict[str, Any] | None = Field(default=None, sa_type=JSON)


class WrongItemRow(SyncedRow, table=True):
    __tablename__ = "wrong_item"
    __table_args__ = (
        PrimaryKeyConstraint("user_id", "ref_id", "kind"),
        Index(None, "user_id", "sequence"),
        TABLE_OPTIONS,
    )

    ref_id: str = Field(max_length=MAX_IDIOM_ID_LENGTH)
    kind: WrongItemKind = Field(sa_column=build_enum_column(WrongItemKind))
    miss_count: int
    streak: int
    last_seen: int = Field(sa_type=BigInteger)
    cleared: bool
