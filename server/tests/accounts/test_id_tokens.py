import time
from types import SimpleNamespace

import pytest
from cryptography.hazmat.primitives.asymmetric import ec

from quebao.accounts.errors import ProviderNotConfiguredError
from quebao.accounts.models import Provider
from tests.accounts.fake_provider import NONCE, generate_rsa_key


@pytest.fixture(params=["google", "apple"])
def provider(request):
    return request.param


def get_error(response):
    return response.status_code, response.json().get("code")


INVALID_TOKEN = (401, "invalid_id_token")
UNAVAILABLE = (503, "provider_unavailable")


def test_valid_token_signs_in(post_login, fake_provider, provider):
    response = post_login(provider, fake_provider.sign_token(provider))

    assert response.json()["provider"] == provider


def test_sister_app_gets_the_same_user_id(post_login, fake_provider, provider):
    first = post_login(provider, fake_provider.sign_token(provider))
    second = post_login(provider, fake_provider.sign_token(provider, aud="sister-client"))

    assert first.json()["userId"] == second.json()["userId"]


def test_another_subject_gets_another_user_id(post_login, fake_provider, provider):
    first = post_login(provider, fake_provider.sign_token(provider))
    second = post_login(provider, fake_provider.sign_token(provider, sub="005678"))

    assert first.json()["userId"] != second.json()["userId"]


@pytest.mark.parametrize("claim", ["aud", "iss", "nonce"])
@pytest.mark.parametrize("value", ["other", None])
def test_wrong_claim_is_refused(post_login, fake_provider, provider, claim, value):
    token = fake_provider.sign_token(provider, **{claim: value})

    assert get_error(post_login(provider, token)) == INVALID_TOKEN


def test_nonce_copied_from_the_token_is_refused(post_login, fake_provider, provider):
    token = fake_provider.sign_token(provider, nonce="visible")

    assert get_error(post_login(provider, token, nonce="visible")) == INVALID_TOKEN


@pytest.mark.parametrize(("provider", "expected_status"), [("google", 200), ("apple", 401)])
def test_only_apple_requires_a_nonce(post_login, fake_provider, provider, expected_status):
    response = post_login(provider, fake_provider.sign_token(provider), nonce=None)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("algorithm", "key"),
    [
        ("none", None),
        ("HS256", "s" * 32),
        ("ES256", ec.generate_private_key(ec.SECP256R1())),
        ("RS512", None),
    ],
)
def test_wrong_algorithm_is_refused(post_login, fake_provider, provider, algorithm, key):
    token = fake_provider.sign_token(provider, algorithm=algorithm, key=key)

    assert get_error(post_login(provider, token)) == INVALID_TOKEN


def test_signature_of_another_key_is_refused(post_login, fake_provider, provider):
    token = fake_provider.sign_token(provider, key=generate_rsa_key())

    assert get_error(post_login(provider, token)) == INVALID_TOKEN


@pytest.mark.parametrize("token", ["text", "a.b.c", "e30.e30.", "W10.W10.W10"])
def test_malformed_token_is_refused(post_login, provider, token):
    assert get_error(post_login(provider, token)) == INVALID_TOKEN


def test_expired_token_is_refused(post_login, fake_provider, provider):
    token = fake_provider.sign_token(provider, exp=int(time.time()) - 15)

    assert get_error(post_login(provider, token)) == INVALID_TOKEN


def test_small_clock_skew_is_allowed(post_login, fake_provider, provider):
    token = fake_provider.sign_token(provider, iat=int(time.time()) + 8)

    assert post_login(provider, token).status_code == 200


def test_keys_are_fetched_once(post_login, fake_provider, provider):
    for _ in range(3):
        post_login(provider, fake_provider.sign_token(provider)).raise_for_status()

    assert len(fake_provider.requests) == 1


def test_rotated_key_replaces_the_cached_key(post_login, fake_provider, provider, monkeypatch):
    old_token = fake_provider.sign_token(provider)
    post_login(provider, old_token).raise_for_status()
    fake_provider.rotate_key()
    clock_after_cooldown = SimpleNamespace(monotonic=lambda: time.monotonic() + 31)
    monkeypatch.setattr("jwt.jwks_client.time", clock_after_cooldown)

    assert post_login(provider, fake_provider.sign_token(provider)).status_code == 200
    assert get_error(post_login(provider, old_token)) == INVALID_TOKEN


@pytest.mark.parametrize("failure", [(500, ""), (200, "<html>"), (200, "[]"), (200, "{}")])
def test_unusable_key_response_is_an_outage(post_login, fake_provider, provider, failure):
    fake_provider.failure = failure

    assert get_error(post_login(provider, fake_provider.sign_token(provider))) == UNAVAILABLE


def test_unreachable_key_server_is_an_outage(post_login, fake_provider, provider):
    fake_provider.shutdown()
    fake_provider.server_close()

    assert get_error(post_login(provider, fake_provider.sign_token(provider))) == UNAVAILABLE


def test_provider_without_client_ids_is_refused(build_verifier, fake_provider, provider):
    verifier = build_verifier(**{f"{provider}_client_ids": []})
    token = fake_provider.sign_token(provider)

    with pytest.raises(ProviderNotConfiguredError):
        verifier.verify_id_token(provider=Provider(provider), id_token=token, nonce=NONCE)
