"""Dependencies that require a moderator's session and a CSRF token."""

import hmac
from collections.abc import AsyncIterator
from http import HTTPStatus
from typing import Annotated

from fastapi import Depends, Request
from starlette.datastructures import FormData

from quebao.admin.cookies import SESSION_COOKIE
from quebao.admin.models import Moderator
from quebao.admin.services.moderators import find_session_moderator
from quebao.admin.services.reports import count_open_groups
from quebao.dependencies import ResourcesDep, SessionDep
from quebao.errors import DomainError
from quebao.settings import Settings

SAFE_METHODS = ("GET", "HEAD")


class LoginRequiredError(Exception):
    """The request has no valid moderator session."""


class CsrfError(DomainError):
    status = HTTPStatus.FORBIDDEN
    code = "invalid_csrf_token"


def compute_csrf_token(settings: Settings, *, session_token: str) -> str:
    key = settings.session_secret.get_secret_value().encode()
    return hmac.new(key, f"console-csrf:{session_token}".encode(), "sha256").hexdigest()


def get_moderator(request: Request, session: SessionDep, resources: ResourcesDep) -> Moderator:
    session_token = request.cookies.get(SESSION_COOKIE, "")
    moderator = find_session_moderator(session, token=session_token)
    if moderator is None:
        raise LoginRequiredError
    request.state.layout_context = {
        "moderator_email": moderator.email,
        "csrf_token": compute_csrf_token(resources.settings, session_token=session_token),
        "open_group_count": count_open_groups(session),
    }
    return moderator


ModeratorDep = Annotated[Moderator, Depends(get_moderator)]


async def get_verified_form(request: Request, resources: ResourcesDep) -> AsyncIterator[FormData]:
    """Yield the request's form. A request that can change state must carry the CSRF token."""
    async with request.form(max_files=1) as form:
        if request.method not in SAFE_METHODS:
            session_token = request.cookies.get(SESSION_COOKIE, "")
            expected = compute_csrf_token(resources.settings, session_token=session_token)
            submitted = str(form.get("csrf_token", ""))
            if not (submitted.isascii() and hmac.compare_digest(submitted, expected)):
                raise CsrfError("csrf_token is missing or belongs to another session")
        yield form


VerifiedFormDep = Annotated[FormData, Depends(get_verified_form)]


async def get_submission(form: VerifiedFormDep) -> dict[str, str]:
    return {name: value for name, value in form.items() if isinstance(value, str)}


SubmissionDep = Annotated[dict[str, str], Depends(get_submission)]
