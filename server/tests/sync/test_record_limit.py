import pytest

from tests.accounts.users import SignedInUser
from tests.sync.records import build_favorite, build_favorites, build_wrong_items


@pytest.fixture(autouse=True)
def _set_limit_to_two(monkeypatch):
    monkeypatch.setattr("quebao.sync.service.MAX_RECORD_COUNT", 2)


def list_rejected(result):
    return [(record["collection"], record["index"]) for record in result["rejected"]]


def test_records_over_the_limit_are_rejected(user):
    result = user.push_changes(build_favorites(3), build_wrong_items(3))

    assert list_rejected(result) == [("favorites", 2), ("wrongItems", 2)]


def test_full_account_stores_no_new_record(user):
    user.push_changes(build_favorites(2))

    user.push_changes([build_favorite()])

    assert user.pull_changes()["favorites"] == build_favorites(2)


def test_full_account_can_edit_its_records(user):
    edits = build_favorites(2, note="edited", updatedAt=2000)
    user.push_changes(build_favorites(2))

    user.push_changes([build_favorite(), *edits])

    assert user.pull_changes()["favorites"] == edits


def test_limit_ignores_other_accounts(client, user):
    SignedInUser(client, "other").push_changes(build_favorites(2))

    assert list_rejected(user.push_changes(build_favorites(2))) == []
