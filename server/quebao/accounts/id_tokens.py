"""Verification of Google's and Apple's ID tokens."""

import hashlib
import logging
from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any

import jwt
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from google.auth import jwt as google_jwt

from quebao.accounts.errors import InvalidIdTokenError, ProviderUnavailableError

logger = logging.getLogger(__name__)

ALGORITHM = "RS256"
CLOCK_SKEW_SECONDS = 10
GOOGLE_ISSUERS = ("https://accounts.google.com", "accounts.google.com")
APPLE_ISSUER = "https://appleid.apple.com"

# A sign-in makes at most two calls to its provider, and the app's timeout is 10 seconds.
PROVIDER_TIMEOUT_SECONDS = 4
KEY_TTL_SECONDS = 3600


@dataclass(frozen=True)
class Identity:
    subject: str
    client_id: str


class SigningKeys(jwt.PyJWKClient):
    """A provider's cached JWK set. An unknown key id refetches it, at most every 30 seconds."""

    def __init__(self, url: str) -> None:
        super().__init__(url, lifespan=KEY_TTL_SECONDS, timeout=PROVIDER_TIMEOUT_SECONDS)

    def fetch_data(self) -> object:
        # PyJWT reports some malformed responses with the same error as an unknown key id.
        try:
            return super().fetch_data()
        except (jwt.PyJWTError, OSError, ValueError) as error:
            raise jwt.PyJWKClientConnectionError(str(error)) from error

    def get_public_key(self, id_token: str) -> bytes:
        """Return the key that the header of `id_token` names, as PEM."""
        try:
            key = self.get_signing_key(_get_key_id(id_token)).key
        except jwt.PyJWKClientConnectionError as error:
            logger.warning("no signing keys from %s: %s", self.uri, error)
            raise ProviderUnavailableError("the provider's signing keys are unavailable") from None
        except jwt.PyJWKClientError:
            raise InvalidIdTokenError("idToken names an unknown signing key") from None
        return bytes(key.public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo))


def verify_google_token(
    *, id_token: str, nonce: str | None, keys: SigningKeys, client_ids: list[str]
) -> Identity:
    public_key = keys.get_public_key(id_token)
    try:
        claims = google_jwt.decode(  # type: ignore[no-untyped-call]
            id_token, public_key, audience=client_ids, clock_skew_in_seconds=CLOCK_SKEW_SECONDS
        )
    except ValueError:
        # google-auth's messages can repeat the token.
        raise InvalidIdTokenError("idToken has a wrong signature, audience or lifetime") from None
    if claims.get("iss") not in GOOGLE_ISSUERS:
        raise InvalidIdTokenError("idToken has a wrong issuer")
    # Google's native SDKs do not always let the app choose a nonce.
    if nonce is not None:
        _check_nonce(claims, nonce)
    return Identity(subject=claims["sub"], client_id=claims["aud"])


def verify_apple_token(
    *, id_token: str, nonce: str | None, keys: SigningKeys, client_ids: list[str]
) -> Identity:
    if nonce is None:
        raise InvalidIdTokenError("nonce is required for provider apple")
    public_key = keys.get_public_key(id_token)
    try:
        claims = jwt.decode(
            id_token,
            jwt.Key.load(public_key, ALGORITHM),
            audience=client_ids,
            issuer=APPLE_ISSUER,
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["exp", "sub"]},
        )
    except jwt.InvalidTokenError as error:
        raise InvalidIdTokenError(f"idToken is invalid: {error}") from None
    _check_nonce(claims, nonce)
    return Identity(subject=claims["sub"], client_id=claims["aud"])


def _get_key_id(id_token: str) -> str:
    try:
        header = jwt.get_unverified_header(id_token)
    except jwt.InvalidTokenError:
        raise InvalidIdTokenError("idToken is not a JWT") from None
    if header.get("alg") != ALGORITHM or "kid" not in header:
        raise InvalidIdTokenError(f"idToken must have alg {ALGORITHM} and a kid")
    return str(header["kid"])


def _check_nonce(claims: Mapping[str, Any], nonce: str) -> None:
    # The token carries only the hash, so a leaked token is not enough to sign in.
    if claims.get("nonce") != hashlib.sha256(nonce.encode()).hexdigest():
        raise InvalidIdTokenError("the nonce claim of idToken is not the SHA-256 of nonce")
