import json
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.accounts.users import SignedInUser, get_utc_date


def test_count_is_capped_at_200(client):
    user = SignedInUser(client)

    user.submit_score(999)

    assert user.get_leaderboard()["me"]["learnedCount"] == 200


def test_count_is_never_lowered(client):
    user = SignedInUser(client)
    user.submit_score(8)

    assert user.submit_score(3)["learnedCount"] == 8


def test_concurrent_submissions_keep_the_highest_count(client):
    user = SignedInUser(client)

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(user.submit_score, range(24, 0, -1)))

    assert user.get_leaderboard()["me"]["learnedCount"] == 24


@pytest.mark.parametrize(
    ("day_offset", "expected_code"),
    [(-2, "date_out_of_range"), (-1, None), (1, None), (2, "date_out_of_range")],
)
def test_date_must_be_within_a_day_of_the_utc_date(client, day_offset, expected_code):
    body = {"date": str(get_utc_date() + timedelta(days=day_offset)), "learnedCount": 1}

    response = SignedInUser(client).send_request("POST", "/score", json=body)

    assert response.json().get("code") == expected_code


@pytest.mark.parametrize("field", ["date", "learnedCount"])
@pytest.mark.parametrize("value", [-1, 1.5, True, 10**30, "\ud800", "\0", "9999-12-31"], ids=ascii)
def test_malformed_score_is_refused(client, field, value):
    content = json.dumps({"date": str(get_utc_date()), "learnedCount": 1, field: value})

    response = SignedInUser(client).send_request("POST", "/score", content=content)

    assert response.status_code == 422
