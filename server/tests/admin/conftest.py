import pytest
from fastapi.testclient import TestClient

from tests.admin.pages import start_moderator_session


@pytest.fixture
def console(client, resources):
    return start_moderator_session(client, resources, "mei@example.com")


@pytest.fixture
def other_console(app, resources):
    client = TestClient(app, base_url="https://testserver")
    return start_moderator_session(client, resources, "jun@example.com")
