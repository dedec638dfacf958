import datetime

from quebao.idioms.schemas import IdiomSummary
from quebao.languages import TextByLanguage
from quebao.schemas import ApiModel
from quebao.stories.models import Category, StoryStatus


class NewsStory(ApiModel):
    """Plain text fields are zh-Hant. The negative fields are empty when `student` is true."""

    id: str
    date: datetime.date
    category: Category
    sensitive: bool
    status: StoryStatus
    created_at: int
    source_name: str
    source_author: str | None
    source_url: str
    headline: str
    headline_by_lang: TextByLanguage
    summary_by_lang: TextByLanguage
    positive_idiom_id: str
    positive_text: str
    positive_text_by_lang: TextByLanguage
    negative_idiom_id: str | None
    negative_text: str | None
    negative_text_by_lang: TextByLanguage


class StoryFeed(ApiModel):
    stories: list[NewsStory]
    idioms: list[IdiomSummary]
