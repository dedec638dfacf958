"""Finds references to persons in a card's text."""

import re
import unicodedata
from collections.abc import Iterable

from quebao.pipeline.script_checks import HAN, HANGUL, LATIN

KATAKANA = "\u30a1-\u30fa\u30fc"
# "Lin Mei-ling" equals "Lin Meiling", and 約翰·史密斯 equals 約翰・史密斯.
SEPARATOR = "[\\s\\-\u2010-\u2015.·‧•・=]"
# What follows a surname in 卓揆, 鄭副院長 and 李男. The lookahead spares 雲林男子 and 提高女性.
TITLE = (
    "(?:[副前]?(?:總統|總理|主席|[院部市縣局署處校會]長|[秘祕]書長|董事長|執行長|主委|政委|立委|議員)"
    "|教授|醫師|教練|先生|女士|小姐|揆|嫌|氏|[男女](?![子性生孩童兒士人女籃排足團單雙]))"
)
# 吳姓男子 is a person whether or not triage listed the form; 百姓男女 is not.
ANONYMIZED_PATTERN = (
    f"(?![百同異改冠貴])[{HAN}]姓"
    "(?:[男女][子童生]?|少[年女]|婦人|老[翁婦師]|嫌犯|被告|學生|駕駛|司機|騎士|民眾|員工|業者|負責人)"
)


def find_person_references(text: str, name_forms: Iterable[str]) -> list[str]:
    """Return each of `name_forms` that `text` contains, then other forms of the same surnames."""
    text = _normalize_text(text)
    references = []
    surnames = set()
    for name_form in name_forms:
        characters = re.sub(SEPARATOR, "", _normalize_text(name_form))
        # A single character is a part of ordinary words, as 卓 is of 卓越.
        if len(characters) > 1 and _contains_name(text, name_form.strip(), characters):
            references.append(name_form)
        if re.fullmatch(f"[{HAN}]{{1,3}}|[{HAN}]{TITLE}", characters):
            surnames.add(characters[0])
    patterns = [ANONYMIZED_PATTERN, *(surname + TITLE for surname in surnames)]
    return list(dict.fromkeys([*references, *re.findall("|".join(patterns), text)]))


def _contains_name(text: str, name_form: str, characters: str) -> bool:
    pattern = f"{SEPARATOR}*".join(map(re.escape, characters))
    if re.fullmatch(f"[{HANGUL}]+", characters):
        # A particle follows a Korean name with no space, so only its start is a word boundary.
        pattern = f"(?<![{HANGUL}]){pattern}"
    for script in (LATIN, KATAKANA):
        if re.match(f"[{script}]", characters[0]):
            pattern = f"(?<![{script}]){pattern}"
        if re.match(f"[{script}]", characters[-1]):
            pattern = f"{pattern}(?![{script}])"
    # The names Long and Isa are not the words "long" and "is a".
    requires_capital = name_form.isalpha() and name_form.istitle()
    matches = re.findall(pattern, text, re.IGNORECASE)
    return any(not (requires_capital and match.islower()) for match in matches)


def _normalize_text(text: str) -> str:
    normalized = unicodedata.normalize("NFKC", text).replace("’", "'")
    return "".join(character for character in normalized if unicodedata.category(character) != "Cf")
