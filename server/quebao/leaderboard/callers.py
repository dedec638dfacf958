"""What a leaderboard read needs from MySQL, in one query. Round trips dominate its cost."""

from dataclasses import dataclass

from sqlalchemy import Connection
from sqlmodel import func, select

from quebao.accounts.errors import RevokedSessionError
from quebao.accounts.models import Account
from quebao.accounts.sessions import IS_SESSION_ACCOUNT
from quebao.leaderboard.models import LeaderboardState

CALLER_QUERY = select(
    Account.id,
    Account.display_name,
    func.coalesce(select(LeaderboardState.version).scalar_subquery(), 0),
).where(IS_SESSION_ACCOUNT)


@dataclass(frozen=True)
class Caller:
    user_id: str
    display_name: str
    board_version: int


def get_caller(connection: Connection, *, session_id: str) -> Caller:
    row = connection.execute(CALLER_QUERY, {"session_id": session_id}).first()
    if row is None:
        raise RevokedSessionError
    return Caller(*row)
