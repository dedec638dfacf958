from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Form, Request, Response
from limits import RateLimitItemPerMinute

from quebao.admin.access import compute_csrf_token, get_verified_form
from quebao.admin.cookies import SESSION_COOKIE, delete_cookie, set_cookie
from quebao.admin.models import MAX_EMAIL_LENGTH
from quebao.admin.notices import Notice
from quebao.admin.rendering import build_redirect, build_url, render_page
from quebao.admin.routes.parameters import ReturnUrl
from quebao.admin.services import moderators
from quebao.dependencies import ResourcesDep, SessionDep
from quebao.rate_limit import RateLimiter, limit_by_address
from quebao.settings import Settings

ADDRESS_LOGIN_LIMIT = RateLimitItemPerMinute(10, multiples=5)
# Above what one address can reach, so that one address cannot lock a moderator out.
ACCOUNT_LOGIN_LIMIT = RateLimitItemPerMinute(50, multiples=15)

public_router = APIRouter(dependencies=[Depends(get_verified_form)])
router = APIRouter()


@public_router.get("/login")
def show_login(
    request: Request, session: SessionDep, resources: ResourcesDep, return_url: str = ""
) -> Response:
    if moderators.find_session_moderator(session, token=request.cookies.get(SESSION_COOKIE, "")):
        return build_redirect(return_url)
    return _render_login(request, resources.settings, return_url=return_url)


@public_router.post("/login")
def log_in(
    request: Request,
    session: SessionDep,
    resources: ResourcesDep,
    email: Annotated[str, Form(max_length=MAX_EMAIL_LENGTH)] = "",
    password: Annotated[str, Form()] = "",
    return_url: ReturnUrl = "",
) -> Response:
    limit_by_address(request, ADDRESS_LOGIN_LIMIT, scope="console-login")
    rate_limiter: RateLimiter = request.app.state.rate_limiter
    rate_limiter.count_request(
        ACCOUNT_LOGIN_LIMIT, "console-account", moderators.normalize_email(email)
    )
    moderator = moderators.verify_credentials(session, email=email, password=password)
    if moderator is None:
        return _render_login(
            request, resources.settings, return_url=return_url, rejected_email=email
        )
    response = build_redirect(return_url)
    _set_session_cookie(response, moderators.start_session(session, moderator=moderator))
    return response


@router.post("/logout")
def log_out(request: Request, session: SessionDep) -> Response:
    moderators.end_session(session, token=request.cookies[SESSION_COOKIE])
    response = build_redirect(build_url("/login"), Notice.LOGGED_OUT)
    delete_cookie(response, SESSION_COOKIE)
    return response


def _render_login(
    request: Request, settings: Settings, *, return_url: str, rejected_email: str | None = None
) -> Response:
    # Before a login, the cookie holds an unstored token that only binds the CSRF token.
    session_token = request.cookies.get(SESSION_COOKIE) or moderators.generate_token()
    response = render_page(
        request,
        "login",
        status=HTTPStatus.OK if rejected_email is None else HTTPStatus.UNAUTHORIZED,
        csrf_token=compute_csrf_token(settings, session_token=session_token),
        return_url=return_url,
        rejected_email=rejected_email,
    )
    if session_token != request.cookies.get(SESSION_COOKIE):
        _set_session_cookie(response, session_token)
    return response


def _set_session_cookie(response: Response, token: str) -> None:
    set_cookie(response, SESSION_COOKIE, token, max_age_seconds=moderators.SESSION_TTL_SECONDS)
