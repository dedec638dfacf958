"""Enriches the rest of the dictionary, within DAILY_ENRICHMENT_CALL_LIMIT."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from sqlmodel import Session, and_, col, func, or_, select

from quebao.clock import get_epoch_ms
from quebao.idioms.models import DictionaryName, Idiom
from quebao.locks import acquire_lock
from quebao.pipeline.enrichment import PENDING_CONDITIONS, enrich_batch, record_failure
from quebao.pipeline.errors import InvalidReplyError
from quebao.pipeline.model_client import ModelClient
from quebao.pipeline.models import DAY_MS, EnrichmentFailure, Step
from quebao.pipeline.usage import count_calls_today
from quebao.resources import Resources

BATCH_SIZES = {Step.LABELING: 50, Step.TRANSLATION: 8}

IS_CONCISED = col(Idiom.dictionary) == DictionaryName.CONCISED
IS_VARIANT = col(Idiom.main_entry_id).is_not(None)
IS_MAIN_ENTRY = and_(~IS_CONCISED, ~IS_VARIANT)
WORK_ORDER = (
    (Step.LABELING, IS_MAIN_ENTRY),
    (Step.TRANSLATION, IS_MAIN_ENTRY),
    (Step.LABELING, IS_CONCISED),
    (Step.TRANSLATION, IS_CONCISED),
    (Step.TRANSLATION, IS_VARIANT),
)


class BacklogLockedError(Exception):
    """Another process is enriching the backlog."""


@dataclass(frozen=True)
class BatchResult:
    step: Step
    stored_count: int
    failed_count: int


def enrich_backlog(client: ModelClient) -> Iterator[BatchResult]:
    """Make one call an iteration until no entry is pending. A `ModelError` ends the iteration."""
    with acquire_lock(client.resources.engine, "backlog") as is_acquired:
        if not is_acquired:
            raise BacklogLockedError("another process is enriching idioms; try again later")
        for step, idioms in _iterate_batches(client.resources):
            try:
                stored_count = enrich_batch(client, step=step, idioms=idioms)
            except InvalidReplyError as error:
                # Without a record, a batch that always fails would block those after it.
                with client.resources.begin_session() as session:
                    for idiom in idioms:
                        record_failure(session, idiom_id=idiom.id, reason=str(error))
                raise
            yield BatchResult(step, stored_count, failed_count=len(idioms) - stored_count)


def count_remaining_calls(resources: Resources) -> int:
    with resources.begin_session() as session:
        call_count = count_calls_today(session, steps=BATCH_SIZES.keys())
    return max(0, resources.settings.daily_enrichment_call_limit - call_count)


def count_pending_idioms(session: Session) -> int:
    awaits_main_entry = and_(IS_VARIANT, col(Idiom.describes_events).is_(None))
    is_pending = or_(*PENDING_CONDITIONS.values(), awaits_main_entry)
    return session.exec(select(func.count()).select_from(Idiom).where(is_pending)).one()


def _iterate_batches(resources: Resources) -> Iterator[tuple[Step, Sequence[Idiom]]]:
    failed_ids = select(EnrichmentFailure.idiom_id).where(
        EnrichmentFailure.failed_at > get_epoch_ms() - DAY_MS
    )
    for step, condition in WORK_ORDER:
        statement = (
            select(Idiom)
            .where(condition, PENDING_CONDITIONS[step], col(Idiom.id).not_in(failed_ids))
            .order_by(Idiom.id)
            .limit(BATCH_SIZES[step])
        )
        last_id = ""
        while True:
            with resources.begin_session() as session:
                idioms = session.exec(statement.where(Idiom.id > last_id)).all()
            if not idioms:
                break
            yield step, idioms
            last_id = idioms[-1].id
