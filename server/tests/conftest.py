import os
from pathlib import Path

import pytest
from fastapi.testclient import TestClient
from sqlmodel import Session

from dev.environment import (
    DevEnvironmentError,
    build_dev_settings,
    delete_redis_keys,
    delete_storage,
    prepare_storage,
)
from dev.verifier import StubTokenVerifier
from quebao.main import create_app
from quebao.resources import create_resources
from quebao.tables import metadata
from tests.builders import build_idiom_pair, build_story


def pytest_runtest_setup(item):
    if item.get_closest_marker("real_data") and not os.environ.get("REAL_DATA_DIRECTORY"):
        pytest.skip("REAL_DATA_DIRECTORY is not set")


@pytest.fixture(scope="session")
def real_data_directory():
    return Path(os.environ["REAL_DATA_DIRECTORY"])


@pytest.fixture(scope="session")
def migrated_resources():
    settings = build_dev_settings(f"quebao_test_{os.getpid()}")
    try:
        prepare_storage(settings)
    except DevEnvironmentError as error:
        pytest.exit(str(error), returncode=1)
    resources = create_resources(settings)
    yield resources
    resources.close()
    delete_storage(settings)


@pytest.fixture
def resources(migrated_resources):
    """Connections to an empty database and an empty Redis key space."""
    yield migrated_resources
    with migrated_resources.engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            connection.execute(table.delete())
    delete_redis_keys(migrated_resources.settings)


@pytest.fixture
def settings(resources):
    return resources.settings


@pytest.fixture
def session(resources):
    with Session(resources.engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture
def insert_rows(session):
    def insert(*rows):
        for row in rows:
            session.add(row)
            session.flush()
        session.commit()

    return insert


@pytest.fixture
def story(insert_rows):
    story = build_story()
    insert_rows(*build_idiom_pair(), story)
    return story


@pytest.fixture
def app(settings):
    return create_app(settings, StubTokenVerifier())


@pytest.fixture
def client(app):
    with TestClient(app, base_url="https://testserver") as client:
        yield client
