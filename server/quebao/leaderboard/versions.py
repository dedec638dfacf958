"""The version counter that tells sorted sets, caches and WebSockets that they are stale."""

from sqlalchemy.dialects.mysql import insert
from sqlmodel import Session, select, update

from quebao.leaderboard.models import LeaderboardState

STATE_ID = 1


def get_version(session: Session) -> int:
    return session.exec(select(LeaderboardState.version)).first() or 0


def get_deletion_version(session: Session) -> int:
    return session.exec(select(LeaderboardState.deletion_version)).first() or 0


def increment_version(session: Session) -> int:
    """Return the next version. The row stays locked, so versions commit in ascending order.

    A transaction that also locks an account must lock the account first.
    """
    session.exec(
        insert(LeaderboardState)
        .values(id=STATE_ID, version=1, deletion_version=0)
        .on_duplicate_key_update(version=LeaderboardState.version + 1)
    )
    return get_version(session)


def record_deletion(session: Session) -> None:
    session.exec(update(LeaderboardState).values(deletion_version=increment_version(session)))
