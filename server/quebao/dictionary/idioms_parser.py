"""Parses the rows of 成語典."""

import re
from collections.abc import Mapping
from itertools import zip_longest

from quebao.dictionary.entries import Entry, ParsedEntries, SkipReason
from quebao.dictionary.markup import remove_row_markup, split_text, split_words
from quebao.dictionary.readings import (
    Reading,
    build_pinyin_table,
    list_characters,
    parse_readings,
    split_labelled_cells,
)
from quebao.dictionary.sense_pointers import select_pointed_senses
from quebao.dictionary.workbook import Row
from quebao.idioms.ids import build_idiom_id
from quebao.idioms.models import MAX_IDIOM_ID_LENGTH, Polarity, Sense

MIN_CHARACTER_COUNT = 4
SENSE_SEPARATOR = "＆"
EXAMPLE_SEPARATOR_PATTERN = r"(?:^|\n)(?:\d\d\.(?!\d))?"
POLARITY_BY_LABEL = {"褒義": Polarity.POSITIVE, "貶義": Polarity.NEGATIVE}
POINTER_PATTERN = re.compile(r"參?見「([^」]+)」[^。\d]{0,4}。?")
# Marks a variant that shares only its origin with the main entry, such as 針鋒相投.
OPPOSITE_MEANING_LABEL = "意義相反"
# A sentence such as 「甲」猶「乙」。, which only names the main entry again.
EQUIVALENCE_PATTERN = re.compile(
    r"(?:^|(?<=。))(?:（.）)?(?:「[^」]{4,}」，?)?(?:猶|即|同|義同|義參)「[^」]{3,}」[。，]?\s*$"
)


def parse_idioms_rows(rows: list[Row]) -> ParsedEntries:
    rows = [remove_row_markup(row) for row in rows]
    pinyin_table = build_pinyin_table(rows)
    # Earlier releases have no column that marks main entries, but only those have a meaning.
    main_rows = {build_idiom_id(row["headword"]): row for row in reversed(rows) if row["meaning"]}
    parsed = ParsedEntries()
    for row in rows:
        parsed.add_result(_parse_row(row, main_rows, pinyin_table))
    return parsed


def _parse_row(
    row: Row, main_rows: Mapping[str, Row], pinyin_table: Mapping[str, str]
) -> Entry | SkipReason:
    headword = row["headword"]
    if _is_short(headword):
        return SkipReason.SHORT_HEADWORD
    if len(headword) > MAX_IDIOM_ID_LENGTH:
        return SkipReason.LONG_HEADWORD
    cells_by_label = split_labelled_cells(Reading(row["zhuyin"], row["pinyin"]))
    readings = parse_readings(headword, cells_by_label, pinyin_table)
    if readings is None:
        return SkipReason.UNALIGNED_READING
    reading, alternate_readings = readings
    senses = _parse_senses(row)
    entry = Entry(
        id=build_idiom_id(headword),
        text=headword,
        zhuyin=reading.zhuyin,
        pinyin=reading.pinyin,
        alternate_readings=alternate_readings,
        senses=senses,
        definition=row["definition"] or None,
        origin_source=row["origin_source"] or None,
        origin_story=row["origin_story"] or None,
        common_error_note=row["common_error_note"] or None,
        synonyms=split_words(row["synonyms"]),
        antonyms=split_words(row["antonyms"]),
        stated_polarity=_parse_polarity(senses),
    )
    if not entry.senses:
        _link_variant(entry, row["definition"], main_rows)
    return entry if entry.senses else SkipReason.NO_MEANING


def _is_short(headword: str) -> bool:
    return len(list_characters(headword)) < MIN_CHARACTER_COUNT


def _parse_senses(row: Row) -> list[Sense]:
    columns = (row[key].split(SENSE_SEPARATOR) for key in ("meaning", "usage", "examples"))
    return [
        Sense(
            meaning=meaning.strip(),
            usage=usage.strip() or None,
            examples=split_text(examples, EXAMPLE_SEPARATOR_PATTERN),
        )
        for meaning, usage, examples in zip_longest(*columns, fillvalue="")
        if meaning.strip()
    ]


def _parse_polarity(senses: list[Sense]) -> Polarity | None:
    text = "".join(sense["meaning"] for sense in senses)
    stated = [polarity for label, polarity in POLARITY_BY_LABEL.items() if label in text]
    return stated[0] if len(stated) == 1 else None


def _extract_explanation(definition: str) -> str:
    """Return a variant's own explanation, which precedes the pointer. Citations follow it."""
    pointer = next(POINTER_PATTERN.finditer(definition))
    explanation = EQUIVALENCE_PATTERN.sub("", definition[: pointer.start()]).strip()
    is_pointer_in_sentence = explanation and explanation[-1] not in "。？！"
    return definition[: pointer.end()] if is_pointer_in_sentence else explanation


def _link_variant(entry: Entry, definition: str, main_rows: Mapping[str, Row]) -> None:
    """Give `entry` the senses of the main entry to which `definition` points, if there is one."""
    target_ids = dict.fromkeys(map(build_idiom_id, POINTER_PATTERN.findall(definition)))
    main_entry_ids = [target_id for target_id in target_ids if target_id in main_rows]
    if not main_entry_ids:
        return
    explanation = _extract_explanation(definition)
    if OPPOSITE_MEANING_LABEL in explanation:
        entry.senses = [Sense(meaning=explanation, usage=None, examples=[])]
        entry.other_main_entry_ids = main_entry_ids
        return
    entry.definition = explanation or None
    main_row = main_rows[main_entry_ids[0]]
    # The main entry's examples do not contain the variant.
    main_senses = _parse_senses(main_row | {"examples": ""})
    entry.senses = select_pointed_senses(definition, main_row, main_senses)
    entry.stated_polarity = _parse_polarity(entry.senses)
    # A short main entry (東道主) is not stored, so its variant (東道主人) stands alone.
    stored_ids = [main_id for main_id in main_entry_ids if not _is_short(main_id)]
    if entry.senses != main_senses:
        # The main entry's picked sense, polarity and translations may be those of another sense.
        entry.other_main_entry_ids = stored_ids
    elif stored_ids:
        entry.main_entry_id, *entry.other_main_entry_ids = stored_ids
