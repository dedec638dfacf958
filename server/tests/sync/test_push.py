import json

import pytest

from quebao.clock import get_epoch_ms
from tests.accounts.users import SignedInUser, count_queries
from tests.sync.records import build_favorite, build_favorites, build_wrong_item, build_wrong_items

HOUR_MS = 3_600_000


def test_later_edit_replaces_the_stored_version(user):
    edit = build_favorite(note="new", updatedAt=2000, seenNoteStamps=[1000])
    user.push_changes([build_favorite(note="old")])

    user.push_changes([edit])

    assert user.pull_changes()["favorites"] == [edit]


def test_losing_push_is_answered_with_the_winner(user):
    tombstone = build_favorite(deleted=True, updatedAt=2000)
    cleared_item = build_wrong_item(cleared=True, streak=2, updatedAt=2000)
    user.push_changes([tombstone], [cleared_item])

    result = user.push_changes([build_favorite(note="draft")], [build_wrong_item()])

    assert (result["favorites"], result["wrongItems"]) == ([tombstone], [cleared_item])


@pytest.mark.parametrize("change", [{"note": "new"}, {"note": "old", "deleted": True}])
def test_overwritten_note_is_returned(user, change):
    stored = build_favorite(note="old")
    user.push_changes([stored])

    result = user.push_changes([build_favorite(updatedAt=2000, **change)])

    assert result["overwrittenFavorites"] == [stored]


@pytest.mark.parametrize("stored", [{"note": ""}, {"note": "new"}, {"note": "a", "deleted": True}])
def test_push_that_discards_no_note_returns_none(user, stored):
    user.push_changes([build_favorite(**stored)])

    result = user.push_changes([build_favorite(note="new", updatedAt=2000)])

    assert result["overwrittenFavorites"] == []


@pytest.mark.parametrize("clock_offset_ms", [0, HOUR_MS])
def test_resend_gets_the_same_answer_and_changes_nothing(user, clock_offset_ms):
    user.push_changes([build_favorite(note="old")])
    edit = build_favorite(note="new", updatedAt=get_epoch_ms() + clock_offset_ms)
    first_result = user.push_changes([edit])
    page = user.pull_changes()

    assert user.push_changes([edit]) == first_result
    assert user.pull_changes() == page


def test_future_stamps_are_clamped(user):
    start_time = get_epoch_ms()
    future_time = start_time + HOUR_MS

    result = user.push_changes(
        [build_favorite(createdAt=future_time, updatedAt=future_time)],
        [build_wrong_item(lastSeen=future_time, updatedAt=future_time)],
    )

    [favorite], [item] = result["favorites"], result["wrongItems"]
    assert start_time <= favorite["createdAt"] == favorite["updatedAt"] <= get_epoch_ms()
    assert start_time <= item["lastSeen"] == item["updatedAt"] <= get_epoch_ms()


def test_clamped_edit_still_beats_the_version_that_it_replaced(user):
    user.push_changes([build_favorite(note="old", updatedAt=get_epoch_ms() + 50_000)])

    result = user.push_changes([build_favorite(note="new", updatedAt=get_epoch_ms() + HOUR_MS)])

    assert result["favorites"][0]["note"] == "new"


def test_resend_of_a_clamped_edit_keeps_a_later_edit(user):
    fast_clock_edit = build_favorite(note="first", updatedAt=get_epoch_ms() + HOUR_MS)
    [clamped] = user.push_changes([fast_clock_edit])["favorites"]
    later_edit = build_favorite(note="second", updatedAt=clamped["updatedAt"] + 1)
    user.push_changes([later_edit])

    assert user.push_changes([fast_clock_edit])["favorites"] == [later_edit]


def test_versions_of_one_record_in_a_batch_are_merged(user):
    winner = build_favorite(note="new", updatedAt=2000)

    assert user.push_changes([winner, build_favorite()])["favorites"] == [winner]


def test_quiz_and_crossword_items_of_one_idiom_are_separate(user):
    items = [build_wrong_item(kind="quiz"), build_wrong_item(kind="crossword")]
    for item in items:
        user.push_changes(wrong_items=[item])

    assert user.pull_changes()["wrongItems"] == items


def test_note_limit_counts_code_points(user):
    favorite = build_favorite(note="😀" * 1000)

    user.push_changes([favorite])

    assert user.pull_changes()["favorites"] == [favorite]


def test_full_batch_of_the_longest_notes_is_accepted(user):
    favorites = build_favorites(500, note="😀" * 1000)

    assert user.push_changes(favorites)["favorites"] == favorites


@pytest.mark.parametrize(
    ("collection", "record"),
    [
        ("favorites", build_favorite(note="字" * 1001)),
        ("favorites", build_favorite(note="\ud800")),
        ("favorites", build_favorite(note="a\0")),
        ("favorites", build_favorite(idiomId="")),
        ("favorites", build_favorite(idiomId="\udc00")),
        ("favorites", build_favorite(idiomId="未雨綢繆 ")),
        ("favorites", build_favorite(idiomId="字" * 33)),
        ("favorites", build_favorite(updatedAt=10**30)),
        ("favorites", build_favorite(updatedAt=float("nan"))),
        ("favorites", build_favorite(seenNoteStamps=list(range(21)))),
        ("favorites", {"\ud800": 1}),
        ("favorites", None),
        ("wrongItems", build_wrong_item(kind="\ud800")),
        ("wrongItems", build_wrong_item(streak=3)),
        ("wrongItems", build_wrong_item(missCount=2**31)),
        ("wrongItems", build_wrong_item(lastSeen=-1)),
    ],
)
def test_invalid_record_is_reported_and_the_rest_is_stored(user, collection, record):
    batch = {"favorites": build_favorites(2), "wrongItems": build_wrong_items(2)}
    batch[collection].insert(1, record)

    [rejected] = user.fetch_json("POST", "/sync", content=json.dumps(batch))["rejected"]

    page = user.pull_changes()
    assert (rejected["collection"], rejected["index"]) == (collection, 1)
    assert (page["favorites"], page["wrongItems"]) == (build_favorites(2), build_wrong_items(2))


def test_rejection_names_the_field(user):
    [rejected] = user.push_changes([build_favorite(updatedAt=-1)])["rejected"]

    assert rejected["message"].startswith("updatedAt: ")


@pytest.mark.parametrize(
    "content",
    [
        json.dumps({"favorites": build_favorites(501), "wrongItems": []}),
        json.dumps({"favorites": "\ud800", "wrongItems": []}),
        '{"favorites": [' + "9" * 5000 + '], "wrongItems": []}',
    ],
    ids=["too many records", "not a list", "unparsable integer"],
)
def test_malformed_batch_is_refused(user, content):
    assert user.send_request("POST", "/sync", content=content).is_client_error


def test_push_query_count_is_independent_of_the_row_count(client):
    def count_push_queries(row_count):
        user = SignedInUser(client, str(row_count))
        records = build_favorites(row_count), build_wrong_items(row_count)
        return count_queries(lambda: user.push_changes(*records))

    assert count_push_queries(1) == count_push_queries(500) > 0
