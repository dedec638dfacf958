"""The model-written sample content of `data/`, parsed into records."""

import tomllib
from pathlib import Path

from pydantic import BaseModel, ConfigDict

from quebao.idioms.models import AlternateReading, Polarity
from quebao.languages import TextByLanguage
from quebao.pipeline.validation import StoryDraft
from quebao.stories.models import Category

DATA_DIRECTORY = Path(__file__).parent / "data"
EDITION_FILE_NAMES = ("today.toml", "yesterday.toml", "two-days-ago.toml")


class SampleEntry(BaseModel):
    model_config = ConfigDict(extra="forbid")

    text: str
    zhuyin: str
    pinyin: str
    alternate_readings: list[AlternateReading] = []
    speech_text: str | None = None
    examples: list[TextByLanguage]
    synonyms: list[str] = []
    antonyms: list[str] = []
    origin_story: str | None = None
    common_error_note: str | None = None


class SampleMainEntry(SampleEntry):
    polarity: Polarity
    describes_events: bool
    meaning: str
    meaning_by_lang: TextByLanguage
    usage: str
    variants: list[SampleEntry] = []


class SampleStory(StoryDraft):
    model_config = ConfigDict(extra="forbid")

    source_url: str
    source_name: str
    source_author: str | None = None
    category: Category
    sensitive: bool


def read_main_entries() -> list[SampleMainEntry]:
    return [
        SampleMainEntry.model_validate(record)
        for path in sorted(DATA_DIRECTORY.glob("idioms/*.toml"))
        for record in _read_records(path, "idioms")
    ]


def read_editions() -> list[list[SampleStory]]:
    """Return each day's stories, newest first. An edition's index is its age in days."""
    paths = [DATA_DIRECTORY / "stories" / file_name for file_name in EDITION_FILE_NAMES]
    return [
        [SampleStory.model_validate(record) for record in _read_records(path, "stories")]
        for path in paths
    ]


def _read_records(path: Path, key: str) -> list[object]:
    return list(tomllib.loads(path.read_text(encoding="utf-8"))[key])
