"""Scores in MySQL, the record from which every ranking is derived."""

import datetime
from collections.abc import Sequence

from sqlalchemy.dialects.mysql import insert
from sqlmodel import Session, col, delete, func, select

from quebao.leaderboard.models import DailyScore
from quebao.leaderboard.periods import Period, check_current_date
from quebao.leaderboard.versions import increment_version, record_deletion

MAX_DAILY_COUNT = 200


def store_score(session: Session, *, user_id: str, date: datetime.date, learned_count: int) -> int:
    """Raise the count of `date`, and return the stored count. The account must be locked."""
    check_current_date(date)
    stored_score = session.get(DailyScore, (user_id, date))
    stored_count = stored_score.learned_count if stored_score else 0
    capped_count = min(learned_count, MAX_DAILY_COUNT)
    if capped_count <= stored_count:
        return stored_count
    changes = {"learned_count": capped_count, "version": increment_version(session)}
    session.exec(
        insert(DailyScore)
        .values(user_id=user_id, date=date, **changes)
        .on_duplicate_key_update(changes)
    )
    return capped_count


def delete_scores(session: Session, *, user_ids: Sequence[str]) -> None:
    if session.exec(delete(DailyScore).where(col(DailyScore.user_id).in_(user_ids))).rowcount:
        record_deletion(session)


def load_totals(session: Session, *, period: Period, since_version: int | None) -> dict[str, int]:
    """Return each user's total; with `since_version`, only the totals that changed after it."""
    is_in_period = col(DailyScore.date).between(period.first_date, period.last_date)
    statement = (
        select(DailyScore.user_id, func.sum(DailyScore.learned_count))
        .where(is_in_period)
        .group_by(DailyScore.user_id)
        # Sorts instead of grouping in a temporary table, which spills to disk at 100,000 users.
        .prefix_with("SQL_BIG_RESULT")
    )
    if since_version is not None:
        # A list of dates, unlike BETWEEN, lets MySQL seek to `since_version` in the index.
        changed_user_ids = select(DailyScore.user_id).where(
            col(DailyScore.date).in_(period.list_dates()), DailyScore.version > since_version
        )
        user_ids = set(session.exec(changed_user_ids))
        statement = statement.where(col(DailyScore.user_id).in_(user_ids))
    return {user_id: int(total) for user_id, total in session.exec(statement)}
