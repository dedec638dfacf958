from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from quebao.idioms.models import MAX_IDIOM_ID_LENGTH
from quebao.reports.models import MAX_REPORT_TEXT_LENGTH, ReportReason
from quebao.schemas import ApiModel, reject_nul
from quebao.stories.models import STORY_ID_LENGTH

StoryId = Annotated[str, Field(max_length=STORY_ID_LENGTH), AfterValidator(reject_nul)]
IdiomId = Annotated[str, Field(max_length=MAX_IDIOM_ID_LENGTH), AfterValidator(reject_nul)]
ReportText = Annotated[str, Field(max_length=MAX_REPORT_TEXT_LENGTH), AfterValidator(reject_nul)]


class ReportRequest(ApiModel):
    """At least one of `storyId` and `idiomId` is required."""

    id: UUID
    story_id: StoryId | None = None
    idiom_id: IdiomId | None = None
    reason: ReportReason
    text: ReportText

    @model_validator(mode="after")
    def require_target(self) -> Self:
        if self.story_id is None and self.idiom_id is None:
            raise ValueError("storyId or idiomId is required")
        return self


class ReportReceipt(ApiModel):
    id: UUID
