"""Fictional accounts that fill the development leaderboard."""

import random
from datetime import date

from sqlmodel import insert

from quebao.accounts.models import Provider
from quebao.accounts.service import get_or_create_account
from quebao.leaderboard.models import DailyScore
from quebao.leaderboard.periods import LeaderboardRange, Period, build_period, list_current_dates
from quebao.leaderboard.scores import delete_scores
from quebao.leaderboard.versions import increment_version
from quebao.resources import Resources

RIVAL_COUNT = 60
TOP_DAILY_COUNT = 38
# The remaining rivals keep their generated nicknames.
NICKNAMES = (
    *("小筆", "阿墨", "珍奶半糖", "書蟲小安", "夜市散步", "芒果冰", "山海", "每天一句", "阿哲"),
    *("Haruka", "Noor", "Theo", "Léa", "Mateo", "Priya", "Minh Anh", "Oskar", "Amara", "Zoë"),
    *("민준", "서연", "하늘", "지우", "사자성어왕", "도윤", "책벌레", "수아"),
    *("さくら", "ゆうと", "ひなた", "四字熟語好き", "ミカン", "れん", "あおい", "こはる"),
    *("Mei 美", "Kai在台南", "Даша", "มะลิ", "Idioms with Wolfgang", "貓貓🐾", "Jun準", "Sam 🍵"),
)


def seed_rivals(resources: Resources) -> None:
    """Replace the rivals' scores, for every date that a phone can call today and its week."""
    current_dates = list_current_dates()
    monday = build_period(LeaderboardRange.WEEK, current_dates[0]).first_date
    with resources.begin_session() as session:
        rivals = [
            get_or_create_account(session, provider=Provider.GOOGLE, subject=f"rival-{index}")
            for index in range(RIVAL_COUNT)
        ]
        named_rivals = random.Random(0).sample(rivals, len(NICKNAMES))
        for rival, nickname in zip(named_rivals, NICKNAMES, strict=True):
            rival.display_name = nickname
        delete_scores(session, user_ids=[rival.id for rival in rivals])
        version = increment_version(session)
        scores = [
            {"user_id": rival.id, "date": day, "learned_count": count, "version": version}
            for day in Period(monday, current_dates[-1]).list_dates()
            for rival, count in zip(rivals, _generate_counts(day), strict=True)
        ]
        session.exec(insert(DailyScore), params=scores)


def _generate_counts(day: date) -> list[int]:
    """Return counts that decay to 1, so that each idiom learned moves a new account up."""
    generator = random.Random(day.toordinal())
    return [
        max(1, round(TOP_DAILY_COUNT * 0.93**index * generator.uniform(0.75, 1)))
        for index in range(RIVAL_COUNT)
    ]
