"""Triage, writing and review: the model calls that turn one item into a story."""

from collections.abc import Mapping
from contextlib import suppress

from pydantic import ValidationError
from sqlalchemy import update
from sqlmodel import col

from quebao.clock import get_epoch_ms, get_taipei_date
from quebao.idioms.ids import build_idiom_id
from quebao.idioms.models import Polarity
from quebao.languages import Language
from quebao.pipeline.candidates import Candidates, describe_idiom, resolve_candidates
from quebao.pipeline.enrichment import enrich_on_demand
from quebao.pipeline.errors import SkipError
from quebao.pipeline.model_client import ModelClient, ReplyT
from quebao.pipeline.models import ReasonCode, RunItem, Step
from quebao.pipeline.replies import FIELD_SUFFIXES, ReviewReply, TriageReply, WritingReply
from quebao.pipeline.validation import MAX_TEXT_LENGTHS, StoryDraft, validate_draft
from quebao.stories.models import NewsStory
from quebao.stories.service import list_visible_stories

MAX_DRAFT_COUNT = 2
REVIEW_FAULTS = {
    "positive_idiom_fits": "the positive idiom does not fit",
    "negative_idiom_fits": "the negative idiom does not fit",
    "is_supported_by_source": "the card says something that the source does not",
    "sides_share_subject": "a rewrite is not about the subject of the headline",
    "spares_individuals": "the card names or criticizes an individual",
    "translations_agree": "a translation differs from the Chinese",
}


class _RejectionError(Exception):
    """Validation or review rejected a draft."""


class StoryWriter:
    def __init__(self, client: ModelClient, item: RunItem) -> None:
        self._client = client
        self._item = item
        self._source = {
            "outlet": item.source_name,
            "link": item.source_url,
            "title": item.title,
            "text": item.source_text,
        }
        with client.resources.begin_session() as session:
            self._recent_stories = list_visible_stories(session, date=None, student=False)

    def write_story(self) -> NewsStory:
        """Return the item's story, not yet stored. Raise `SkipError` or `ModelError`."""
        triage = self._request_triage()
        candidates = resolve_candidates(self._client, triage=triage)
        draft, review = self._write_accepted_draft(triage, candidates)
        idiom_ids = [draft.positive_idiom_id, draft.negative_idiom_id]
        enrich_on_demand(self._client, step=Step.TRANSLATION, idiom_ids=idiom_ids)
        return NewsStory(
            id=self._item.story_id,
            date=get_taipei_date(),
            category=triage.category,
            sensitive=triage.sensitive or review.sensitive,
            source_name=self._item.source_name,
            source_author=self._item.source_author,
            source_url=self._item.source_url,
            source_text=f"{self._item.title}\n{self._item.source_text}",
            name_forms=triage.name_forms,
            created_at=get_epoch_ms(),
            **draft.model_dump(),
        )

    def _request_triage(self) -> TriageReply:
        headlines = [story.headline_by_lang[Language.ZH_HANT] for story in self._recent_stories]
        triage = self._request_reply(Step.TRIAGE, {"recent_headlines": headlines}, TriageReply)
        if triage.verdict != "story":
            raise SkipError(ReasonCode(triage.verdict), f"{Step.TRIAGE}: {triage.reason}")
        return triage

    def _write_accepted_draft(
        self, triage: TriageReply, candidates: Candidates
    ) -> tuple[StoryDraft, ReviewReply]:
        payload = self._build_writing_payload(triage, candidates)
        reasons: list[str] = []
        for draft_index in range(MAX_DRAFT_COUNT):
            reply = self._request_reply(Step.WRITING, payload, WritingReply, draft_index)
            if not reply.idioms_fit:
                reasons.append(f"{Step.WRITING}: {reply.reason}")
                raise SkipError(ReasonCode.NO_IDIOM_FITS, " | ".join(reasons))
            draft = _build_draft(reply)
            try:
                self._validate_draft(draft, triage, candidates)
                return draft, self._review_draft(draft, candidates, draft_index)
            except _RejectionError as error:
                reasons.append(f"draft {draft_index + 1}: {error}")
                payload |= {"rejected_draft": reply.model_dump(), "rejection_reason": str(error)}
        raise SkipError(ReasonCode.REJECTED, " | ".join(reasons))

    def _build_writing_payload(
        self, triage: TriageReply, candidates: Candidates
    ) -> dict[str, object]:
        payload: dict[str, object] = {
            "name_forms": triage.name_forms,
            "max_lengths": {
                _get_reply_field_name(field_name, language): max_length
                for field_name, max_lengths in MAX_TEXT_LENGTHS.items()
                for language, max_length in max_lengths.items()
            },
        }
        for side, idioms in candidates.items():
            recent_ids = {_get_idiom_id(story, side) for story in self._recent_stories}
            payload[f"{side}_candidates"] = [
                describe_idiom(idiom) | {"recently_used": idiom.id in recent_ids}
                for idiom in idioms.values()
            ]
        return payload

    def _validate_draft(
        self, draft: StoryDraft, triage: TriageReply, candidates: Candidates
    ) -> None:
        with self._client.resources.begin_session() as session:
            problems = validate_draft(session, draft=draft, name_forms=triage.name_forms)
        messages = [
            f"{_get_reply_field_name(problem.field_name, problem.language)}: {problem.message}"
            for problem in problems
        ]
        for side, idioms in candidates.items():
            if (idiom_id := _get_idiom_id(draft, side)) not in idioms:
                messages.append(f"{side}_idiom: {idiom_id} is not one of the {side} candidates")
        if messages:
            raise _RejectionError("; ".join(messages))

    def _review_draft(
        self, draft: StoryDraft, candidates: Candidates, draft_index: int
    ) -> ReviewReply:
        payload = {
            f"{side}_idiom": describe_idiom(idioms[_get_idiom_id(draft, side)])
            for side, idioms in candidates.items()
        }
        payload["card"] = draft.model_dump(include=set(MAX_TEXT_LENGTHS))
        review = self._request_reply(Step.REVIEW, payload, ReviewReply, draft_index)
        if faults := [fault for name, fault in REVIEW_FAULTS.items() if not getattr(review, name)]:
            raise _RejectionError(f"{'; '.join(faults)}: {review.findings}")
        return review

    def _request_reply(
        self,
        step: Step,
        payload: Mapping[str, object],
        reply_type: type[ReplyT],
        draft_index: int = 0,
    ) -> ReplyT:
        """Return the reply that an earlier attempt stored, or request and store it."""
        item, key = self._item, f"{step}:{draft_index}"
        if key in item.replies:
            # A reply stored by an earlier release can lack a field, and is then requested again.
            with suppress(ValidationError):
                return reply_type.model_validate_json(item.replies[key])
        reply = self._client.request_reply(step, {"source": self._source, **payload}, reply_type)
        item.replies = item.replies | {key: reply.model_dump_json()}
        with self._client.resources.begin_session() as session:
            statement = update(RunItem).where(col(RunItem.id) == item.id)
            session.exec(statement.values(replies=item.replies))
        return reply


def _build_draft(reply: WritingReply) -> StoryDraft:
    return StoryDraft(
        positive_idiom_id=build_idiom_id(reply.positive_idiom),
        negative_idiom_id=build_idiom_id(reply.negative_idiom),
        headline_by_lang=reply.collect_texts("headline"),
        summary_by_lang=reply.collect_texts("summary"),
        positive_text_by_lang=reply.collect_texts("positive_text"),
        negative_text_by_lang=reply.collect_texts("negative_text"),
    )


def _get_idiom_id(card: StoryDraft | NewsStory, side: Polarity) -> str:
    return card.positive_idiom_id if side == Polarity.POSITIVE else card.negative_idiom_id


def _get_reply_field_name(draft_field_name: str, language: Language | None) -> str:
    if language is None:
        return draft_field_name.removesuffix("_id")
    return draft_field_name.replace("by_lang", FIELD_SUFFIXES[language])
