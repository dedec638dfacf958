import secrets
import unicodedata

from quebao.accounts.models import MAX_DISPLAY_NAME_LENGTH

BIRD_NAMES = ("藍鵲", "喜鵲", "畫眉", "黃鸝", "白鷺", "雲雀", "翠鳥", "帝雉", "山雀", "燕子")

# Control, format (including bidi overrides), surrogate, private use, line and paragraph separator.
FORBIDDEN_CATEGORIES = frozenset({"Cc", "Cf", "Cs", "Co", "Zl", "Zp"})
# Format characters that emoji sequences and Persian and Indic spelling need.
JOINERS = frozenset("\u200c\u200d")
# The Hangul fillers and the empty Braille pattern are letters and symbols without a glyph.
BLANK_CHARACTERS = frozenset("\u115f\u1160\u3164\uffa0\u2800")


def generate_display_name() -> str:
    return f"{secrets.choice(BIRD_NAMES)}{secrets.randbelow(10_000):04d}"


def parse_display_name(text: str) -> str:
    """Return `text` trimmed and in NFC, or raise `ValueError` if it is not a valid nickname."""
    for character in text:
        if unicodedata.category(character) in FORBIDDEN_CATEGORIES and character not in JOINERS:
            raise ValueError(f"character U+{ord(character):04X} is not allowed")
    name = unicodedata.normalize("NFC", text).strip()
    if not any(map(_is_visible, name)):
        raise ValueError("must contain a visible character")
    if len(name) > MAX_DISPLAY_NAME_LENGTH:
        raise ValueError(f"has {len(name)} code points; the limit is {MAX_DISPLAY_NAME_LENGTH}")
    return name


def _is_visible(character: str) -> bool:
    return unicodedata.category(character)[0] in "LNPS" and character not in BLANK_CHARACTERS
