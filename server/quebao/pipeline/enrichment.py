"""Enrichment in two steps: labeling, which is short, and translation, which is long.

A story needs labels for all its candidates, but translations only for the two that it uses.
"""

from collections.abc import Collection, Iterator, Sequence
from dataclasses import replace

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.mysql import insert
from sqlmodel import Session, and_, col, func, or_, select

from quebao.clock import get_epoch_ms
from quebao.idioms.derivation import Enrichment, apply_enrichment
from quebao.idioms.ids import build_idiom_id
from quebao.idioms.models import Idiom, Polarity
from quebao.languages import Language, TextByLanguage
from quebao.locks import wait_for_lock
from quebao.pipeline.errors import InvalidReplyError, SkipError
from quebao.pipeline.model_client import ModelClient
from quebao.pipeline.models import EnrichmentFailure, Step
from quebao.pipeline.replies import (
    FIELD_SUFFIXES,
    IdiomLabel,
    IdiomTranslation,
    LabelingReply,
    TranslationReply,
)
from quebao.pipeline.script_checks import check_script

EXAMPLE_COUNTS = (2, 3)
MAX_TEXT_LENGTH = 300

# The rows that each step has yet to do. A variant takes its labels from its main entry.
PENDING_CONDITIONS: dict[Step, ColumnElement[bool]] = {
    Step.LABELING: and_(
        col(Idiom.main_entry_id).is_(None),
        col(Idiom.is_idiom).is_not(False),
        or_(col(Idiom.is_idiom).is_(None), col(Idiom.describes_events).is_(None)),
    ),
    Step.TRANSLATION: and_(
        col(Idiom.is_idiom).is_(True),
        col(Idiom.describes_events).is_not(None),
        or_(
            func.json_length(Idiom.examples) == 0,
            and_(col(Idiom.main_entry_id).is_(None), func.json_length(Idiom.meaning_by_lang) == 0),
        ),
    ),
}


class _InvalidEntryError(Exception):
    """One entry of a reply is unusable. The reply's other entries are still stored."""


def enrich_on_demand(client: ModelClient, *, step: Step, idiom_ids: Collection[str]) -> None:
    """Run `step` for those of `idiom_ids` and their main entries that lack it, in one call."""
    with client.resources.begin_session() as session:
        main_entry_ids = session.exec(
            select(Idiom.main_entry_id).where(col(Idiom.id).in_(idiom_ids))
        )
        statement = select(Idiom).where(
            col(Idiom.id).in_([*idiom_ids, *filter(None, main_entry_ids)]), PENDING_CONDITIONS[step]
        )
        idioms = session.exec(statement.order_by(Idiom.id)).all()
    if idioms:
        enrich_batch(client, step=step, idioms=idioms)


def enrich_batch(client: ModelClient, *, step: Step, idioms: Sequence[Idiom]) -> int:
    """Run `step` for `idioms` in one call, and return the number of usable entries."""
    try:
        reply_entries = _request_entries(client, step, idioms)
    except SkipError as refusal:
        # A refusal to explain idioms is no verdict on the story that needs them.
        raise InvalidReplyError(str(refusal)) from None
    entries = {build_idiom_id(entry.headword): entry for entry in reply_entries}
    # Rows that another worker finished during the call are left alone: a card may rest on them.
    statement = select(Idiom).where(
        col(Idiom.id).in_([idiom.id for idiom in idioms]), PENDING_CONDITIONS[step]
    )
    failed_count = 0
    resources = client.resources
    # Overlapping batches would lock main entries and their variants in different orders.
    with wait_for_lock(resources.engine, "enrichment"), resources.begin_session() as session:
        session.autoflush = False
        for idiom in session.exec(statement.with_for_update()).all():
            try:
                _store_entry(session, idiom, entries.get(idiom.id))
            except _InvalidEntryError as error:
                record_failure(session, idiom_id=idiom.id, reason=f"{step}: {error}")
                failed_count += 1
    return len(idioms) - failed_count


def record_failure(session: Session, *, idiom_id: str, reason: str) -> None:
    values = {"failed_at": get_epoch_ms(), "reason": reason}
    statement = insert(EnrichmentFailure).values(idiom_id=idiom_id, **values)
    session.exec(statement.on_duplicate_key_update(values))


def _request_entries(
    client: ModelClient, step: Step, idioms: Sequence[Idiom]
) -> Sequence[IdiomLabel | IdiomTranslation]:
    if step == Step.LABELING:
        senses = [
            {"headword": idiom.text, "senses": [sense["meaning"] for sense in idiom.senses]}
            for idiom in idioms
        ]
        return client.request_reply(step, {"entries": senses}, LabelingReply).entries
    meanings = [{"headword": idiom.text, "meaning": idiom.meaning} for idiom in idioms]
    return client.request_reply(step, {"entries": meanings}, TranslationReply).entries


def _store_entry(
    session: Session, idiom: Idiom, entry: IdiomLabel | IdiomTranslation | None
) -> None:
    if entry is None:
        raise _InvalidEntryError("the reply has no entry for this headword")
    if isinstance(entry, IdiomLabel):
        _store_label(session, idiom, entry)
    else:
        _store_translation(session, idiom, entry)


def _store_label(session: Session, idiom: Idiom, label: IdiomLabel) -> None:
    if idiom.is_idiom is None and not label.is_idiom:
        idiom.is_idiom = False
        idiom.enriched_at = get_epoch_ms()
        return
    if len(idiom.senses) > 1 and label.sense_index not in range(len(idiom.senses)):
        raise _InvalidEntryError(f"sense_index {label.sense_index} is out of range")
    enrichment = replace(
        _get_stored_enrichment(idiom),
        polarity=label.polarity,
        describes_events=label.describes_events,
        sense_index=label.sense_index if len(idiom.senses) > 1 else None,
    )
    apply_enrichment(session, idiom=idiom, enrichment=enrichment)


def _store_translation(session: Session, idiom: Idiom, translation: IdiomTranslation) -> None:
    meanings = translation.collect_texts("meaning")
    examples = _collect_examples(translation)
    if problems := list(_check_translation(idiom.text, meanings, examples)):
        raise _InvalidEntryError("; ".join(problems))
    enrichment = replace(_get_stored_enrichment(idiom), meaning_by_lang=meanings, examples=examples)
    apply_enrichment(session, idiom=idiom, enrichment=enrichment)


def _get_stored_enrichment(idiom: Idiom) -> Enrichment:
    return Enrichment(
        polarity=idiom.polarity or Polarity.NEUTRAL,
        describes_events=bool(idiom.describes_events),
        sense_index=idiom.sense_index,
        meaning_by_lang=idiom.meaning_by_lang,
        examples=idiom.examples,
    )


def _collect_examples(translation: IdiomTranslation) -> list[TextByLanguage]:
    sentences = {
        language.value: getattr(translation, f"examples_{suffix}")
        for language, suffix in FIELD_SUFFIXES.items()
    }
    counts = [len(texts) for texts in sentences.values()]
    if len(set(counts)) > 1 or counts[0] not in EXAMPLE_COUNTS:
        raise _InvalidEntryError(f"expected 2 or 3 examples in every language, got {counts}")
    return [
        dict(zip(sentences, texts, strict=True)) for texts in zip(*sentences.values(), strict=True)
    ]


def _check_translation(
    headword: str, meanings: TextByLanguage, examples: list[TextByLanguage]
) -> Iterator[str]:
    if any(headword not in example[Language.ZH_HANT] for example in examples):
        yield f"an example does not contain {headword}"
    for texts in (meanings, *examples):
        for language, text in texts.items():
            yield from check_script(text, Language(language), headwords=[headword])
            if len(text) > MAX_TEXT_LENGTH:
                yield f"a text in {language} has more than {MAX_TEXT_LENGTH} characters"
