"""Template filters."""

import unicodedata
from dataclasses import dataclass
from datetime import datetime, timedelta

from jinja2.filters import do_filesizeformat

from quebao.clock import TAIPEI, get_epoch_ms
from quebao.idioms.models import Idiom

TONE_MARKS = "ˊˇˋ"
NEUTRAL_TONE_MARK = "˙"


@dataclass(frozen=True)
class AnnotatedCharacter:
    """A character of a headword with its reading, which is empty for punctuation."""

    character: str
    symbols: str
    tone_mark: str
    has_neutral_tone: bool
    pinyin: str


def annotate_characters(idiom: Idiom) -> list[AnnotatedCharacter]:
    syllables = zip(idiom.zhuyin.split(), idiom.pinyin.split(), strict=False)
    annotated_characters = []
    for character in idiom.text:
        is_punctuation = unicodedata.category(character).startswith("P")
        zhuyin, pinyin = ("", "") if is_punctuation else next(syllables, ("", ""))
        toneless = zhuyin.rstrip(TONE_MARKS)
        annotated_characters.append(
            AnnotatedCharacter(
                character=character,
                symbols=toneless.removeprefix(NEUTRAL_TONE_MARK),
                tone_mark=zhuyin.removeprefix(toneless),
                has_neutral_tone=zhuyin.startswith(NEUTRAL_TONE_MARK),
                pinyin=pinyin,
            )
        )
    return annotated_characters


def format_byte_count(byte_count: int) -> str:
    return do_filesizeformat(byte_count, binary=True).replace(".0 ", " ")


def convert_to_taipei_time(epoch_ms: int) -> datetime:
    return datetime.fromtimestamp(epoch_ms // 1000, TAIPEI)


def format_relative_time(epoch_ms: int) -> str:
    age = timedelta(milliseconds=get_epoch_ms() - epoch_ms)
    if age < timedelta(minutes=1):
        return "just now"
    if age < timedelta(hours=1):
        return f"{age // timedelta(minutes=1)} min ago"
    if age < timedelta(days=1):
        return f"{age // timedelta(hours=1)} h ago"
    time = convert_to_taipei_time(epoch_ms)
    return f"{time:%b} {time.day}, {time:%Y, %H:%M}"
