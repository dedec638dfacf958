from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from enum import StrEnum

from quebao.errors import DomainError


class LeaderboardRange(StrEnum):
    DAY = "day"
    WEEK = "week"


class DateOutOfRangeError(DomainError):
    code = "date_out_of_range"


@dataclass(frozen=True)
class Period:
    first_date: date
    last_date: date

    def list_dates(self) -> list[date]:
        day_count = (self.last_date - self.first_date).days + 1
        return [self.first_date + timedelta(days=offset) for offset in range(day_count)]


def build_period(board_range: LeaderboardRange, day: date) -> Period:
    if board_range is LeaderboardRange.DAY:
        return Period(day, day)
    monday = day - timedelta(days=day.weekday())
    return Period(monday, monday + timedelta(days=6))


def list_current_dates() -> list[date]:
    """Return UTC's yesterday, today and tomorrow, which cover today in every time zone."""
    today = datetime.now(UTC).date()
    return [today + timedelta(days=offset) for offset in (-1, 0, 1)]


def check_current_date(day: date) -> None:
    dates = list_current_dates()
    if day not in dates:
        raise DateOutOfRangeError(f"date {day} must be from {dates[0]} to {dates[-1]}")
