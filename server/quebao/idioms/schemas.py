from enum import StrEnum

from quebao.idioms.models import AlternateReading, DictionaryName, Polarity
from quebao.languages import TextByLanguage
from quebao.schemas import ApiModel


class ContentSource(StrEnum):
    DICTIONARY = "dictionary"
    MODEL = "model"
    MODERATOR = "moderator"


class IdiomSummary(ApiModel):
    id: str
    text: str
    zhuyin: str
    pinyin: str
    alternate_readings: list[AlternateReading]
    meaning: str
    meaning_by_lang: TextByLanguage
    polarity: Polarity | None
    speech_text: str | None
    main_entry_id: str | None
    other_main_entry_ids: list[str]
    synonyms: list[str]
    dictionary: DictionaryName


class IdiomSense(ApiModel):
    meaning: str
    usage: str | None


class IdiomDetail(IdiomSummary):
    dict_ref: str
    dictionary_version: str
    senses: list[IdiomSense]
    definition: str | None
    polarity_source: ContentSource | None
    examples: list[str]
    examples_by_lang: dict[str, list[str]]
    example_source: ContentSource
    origin_source: str | None
    origin_story: str | None
    common_error_note: str | None
    antonyms: list[str]


class IdiomCatalog(ApiModel):
    idioms: list[IdiomSummary]
    # Maps each `DictionaryName` in the catalog to its newest loaded version.
    dictionary_versions: dict[str, str]
