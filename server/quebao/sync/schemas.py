from typing import Annotated, Literal

from pydantic import AfterValidator, Field, PlainValidator, StrictBool, WithJsonSchema

from quebao.idioms.models import MAX_IDIOM_ID_LENGTH
from quebao.schemas import ApiModel, reject_nul
from quebao.sync.models import WrongItemKind

PAGE_SIZE = 500
MAX_NOTE_LENGTH = 1000
MAX_SEEN_STAMP_COUNT = 20
MAX_MISS_COUNT = 1_000_000
MAX_STREAK = 2
# The last instant that a JavaScript Date can hold.
MAX_EPOCH_MS = 8_640_000_000_000_000


def _reject_padding(text: str) -> str:
    # MySQL ignores trailing spaces when it compares keys.
    if text != text.strip():
        raise ValueError("must not start or end with whitespace")
    return text


def _describe_text(max_length: int) -> WithJsonSchema:
    # The app's generated validators would apply `maxLength` to UTF-16 code units.
    return WithJsonSchema({"type": "string", "description": f"At most {max_length} code points."})


def _defer_validation(record_type: type[ApiModel]) -> PlainValidator:
    """Accept any value, while the OpenAPI file states `record_type`."""
    return PlainValidator(lambda value: value, json_schema_input_type=record_type)


EpochMs = Annotated[int, Field(strict=True, ge=0, le=MAX_EPOCH_MS)]
IdiomId = Annotated[
    str,
    Field(min_length=1, max_length=MAX_IDIOM_ID_LENGTH),
    AfterValidator(reject_nul),
    AfterValidator(_reject_padding),
    _describe_text(MAX_IDIOM_ID_LENGTH),
]
Note = Annotated[
    str,
    Field(max_length=MAX_NOTE_LENGTH),
    AfterValidator(reject_nul),
    _describe_text(MAX_NOTE_LENGTH),
]
CollectionName = Literal["favorites", "wrongItems"]


class Favorite(ApiModel):
    idiom_id: IdiomId
    note: Note
    created_at: EpochMs
    updated_at: EpochMs
    deleted: StrictBool
    seen_note_stamps: list[EpochMs] = Field(
        max_length=MAX_SEEN_STAMP_COUNT,
        description="The `updatedAt` values of the versions that this edit descends from.",
    )


class WrongItem(ApiModel):
    kind: WrongItemKind
    ref_id: IdiomId
    miss_count: int = Field(strict=True, ge=0, le=MAX_MISS_COUNT)
    streak: int = Field(strict=True, ge=0, le=MAX_STREAK)
    last_seen: EpochMs
    cleared: StrictBool
    updated_at: EpochMs


class ChangePage(ApiModel):
    favorites: list[Favorite]
    wrong_items: list[WrongItem]
    cursor: int = Field(description="The `since` of the next pull.")
    has_more: bool


class ChangeBatch(ApiModel):
    """Records are validated one by one, and an invalid one is listed in the answer."""

    favorites: list[Annotated[object, _defer_validation(Favorite)]] = Field(max_length=PAGE_SIZE)
    wrong_items: list[Annotated[object, _defer_validation(WrongItem)]] = Field(max_length=PAGE_SIZE)


class RejectedRecord(ApiModel):
    collection: CollectionName
    index: int = Field(description="The record's index in the request's list.")
    message: str


class PushResult(ApiModel):
    """`favorites` and `wrongItems` hold the stored version of every valid pushed record.

    If the phone's record is still the one that it sent, the stored version replaces it without
    a merge, because a clamped `updatedAt` is lower than the one sent. Otherwise they are merged.
    """

    favorites: list[Favorite]
    wrong_items: list[WrongItem]
    overwritten_favorites: list[Favorite] = Field(
        description="Stored versions whose note this push replaced or deleted. The phone keeps "
        "such a note unless the winner's `seenNoteStamps` has its `updatedAt`."
    )
    rejected: list[RejectedRecord]
