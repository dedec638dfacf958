"""Resolves a variant's pointer to a numbered section of its main entry: 見「甲乙丙丁」（二）."""

import re
from difflib import SequenceMatcher

from quebao.dictionary.workbook import Row
from quebao.idioms.models import Sense

SECTION_NUMBER_PATTERN = "（([一二三四五六七八九])）"


def select_pointed_senses(
    variant_definition: str, main_row: Row, main_senses: list[Sense]
) -> list[Sense]:
    """Return the senses of the sections that `variant_definition` names, or all `main_senses`."""
    pointer_pattern = rf"見「{re.escape(main_row['headword'])}」\s*(?:{SECTION_NUMBER_PATTERN})?"
    numbers = list(dict.fromkeys(re.findall(pointer_pattern, variant_definition)))
    _, *parts = re.split(SECTION_NUMBER_PATTERN, main_row["definition"])
    sections = dict(zip(parts[::2], map(str.strip, parts[1::2]), strict=True))
    if not numbers or any(number not in sections for number in numbers):
        return main_senses
    # The numbers count the sections of 釋義, each of which has any number of the short senses.
    senses = [sense for sense in main_senses if _find_section_number(sense, sections) in numbers]
    return senses or [Sense(meaning=sections[key], usage=None, examples=[]) for key in numbers]


def _find_section_number(sense: Sense, sections: dict[str, str]) -> str:
    def count_shared_characters(number: str) -> int:
        matcher = SequenceMatcher(a=sense["meaning"], b=sections[number], autojunk=False)
        return matcher.find_longest_match().size

    return max(sections, key=count_shared_characters)
