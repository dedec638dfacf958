"""The checks that a card passes before it is published, whether a model or a person wrote it."""

from collections.abc import Iterator, Sequence

from pydantic import BaseModel
from sqlmodel import Session

from quebao.idioms.models import Idiom, Polarity
from quebao.languages import Language, TextByLanguage
from quebao.pipeline.name_checks import find_person_references
from quebao.pipeline.script_checks import check_script

MAX_REWRITE_LENGTHS = {Language.ZH_HANT: 60, Language.EN: 200, Language.KO: 110, Language.JA: 90}
MAX_TEXT_LENGTHS = {
    "headline_by_lang": {Language.ZH_HANT: 28, Language.EN: 90, Language.KO: 50, Language.JA: 44},
    "summary_by_lang": {Language.ZH_HANT: 90, Language.EN: 280, Language.KO: 160, Language.JA: 130},
    "positive_text_by_lang": MAX_REWRITE_LENGTHS,
    "negative_text_by_lang": MAX_REWRITE_LENGTHS,
}


class StoryDraft(BaseModel):
    positive_idiom_id: str
    negative_idiom_id: str
    headline_by_lang: TextByLanguage
    summary_by_lang: TextByLanguage
    positive_text_by_lang: TextByLanguage
    negative_text_by_lang: TextByLanguage


class DraftProblem(BaseModel):
    field_name: str
    language: Language | None = None
    message: str


def validate_draft(
    session: Session, *, draft: StoryDraft, name_forms: Sequence[str]
) -> list[DraftProblem]:
    """Return every reason why `draft` cannot be published; none means that it can."""
    return [
        *_check_side(session, draft, Polarity.POSITIVE),
        *_check_side(session, draft, Polarity.NEGATIVE),
        *_check_texts(draft, name_forms),
    ]


def _check_side(session: Session, draft: StoryDraft, side: Polarity) -> Iterator[DraftProblem]:
    idiom_field, text_field = f"{side}_idiom_id", f"{side}_text_by_lang"
    idiom_id = getattr(draft, idiom_field)
    idiom = session.get(Idiom, idiom_id)
    if idiom is None or not idiom.is_idiom:
        yield DraftProblem(field_name=idiom_field, message=f"{idiom_id} is not in the dictionary")
    elif idiom.polarity != side:
        yield DraftProblem(field_name=idiom_field, message=f"{idiom_id} is not a {side} idiom")
    elif idiom.text not in getattr(draft, text_field).get(Language.ZH_HANT, ""):
        message = f"the text does not contain {idiom.text}"
        yield DraftProblem(field_name=text_field, language=Language.ZH_HANT, message=message)


def _check_texts(draft: StoryDraft, name_forms: Sequence[str]) -> Iterator[DraftProblem]:
    headwords = (draft.positive_idiom_id, draft.negative_idiom_id)
    for field_name, max_lengths in MAX_TEXT_LENGTHS.items():
        for language, max_length in max_lengths.items():
            text = getattr(draft, field_name).get(language, "")
            messages = list(check_script(text, language, headwords=headwords))
            if len(text) > max_length:
                messages.append(f"the text has {len(text)} characters; the limit is {max_length}")
            for reference in find_person_references(text, name_forms):
                messages.append(f"the text names a person: {reference}")
            for message in messages:
                yield DraftProblem(field_name=field_name, language=language, message=message)
