from collections.abc import Sequence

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
    favorites, rejected_favorites = _parse_records(FAVORITES, batch.favorites)
    wrong_items, rejected_wrong_items = _parse_records(WRONG_ITEMS, batch.wrong_items)
    favorite_versions = _store_records(session, account, FAVORITES, favorites)
    wrong_item_versions = _store_records(session, account, WRONG_ITEMS, wrong_items)
    return PushResult(
        favorites=[version.record for version in favorite_versions],
        wrong_items=[version.record for version in wrong_item_versions],
        overwritten_favorites=_list_overwritten(favorite_versions, favorites),
        rejected=rejected_favorites + rejected_wrong_items,
    )


def _parse_records(
    collection: Collection[Record], values: Sequence[object]
) -> tuple[list[Record], list[RejectedRecord]]:
    records: list[Record] = []
    rejected = []
    for index, value in enumerate(values):
        try:
            records.append(collection.record_type.model_validate(value))
        except ValidationError as error:
            message = _describe_first_problem(error)
            rejected.append(
                RejectedRecord(collection=collection.name, index=index, message=message)
            )
    return records, rejected


def _describe_first_problem(error: ValidationError) -> str:
    problem = error.errors()[0]
    return ": ".join([*map(str, problem["loc"]), problem["msg"]])


def _store_records(
    session: Session, account: Account, collection: Collection[Record], records: list[Record]
) -> list[StoredVersion[Record]]:
    """Merge `records` into the account, and return the resulting version of each distinct one."""
    if not records:
        return []
    now = get_epoch_ms()
    stored = collection.load_versions(session, user_id=account.id, records=records)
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
