"""Respells an idiom with homophones, so that a speech engine says the ministry's reading."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Mapping

from sqlmodel import Session, select

from quebao.dictionary.models import CharacterReading
from quebao.dictionary.readings import ZHUYIN_PATTERN
from quebao.dictionary.workbook import Row
from quebao.idioms.derivation import set_uncorrected_fields
from quebao.idioms.models import Idiom

# A speech engine applies tone sandhi only to these characters, not to their homophones.
SANDHI_CHARACTERS = "一不"


def build_character_readings(rows: Iterable[Row]) -> list[CharacterReading]:
    """Return each character's usual reading: the most frequent one in the headwords of `rows`."""
    syllables_by_character: defaultdict[str, list[str]] = defaultdict(list)
    pair_counts: Counter[tuple[str, str]] = Counter()
    for row in rows:
        headword, syllables = row["headword"], row["zhuyin"].split()
        if len(headword) == len(syllables):
            pair_counts.update(zip(headword, syllables, strict=True))
        if len(headword) == 1 and ZHUYIN_PATTERN.fullmatch(row["zhuyin"]):
            syllables_by_character[headword] += syllables

    usual_syllables: dict[str, str] = {}
    substitutes: dict[str, str] = {}
    for (character, syllable), _ in pair_counts.most_common():
        if syllable in syllables_by_character[character] and character not in SANDHI_CHARACTERS:
            usual_syllables.setdefault(character, syllable)
            if len(syllables_by_character[character]) == 1:
                substitutes.setdefault(syllable, character)
    return [
        CharacterReading(
            character=character, zhuyin=zhuyin, is_substitute=substitutes.get(zhuyin) == character
        )
        for character, zhuyin in usual_syllables.items()
    ]


def update_speech_texts(session: Session, *, idioms: Iterable[Idiom]) -> None:
    """Derive `speech_text` from `zhuyin`, once 簡編本 is loaded. None means no replacement."""
    readings = session.exec(select(CharacterReading)).all()
    if not readings:
        return
    usual_syllables = {reading.character: reading.zhuyin for reading in readings}
    substitutes = {item.zhuyin: item.character for item in readings if item.is_substitute}
    for idiom in idioms:
        speech_text = _build_speech_text(idiom, usual_syllables, substitutes)
        set_uncorrected_fields(idiom, speech_text=None if speech_text == idiom.id else speech_text)


def _build_speech_text(
    idiom: Idiom, usual_syllables: Mapping[str, str], substitutes: Mapping[str, str]
) -> str:
    characters = list(idiom.id)
    spoken_indexes = [index for index, character in enumerate(characters) if character != "，"]
    for index, syllable in zip(spoken_indexes, idiom.zhuyin.split(), strict=False):
        if usual_syllables.get(characters[index], syllable) != syllable:
            characters[index] = substitutes.get(syllable, characters[index])
    return "".join(characters)
