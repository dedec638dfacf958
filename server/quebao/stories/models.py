import datetime
from enum import StrEnum

from sqlalchemy import JSON, BigInteger, Text
from sqlmodel import Field

from quebao.database import TableModel, build_enum_column
from quebao.idioms.models import MAX_IDIOM_ID_LENGTH
from quebao.languages import TextByLanguage

STORY_ID_LENGTH = 32
MAX_SOURCE_NAME_LENGTH = 100
MAX_SOURCE_URL_LENGTH = 1000


class Category(StrEnum):
    WORLD = "world"
    SOCIETY = "society"
    TECH = "tech"
    CULTURE = "culture"
    SPORTS = "sports"


class StoryStatus(StrEnum):
    LIVE = "live"
    HIDDEN = "hidden"
    CORRECTED = "corrected"


class NewsStory(TableModel, table=True):
    __tablename__ = "news_story"

    # A hash of `source_url`, so one link cannot be published twice.
    id: str = Field(primary_key=True, max_length=STORY_ID_LENGTH)
    date: datetime.date = Field(index=True)
    category: Category = Field(sa_column=build_enum_column(Category))
    sensitive: bool
    status: StoryStatus = Field(default=StoryStatus.LIVE, sa_column=build_enum_column(StoryStatus))

    source_name: str = Field(max_length=MAX_SOURCE_NAME_LENGTH)
    source_author: str | None = Field(default=None, max_length=MAX_SOURCE_NAME_LENGTH)
    source_url: str = Field(max_length=MAX_SOURCE_URL_LENGTH)
    source_text: str = Field(sa_type=Text)
    name_forms: list[str] = Field(default_factory=list, sa_type=JSON)

    positive_idiom_id: str = Field(foreign_key="idiom.id", max_length=MAX_IDIOM_ID_LENGTH)
    negative_idiom_id: str = Field(foreign_key="idiom.id", max_length=MAX_IDIOM_ID_LENGTH)
    headline_by_lang: TextByLanguage = Field(sa_type=JSON)
    summary_by_lang: TextByLanguage = Field(sa_type=JSON)
    positive_text_by_lang: TextByLanguage = Field(sa_type=JSON)
    negative_text_by_lang: TextByLanguage = Field(sa_type=JSON)

    created_at: int = Field(sa_type=BigInteger)
    corrected_at: int | None = Field(default=None, sa_type=BigInteger)
