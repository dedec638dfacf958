"""Applies a workbook's entry to a stored idiom, keeping enrichment and moderators' corrections."""

from difflib import get_close_matches

from quebao.dictionary.entries import Entry
from quebao.idioms.derivation import derive_meaning, set_uncorrected_fields
from quebao.idioms.models import DictionaryName, Idiom, Sense


def build_idiom(entry: Entry, *, dictionary: DictionaryName, version: str) -> Idiom:
    idiom = Idiom(
        **vars(entry),
        dictionary=dictionary,
        dictionary_version=version,
        meaning="",
        polarity=entry.stated_polarity,
        is_idiom=True if dictionary is DictionaryName.IDIOMS else None,
    )
    idiom.meaning = derive_meaning(idiom)
    return idiom


def merge_entry(idiom: Idiom, entry: Entry, *, dictionary: DictionaryName, version: str) -> bool:
    """Update `idiom`, and return whether anything but its `dictionary_version` changed."""
    changed_values = {
        field_name: value
        for field_name, value in vars(entry).items()
        if getattr(idiom, field_name) != value and field_name not in idiom.corrected_fields
    }
    if not changed_values and idiom.dictionary is dictionary:
        set_uncorrected_fields(idiom, dictionary_version=version or idiom.dictionary_version)
        return False

    if "senses" in changed_values:
        idiom.sense_index = _find_sense_index(idiom, entry.senses)
    is_polarity_stated = idiom.polarity == idiom.stated_polarity and idiom.enriched_at is None
    if entry.stated_polarity or is_polarity_stated:
        set_uncorrected_fields(idiom, polarity=entry.stated_polarity)
    if dictionary is DictionaryName.IDIOMS and not idiom.is_idiom:
        # An entry that enrichment judged not to be an idiom has no enrichment, and now needs it.
        set_uncorrected_fields(idiom, is_idiom=True, enriched_at=None)
    set_uncorrected_fields(
        idiom, **changed_values, dictionary=dictionary, dictionary_version=version
    )
    set_uncorrected_fields(idiom, meaning=derive_meaning(idiom))
    return True


def _find_sense_index(idiom: Idiom, new_senses: list[Sense]) -> int | None:
    """Return the index in `new_senses` of the picked sense, which may be moved or reworded."""
    if idiom.sense_index is None or idiom.sense_index >= len(idiom.senses):
        return None
    meanings = [sense["meaning"] for sense in new_senses]
    matches = get_close_matches(idiom.senses[idiom.sense_index]["meaning"], meanings, n=1)
    return meanings.index(matches[0]) if matches else None
