"""Stores the sample dictionary."""

from sqlmodel import Session

from dev.sample.content import SampleEntry, SampleMainEntry
from quebao.idioms.derivation import Enrichment, apply_enrichment
from quebao.idioms.models import DictionaryName, Idiom, Sense


def seed_idioms(session: Session, *, main_entries: list[SampleMainEntry]) -> None:
    """Add the missing entries and enrichment. Whatever is already stored stays unchanged."""
    for main_entry in main_entries:
        # Variants come first, because enriching the main entry copies its meaning to them.
        for entry in (*main_entry.variants, main_entry):
            idiom = session.get(Idiom, entry.text) or _build_idiom(entry, main_entry)
            session.add(idiom)
            if idiom.enriched_at is None:
                enrichment = _build_enrichment(entry, main_entry)
                apply_enrichment(session, idiom=idiom, enrichment=enrichment)


def _build_idiom(entry: SampleEntry, main_entry: SampleMainEntry) -> Idiom:
    return Idiom(
        **entry.model_dump(include=set(SampleEntry.model_fields)),
        id=entry.text,
        main_entry_id=None if entry is main_entry else main_entry.text,
        senses=[Sense(meaning=main_entry.meaning, usage=main_entry.usage, examples=[])],
        meaning=main_entry.meaning,
        dictionary=DictionaryName.QUEBAO,
        dictionary_version="",
    )


def _build_enrichment(entry: SampleEntry, main_entry: SampleMainEntry) -> Enrichment:
    return Enrichment(
        polarity=main_entry.polarity,
        describes_events=main_entry.describes_events,
        # An index would outlive a workbook load and select an arbitrary sense of the ministry's.
        sense_index=None,
        meaning_by_lang=main_entry.meaning_by_lang,
        examples=entry.examples,
    )
