"""Everything that the server asks of the identity providers."""

from typing import Protocol

from quebao.accounts.apple_client import AppleClient
from quebao.accounts.errors import ProviderNotConfiguredError
from quebao.accounts.id_tokens import (
    APPLE_ISSUER,
    Identity,
    SigningKeys,
    verify_apple_token,
    verify_google_token,
)
from quebao.accounts.models import Provider
from quebao.settings import Settings

GOOGLE_KEYS_URL = "https://www.googleapis.com/oauth2/v3/certs"


class TokenVerifier(Protocol):
    """Each method raises `ProviderUnavailableError` when the provider gives no usable answer."""

    def verify_id_token(self, *, provider: Provider, id_token: str, nonce: str | None) -> Identity:
        """Return the identity in `id_token`, or raise `InvalidIdTokenError`."""

    def exchange_apple_code(self, *, client_id: str, authorization_code: str) -> str:
        """Return the refresh token that Apple issues for `authorization_code`."""

    def revoke_apple_token(self, *, client_id: str, refresh_token: str) -> None:
        """End the authorization that `refresh_token` belongs to."""


class ProviderTokenVerifier:
    def __init__(self, settings: Settings, *, google_keys_url: str, apple_base_url: str) -> None:
        self._settings = settings
        self._google_keys = SigningKeys(google_keys_url)
        self._apple_keys = SigningKeys(f"{apple_base_url}/auth/keys")
        self._apple_client = AppleClient(settings, base_url=apple_base_url)

    def verify_id_token(self, *, provider: Provider, id_token: str, nonce: str | None) -> Identity:
        if provider is Provider.GOOGLE and (client_ids := self._settings.google_client_ids):
            return verify_google_token(
                id_token=id_token, nonce=nonce, keys=self._google_keys, client_ids=client_ids
            )
        if provider is Provider.APPLE and (client_ids := self._settings.apple_client_ids):
            return verify_apple_token(
                id_token=id_token, nonce=nonce, keys=self._apple_keys, client_ids=client_ids
            )
        raise ProviderNotConfiguredError(f"provider {provider} has no client ids on this server")

    def exchange_apple_code(self, *, client_id: str, authorization_code: str) -> str:
        return self._apple_client.exchange_code(
            client_id=client_id, authorization_code=authorization_code
        )

    def revoke_apple_token(self, *, client_id: str, refresh_token: str) -> None:
        self._apple_client.revoke_token(client_id=client_id, refresh_token=refresh_token)


def create_token_verifier(settings: Settings) -> TokenVerifier:
    return ProviderTokenVerifier(
        settings, google_keys_url=GOOGLE_KEYS_URL, apple_base_url=APPLE_ISSUER
    )
