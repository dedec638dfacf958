"""The rules for an idiom's derived attributes, shared by loads, enrichment and corrections."""

from dataclasses import dataclass

from sqlmodel import Session, select

from quebao.clock import get_epoch_ms
from quebao.idioms.clues import excerpt_clue
from quebao.idioms.models import Idiom, Polarity
from quebao.languages import TextByLanguage


@dataclass(frozen=True)
class Enrichment:
    polarity: Polarity
    describes_events: bool
    sense_index: int | None
    meaning_by_lang: TextByLanguage
    examples: list[TextByLanguage]


def set_uncorrected_fields(idiom: Idiom, **values: object) -> None:
    for field_name, value in values.items():
        if getattr(idiom, field_name) != value and field_name not in idiom.corrected_fields:
            setattr(idiom, field_name, value)


def derive_meaning(idiom: Idiom) -> str:
    """Return the sense in modern use, or all senses until enrichment has picked one."""
    meanings = [excerpt_clue(sense["meaning"], headword=idiom.text) for sense in idiom.senses]
    if idiom.sense_index is not None and idiom.sense_index < len(meanings):
        return meanings[idiom.sense_index]
    # A few of the ministry's senses lack the full stop that separates them from the next one.
    sentences = [text + "。" if text[-1:].isalpha() else text for text in meanings[:-1]]
    return "".join(sentences + meanings[-1:])


def inherit_from_main_entry(variant: Idiom, main_entry: Idiom) -> None:
    """Copy what `main_entry` has. An idiom enriched before it became a variant keeps the rest."""
    set_uncorrected_fields(
        variant,
        meaning=main_entry.meaning,
        meaning_by_lang=main_entry.meaning_by_lang or variant.meaning_by_lang,
        polarity=main_entry.polarity or variant.polarity,
    )
    if main_entry.describes_events is not None:
        set_uncorrected_fields(variant, describes_events=main_entry.describes_events)


def update_variants(session: Session, *, main_entry: Idiom) -> list[Idiom]:
    """Copy the meaning and polarity of `main_entry` to its variants, and return them."""
    variants = list(session.exec(select(Idiom).where(Idiom.main_entry_id == main_entry.id)))
    for variant in variants:
        inherit_from_main_entry(variant, main_entry)
    return variants


def apply_enrichment(session: Session, *, idiom: Idiom, enrichment: Enrichment) -> None:
    """Store `enrichment`. A variant takes only the examples; the rest is its main entry's."""
    idiom.is_idiom = True
    idiom.enriched_at = get_epoch_ms()
    set_uncorrected_fields(idiom, examples=enrichment.examples)
    if idiom.main_entry_id is not None:
        return
    set_uncorrected_fields(
        idiom,
        polarity=idiom.stated_polarity or enrichment.polarity,
        describes_events=enrichment.describes_events,
        sense_index=enrichment.sense_index,
        meaning_by_lang=enrichment.meaning_by_lang,
    )
    set_uncorrected_fields(idiom, meaning=derive_meaning(idiom))
    update_variants(session, main_entry=idiom)
