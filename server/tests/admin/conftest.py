import pytest
from fastapi.testclient import TestClient

from tests.admin.pages import start_moderator_session
from tests.builders import build_idiom_pair, build_story


@pytest.fixture
def console(client, resources):
    return start_moderator_session(client, resources, "mei@example.com")


@pytest.fixture
def other_console(app, resources):
    client = TestClient(app, base_url="https://testserver")
    return start_moderator_session(client, resources, "jun@example.com")


@pytest.fixture
def story(insert_rows):
    story = build_story()
    insert_rows(*build_idiom_pair(), story)
    return story
