from http import HTTPStatus
from types import MappingProxyType

from quebao.errors import DomainError


class InvalidSessionError(DomainError):
    status = HTTPStatus.UNAUTHORIZED
    code = "unauthorized"
    headers = MappingProxyType({"WWW-Authenticate": "Bearer"})


class ExpiredSessionError(InvalidSessionError):
    """Unlike a revoked session, it is no evidence that a deletion request succeeded."""

    code = "session_expired"


class RevokedSessionError(InvalidSessionError):
    def __init__(self) -> None:
        super().__init__("the session token is revoked")


class InvalidIdTokenError(DomainError):
    status = HTTPStatus.UNAUTHORIZED
    code = "invalid_id_token"


class ProviderNotConfiguredError(DomainError):
    code = "provider_not_configured"


class ProviderUnavailableError(DomainError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "provider_unavailable"
