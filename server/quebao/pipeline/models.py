import datetime
from enum import StrEnum

from sqlalchemy import JSON, BigInteger, Text
from sqlmodel import Field

from quebao.database import TableModel, build_enum_column
from quebao.idioms.models import MAX_IDIOM_ID_LENGTH
from quebao.stories.models import MAX_SOURCE_NAME_LENGTH, MAX_SOURCE_URL_LENGTH, STORY_ID_LENGTH

DAY_MS = 24 * 60 * 60 * 1000
MAX_TITLE_LENGTH = 300
MAX_FEED_ADDRESS_LENGTH = 500


class Outcome(StrEnum):
    PENDING = "pending"
    PUBLISHED = "published"
    SKIPPED = "skipped"
    # The fault was not the item's, so the next run takes it again.
    FAILED = "failed"


class ReasonCode(StrEnum):
    STALE = "stale"
    EMPTY = "empty"
    INVALID_LINK = "invalid_link"
    REPEATED_EVENT = "repeated_event"
    TARGET_REACHED = "target_reached"
    NOT_A_STORY = "not_a_story"
    INDECENT = "indecent"
    NO_IDIOM_FITS = "no_idiom_fits"
    REJECTED = "rejected"
    MODEL_REFUSED = "model_refused"
    MODEL_UNAVAILABLE = "model_unavailable"
    INVALID_REPLY = "invalid_reply"
    INTERRUPTED = "interrupted"


class Step(StrEnum):
    TRIAGE = "triage"
    WRITING = "writing"
    REVIEW = "review"
    LABELING = "labeling"
    TRANSLATION = "translation"


class PipelineRun(TableModel, table=True):
    __tablename__ = "pipeline_run"

    id: int = Field(default=None, primary_key=True)
    started_at: int = Field(sa_type=BigInteger, index=True)
    # None while an item is pending.
    finished_at: int | None = Field(default=None, sa_type=BigInteger)
    # Why the run could not start, such as a missing setting or an invalid feeds file.
    error: str | None = Field(default=None, sa_type=Text)
    prompt_token_count: int = 0
    completion_token_count: int = 0


class RunItem(TableModel, table=True):
    __tablename__ = "run_item"

    id: int = Field(default=None, primary_key=True)
    run_id: int = Field(foreign_key="pipeline_run.id", ondelete="CASCADE", index=True)
    # The id of the NewsStory, which exists only when `outcome` is PUBLISHED.
    story_id: str = Field(max_length=STORY_ID_LENGTH, index=True)
    title: str = Field(max_length=MAX_TITLE_LENGTH)
    source_name: str = Field(max_length=MAX_SOURCE_NAME_LENGTH)
    source_author: str | None = Field(default=None, max_length=MAX_SOURCE_NAME_LENGTH)
    # An http(s) address, or empty when `reason_code` is INVALID_LINK.
    source_url: str = Field(max_length=MAX_SOURCE_URL_LENGTH)
    source_text: str = Field(default="", sa_type=Text)

    outcome: Outcome = Field(default=Outcome.PENDING, sa_column=build_enum_column(Outcome))
    reason_code: ReasonCode | None = Field(
        default=None, sa_column=build_enum_column(ReasonCode, nullable=True)
    )
    # A sentence for the console. A pending item holds the error of its last attempt.
    reason: str | None = Field(default=None, sa_type=Text)
    attempt_count: int = 0
    # The model's replies so far, by call. The next attempt reads them and repeats no call.
    replies: dict[str, str] = Field(default_factory=dict, sa_type=JSON)
    updated_at: int = Field(sa_type=BigInteger)


class FeedResult(TableModel, table=True):
    """The last attempt to read one feed."""

    __tablename__ = "feed_result"

    address: str = Field(primary_key=True, max_length=MAX_FEED_ADDRESS_LENGTH)
    name: str = Field(max_length=MAX_SOURCE_NAME_LENGTH)
    checked_at: int = Field(sa_type=BigInteger)
    item_count: int = 0
    # None when the feed was read.
    error: str | None = Field(default=None, sa_type=Text)


class ModelUsage(TableModel, table=True):
    """Calls and tokens per Taipei date and step, inside and outside runs."""

    __tablename__ = "model_usage"

    date: datetime.date = Field(primary_key=True)
    # A `Step` value.
    step: str = Field(primary_key=True, max_length=32)
    call_count: int = 0
    prompt_token_count: int = 0
    completion_token_count: int = 0


class EnrichmentFailure(TableModel, table=True):
    """Why an idiom's last enrichment was unusable. The backlog passes over it for a day."""

    __tablename__ = "enrichment_failure"

    idiom_id: str = Field(primary_key=True, foreign_key="idiom.id", max_length=MAX_IDIOM_ID_LENGTH)
    failed_at: int = Field(sa_type=BigInteger)
    reason: str = Field(sa_type=Text)
