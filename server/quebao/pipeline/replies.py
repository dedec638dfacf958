"""The reply of each step. Schemas are flat, since some servers support only part of JSON Schema.

A model writes the fields in order, so each reason comes before the verdict that rests on it.
"""

from typing import Literal

from pydantic import BaseModel, ConfigDict

from quebao.idioms.models import Polarity
from quebao.languages import Language, TextByLanguage
from quebao.stories.models import Category

FIELD_SUFFIXES = {Language.ZH_HANT: "zh", Language.EN: "en", Language.KO: "ko", Language.JA: "ja"}


class Reply(BaseModel):
    model_config = ConfigDict(
        str_strip_whitespace=True,
        str_max_length=4000,
        json_schema_extra={"additionalProperties": False},
    )

    def collect_texts(self, prefix: str) -> TextByLanguage:
        """Return the fields `<prefix>_zh`, `<prefix>_en` and so on that this reply has."""
        return {
            language.value: getattr(self, f"{prefix}_{suffix}")
            for language, suffix in FIELD_SUFFIXES.items()
            if hasattr(self, f"{prefix}_{suffix}")
        }


class TriageReply(Reply):
    reason: str
    verdict: Literal["story", "not_a_story", "indecent", "repeated_event", "no_idiom_fits"]
    category: Category
    sensitive: bool
    name_forms: list[str]
    positive_candidates: list[str]
    negative_candidates: list[str]


class WritingReply(Reply):
    reason: str
    idioms_fit: bool
    positive_idiom: str
    negative_idiom: str
    headline_zh: str
    summary_zh: str
    positive_text_zh: str
    negative_text_zh: str
    headline_en: str
    summary_en: str
    positive_text_en: str
    negative_text_en: str
    headline_ko: str
    summary_ko: str
    positive_text_ko: str
    negative_text_ko: str
    headline_ja: str
    summary_ja: str
    positive_text_ja: str
    negative_text_ja: str


class ReviewReply(Reply):
    findings: str
    positive_idiom_fits: bool
    negative_idiom_fits: bool
    is_supported_by_source: bool
    sides_share_subject: bool
    spares_individuals: bool
    translations_agree: bool
    sensitive: bool


class IdiomLabel(Reply):
    headword: str
    is_idiom: bool
    sense_index: int
    polarity: Polarity
    describes_events: bool


class LabelingReply(Reply):
    entries: list[IdiomLabel]


class IdiomTranslation(Reply):
    headword: str
    meaning_en: str
    meaning_ko: str
    meaning_ja: str
    examples_zh: list[str]
    examples_en: list[str]
    examples_ko: list[str]
    examples_ja: list[str]


class TranslationReply(Reply):
    entries: list[IdiomTranslation]
