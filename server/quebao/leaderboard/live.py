"""The WebSocket that tells an open leaderboard to reload. docs/sync.md has the protocol."""

import asyncio
import logging
import time

from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from quebao.accounts.errors import InvalidSessionError
from quebao.accounts.sessions import decode_session_id
from quebao.database import DATABASE_OUTAGE_ERRORS
from quebao.leaderboard.callers import get_caller
from quebao.leaderboard.schemas import LiveAuthentication
from quebao.leaderboard.versions import get_version
from quebao.resources import Resources

logger = logging.getLogger(__name__)

AUTHENTICATION_TIMEOUT_SECONDS = 10
NOTIFICATION_INTERVAL_SECONDS = 1
VERSION_TTL_SECONDS = 0.25
UNAUTHORIZED_CLOSE_CODE = 4401


class ProtocolError(Exception):
    """The client's first message is late or malformed, or the client sent a second one."""


class ChangeNotifier:
    """Serves this process's sockets, which share one poll of the version in MySQL."""

    def __init__(self, resources: Resources) -> None:
        self._resources = resources
        self._poll_lock = asyncio.Lock()
        self._version = 0
        self._version_expiry_time = 0.0

    async def serve_socket(self, websocket: WebSocket) -> None:
        await websocket.accept()
        try:
            session_id = await self._receive_session_id(websocket)
            while True:
                version = await run_in_threadpool(self._load_version_for_session, session_id)
                await websocket.send_json({"type": "changed"})
                await self._wait_for_change(websocket, version)
        except InvalidSessionError:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE)
        except ProtocolError:
            await websocket.close(status.WS_1008_POLICY_VIOLATION)
        except DATABASE_OUTAGE_ERRORS:
            logger.warning("MySQL is unavailable; closing a leaderboard socket")
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)

    async def _receive_session_id(self, websocket: WebSocket) -> str:
        text = await _receive_text(websocket, timeout_seconds=AUTHENTICATION_TIMEOUT_SECONDS)
        try:
            message = LiveAuthentication.model_validate_json(text or "")
        except ValidationError:
            raise ProtocolError from None
        return decode_session_id(settings=self._resources.settings, session_token=message.token)

    async def _wait_for_change(self, websocket: WebSocket, version: int) -> None:
        # Receiving, unlike sleeping, notices a disconnection.
        while await _receive_text(websocket, timeout_seconds=NOTIFICATION_INTERVAL_SECONDS) is None:
            if await self._poll_version() > version:
                return
        raise ProtocolError

    async def _poll_version(self) -> int:
        async with self._poll_lock:
            if time.monotonic() >= self._version_expiry_time:
                self._version = await run_in_threadpool(self._load_version)
                self._version_expiry_time = time.monotonic() + VERSION_TTL_SECONDS
            return self._version

    def _load_version(self) -> int:
        with self._resources.begin_session() as session:
            return get_version(session)

    def _load_version_for_session(self, session_id: str) -> int:
        """Return the version, or raise `InvalidSessionError` if `session_id` is revoked."""
        with self._resources.engine.connect() as connection:
            return get_caller(connection, session_id=session_id).board_version


async def _receive_text(websocket: WebSocket, *, timeout_seconds: float) -> str | None:
    """Return the next message, "" for a binary one, or None after `timeout_seconds`."""
    try:
        async with asyncio.timeout(timeout_seconds):
            message = await websocket.receive()
    except TimeoutError:
        return None
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""
