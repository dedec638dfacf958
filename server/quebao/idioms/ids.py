import unicodedata


def build_idiom_id(headword: str) -> str:
    """Return the id of `headword`. The ministry's entry numbers change between releases."""
    return unicodedata.normalize("NFC", headword.strip()).replace("、", "，")
