"""Aligns Zhuyin and pinyin to a headword, one syllable per character."""

import re
from collections import Counter
from collections.abc import Iterable, Mapping
from typing import Literal, NamedTuple

from quebao.dictionary.workbook import Row
from quebao.idioms.ids import build_idiom_id
from quebao.idioms.models import AlternateReading

SANDHI_LABEL = "變"
LABEL_PATTERN = re.compile(r"[（(](\w+)[）)]")
ZHUYIN_PATTERN = re.compile("˙[ㄅ-ㄩ]{1,3}|[ㄅ-ㄩ]{1,3}[ˊˇˋ]?")
PINYIN_PATTERN = re.compile("[a-züāáǎàēéěèīíǐìōóǒòūúǔùǖǘǚǜ]{1,6}")


class Reading(NamedTuple):
    zhuyin: str
    pinyin: str


def list_characters(headword: str) -> list[str]:
    """Return the characters of `headword` that have a syllable."""
    return list(build_idiom_id(headword).replace("，", ""))


def build_pinyin_table(rows: Iterable[Row]) -> dict[str, str]:
    """Map each Zhuyin syllable to the pinyin that the workbook's rows give for it."""
    syllable_pairs: list[tuple[str, str]] = []
    for row in rows:
        zhuyin, pinyin = row["zhuyin"].split(), row["pinyin"].split()
        if len(zhuyin) == len(pinyin):
            syllable_pairs += zip(zhuyin, pinyin, strict=True)
    pinyin_table: dict[str, str] = {}
    for (zhuyin_syllable, pinyin_syllable), _ in Counter(syllable_pairs).most_common():
        if PINYIN_PATTERN.fullmatch(pinyin_syllable):
            pinyin_table.setdefault(zhuyin_syllable, pinyin_syllable)
    return pinyin_table


def _align_reading(
    headword: str, cells: Reading, pinyin_table: Mapping[str, str]
) -> Reading | None:
    """Return `cells` with single spaces, or None unless they have one syllable per character.

    `pinyin_table` supplies a pinyin syllable that is cut off the cell's end or written in Zhuyin.
    """
    zhuyin, pinyin = (cell.lower().replace("，", " ").split() for cell in cells)
    missing_syllables = zhuyin[len(pinyin) :]
    if missing_syllables and pinyin == [pinyin_table.get(item) for item in zhuyin[: len(pinyin)]]:
        pinyin += missing_syllables
    pinyin = [pinyin_table.get(syllable, syllable) for syllable in pinyin]
    is_aligned = (
        len(zhuyin) == len(pinyin) == len(list_characters(headword))
        and all(map(ZHUYIN_PATTERN.fullmatch, zhuyin))
        and all(map(PINYIN_PATTERN.fullmatch, pinyin))
    )
    return Reading(" ".join(zhuyin), " ".join(pinyin)) if is_aligned else None


def _build_alternate_reading(label: str, reading: Reading) -> AlternateReading:
    kind: Literal["sandhi", "second"] = "sandhi" if label == SANDHI_LABEL else "second"
    return AlternateReading(kind=kind, zhuyin=reading.zhuyin, pinyin=reading.pinyin)


def parse_readings(
    headword: str, cells_by_label: Mapping[str, Reading], pinyin_table: Mapping[str, str]
) -> tuple[Reading, list[AlternateReading]] | None:
    """Return the first reading and the alternates, or None if any of them is unaligned."""
    readings = []
    for label, cells in cells_by_label.items():
        reading = _align_reading(headword, cells, pinyin_table)
        if reading is None:
            return None
        readings.append((label, reading))
    if not readings:
        return None
    (_, first_reading), *alternates = readings
    return first_reading, [_build_alternate_reading(*alternate) for alternate in alternates]


def split_labelled_cells(cells: Reading) -> dict[str, Reading]:
    """Split cells such as "yī … （變） yì …" by label. An unlabelled reading has the label ""."""
    pinyin_by_label = _split_by_label(cells.pinyin)
    return {
        label: Reading(zhuyin, pinyin_by_label.get(label, ""))
        for label, zhuyin in _split_by_label(cells.zhuyin).items()
    }


def _split_by_label(cell: str) -> dict[str, str]:
    parts = ["", *LABEL_PATTERN.split(cell)]
    pairs = zip(parts[::2], parts[1::2], strict=True)
    return {label: text for label, text in pairs if text.strip()}
