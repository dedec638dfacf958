import json
import logging

import pytest
from fastapi.testclient import TestClient
from pydantic import TypeAdapter, ValidationError

from quebao.logs import JsonFormatter
from tests.processes import run_script

logger = logging.getLogger("quebao.test")


@pytest.fixture
def read_entries(caplog):
    caplog.set_level(logging.INFO, logger="quebao")
    original_formatter = caplog.handler.formatter
    caplog.handler.setFormatter(JsonFormatter())
    yield lambda: [json.loads(line) for line in caplog.text.splitlines()]
    caplog.handler.setFormatter(original_formatter)


def test_request_is_logged_with_the_id_of_its_response(client, read_entries):
    response = client.get("/health")

    [entry] = read_entries()
    assert entry["request_id"] == response.headers["x-request-id"]
    assert (entry["method"], entry["path"], entry["status"]) == ("GET", "/health", 200)


def test_entry_from_a_route_has_the_request_id(app, client, read_entries):
    app.add_api_route("/logging", lambda: logger.warning("inside"))

    client.get("/logging", headers={"X-Request-ID": "proxy-id-1234"})

    assert [entry["request_id"] for entry in read_entries()] == ["proxy-id-1234"] * 2


def test_malformed_request_id_is_replaced(client):
    response = client.get("/health", headers={"X-Request-ID": "<not an id>"})

    assert response.headers["x-request-id"].isalnum()


def test_log_has_no_query_header_or_body(client, read_entries):
    headers = {"Authorization": "Bearer secret"}
    client.post("/sync?token=secret", headers=headers, json={"favorites": [{"note": "secret"}]})

    [entry] = read_entries()
    assert "secret" not in json.dumps(entry)


def request_failing_route(app):
    app.add_api_route("/failing", lambda: 1 / 0)
    with TestClient(app, raise_server_exceptions=False) as client:
        return client.get("/failing")


def test_unhandled_exception_answers_in_the_common_error_shape(app):
    response = request_failing_route(app)

    message = f"request {response.headers['x-request-id']} failed"
    assert response.status_code == 500
    assert response.json() == {"code": "internal_server_error", "message": message}


def test_unhandled_exception_is_logged_with_the_id_of_its_response(app, read_entries):
    response = request_failing_route(app)

    [entry] = read_entries()
    assert (entry["status"], entry["request_id"]) == (500, response.headers["x-request-id"])


def test_validation_error_is_logged_without_its_input(read_entries):
    with pytest.raises(ValidationError) as error_info:
        TypeAdapter(int).validate_python("secret")

    logger.error("failed", exc_info=error_info.value)

    [entry] = read_entries()
    assert entry["exception"]["type"] == "ValidationError"
    assert "secret" not in json.dumps(entry)


def test_production_app_replaces_the_uvicorn_access_log(settings):
    script = (
        "import logging, uvicorn;"
        "uvicorn.Config('quebao.main:create_production_app', factory=True).load();"
        "logging.getLogger('uvicorn.access').info('GET /?token=secret');"
        "logging.getLogger('quebao').info('started')"
    )

    result = run_script(settings, script, environment={"SESSION_SECRET": "0" * 32})

    assert json.loads(result.stdout + result.stderr)["message"] == "started"
