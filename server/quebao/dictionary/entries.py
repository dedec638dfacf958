"""What the parsers of both dictionaries produce."""

from collections import Counter
from dataclasses import dataclass, field
from enum import StrEnum

from quebao.dictionary.models import CharacterReading
from quebao.idioms.models import AlternateReading, Polarity, Sense


class SkipReason(StrEnum):
    SHORT_HEADWORD = "fewer than 4 characters"
    NOT_FOUR_CHARACTERS = "not 4 characters"
    LONG_HEADWORD = "more than 32 characters"
    DUPLICATE = "duplicate headword"
    UNALIGNED_READING = "reading is not one syllable per character"
    NO_MEANING = "no meaning or main entry"
    LOWER_PRECEDENCE = "already in 成語典"


@dataclass
class Entry:
    """The attributes of `Idiom` that a workbook gives, under the same names."""

    id: str
    text: str
    zhuyin: str
    pinyin: str
    alternate_readings: list[AlternateReading]
    senses: list[Sense]
    definition: str | None = None
    origin_source: str | None = None
    origin_story: str | None = None
    common_error_note: str | None = None
    synonyms: list[str] = field(default_factory=list)
    antonyms: list[str] = field(default_factory=list)
    main_entry_id: str | None = None
    other_main_entry_ids: list[str] = field(default_factory=list)
    stated_polarity: Polarity | None = None


@dataclass
class ParsedEntries:
    entries: dict[str, Entry] = field(default_factory=dict)
    skipped_counts: Counter[SkipReason] = field(default_factory=Counter)
    character_readings: list[CharacterReading] = field(default_factory=list)

    def add_result(self, result: Entry | SkipReason) -> None:
        if isinstance(result, SkipReason):
            self.skipped_counts[result] += 1
        elif result.id in self.entries:
            self.skipped_counts[SkipReason.DUPLICATE] += 1
        else:
            self.entries[result.id] = result
