import time
from datetime import date, datetime
from zoneinfo import ZoneInfo

TAIPEI = ZoneInfo("Asia/Taipei")


def get_epoch_ms() -> int:
    return time.time_ns() // 1_000_000


def get_taipei_date() -> date:
    return datetime.now(TAIPEI).date()
