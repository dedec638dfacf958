import asyncio
import datetime
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from typing import Annotated

from fastapi import APIRouter, FastAPI, Query, Request, WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from sqlmodel import Session

from quebao.accounts.dependencies import SessionIdDep
from quebao.accounts.sessions import get_session_account
from quebao.clock import get_taipei_date
from quebao.dependencies import ResourcesDep, SessionDep
from quebao.leaderboard.callers import get_caller
from quebao.leaderboard.live import ChangeNotifier
from quebao.leaderboard.periods import LeaderboardRange, build_period, check_current_date
from quebao.leaderboard.schemas import Leaderboard, Score
from quebao.leaderboard.scores import store_score
from quebao.leaderboard.service import LeaderboardReader

# Reads that wait for a rebuild or for Redis must not occupy the threads of other routes.
MAX_CONCURRENT_READ_COUNT = 4


@asynccontextmanager
async def add_leaderboard_state(app: FastAPI) -> AsyncIterator[None]:
    app.state.leaderboard_reader = LeaderboardReader(app.state.resources)
    app.state.leaderboard_semaphore = asyncio.Semaphore(MAX_CONCURRENT_READ_COUNT)
    app.state.change_notifier = ChangeNotifier(app.state.resources)
    yield


router = APIRouter(tags=["leaderboard"], lifespan=add_leaderboard_state)


@router.get("/leaderboard")
async def get_leaderboard(
    request: Request,
    resources: ResourcesDep,
    session_id: SessionIdDep,
    board_range: Annotated[LeaderboardRange, Query(alias="range")] = LeaderboardRange.DAY,
    date: datetime.date | None = None,
    student: bool = False,
) -> Leaderboard:
    """Return the top 50 and the caller's rank on the phone's `date`, or in that date's week.

    For live updates, open the WebSocket `/leaderboard/live`, send `{"token": sessionToken}` and
    nothing else, and reload on each `{"type": "changed"}`. Close code 4401 is a 401.
    """
    day = date or get_taipei_date()
    check_current_date(day)
    period = build_period(board_range, day)
    reader: LeaderboardReader = request.app.state.leaderboard_reader

    # `SessionDep` would cost this frequently reloaded route two thread switches and a COMMIT.
    def load_leaderboard() -> Leaderboard:
        with resources.engine.connect() as connection, Session(connection) as session:
            caller = get_caller(connection, session_id=session_id)
            return reader.get_leaderboard(session, caller=caller, period=period, student=student)

    async with request.app.state.leaderboard_semaphore:
        return await run_in_threadpool(load_leaderboard)


@router.post("/score")
def submit_score(session: SessionDep, session_id: SessionIdDep, score: Score) -> Score:
    """Return the day's stored count, which is at most 200 and never decreases."""
    account = get_session_account(session, session_id=session_id, for_update=True)
    stored_count = store_score(
        session, user_id=account.id, date=score.date, learned_count=score.learned_count
    )
    return Score(date=score.date, learned_count=stored_count)


@router.websocket("/leaderboard/live")
async def watch_leaderboard(websocket: WebSocket) -> None:
    notifier: ChangeNotifier = websocket.app.state.change_notifier
    with suppress(WebSocketDisconnect):
        await notifier.serve_socket(websocket)
