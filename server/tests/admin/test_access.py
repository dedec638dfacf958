import re
import time

import pytest
import time_machine
from fastapi.routing import iter_route_contexts

from quebao.admin.console import create_console
from quebao.admin.cookies import SESSION_COOKIE
from quebao.admin.routes.login import ACCOUNT_LOGIN_LIMIT, ADDRESS_LOGIN_LIMIT
from quebao.admin.services.moderators import SESSION_TTL_SECONDS, create_moderator
from tests.accounts.users import SignedInUser
from tests.admin.pages import open_page

CREDENTIALS = {"email": "lin@example.com", "password": "a long enough password"}
LOGIN_PATH = "/admin/login"
ROUTES = sorted(
    (method, "/admin" + re.sub(r"\{\w+\}", "1", route.path))
    for route in iter_route_contexts(create_console().routes)
    for method in route.methods or ()
)
PROTECTED_ROUTES = [(method, path) for method, path in ROUTES if path != LOGIN_PATH]
POST_PATHS = [path for method, path in ROUTES if method == "POST"]


@pytest.fixture
def moderator(resources):
    with resources.begin_session() as session:
        return create_moderator(session, **CREDENTIALS)


def submit_login(client, url=LOGIN_PATH, **overrides):
    return open_page(client, url).submit_form(LOGIN_PATH, CREDENTIALS | overrides)


def get_csrf_token(console):
    return open_page(console, "/admin").fields_by_action["/admin/logout"]["csrf_token"]


def test_route_list_includes_nested_routers():
    assert {("GET", "/admin/history"), ("POST", "/admin/stories/1/hide")} <= set(ROUTES)


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
def test_route_is_refused_without_a_session(client, method, path):
    csrf_token = open_page(client, LOGIN_PATH).fields_by_action[LOGIN_PATH]["csrf_token"]

    response = client.request(method, path, data={"csrf_token": csrf_token}, follow_redirects=False)

    assert response.status_code == 303
    assert response.headers["location"].startswith(LOGIN_PATH)


@pytest.mark.parametrize("path", POST_PATHS)
def test_post_is_refused_without_a_csrf_token(console, path):
    assert console.post(path).status_code == 403


def test_csrf_token_of_another_session_is_refused(console, other_console):
    data = {"csrf_token": get_csrf_token(other_console)}

    assert console.post("/admin/logout", data=data).status_code == 403


def test_non_ascii_csrf_token_is_refused(console):
    assert console.post("/admin/logout", data={"csrf_token": "鵲"}).status_code == 403


def test_learner_token_opens_nothing(client):
    token = SignedInUser(client).token
    headers = {"Authorization": f"Bearer {token}", "Cookie": f"{SESSION_COOKIE}={token}"}

    assert client.get("/admin/reports", headers=headers).url.path == LOGIN_PATH


def test_login_returns_to_the_requested_page(client, moderator):
    page = submit_login(client, "/admin/stories?status=hidden")

    assert page.response.url == "https://testserver/admin/stories?status=hidden"


@pytest.mark.parametrize("return_url", ["https://example.com/admin/", "//example.com", "/health"])
def test_login_redirects_only_inside_the_console(client, moderator, return_url):
    page = submit_login(client, return_url=return_url)

    assert page.response.url == "https://testserver/admin/reports"


def test_login_ignores_the_case_of_the_email(client, moderator):
    assert submit_login(client, email="Lin@Example.com").response.url.path == "/admin/reports"


@pytest.mark.parametrize("overrides", [{"password": "wrong"}, {"email": "other@example.com"}])
def test_wrong_credentials_get_one_message(client, moderator, overrides):
    page = submit_login(client, **overrides)

    assert page.status_code == 401
    assert "That email and password don’t match." in page.text


def test_session_cookie_is_restricted(client, moderator):
    cookie = submit_login(client).response.history[0].headers["set-cookie"]

    assert {"HttpOnly", "Secure", "SameSite=lax", "Path=/admin"} <= set(cookie.split("; "))


def test_token_from_before_the_login_opens_nothing(client, moderator):
    token = client.get(LOGIN_PATH).cookies[SESSION_COOKIE]
    submit_login(client)
    client.cookies = {SESSION_COOKIE: token}

    assert client.get("/admin/reports").url.path == LOGIN_PATH


def test_session_expires(console):
    with time_machine.travel(time.time() + SESSION_TTL_SECONDS + 1):
        assert console.get("/admin/reports").url.path == LOGIN_PATH


def test_logout_revokes_the_token(console):
    token = console.cookies[SESSION_COOKIE]
    open_page(console, "/admin").submit_form("/admin/logout")
    console.cookies = {SESSION_COOKIE: token}

    assert console.get("/admin/reports").url.path == LOGIN_PATH


def test_login_is_limited_per_address(client, moderator):
    for index in range(ADDRESS_LOGIN_LIMIT.amount):
        submit_login(client, email=f"{index}@example.com")

    assert submit_login(client).status_code == 429


def test_login_is_limited_per_account(app, client, moderator):
    for _ in range(ACCOUNT_LOGIN_LIMIT.amount):
        app.state.rate_limiter.count_request(
            ACCOUNT_LOGIN_LIMIT, "console-account", moderator.email
        )

    assert submit_login(client, email=moderator.email.upper()).status_code == 429


def test_page_allows_no_inline_or_foreign_content(console):
    policy = console.get("/admin/reports").headers["content-security-policy"]

    directives = dict(directive.split(" ", 1) for directive in policy.split("; "))
    assert directives["default-src"] == directives["frame-ancestors"] == "'none'"
    assert set(directives.values()) == {"'none'", "'self'"}


def test_console_is_not_in_the_openapi_file(app):
    assert [path for path in app.openapi()["paths"] if path.startswith("/admin")] == []
