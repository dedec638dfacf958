import json
import re

import pytest
from sqlmodel import select

from quebao.accounts.service import reset_display_name
from quebao.errors import NotFoundError
from quebao.tables import metadata
from tests.accounts.users import SignedInUser, count_queries
from tests.sync.records import build_favorite, build_favorites, build_wrong_item


def test_new_account_has_a_generated_nickname(client):
    assert re.fullmatch(r"\D{2}\d{4}", SignedInUser(client).generated_name)


def test_second_phone_sees_a_changed_nickname(client):
    first_phone, second_phone = SignedInUser(client), SignedInUser(client)

    first_phone.set_name("小筆")

    assert second_phone.fetch_json("GET", "/account")["displayName"] == "小筆"


@pytest.mark.parametrize("name", ["𠮷" * 20, "민준", "👩\u200d🎓", "<b>a</b>'; --", "نور"])
def test_nickname_is_stored_as_typed(client, name):
    user = SignedInUser(client)

    user.set_name(name)

    assert user.fetch_json("GET", "/account")["displayName"] == name


def test_nickname_is_trimmed_and_normalized(client):
    assert SignedInUser(client).set_name("\u3000Le\u0301a ")["displayName"] == "L\u00e9a"


@pytest.mark.parametrize(
    "name",
    [
        *("", " \u3000", "\u3164", "\u200d", "\ufe0f", "字" * 21, 10**30),
        *("a\nb", "a\0", "a\u202eb", "a\u2066b", "a\u200bb", "a\u2028b", "a\ud800"),
    ],
    ids=ascii,
)
def test_invalid_nickname_is_refused(client, name):
    content = json.dumps({"displayName": name})

    response = SignedInUser(client).send_request("PATCH", "/account", content=content)

    assert response.status_code == 422


def test_reset_restores_the_generated_nickname(client, resources):
    user = SignedInUser(client)
    user.set_name("Offensive")

    with resources.begin_session() as session:
        reset_display_name(session, user_id=user.user_id)

    assert user.fetch_json("GET", "/account")["displayName"] == user.generated_name


def test_reset_of_an_unknown_account_names_the_id(session):
    with pytest.raises(NotFoundError, match="'missing'"):
        reset_display_name(session, user_id="missing")


def create_active_user(client, subject):
    user = SignedInUser(client, subject)
    user.push_changes([build_favorite()], [build_wrong_item()])
    user.submit_score(5)
    return user


def test_deletion_removes_every_record(client, session):
    create_active_user(client, "user").send_request("DELETE", "/account")

    used_tables = [
        table.name for table in metadata.sorted_tables if session.exec(select(table)).first()
    ]
    assert used_tables == ["leaderboard_state"]


def test_deletion_signs_out_the_other_phone(client):
    first_phone, second_phone = SignedInUser(client), SignedInUser(client)

    first_phone.send_request("DELETE", "/account")

    assert second_phone.send_request("GET", "/sync").status_code == 401


def test_deletion_leaves_other_accounts_intact(client):
    other = create_active_user(client, "other")

    create_active_user(client, "user").send_request("DELETE", "/account").raise_for_status()

    assert other.pull_changes()["favorites"] == [build_favorite()]


def test_sign_in_after_deletion_gets_the_same_user_id(client):
    user = SignedInUser(client)

    user.send_request("DELETE", "/account")

    assert SignedInUser(client).user_id == user.user_id


def test_token_of_a_deleted_account_stays_revoked_after_a_new_sign_in(client):
    user = SignedInUser(client)
    user.send_request("DELETE", "/account")

    SignedInUser(client)

    assert user.send_request("GET", "/account").status_code == 401


def test_deletion_query_count_is_independent_of_the_row_count(client):
    def count_deletion_queries(row_count):
        user = SignedInUser(client)
        user.push_changes(build_favorites(row_count))
        return count_queries(lambda: user.send_request("DELETE", "/account").raise_for_status())

    assert count_deletion_queries(1) == count_deletion_queries(200) > 0
