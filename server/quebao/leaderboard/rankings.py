"""One Redis sorted set of totals per period, brought up to MySQL's version when it is read."""

import json
import logging
import threading
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from redis import RedisError
from redis.client import Pipeline
from sqlmodel import Session

from quebao.leaderboard.callers import Caller
from quebao.leaderboard.periods import LeaderboardRange, Period, build_period, list_current_dates
from quebao.leaderboard.scores import load_totals
from quebao.leaderboard.versions import get_deletion_version, get_version
from quebao.resources import Resources

logger = logging.getLogger(__name__)

TOP_COUNT = 50
RANKING_TTL = timedelta(days=1)
# The set holds its own version, so Redis cannot lose or restore one without the other. The
# member's score is the negated version, which sorts below every total.
VERSION_MEMBER = "version"

READ_SCRIPT = f"""
local key = KEYS[1]
local version_score = redis.call('ZSCORE', key, '{VERSION_MEMBER}')
if not version_score then return nil end
local own_total = tonumber(redis.call('ZSCORE', key, ARGV[1]) or 0)
local top = redis.call('ZREVRANGEBYSCORE', key, '+inf', 1, 'WITHSCORES', 'LIMIT', 0, {TOP_COUNT})
local top_totals = {{}}
for index = 1, #top, 2 do top_totals[top[index]] = tonumber(top[index + 1]) end
return cjson.encode({{
  version = math.abs(version_score),
  top_totals = top_totals,
  own_total = own_total,
  higher_count = redis.call('ZCOUNT', key, own_total + 1, '+inf'),
  participant_count = redis.call('ZCARD', key) - 1,
}})
"""


@dataclass(frozen=True)
class Ranking:
    version: int
    top_totals: dict[str, int]
    own_total: int
    higher_count: int
    participant_count: int


class RankingStore:
    def __init__(self, resources: Resources) -> None:
        self._resources = resources
        self._read_script = resources.redis.register_script(READ_SCRIPT)
        # Concurrent requests wait for one rebuild instead of each running its own.
        self._refresh_lock = threading.Lock()

    def get_ranking(self, session: Session, *, period: Period, caller: Caller) -> Ranking:
        """Return a ranking that includes every change up to `caller.board_version`."""
        key = build_ranking_key(self._resources, period)
        if reply := self._read_script(keys=[key], args=[caller.user_id]):
            ranking = Ranking(**json.loads(reply))
            if ranking.version == caller.board_version:
                return ranking

        def refresh_and_read(pipeline: Pipeline) -> None:
            _queue_refresh(session, pipeline=pipeline, key=key, period=period)
            pipeline.eval(READ_SCRIPT, 1, key, caller.user_id)

        with self._refresh_lock:
            # WATCH repeats the refresh if another process changes the set or Redis loses it.
            replies: Any = self._resources.redis.transaction(refresh_and_read, key)
        return Ranking(**json.loads(replies[-1]))


def _queue_refresh(session: Session, *, pipeline: Pipeline, key: str, period: Period) -> None:
    version_score = pipeline.zscore(key, VERSION_MEMBER)
    # Read before the totals: a change committed in between is then applied again, not missed.
    version = get_version(session)
    since_version = None
    if version_score is not None and get_deletion_version(session) <= -version_score <= version:
        since_version = int(-version_score)
    totals = load_totals(session, period=period, since_version=since_version)

    pipeline.multi()
    if since_version is None:
        pipeline.unlink(key)
    pipeline.zadd(key, totals | {VERSION_MEMBER: -version})
    pipeline.expire(key, RANKING_TTL)


def build_ranking_key(resources: Resources, period: Period) -> str:
    return resources.build_redis_key("ranking", str(period.first_date), str(period.last_date))


def erase_ranking_member(resources: Resources, *, user_id: str) -> None:
    """Erase a deleted account's id without waiting for the sets to be rebuilt or to expire."""
    periods = {
        build_period(board_range, day)
        for board_range in LeaderboardRange
        for day in list_current_dates()
    }
    try:
        for period in periods:
            resources.redis.zrem(build_ranking_key(resources, period), user_id)
    except RedisError:
        logger.warning("Redis is unavailable; the next read rebuilds the rankings")
