from uuid import uuid4

import pytest
from sqlalchemy import event, exc, make_url

from dev.environment import delete_redis_keys
from dev.verifier import StubTokenVerifier
from quebao.main import create_app
from tests.accounts.users import SignedInUser
from tests.admin.pages import open_page, start_moderator_session
from tests.admin.records import count_open_reports
from tests.operations.tcp_proxy import TcpProxy
from tests.sync.records import build_favorite

MYSQL_OUTAGE = (503, {"code": "service_unavailable", "message": "MySQL is unavailable"})
FAVORITE = build_favorite(note="颱風季前要記得")


def run_proxy(url, default_port):
    address = make_url(url)
    proxy = TcpProxy(address.host, address.port or default_port)
    yield proxy
    proxy.stop()


def build_proxy_url(url, proxy):
    return (
        make_url(url).set(host="127.0.0.1", port=proxy.port).render_as_string(hide_password=False)
    )


@pytest.fixture
def mysql_proxy(settings):
    yield from run_proxy(settings.database_url, 3306)


@pytest.fixture
def redis_proxy(settings):
    yield from run_proxy(settings.redis_url, 6379)


@pytest.fixture
def app(settings, mysql_proxy, redis_proxy):
    urls = {
        "database_url": build_proxy_url(settings.database_url, mysql_proxy),
        "redis_url": build_proxy_url(settings.redis_url, redis_proxy),
    }
    return create_app(settings.model_copy(update=urls), StubTokenVerifier())


@pytest.fixture
def user(client):
    return SignedInUser(client)


@pytest.fixture(params=["stopped", "emptied"])
def _redis_fault(request, user, settings, redis_proxy):
    if request.param == "stopped":
        redis_proxy.stop()
    else:
        delete_redis_keys(settings)
        redis_proxy.restart()


@pytest.mark.parametrize(
    "path",
    ["/health", "/stories", "/idioms", "/idioms/未雨綢繆", "/sync", "/account", "/leaderboard"],
)
def test_route_reports_that_mysql_is_down(user, mysql_proxy, path):
    mysql_proxy.stop()

    response = user.send_request("GET", path)

    assert (response.status_code, response.json()) == MYSQL_OUTAGE


def test_console_shows_an_error_page_while_mysql_is_down(client, mysql_proxy):
    mysql_proxy.stop()

    page = open_page(client, "/admin/login")

    assert (page.status_code, "html" in page.tags) == (503, True)


def test_exhausted_connection_pool_is_reported_as_an_outage(app, client):
    @app.get("/exhausted")
    def raise_pool_timeout():
        raise exc.TimeoutError

    response = client.get("/exhausted")

    assert (response.status_code, response.json()) == MYSQL_OUTAGE


def test_first_request_after_a_mysql_restart_gets_the_stored_records(user, mysql_proxy):
    user.push_changes([FAVORITE])

    mysql_proxy.restart()

    assert user.pull_changes()["favorites"] == [FAVORITE]


def test_feed_does_not_cache_a_mysql_outage(client, story, mysql_proxy):
    mysql_proxy.stop()
    client.get("/stories")

    mysql_proxy.start()

    assert story.id in client.get("/stories").text


def test_push_interrupted_at_commit_fails_and_its_resend_is_stored(app, user, mysql_proxy):
    event.listen(app.state.resources.engine, "commit", lambda _: mysql_proxy.restart(), once=True)

    response = user.send_request("POST", "/sync", json={"favorites": [FAVORITE], "wrongItems": []})
    user.push_changes([FAVORITE])

    assert (response.status_code, response.json()) == MYSQL_OUTAGE
    assert user.pull_changes()["favorites"] == [FAVORITE]


@pytest.mark.usefixtures("_redis_fault")
def test_news_is_served_after_a_redis_fault(client, story):
    assert story.id in client.get("/stories").text


@pytest.mark.usefixtures("_redis_fault")
def test_report_is_stored_after_a_redis_fault(client, session, story):
    report = {"id": str(uuid4()), "storyId": story.id, "reason": "other", "text": ""}

    client.post("/reports", json=report).raise_for_status()

    assert count_open_reports(session) == 1


@pytest.mark.usefixtures("_redis_fault")
def test_second_phone_signs_in_and_syncs_after_a_redis_fault(client, user):
    user.push_changes([FAVORITE])

    assert SignedInUser(client).pull_changes()["favorites"] == [FAVORITE]


def test_run_now_reports_that_redis_is_down(client, resources, redis_proxy):
    console = start_moderator_session(client, resources, "mei@example.com")
    redis_proxy.stop()

    page = open_page(console, "/admin/pipeline").submit_form("/admin/pipeline/runs")

    assert page.status_code == 503
