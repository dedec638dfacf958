"""Turns triage's proposals into idioms that a card may use."""

from collections.abc import Mapping, Sequence

from sqlmodel import col, select

from quebao.idioms.ids import build_idiom_id
from quebao.idioms.models import Idiom, Polarity
from quebao.pipeline.enrichment import enrich_on_demand
from quebao.pipeline.errors import InvalidReplyError, SkipError
from quebao.pipeline.model_client import ModelClient
from quebao.pipeline.models import ReasonCode, Step
from quebao.pipeline.replies import TriageReply

MAX_CANDIDATE_COUNT = 8

# Each side's idioms by id, the best fit first.
Candidates = Mapping[Polarity, Mapping[str, Idiom]]


def resolve_candidates(client: ModelClient, *, triage: TriageReply) -> Candidates:
    """Return the proposals that are in the table with their side's polarity."""
    proposals = {
        Polarity.POSITIVE: _build_ids(triage.positive_candidates),
        Polarity.NEGATIVE: _build_ids(triage.negative_candidates),
    }
    idiom_ids = proposals[Polarity.POSITIVE] + proposals[Polarity.NEGATIVE]
    enrich_on_demand(client, step=Step.LABELING, idiom_ids=idiom_ids)
    with client.resources.begin_session() as session:
        rows = session.exec(select(Idiom).where(col(Idiom.id).in_(idiom_ids)))
        idioms = {idiom.id: idiom for idiom in rows}
    return {side: _select_usable(side, ids, idioms) for side, ids in proposals.items()}


def describe_idiom(idiom: Idiom) -> dict[str, object]:
    return {"idiom": idiom.text, "meaning": idiom.meaning}


def _build_ids(headwords: Sequence[str]) -> list[str]:
    return [build_idiom_id(headword) for headword in headwords[:MAX_CANDIDATE_COUNT]]


def _select_usable(
    side: Polarity, idiom_ids: Sequence[str], idioms: Mapping[str, Idiom]
) -> dict[str, Idiom]:
    known = [idioms[idiom_id] for idiom_id in idiom_ids if idiom_id in idioms]
    if usable := {idiom.id: idiom for idiom in known if _is_usable(idiom, side)}:
        return usable
    if any(idiom.is_idiom is not False and idiom.describes_events is None for idiom in known):
        raise InvalidReplyError(f"{Step.LABELING}: the {side} candidates got no usable labels")
    raise SkipError(
        ReasonCode.NO_IDIOM_FITS,
        f"no {side} candidate is a usable dictionary idiom: {'、'.join(idiom_ids) or 'none given'}",
    )


def _is_usable(idiom: Idiom, side: Polarity) -> bool:
    if not idiom.is_idiom or idiom.polarity != side:
        return False
    return side == Polarity.POSITIVE or bool(idiom.describes_events)
