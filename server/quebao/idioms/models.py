from enum import StrEnum
from typing import Literal

from sqlalchemy import JSON, BigInteger, Text
from sqlmodel import Field
from typing_extensions import TypedDict

from quebao.database import TableModel, build_enum_column
from quebao.languages import TextByLanguage

MAX_IDIOM_ID_LENGTH = 32


class Polarity(StrEnum):
    POSITIVE = "positive"
    NEGATIVE = "negative"
    NEUTRAL = "neutral"


class DictionaryName(StrEnum):
    IDIOMS = "idioms"
    CONCISED = "concised"
    # The ministry's readings, with meanings and examples written for this project.
    QUEBAO = "quebao"


class AlternateReading(TypedDict):
    kind: Literal["sandhi", "second"]
    zhuyin: str
    pinyin: str


class Sense(TypedDict):
    meaning: str
    usage: str | None
    examples: list[str]


class Idiom(TableModel, table=True):
    id: str = Field(primary_key=True, max_length=MAX_IDIOM_ID_LENGTH)

    # The dictionary's entry. A reading has one space-separated syllable per character.
    text: str = Field(max_length=MAX_IDIOM_ID_LENGTH)
    zhuyin: str = Field(max_length=160)
    pinyin: str = Field(max_length=224)
    alternate_readings: list[AlternateReading] = Field(default_factory=list, sa_type=JSON)
    senses: list[Sense] = Field(default_factory=list, sa_type=JSON)
    definition: str | None = Field(default=None, sa_type=Text)
    origin_source: str | None = Field(default=None, sa_type=Text)
    origin_story: str | None = Field(default=None, sa_type=Text)
    common_error_note: str | None = Field(default=None, sa_type=Text)
    synonyms: list[str] = Field(default_factory=list, sa_type=JSON)
    antonyms: list[str] = Field(default_factory=list, sa_type=JSON)
    main_entry_id: str | None = Field(default=None, max_length=MAX_IDIOM_ID_LENGTH, index=True)
    other_main_entry_ids: list[str] = Field(default_factory=list, sa_type=JSON)
    stated_polarity: Polarity | None = Field(
        default=None, sa_column=build_enum_column(Polarity, nullable=True)
    )
    dictionary: DictionaryName = Field(sa_column=build_enum_column(DictionaryName))
    dictionary_version: str = Field(max_length=32)

    # Derived at load time, by enrichment or by a moderator.
    meaning: str = Field(sa_type=Text)
    sense_index: int | None = None
    meaning_by_lang: TextByLanguage = Field(default_factory=dict, sa_type=JSON)
    # Each example maps zh-Hant to the sentence and the other languages to its translations.
    examples: list[TextByLanguage] = Field(default_factory=list, sa_type=JSON)
    polarity: Polarity | None = Field(
        default=None, sa_column=build_enum_column(Polarity, nullable=True)
    )
    describes_events: bool | None = None
    # None for an entry of the general dictionary that enrichment has not judged.
    is_idiom: bool | None = None
    speech_text: str | None = Field(default=None, max_length=MAX_IDIOM_ID_LENGTH)
    enriched_at: int | None = Field(default=None, sa_type=BigInteger)
    # Names of the attributes that a moderator set. Loads and enrichment leave them unchanged.
    corrected_fields: list[str] = Field(default_factory=list, sa_type=JSON)
