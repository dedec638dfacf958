"""Checks that a text is written in the script of its language."""

import re
from collections.abc import Iterable, Iterator

from quebao.languages import Language

HAN = "\u3400-\u9fff\U00020000-\U0003134f"
HANGUL = "\uac00-\ud7a3"
KANA = "\u3041-\u3096\u30a1-\u30fa"
LATIN = "A-Za-z\u00c0-\u024f"

# Each language's own script, and that script's lowest share of a text. A Japanese headline can
# be nearly all kanji.
OWN_SCRIPTS = {
    Language.ZH_HANT: (re.compile(f"[{HAN}]"), 0.6),
    Language.EN: (re.compile(f"[{LATIN}]+"), 0.6),
    Language.KO: (re.compile(f"[{HANGUL}]"), 0.6),
    Language.JA: (re.compile(f"[{KANA}]"), 0.05),
}
# A Latin word weighs as much as one character of the other scripts.
TOKEN_PATTERN = re.compile(f"[{LATIN}]+|[^\\W\\d_]")


def check_script(text: str, language: Language, *, headwords: Iterable[str]) -> Iterator[str]:
    """Yield the script problems of `text`, in which `headwords` may be quoted in any language."""
    for headword in headwords:
        text = text.replace(headword, "")
    own_pattern, min_share = OWN_SCRIPTS[language]
    own_count = len(own_pattern.findall(text))
    if own_count == 0 or own_count < min_share * len(TOKEN_PATTERN.findall(text)):
        yield f"the text is not written in {language}"
    elif characters := _find_simplified_characters(text, language):
        yield f"the text has simplified characters: {characters}"


def _find_simplified_characters(text: str, language: Language) -> str:
    """Return the characters that China's character set has and Taiwan's (or Japan's) lacks."""
    encodings = ("cp950", "cp932") if language == Language.JA else ("cp950",)
    return "".join(
        character
        for character in dict.fromkeys(re.findall(f"[{HAN}]", text))
        if character.encode("gb2312", "ignore")
        and not any(character.encode(encoding, "ignore") for encoding in encodings)
    )
