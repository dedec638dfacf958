"""The token and revocation endpoints of Sign in with Apple."""

import time

import httpx
import jwt

from quebao.accounts.errors import ProviderUnavailableError
from quebao.accounts.id_tokens import APPLE_ISSUER, PROVIDER_TIMEOUT_SECONDS
from quebao.settings import Settings, SettingsError

CLIENT_SECRET_LIFETIME_SECONDS = 300


class AppleClient:
    def __init__(self, settings: Settings, *, base_url: str) -> None:
        self._settings = settings
        self._base_url = base_url
        # A missing or malformed key must stop the start, not the first account deletion.
        for client_id in settings.apple_client_ids:
            self._build_client_secret(client_id)

    def exchange_code(self, *, client_id: str, authorization_code: str) -> str:
        form = {"grant_type": "authorization_code", "code": authorization_code}
        response = self._post_form("/auth/token", client_id, form)
        try:
            return str(response.json()["refresh_token"])
        except (ValueError, KeyError, TypeError):
            raise ProviderUnavailableError("Apple's /auth/token gave no refresh_token") from None

    def revoke_token(self, *, client_id: str, refresh_token: str) -> None:
        form = {"token": refresh_token, "token_type_hint": "refresh_token"}
        self._post_form("/auth/revoke", client_id, form)

    def _post_form(self, path: str, client_id: str, form: dict[str, str]) -> httpx.Response:
        client = {"client_id": client_id, "client_secret": self._build_client_secret(client_id)}
        try:
            return httpx.post(
                self._base_url + path, data=form | client, timeout=PROVIDER_TIMEOUT_SECONDS
            ).raise_for_status()
        except httpx.HTTPError as error:
            raise ProviderUnavailableError(f"Apple's {path} failed: {error}") from error

    def _build_client_secret(self, client_id: str) -> str:
        settings = self._settings
        if not (settings.apple_team_id and settings.apple_key_id and settings.apple_private_key):
            raise SettingsError(
                "APPLE_CLIENT_IDS requires APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY"
            )
        now = int(time.time())
        claims = {
            "iss": settings.apple_team_id,
            "sub": client_id,
            "aud": APPLE_ISSUER,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME_SECONDS,
        }
        try:
            key = jwt.Key.load(settings.apple_private_key.get_secret_value(), "ES256")
            return jwt.encode(claims, key, headers={"kid": settings.apple_key_id})
        except jwt.InvalidKeyError:
            raise SettingsError("APPLE_PRIVATE_KEY is not a P-256 private key in PEM") from None
