"""Removes the workbooks' markup. Their license forbids any other change to the text."""

import re

from quebao.dictionary.workbook import Row

MISSING_CHARACTER = "□"
# A file name such as 25cd1 is the character's code point. Others, such as zhun3, are not.
CODE_POINT_IMAGE_PATTERN = re.compile(r"&([23][0-9a-f]{4})\.(?:jpg|gif|png);", re.IGNORECASE)
IMAGE_PATTERN = re.compile(r"&[\w.-]+\.(?:jpg|gif|png);", re.IGNORECASE)
PRIVATE_USE_PATTERN = re.compile("[\ue000-\uf8ff\U000f0000-\U0010ffff]")
# Footnote marks, editorial marks, and the line that separates two origin stories.
MARK_PATTERN = re.compile(r"_x000D_|\*\d+\*|[＃※◎]|^＋\s*$", re.MULTILINE)
CROSS_REFERENCE_PATTERN = re.compile(r"△.*")
# The workbook writes the Zhuyin symbol ㄧ in running text as a vertical bar.
VERTICAL_BAR_PATTERN = re.compile("(?<=[音作成ㄅ-ㄩ])｜|｜(?=[ㄅ-ㄩˊˇˋ])")


def remove_row_markup(row: Row) -> Row:
    return {key: text and _remove_markup(text, row["headword"]) for key, text in row.items()}


def _remove_markup(text: str, headword: str) -> str:
    text = CODE_POINT_IMAGE_PATTERN.sub(lambda match: chr(int(match[1], 16)), text)
    for reference in set(IMAGE_PATTERN.findall(text)):
        text = text.replace(reference, _resolve_image(reference, text, headword))
    text = PRIVATE_USE_PATTERN.sub(MISSING_CHARACTER, text)
    text = VERTICAL_BAR_PATTERN.sub("ㄧ", text)
    text = CROSS_REFERENCE_PATTERN.sub("", MARK_PATTERN.sub("", text))
    return "\n".join(split_text(text, "\n"))


def _resolve_image(reference: str, text: str, headword: str) -> str:
    """Return the character that `reference` replaces where `text` quotes `headword`."""
    for character in headword:
        if headword.replace(character, reference) in text:
            return character
    return MISSING_CHARACTER


def split_text(text: str, separator_pattern: str) -> list[str]:
    """Return the stripped, non-empty parts of `text`."""
    return [part for part in map(str.strip, re.split(separator_pattern, text)) if part]


def split_words(text: str) -> list[str]:
    """Return the distinct words of a synonym or antonym cell, without labels and sense numbers."""
    return list(dict.fromkeys(split_text(text, r"[、､\s]|\[[似反]\]|\d+\.")))
