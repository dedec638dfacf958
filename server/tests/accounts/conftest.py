import threading

import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from fastapi.testclient import TestClient
from pydantic import SecretStr

from quebao.accounts.verifier import ProviderTokenVerifier
from quebao.main import create_app
from tests.accounts.fake_provider import NONCE, FakeProvider


@pytest.fixture
def fake_provider():
    with FakeProvider() as server:
        threading.Thread(target=server.serve_forever, args=(0.01,)).start()
        yield server
        server.shutdown()


@pytest.fixture
def apple_private_key():
    return ec.generate_private_key(ec.SECP256R1())


@pytest.fixture
def build_verifier(settings, fake_provider, apple_private_key):
    pem = apple_private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    provider_settings = {
        "google_client_ids": ["quebao-client", "sister-client"],
        "apple_client_ids": ["quebao-client", "sister-client"],
        "apple_team_id": "TEAM",
        "apple_key_id": "KEY",
        "apple_private_key": SecretStr(pem.decode()),
    }

    def build(**overrides):
        return ProviderTokenVerifier(
            settings.model_copy(update=provider_settings | overrides),
            google_keys_url=f"{fake_provider.base_url}/certs",
            apple_base_url=fake_provider.base_url,
        )

    return build


@pytest.fixture
def verifying_client(settings, build_verifier):
    with TestClient(create_app(settings, build_verifier())) as client:
        yield client


@pytest.fixture
def post_login(verifying_client):
    def post(provider, id_token, **overrides):
        body = {"provider": provider, "idToken": id_token, "nonce": NONCE}
        return verifying_client.post("/auth/login", json=body | overrides)

    return post
