import json
import time
from contextlib import contextmanager, suppress

import pytest
from fastapi import WebSocketDisconnect
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from benchmarks.harness import start_api
from dev.app import create_dev_app
from tests.accounts.users import SignedInUser

CHANGED = '{"type":"changed"}'
TIMEOUT_SECONDS = 20
IDLE_SECONDS = 2.5


@pytest.fixture(scope="module")
def socket_url(migrated_resources):
    """The WebSocket of a second API process; `client` writes through the first."""
    with start_api(create_dev_app, migrated_resources.settings) as base_url:
        yield base_url.replace("http", "ws") + "/leaderboard/live"


@contextmanager
def open_socket(socket_url, user):
    with connect(socket_url) as websocket:
        websocket.send(json.dumps({"token": user.token}))
        assert websocket.recv(TIMEOUT_SECONDS) == CHANGED
        yield websocket


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as error:
        websocket.recv(TIMEOUT_SECONDS)
    return error.value.rcvd.code


def receive_until_idle(websocket):
    messages = []
    with suppress(TimeoutError):
        while True:
            messages.append(websocket.recv(IDLE_SECONDS))
    return messages


def test_score_in_another_process_is_announced(client, socket_url):
    with open_socket(socket_url, SignedInUser(client)) as websocket:
        SignedInUser(client, "rival").submit_score(3)

        assert websocket.recv(TIMEOUT_SECONDS) == CHANGED


def test_burst_gives_at_most_one_message_a_second(client, socket_url):
    user = SignedInUser(client)
    with open_socket(socket_url, user) as websocket:
        start_time = time.monotonic()
        for count in range(1, 41):
            user.submit_score(count)
        burst_seconds = time.monotonic() - start_time

        assert 1 <= len(receive_until_idle(websocket)) <= burst_seconds + 2


def test_unchanged_score_is_not_announced(client, socket_url):
    user = SignedInUser(client)
    user.submit_score(3)
    with open_socket(socket_url, user) as websocket:
        user.submit_score(3)

        assert receive_until_idle(websocket) == []


def test_revoked_session_gets_no_further_message(client, socket_url):
    user = SignedInUser(client)
    with open_socket(socket_url, user) as websocket:
        user.send_request("POST", "/auth/logout")
        SignedInUser(client, "rival").submit_score(3)

        assert receive_close_code(websocket) == 4401


@pytest.mark.parametrize(
    ("message", "expected_code"),
    [('{"token": "wrong"}', 4401), ('{"token": "\\ud800"}', 1008), ("text", 1008), (b"\0", 1008)],
)
def test_bad_first_message_closes_the_socket(socket_url, message, expected_code):
    with connect(socket_url) as websocket:
        websocket.send(message)

        assert receive_close_code(websocket) == expected_code


def test_socket_without_a_first_message_times_out(client, monkeypatch):
    monkeypatch.setattr("quebao.leaderboard.live.AUTHENTICATION_TIMEOUT_SECONDS", 0.05)

    with (
        client.websocket_connect("/leaderboard/live") as websocket,
        pytest.raises(WebSocketDisconnect) as error,
    ):
        websocket.receive_text()

    assert error.value.code == 1008
