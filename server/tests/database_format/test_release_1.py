"""Every later release must migrate and read release_1.sql. Never edit that file."""

import os
import re
from datetime import UTC, datetime
from pathlib import Path

import pytest
import time_machine
from fastapi.testclient import TestClient
from pydantic import SecretStr

from dev.app import create_dev_app
from dev.environment import build_dev_settings, create_database, delete_storage, prepare_storage
from quebao.database import create_database_engine
from tests.accounts.users import SignedInUser
from tests.admin.pages import open_page

DUMP = Path(__file__).with_name("release_1.sql").read_text(encoding="utf-8")
DUMP_TIME = datetime(2027, 1, 9, 4, tzinfo=UTC)
SESSION_SECRET = SecretStr("change-me-release-1-0123456789abcdef")
# Issued at DUMP_TIME under SESSION_SECRET.
SESSION_TOKEN = (
    "eyJhbGciOiJIUzI1NiIsInR5cCI6IkpXVCJ9.eyJqdGkiOiI1MzE2M2RkMTFjYjQ0NDY4YWUzMTZlY2ZlYzM1MDVmO"
    "CIsImF1ZCI6InF1ZWJhby1hcGkiLCJleHAiOjE4MzEwMDMyMDB9.dWOyq4tT7YPv5oFzxayq7Mt854T0SaGpo9zfd6"
    "mQbNY"
)
MODERATOR_LOGIN = {"email": "lin@example.com", "password": "a long enough password"}


def restore_dump(settings):
    create_database(settings)
    engine = create_database_engine(settings.database_url)
    with engine.execution_options(no_parameters=True).begin() as connection:
        for statement in DUMP.removesuffix(";\n").split(";\n"):
            connection.exec_driver_sql(statement)
    engine.dispose()


@pytest.fixture(scope="module")
def client():
    settings = build_dev_settings(f"quebao_test_release_1_{os.getpid()}")
    app = create_dev_app(settings.model_copy(update={"session_secret": SESSION_SECRET}))
    try:
        restore_dump(settings)
        prepare_storage(settings)
        with time_machine.travel(DUMP_TIME), TestClient(app, "https://testserver") as client:
            client.headers["Authorization"] = f"Bearer {SESSION_TOKEN}"
            open_page(client, "/admin/login").submit_form("/admin/login", MODERATOR_LOGIN)
            yield client
    finally:
        delete_storage(settings)


def test_dump_has_a_row_in_every_table():
    table_names = set(re.findall(r"CREATE TABLE `(\w+)`", DUMP))

    assert set(re.findall(r"INSERT INTO `(\w+)`", DUMP)) == table_names > {"alembic_version"}


def test_sign_in_finds_the_stored_account(client):
    assert SignedInUser(client).user_id == client.get("/account").json()["userId"]


@pytest.mark.parametrize(
    ("path", "expected_text"),
    [
        ("/stories?lang=en", "City adds twelve pumping stations"),
        ("/idioms?lang=ko", "턱없이 부족하다."),
        ("/idioms/杯水車薪", "bēi shuǐ jū xīn"),
        ("/account", "小筆🐦"),
        ("/sync", "颱風季前要記得𠟃"),
        ("/sync", '"missCount":3'),
        ("/leaderboard", '"learnedCount":7'),
    ],
)
def test_api_serves_the_stored_rows(client, path, expected_text):
    assert expected_text in client.get(path).raise_for_status().text


@pytest.mark.parametrize(
    ("path", "expected_text"),
    [
        ("reports", "抽水站應該是十一座。"),
        ("pipeline", "範例日報"),
        ("pipeline", "1,234"),
        ("pipeline/runs/1", "市府增設抽水站"),
        ("dictionary", "dict_idioms_2020_20260929.zip"),
        ("history", "颱風季前，市府增設十二座抽水站"),
    ],
)
def test_console_shows_the_stored_rows(client, path, expected_text):
    assert expected_text in open_page(client, f"/admin/{path}").text
