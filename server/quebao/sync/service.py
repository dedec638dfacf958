from collections.abc import Sequence
from dataclasses import dataclass
from typing import Generic

from pydantic import ValidationError
from sqlmodel import Session

from quebao.accounts.models import Account
from quebao.clock import get_epoch_ms
from quebao.sync.merge import Record, StoredVersion, apply_push, get_visible_note
from quebao.sync.schemas import (
    PAGE_SIZE,
    ChangeBatch,
    ChangePage,
    Favorite,
    PushResult,
    RejectedRecord,
)
from quebao.sync.storage import FAVORITES, WRONG_ITEMS, Collection, RecordKey

# Per account and collection, tombstones included. It exceeds two wrong items for every idiom.
MAX_RECORD_COUNT = 25_000


@dataclass(frozen=True)
class CollectionResult(Generic[Record]):
    pushed: list[Record]
    # The stored version of each distinct pushed record.
    versions: list[StoredVersion[Record]]
    rejected: list[RejectedRecord]


def load_change_page(session: Session, *, account: Account, since: int) -> ChangePage:
    # Both queries stop at a sequence number read before them. Without that bound, a push that
    # commits between them would move the cursor past its own favorites.
    until = account.sync_sequence
    if since > until:
        # The cursor was issued before the database was restored from a backup.
        since = 0
    bounds = {"since": since, "until": until, "limit": PAGE_SIZE + 1}
    favorites = FAVORITES.load_changes(session, user_id=account.id, **bounds)
    wrong_items = WRONG_ITEMS.load_changes(session, user_id=account.id, **bounds)

    sequences = sorted([*favorites, *wrong_items])
    has_more = len(sequences) > PAGE_SIZE
    cursor = sequences[PAGE_SIZE - 1] if has_more else until
    return ChangePage(
        favorites=[record for sequence, record in favorites.items() if sequence <= cursor],
        wrong_items=[record for sequence, record in wrong_items.items() if sequence <= cursor],
        cursor=cursor,
        has_more=has_more,
    )


def store_change_batch(session: Session, *, account: Account, batch: ChangeBatch) -> PushResult:
    """`account` must be locked, so that its sequence numbers commit in ascending order."""
    favorites = _push_collection(session, account, FAVORITES, batch.favorites)
    wrong_items = _push_collection(session, account, WRONG_ITEMS, batch.wrong_items)
    return PushResult(
        favorites=[version.record for version in favorites.versions],
        wrong_items=[version.record for version in wrong_items.versions],
        overwritten_favorites=_list_overwritten(favorites.versions, favorites.pushed),
        rejected=favorites.rejected + wrong_items.rejected,
    )


def _push_collection(
    session: Session, account: Account, collection: Collection[Record], values: Sequence[object]
) -> CollectionResult[Record]:
    records_by_index, messages_by_index = _parse_records(collection, values)
    stored: dict[RecordKey, StoredVersion[Record]] = {}
    if records_by_index:
        stored = collection.load_versions(
            session, user_id=account.id, records=records_by_index.values()
        )
    keys_by_index = {index: collection.get_key(item) for index, item in records_by_index.items()}
    new_keys = [key for key in dict.fromkeys(keys_by_index.values()) if key not in stored]
    excess_keys = _find_excess_keys(session, account, collection, new_keys)
    for index, key in keys_by_index.items():
        if key in excess_keys:
            del records_by_index[index]
            messages_by_index[index] = f"the account is at the limit of {MAX_RECORD_COUNT} records"

    records = list(records_by_index.values())
    return CollectionResult(
        pushed=records,
        versions=_store_records(session, account, collection, records, stored),
        rejected=[
            RejectedRecord(collection=collection.name, index=index, message=message)
            for index, message in sorted(messages_by_index.items())
        ],
    )


def _parse_records(
    collection: Collection[Record], values: Sequence[object]
) -> tuple[dict[int, Record], dict[int, str]]:
    """Return the valid records and the others' error messages, both by index in `values`."""
    records: dict[int, Record] = {}
    messages = {}
    for index, value in enumerate(values):
        try:
            records[index] = collection.record_type.model_validate(value)
        except ValidationError as error:
            messages[index] = _describe_first_problem(error)
    return records, messages


def _describe_first_problem(error: ValidationError) -> str:
    problem = error.errors()[0]
    return ": ".join([*map(str, problem["loc"]), problem["msg"]])


def _find_excess_keys(
    session: Session, account: Account, collection: Collection[Record], new_keys: list[RecordKey]
) -> set[RecordKey]:
    # Each stored record has taken a sequence number, so most accounts need no count.
    if not new_keys or account.sync_sequence + len(new_keys) <= MAX_RECORD_COUNT:
        return set()
    free_count = MAX_RECORD_COUNT - collection.count_records(session, user_id=account.id)
    return set(new_keys[max(free_count, 0) :])


def _store_records(
    session: Session,
    account: Account,
    collection: Collection[Record],
    records: list[Record],
    stored: dict[RecordKey, StoredVersion[Record]],
) -> list[StoredVersion[Record]]:
    """Merge `records` into the account, and return the resulting version of each distinct one."""
    now = get_epoch_ms()
    merged: dict[RecordKey, StoredVersion[Record]] = {}
    for record in records:
        key = collection.get_key(record)
        merged[key] = apply_push(merged.get(key) or stored.get(key), record, now=now)

    changed = [version for key, version in merged.items() if version is not stored.get(key)]
    if changed:
        collection.store_versions(
            session, user_id=account.id, versions=changed, first_sequence=account.sync_sequence + 1
        )
        account.sync_sequence += len(changed)
    return list(merged.values())


def _list_overwritten(
    versions: list[StoredVersion[Favorite]], pushed: list[Favorite]
) -> list[Favorite]:
    """Return what the notes in `pushed` replaced, in this request or in an earlier send."""
    pushed_notes = {(favorite.idiom_id, get_visible_note(favorite)) for favorite in pushed}
    return [
        version.overwritten
        for version in versions
        if version.overwritten
        and (version.record.idiom_id, get_visible_note(version.record)) in pushed_notes
    ]
