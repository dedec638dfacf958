import pytest

from tests.accounts.users import SignedInUser
from tests.admin.pages import open_page


@pytest.fixture
def user(client):
    user = SignedInUser(client)
    user.set_name("Rude name")
    user.submit_score(3)
    return user


def submit_reset(page, user):
    return page.submit_form(f"/admin/nicknames/{user.user_id}/reset")


def list_leaderboard_names(user):
    return [entry["displayName"] for entry in user.get_leaderboard(range="day")["entries"]]


def test_reset_nickname_leaves_the_leaderboard(console, user):
    submit_reset(open_page(console, "/admin/nicknames", q="rude"), user)

    assert list_leaderboard_names(user) == [user.generated_name]


def test_history_shows_both_nicknames(console, user):
    submit_reset(open_page(console, "/admin/nicknames"), user)

    assert f"Rude name {user.generated_name}" in open_page(console, "/admin/history").text


def test_nickname_that_changed_meanwhile_is_not_reset(console, user):
    stale_page = open_page(console, "/admin/nicknames")
    user.set_name("Polite name")

    submit_reset(stale_page, user)

    assert list_leaderboard_names(user) == ["Polite name"]


def test_markup_in_a_nickname_renders_as_text(console, user):
    user.set_name('"><marquee>x')

    page = open_page(console, "/admin/nicknames")

    assert '"><marquee>x' in page.text
    assert "marquee" not in page.tags
