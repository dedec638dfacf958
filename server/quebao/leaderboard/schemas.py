import datetime

from pydantic import Field

from quebao.accounts.schemas import Credential
from quebao.schemas import ApiModel

MAX_INT32 = 2**31 - 1


class Score(ApiModel):
    date: datetime.date = Field(description="The phone's calendar date.")
    learned_count: int = Field(strict=True, ge=0, le=MAX_INT32)


class LeaderboardEntry(ApiModel):
    rank: int = Field(description="Equal counts share a rank: 1, 2, 2, 4.")
    display_name: str
    learned_count: int
    is_me: bool


class OwnRank(ApiModel):
    rank: int | None = Field(description="Null until the caller has learned an idiom in the range.")
    display_name: str
    learned_count: int


class Leaderboard(ApiModel):
    entries: list[LeaderboardEntry]
    me: OwnRank
    participant_count: int


class LiveAuthentication(ApiModel):
    token: Credential
