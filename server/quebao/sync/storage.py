"""Reads and writes the rows of either synced collection, one query per operation."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import Any, Generic

from sqlalchemy import RowMapping, Table, func, select
from sqlalchemy.dialects.mysql import insert
from sqlmodel import Session

from quebao.sync.merge import Record, StoredVersion
from quebao.sync.models import FavoriteRow, WrongItemRow
from quebao.sync.schemas import CollectionName, Favorite, WrongItem

RecordKey = tuple[str, ...]


@dataclass(frozen=True)
class Collection(Generic[Record]):
    name: CollectionName
    record_type: type[Record]
    table: Table
    # The fields that identify a record within an account. The first is the idiom's id.
    key_fields: tuple[str, ...]

    def get_key(self, record: Record) -> RecordKey:
        return tuple(getattr(record, name) for name in self.key_fields)

    def load_changes(
        self, session: Session, *, user_id: str, since: int, until: int, limit: int
    ) -> dict[int, Record]:
        """Return the first `limit` records changed in (`since`, `until`], by sequence number."""
        columns = self.table.c
        rows = session.connection().execute(
            select(self.table)
            .where(columns.user_id == user_id, columns.sequence.between(since + 1, until))
            .order_by(columns.sequence)
            .limit(limit)
        )
        return {row["sequence"]: self._build_record(row) for row in rows.mappings()}

    def load_versions(
        self, session: Session, *, user_id: str, records: Iterable[Record]
    ) -> dict[RecordKey, StoredVersion[Record]]:
        """Return the stored versions that concern the same idioms as `records`."""
        idiom_ids = {self.get_key(record)[0] for record in records}
        columns = self.table.c
        rows = session.connection().execute(
            select(self.table).where(
                columns.user_id == user_id, columns[self.key_fields[0]].in_(idiom_ids)
            )
        )
        versions = [self._build_version(row) for row in rows.mappings()]
        return {self.get_key(version.record): version for version in versions}

    def count_records(self, session: Session, *, user_id: str) -> int:
        statement = select(func.count()).where(self.table.c.user_id == user_id)
        return session.connection().execute(statement).scalar_one()

    def store_versions(
        self,
        session: Session,
        *,
        user_id: str,
        versions: Sequence[StoredVersion[Record]],
        first_sequence: int,
    ) -> None:
        rows = [
            self._build_row(version) | {"user_id": user_id, "sequence": sequence}
            for sequence, version in enumerate(versions, first_sequence)
        ]
        statement = insert(self.table)
        updates = {
            column.name: statement.inserted[column.name]
            for column in self.table.c
            if not column.primary_key
        }
        session.connection().execute(statement.on_duplicate_key_update(updates), rows)

    def _build_record(self, row: RowMapping) -> Record:
        return self.record_type.model_validate(dict(row))

    def _build_version(self, row: RowMapping) -> StoredVersion[Record]:
        overwritten = row.get("overwritten")
        return StoredVersion(
            self._build_record(row),
            row["clamped_digests"],
            Favorite.model_validate(overwritten) if overwritten else None,
        )

    def _build_row(self, version: StoredVersion[Record]) -> dict[str, Any]:
        row = dict(version.record) | {"clamped_digests": version.clamped_digests}
        if "overwritten" in self.table.c:
            row["overwritten"] = version.overwritten.model_dump() if version.overwritten else None
        return row


FAVORITES = Collection(
    "favorites", Favorite, FavoriteRow.metadata.tables["favorite"], ("idiom_id",)
)
WRONG_ITEMS = Collection(
    "wrongItems", WrongItem, WrongItemRow.metadata.tables["wrong_item"], ("ref_id", "kind")
)
