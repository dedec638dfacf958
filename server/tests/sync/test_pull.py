import pytest
from sqlalchemy import event

from tests.accounts.users import SignedInUser, count_queries
from tests.sync.records import build_favorite, build_favorites, build_wrong_item, build_wrong_items


def test_second_phone_pulls_the_pushed_records(client, user):
    user.push_changes(build_favorites(2), [build_wrong_item()])

    assert SignedInUser(client).pull_changes() == {
        "favorites": build_favorites(2),
        "wrongItems": [build_wrong_item()],
        "cursor": 3,
        "hasMore": False,
    }


def test_another_account_never_sees_a_note(client, user):
    user.push_changes([build_favorite(note="private")])
    other = SignedInUser(client, "other")

    responses = [other.push_changes([build_favorite(updatedAt=2000)]), other.pull_changes()]

    assert "private" not in str(responses)


def test_pull_returns_the_changes_after_the_cursor_whatever_their_stamps(user):
    user.push_changes([build_favorite(updatedAt=9000)])
    cursor = user.pull_changes()["cursor"]
    slow_clock_favorite = build_favorite(idiomId="杯水車薪", updatedAt=1)
    user.push_changes([slow_clock_favorite])

    assert user.pull_changes(cursor)["favorites"] == [slow_clock_favorite]


def test_pages_hold_each_record_once(user):
    user.push_changes(build_favorites(300), build_wrong_items(300))

    first_page = user.pull_changes()
    second_page = user.pull_changes(first_page["cursor"])

    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
    assert first_page["favorites"] + second_page["favorites"] == build_favorites(300)
    assert first_page["wrongItems"] + second_page["wrongItems"] == build_wrong_items(300)


def test_push_between_the_queries_of_a_pull_is_not_missed(app, user):
    pending_batches = [([build_favorite()], [build_wrong_item()])]

    @event.listens_for(app.state.resources.engine, "before_cursor_execute", named=True)
    def push_before_second_query(statement, **_):
        if "FROM wrong_item" in statement and pending_batches:
            user.push_changes(*pending_batches.pop())

    cursor = user.pull_changes()["cursor"]

    assert user.pull_changes(cursor)["favorites"] == [build_favorite()]


def test_cursor_ahead_of_the_account_restarts_from_zero(user):
    user.push_changes([build_favorite()])

    assert user.pull_changes(99) == user.pull_changes(0)


@pytest.mark.parametrize("since", [-1, 10**30, "text"])
def test_invalid_cursor_is_refused(user, since):
    assert user.send_request("GET", "/sync", params={"since": since}).status_code == 422


def test_pull_query_count_is_independent_of_the_row_count(user):
    user.push_changes(build_favorites(1), build_wrong_items(1))
    expected_count = count_queries(user.pull_changes)
    user.push_changes(build_favorites(250), build_wrong_items(250))

    assert count_queries(user.pull_changes) == expected_count > 0
