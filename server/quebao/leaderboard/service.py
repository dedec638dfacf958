import threading
from dataclasses import dataclass

from cachetools import LRUCache
from sqlmodel import Session, col, select

from quebao.accounts.models import Account
from quebao.leaderboard.callers import Caller
from quebao.leaderboard.periods import Period
from quebao.leaderboard.rankings import Ranking, RankingStore
from quebao.leaderboard.schemas import Leaderboard, LeaderboardEntry, OwnRank
from quebao.resources import Resources

MAX_CACHED_BOARD_COUNT = 32

EntryByUserId = dict[str, LeaderboardEntry]


@dataclass(frozen=True)
class BoardKey:
    period: Period
    version: int
    student: bool


class LeaderboardReader:
    """Joins rankings with nicknames. A rename changes the version, so no cached name is stale."""

    def __init__(self, resources: Resources) -> None:
        self._rankings = RankingStore(resources)
        self._entries: LRUCache[BoardKey, EntryByUserId] = LRUCache(MAX_CACHED_BOARD_COUNT)
        self._entries_lock = threading.Lock()

    def get_leaderboard(
        self, session: Session, *, caller: Caller, period: Period, student: bool
    ) -> Leaderboard:
        ranking = self._rankings.get_ranking(session, period=period, caller=caller)
        key = BoardKey(period, ranking.version, student)
        with self._entries_lock:
            if key not in self._entries:
                self._entries[key] = _load_entries(session, ranking=ranking, student=student)
            entries = self._entries[key].copy()
        if caller.user_id in entries:
            entries[caller.user_id] = entries[caller.user_id].model_copy(
                update={"display_name": caller.display_name, "is_me": True}
            )
        return Leaderboard(
            entries=list(entries.values()),
            me=OwnRank(
                rank=ranking.higher_count + 1 if ranking.own_total else None,
                display_name=caller.display_name,
                learned_count=ranking.own_total,
            ),
            participant_count=ranking.participant_count,
        )


def _load_entries(session: Session, *, ranking: Ranking, student: bool) -> EntryByUserId:
    totals = ranking.top_totals
    name_column = Account.generated_name if student else Account.display_name
    names = dict(
        session.exec(select(Account.id, name_column).where(col(Account.id).in_(totals))).all()
    )
    descending_totals = sorted(totals.values(), reverse=True)
    return {
        user_id: LeaderboardEntry(
            rank=descending_totals.index(totals[user_id]) + 1,
            display_name=names[user_id],
            learned_count=totals[user_id],
            is_me=False,
        )
        for user_id in sorted(names, key=lambda user_id: (totals[user_id], user_id), reverse=True)
    }
