from typing import Self
from uuid import UUID

from pydantic import Field, field_validator, model_validator

from quebao.idioms.models import MAX_IDIOM_ID_LENGTH
from quebao.reports.models import MAX_REPORT_TEXT_LENGTH, ReportReason
from quebao.schemas import ApiModel
from quebao.stories.models import STORY_ID_LENGTH


class ReportRequest(ApiModel):
    """At least one of `storyId` and `idiomId` is required."""

    id: UUID
    story_id: str | None = Field(default=None, max_length=STORY_ID_LENGTH)
    idiom_id: str | None = Field(default=None, max_length=MAX_IDIOM_ID_LENGTH)
    reason: ReportReason
    text: str = Field(max_length=MAX_REPORT_TEXT_LENGTH)

    @field_validator("story_id", "idiom_id", "text")
    @classmethod
    def reject_nul(cls, value: str | None) -> str | None:
        if value is not None and "\0" in value:
            raise ValueError("the value contains U+0000")
        return value

    @model_validator(mode="after")
    def require_target(self) -> Self:
        if self.story_id is None and self.idiom_id is None:
            raise ValueError("storyId or idiomId is required")
        return self


class ReportReceipt(ApiModel):
    id: UUID
