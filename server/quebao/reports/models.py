from enum import StrEnum

from sqlalchemy import BigInteger
from sqlmodel import Field

from quebao.database import TableModel, build_enum_column
from quebao.idioms.models import MAX_IDIOM_ID_LENGTH
from quebao.stories.models import STORY_ID_LENGTH

MAX_REPORT_TEXT_LENGTH = 300


class ReportReason(StrEnum):
    WRONG_IDIOM = "wrong_idiom"
    WRONG_READING = "wrong_reading"
    FACTUAL_ERROR = "factual_error"
    OFFENSIVE = "offensive"
    OTHER = "other"


class Report(TableModel, table=True):
    """A report about a story, or about an idiom when `story_id` is None."""

    # The client's UUID, so that a retried request stores nothing twice.
    id: str = Field(primary_key=True, max_length=36)
    story_id: str | None = Field(
        default=None, foreign_key="news_story.id", ondelete="CASCADE", max_length=STORY_ID_LENGTH
    )
    idiom_id: str | None = Field(
        default=None, foreign_key="idiom.id", ondelete="CASCADE", max_length=MAX_IDIOM_ID_LENGTH
    )
    reason: ReportReason = Field(sa_column=build_enum_column(ReportReason))
    text: str = Field(max_length=MAX_REPORT_TEXT_LENGTH)
    created_at: int = Field(sa_type=BigInteger)
    reviewed_at: int | None = Field(default=None, sa_type=BigInteger, index=True)
    mailed_at: int | None = Field(default=None, sa_type=BigInteger)
