import jwt
import pytest
from pydantic import SecretStr
from sqlmodel import select

from quebao.accounts import tasks
from quebao.accounts.models import Account, AppleGrant
from quebao.settings import SettingsError


@pytest.fixture
def log_in(post_login, fake_provider):
    def log_in_with_code(code="code", client_id="quebao-client"):
        id_token = fake_provider.sign_token("apple", aud=client_id)
        result = post_login("apple", id_token, authorizationCode=code).raise_for_status().json()
        return {"Authorization": f"Bearer {result['sessionToken']}"}

    return log_in_with_code


def test_code_is_exchanged_with_an_es256_client_secret(log_in, fake_provider, apple_private_key):
    log_in()

    [form] = fake_provider.list_forms("/auth/token")
    secret = jwt.decode_complete(
        form.pop("client_secret"),
        jwt.Key.load(apple_private_key.public_key(), "ES256"),
        audience="https://appleid.apple.com",
        issuer="TEAM",
        subject="quebao-client",
    )
    assert secret["header"]["kid"] == "KEY"
    assert form == {
        "grant_type": "authorization_code",
        "code": "code",
        "client_id": "quebao-client",
    }


def test_deletion_revokes_the_latest_token_of_each_app(log_in, verifying_client, fake_provider):
    log_in("first")
    log_in("second")

    verifying_client.delete("/account", headers=log_in("third", "sister-client"))

    forms = fake_provider.list_forms("/auth/revoke")
    assert sorted((form["client_id"], form["token"]) for form in forms) == [
        ("quebao-client", "refresh-for-second"),
        ("sister-client", "refresh-for-third"),
    ]


def test_revoked_token_is_deleted(log_in, verifying_client, session):
    verifying_client.delete("/account", headers=log_in())

    assert session.exec(select(AppleGrant)).all() == []


def test_failed_exchange_signs_in_and_keeps_the_earlier_token(log_in, fake_provider, session):
    log_in("first")
    fake_provider.failure = (500, "")

    log_in("second")

    assert session.exec(select(AppleGrant.refresh_token)).all() == ["refresh-for-first"]


def test_apple_outage_does_not_block_deletion(log_in, verifying_client, fake_provider, session):
    headers = log_in()
    fake_provider.failure = (503, "")

    assert verifying_client.delete("/account", headers=headers).status_code == 204
    assert session.exec(select(Account)).all() == []


@pytest.fixture
def run_retry_task(monkeypatch, resources, build_verifier):
    monkeypatch.setattr(tasks, "get_worker_resources", lambda: resources)
    monkeypatch.setattr(tasks, "create_token_verifier", lambda _: build_verifier())
    return tasks.retry_apple_revocations


def test_failed_revocation_is_retried_until_confirmed(
    log_in, verifying_client, fake_provider, run_retry_task
):
    headers = log_in()
    fake_provider.failure = (503, "")
    verifying_client.delete("/account", headers=headers)
    fake_provider.failure = None

    run_retry_task()
    run_retry_task()

    assert len(fake_provider.list_forms("/auth/revoke")) == 2


def test_retry_leaves_the_tokens_of_existing_accounts(log_in, fake_provider, run_retry_task):
    log_in()

    run_retry_task()

    assert fake_provider.list_forms("/auth/revoke") == []


@pytest.mark.parametrize("private_key", [None, SecretStr("not a key")])
def test_unusable_private_key_stops_the_start(build_verifier, private_key):
    with pytest.raises(SettingsError, match="APPLE_PRIVATE_KEY"):
        build_verifier(apple_private_key=private_key)
