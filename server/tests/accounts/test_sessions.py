import json
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import jwt
import pytest
import time_machine
from limits import RateLimitItemPerMinute

from tests.accounts.users import SignedInUser, get_utc_date

PROTECTED_ROUTES = [
    ("GET", "/account", None),
    ("PATCH", "/account", {"displayName": "Noor"}),
    ("DELETE", "/account", None),
    ("GET", "/sync", None),
    ("POST", "/sync", {"favorites": [], "wrongItems": []}),
    ("POST", "/score", {"date": str(get_utc_date()), "learnedCount": 1}),
    ("GET", "/leaderboard", None),
]


def test_stub_verifier_gives_one_account_per_provider(client):
    def get_user_id(provider, id_token):
        body = {"provider": provider, "idToken": id_token}
        return client.post("/auth/login", json=body).json()["userId"]

    assert get_user_id("google", "a") == get_user_id("google", "b") != get_user_id("apple", "a")


def test_concurrent_first_sign_ins_share_one_account(client):
    with ThreadPoolExecutor(8) as executor:
        user_ids = set(executor.map(lambda _: SignedInUser(client).user_id, range(8)))

    assert len(user_ids) == 1


@pytest.mark.parametrize(("method", "path", "body"), PROTECTED_ROUTES)
def test_guest_gets_401(client, method, path, body):
    response = client.request(method, path, json=body)

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


@pytest.mark.parametrize(("method", "path", "body"), PROTECTED_ROUTES)
def test_logout_revokes_the_token(client, method, path, body):
    user = SignedInUser(client)

    user.send_request("POST", "/auth/logout")

    assert user.send_request(method, path, json=body).status_code == 401


def test_logout_keeps_the_other_phone_signed_in(client):
    first_phone, second_phone = SignedInUser(client), SignedInUser(client)

    first_phone.send_request("POST", "/auth/logout").raise_for_status()

    assert second_phone.send_request("GET", "/account").status_code == 200


def test_token_expires_after_a_year(client):
    user = SignedInUser(client)

    with time_machine.travel(datetime.now(UTC) + timedelta(days=366)):
        response = user.send_request("GET", "/account")

    assert (response.status_code, response.json()["code"]) == (401, "session_expired")


def test_token_signed_with_another_secret_is_refused(client):
    user = SignedInUser(client)
    claims = jwt.decode(user.token, options={"verify_signature": False})
    user.token = jwt.encode(claims, jwt.Key.from_secret("s" * 32))

    assert user.send_request("GET", "/account").status_code == 401


def test_sign_ins_are_limited_by_address(client, monkeypatch):
    monkeypatch.setattr("quebao.accounts.router.LOGIN_LIMIT", RateLimitItemPerMinute(1))
    SignedInUser(client)

    response = client.post("/auth/login", json={"provider": "google", "idToken": "a"})

    assert response.status_code == 429


@pytest.mark.parametrize("field", ["provider", "idToken", "nonce", "authorizationCode"])
@pytest.mark.parametrize("value", ["\ud800", "a\0", "", 10**30], ids=ascii)
def test_malformed_login_field_is_refused(client, field, value):
    content = json.dumps({"provider": "apple", "idToken": "a", field: value})

    response = client.post(
        "/auth/login", content=content, headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 422
