"""Parses the rows of 國語辭典簡編本."""

import re
from collections.abc import Mapping

from quebao.dictionary.entries import Entry, ParsedEntries, SkipReason
from quebao.dictionary.markup import remove_row_markup, split_text, split_words
from quebao.dictionary.readings import Reading, build_pinyin_table, parse_readings
from quebao.dictionary.speech import build_character_readings
from quebao.dictionary.workbook import Row
from quebao.idioms.ids import build_idiom_id
from quebao.idioms.models import AlternateReading, Sense

HEADWORD_LENGTH = 4
EXAMPLE_LABEL = "[例]"
POINTER_PREFIX = "→"
SENSE_NUMBER_PATTERN = r"(?:^|\n)\d+\."
SUBSENSE_NUMBER_PATTERN = r"\([2-9]\)"
# The number of a first subsense, and a loanword's origin such as "§英golf".
ANNOTATION_PATTERN = re.compile(r"\(1\)\s*|§[^\[\n]*")


def parse_concised_rows(rows: list[Row]) -> ParsedEntries:
    pinyin_table = build_pinyin_table(rows)
    rows_by_headword = {row["headword"]: row for row in rows}
    parsed = ParsedEntries(character_readings=build_character_readings(rows))
    for row in rows:
        result = _parse_row(row, rows_by_headword, pinyin_table)
        first_entry = parsed.entries.get(row["headword"])
        if isinstance(result, Entry) and first_entry and first_entry.zhuyin != result.zhuyin:
            # A word with two readings has one row for each.
            first_entry.senses += result.senses
            first_entry.alternate_readings.append(
                AlternateReading(kind="second", zhuyin=result.zhuyin, pinyin=result.pinyin)
            )
        else:
            parsed.add_result(result)
    return parsed


def _parse_row(
    row: Row, rows_by_headword: Mapping[str, Row], pinyin_table: Mapping[str, str]
) -> Entry | SkipReason:
    headword = row["headword"]
    if len(headword) != HEADWORD_LENGTH:
        return SkipReason.NOT_FOUR_CHARACTERS
    row = remove_row_markup(row)
    cells_by_label = {"main": Reading(row["zhuyin"], row["pinyin"])}
    if row["alternate_zhuyin"]:
        cells = Reading(row["alternate_zhuyin"], row["alternate_pinyin"])
        cells_by_label[row["alternate_kind"]] = cells
    readings = parse_readings(headword, cells_by_label, pinyin_table)
    if readings is None:
        return SkipReason.UNALIGNED_READING
    senses = _resolve_pointers(_parse_senses(row), rows_by_headword)
    if not senses:
        return SkipReason.NO_MEANING
    reading, alternate_readings = readings
    return Entry(
        id=build_idiom_id(headword),
        text=headword,
        zhuyin=reading.zhuyin,
        pinyin=reading.pinyin,
        alternate_readings=alternate_readings,
        senses=senses,
        synonyms=split_words(row["synonyms"]),
        antonyms=split_words(row["antonyms"]),
    )


def _parse_senses(row: Row) -> list[Sense]:
    definition = ANNOTATION_PATTERN.sub("", row["definition"])
    senses = []
    for text in split_text(definition, f"{SENSE_NUMBER_PATTERN}|{SUBSENSE_NUMBER_PATTERN}"):
        meaning, *examples = map(str.strip, text.split(EXAMPLE_LABEL))
        if meaning:
            senses.append(Sense(meaning=meaning, usage=None, examples=examples))
    return senses


def _resolve_pointers(senses: list[Sense], rows_by_headword: Mapping[str, Row]) -> list[Sense]:
    """Replace a sense such as "→沒沒無聞" with that entry's senses, without their examples."""
    resolved = []
    for sense in senses:
        if not sense["meaning"].startswith(POINTER_PREFIX):
            resolved.append(sense)
        elif target_row := rows_by_headword.get(sense["meaning"].removeprefix(POINTER_PREFIX)):
            resolved += [
                Sense(meaning=target_sense["meaning"], usage=None, examples=[])
                for target_sense in _parse_senses(remove_row_markup(target_row))
                if not target_sense["meaning"].startswith(POINTER_PREFIX)
            ]
    return resolved
