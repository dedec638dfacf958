import datetime

from sqlalchemy import BigInteger, Index
from sqlmodel import Field

from quebao.accounts.models import ID_LENGTH
from quebao.database import TABLE_OPTIONS, TableModel


class DailyScore(TableModel, table=True):
    __tablename__ = "daily_score"
    __table_args__ = (Index(None, "date", "version", "learned_count"), TABLE_OPTIONS)

    user_id: str = Field(
        primary_key=True, foreign_key="account.id", ondelete="CASCADE", max_length=ID_LENGTH
    )
    date: datetime.date = Field(primary_key=True)
    learned_count: int
    # The `LeaderboardState.version` that last changed this row.
    version: int = Field(default=0, sa_type=BigInteger)


class LeaderboardState(TableModel, table=True):
    """One row, which counts the changes to scores, nicknames and participants."""

    __tablename__ = "leaderboard_state"

    id: int = Field(primary_key=True, sa_column_kwargs={"autoincrement": False})
    version: int = Field(sa_type=BigInteger)
    # The latest version that deleted scores. An older sorted set must be rebuilt.
    deletion_version: int = Field(sa_type=BigInteger)
