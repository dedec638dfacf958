"""The merge rule. The app repeats it, and test/fixtures/mergeCases.json checks both."""

import hashlib
from dataclasses import dataclass, field
from typing import Generic, TypeVar

from quebao.sync.schemas import Favorite, WrongItem

CLOCK_TOLERANCE_MS = 60_000
MAX_CLAMPED_DIGEST_COUNT = 20

Record = TypeVar("Record", Favorite, WrongItem)


@dataclass(frozen=True)
class StoredVersion(Generic[Record]):
    record: Record
    clamped_digests: list[str] = field(default_factory=list)
    overwritten: Favorite | None = None


def merge_records(first: Record, second: Record) -> Record:
    """Return the winner of two versions of one record, whichever order they are given in."""
    return second if _build_sort_key(second) > _build_sort_key(first) else first


def _build_sort_key(record: Favorite | WrongItem) -> tuple[int | bytes | str, ...]:
    if isinstance(record, WrongItem):
        return record.updated_at, record.cleared, record.miss_count, record.streak, record.last_seen
    return (
        record.updated_at,
        record.deleted,
        # These bytes sort as JavaScript sorts strings: by UTF-16 code unit, not by code point.
        record.note.encode("utf-16-be"),
        record.created_at,
        ",".join(map(str, record.seen_note_stamps)),
    )


def apply_push(
    stored: StoredVersion[Record] | None, pushed: Record, *, now: int
) -> StoredVersion[Record]:
    """Return the version to store after `pushed` arrives: `stored` itself if nothing changes."""
    clamped_digests: list[str] = stored.clamped_digests if stored else []
    if stored and clamped_digests and _compute_digest(pushed) in clamped_digests:
        return stored
    if pushed.updated_at > now + CLOCK_TOLERANCE_MS:
        clamped_digests = [*clamped_digests, _compute_digest(pushed)][-MAX_CLAMPED_DIGEST_COUNT:]
        # Clamping must not make an edit lose to the version that it replaced on the phone.
        pushed = _clamp_stamps(pushed, max(now, stored.record.updated_at + 1) if stored else now)
    if stored is None:
        return StoredVersion(pushed, clamped_digests)
    if merge_records(stored.record, pushed) is stored.record:
        return stored
    return StoredVersion(pushed, clamped_digests, _find_overwritten(stored.record, pushed))


def _compute_digest(record: Favorite | WrongItem) -> str:
    return hashlib.blake2b(record.model_dump_json().encode(), digest_size=8).hexdigest()


def _clamp_stamps(record: Record, limit: int) -> Record:
    names = ("updated_at", "created_at" if isinstance(record, Favorite) else "last_seen")
    return record.model_copy(update={name: min(getattr(record, name), limit) for name in names})


def _find_overwritten(loser: Favorite | WrongItem, winner: Favorite | WrongItem) -> Favorite | None:
    """Return `loser` if it shows a note that `winner` does not."""
    if isinstance(loser, Favorite) and isinstance(winner, Favorite):
        return loser if get_visible_note(loser) not in ("", get_visible_note(winner)) else None
    return None


def get_visible_note(favorite: Favorite) -> str:
    return "" if favorite.deleted else favorite.note
