import re
from collections.abc import Iterator, Mapping
from dataclasses import dataclass, replace

from sqlmodel import Session

from quebao.admin.editing import EditRejectedError, FormValues, read_form
from quebao.admin.models import AuditAction, Moderator
from quebao.admin.services.audit import build_audit_target, list_changes, record_action
from quebao.admin.services.idioms import list_live_stories, list_polarity_dependent_ids
from quebao.admin.services.stories import update_story
from quebao.idioms.derivation import update_variants
from quebao.idioms.ids import build_idiom_id
from quebao.idioms.models import Idiom, Polarity
from quebao.idioms.service import MAX_EXAMPLE_COUNT
from quebao.languages import TRANSLATION_LANGUAGES, Language, TextByLanguage
from quebao.pipeline.enrichment import MAX_TEXT_LENGTH
from quebao.pipeline.script_checks import HAN, check_script
from quebao.stories.models import StoryStatus

MIN_EXAMPLE_COUNT = 2


@dataclass(frozen=True)
class CorrectionResult:
    has_changed: bool
    hidden_story_count: int = 0


def get_form_values(idiom: Idiom) -> FormValues:
    examples = dict(enumerate(idiom.examples))
    return {
        "polarity": idiom.polarity.value if idiom.polarity else "",
        **{
            f"meaning_by_lang.{language}": idiom.meaning_by_lang.get(language, "")
            for language in TRANSLATION_LANGUAGES
        },
        **{
            f"examples.{index}.{language}": examples.get(index, {}).get(language, "")
            for index in range(MAX_EXAMPLE_COUNT)
            for language in Language
        },
        "speech_text": idiom.speech_text or "",
    }


def correct_idiom(
    session: Session, *, moderator: Moderator, idiom: Idiom, submission: Mapping[str, str]
) -> CorrectionResult:
    """Store the edits in `submission` on the locked `idiom`, and protect them from reloads."""
    form = read_form(get_form_values(idiom), submission=submission)
    changes = list_changes(form.baseline, form.values)
    if not changes:
        return CorrectionResult(has_changed=False)
    changed_attributes = {_get_attribute_name(change["field_name"]) for change in changes}
    errors = {
        field_name: [message]
        for field_name, message in _check_values(idiom, form.values)
        if _get_attribute_name(field_name) in changed_attributes
    }
    if errors:
        raise EditRejectedError(replace(form, errors=errors))

    attributes = _parse_values(form.values)
    idiom.sqlmodel_update({name: attributes[name] for name in changed_attributes})
    idiom.corrected_fields = sorted({*idiom.corrected_fields, *changed_attributes})
    update_variants(session, main_entry=idiom)
    record_action(
        session,
        moderator=moderator,
        action=AuditAction.CORRECT,
        target=build_audit_target(idiom),
        changes=changes,
    )
    if "polarity" not in changed_attributes:
        return CorrectionResult(has_changed=True)
    hidden_story_count = _hide_mismatched_stories(session, moderator, idiom)
    return CorrectionResult(has_changed=True, hidden_story_count=hidden_story_count)


def _hide_mismatched_stories(session: Session, moderator: Moderator, idiom: Idiom) -> int:
    idiom_ids = list_polarity_dependent_ids(session, idiom=idiom)
    mismatched_stories = [
        story
        for story in list_live_stories(session, idiom_ids=idiom_ids, lock=True)
        if (story.positive_idiom_id in idiom_ids and idiom.polarity != Polarity.POSITIVE)
        or (story.negative_idiom_id in idiom_ids and idiom.polarity != Polarity.NEGATIVE)
    ]
    for story in mismatched_stories:
        update_story(
            session,
            moderator=moderator,
            story=story,
            action=AuditAction.HIDE_FOR_POLARITY,
            values={"status": StoryStatus.HIDDEN},
        )
    return len(mismatched_stories)


def _get_attribute_name(field_name: str) -> str:
    return field_name.partition(".")[0]


def _get_filled_examples(values: FormValues) -> dict[int, TextByLanguage]:
    examples = (
        {language.value: values[f"examples.{index}.{language}"] for language in Language}
        for index in range(MAX_EXAMPLE_COUNT)
    )
    return {index: example for index, example in enumerate(examples) if any(example.values())}


def _parse_values(values: FormValues) -> dict[str, object]:
    return {
        "polarity": Polarity(values["polarity"]) if values["polarity"] else None,
        "meaning_by_lang": {
            language.value: values[f"meaning_by_lang.{language}"]
            for language in TRANSLATION_LANGUAGES
        },
        "examples": list(_get_filled_examples(values).values()),
        "speech_text": values["speech_text"] or None,
    }


def _check_values(idiom: Idiom, values: FormValues) -> Iterator[tuple[str, str]]:
    """Yield a field name and a message for each invalid value."""
    if values["polarity"] not in list(Polarity):
        yield "polarity", "choose positive, negative or neutral"
    for language in TRANSLATION_LANGUAGES:
        yield from _check_text(idiom, values, f"meaning_by_lang.{language}", language)
    yield from _check_examples(idiom, values)
    speech_text = values["speech_text"]
    if speech_text and _mask_ideographs(speech_text) != _mask_ideographs(idiom.text):
        yield "speech_text", f"write one Chinese character for each character of {idiom.text}"


def _check_examples(idiom: Idiom, values: FormValues) -> Iterator[tuple[str, str]]:
    examples = _get_filled_examples(values)
    for index, example in examples.items():
        for language in Language:
            yield from _check_text(idiom, values, f"examples.{index}.{language}", language)
        if idiom.text not in example[Language.ZH_HANT]:
            yield f"examples.{index}.{Language.ZH_HANT}", f"the text does not contain {idiom.text}"
    if 0 < len(examples) < MIN_EXAMPLE_COUNT:
        empty_index = min(set(range(MAX_EXAMPLE_COUNT)) - set(examples))
        message = f"write at least {MIN_EXAMPLE_COUNT} examples, or none"
        yield f"examples.{empty_index}.{Language.ZH_HANT}", message


def _check_text(
    idiom: Idiom, values: FormValues, field_name: str, language: Language
) -> Iterator[tuple[str, str]]:
    text = values[field_name]
    for message in check_script(text, language, headwords=[idiom.text]):
        yield field_name, message if text else "the text is missing"
    if len(text) > MAX_TEXT_LENGTH:
        yield field_name, f"the text is over {MAX_TEXT_LENGTH} characters"


def _mask_ideographs(text: str) -> str:
    return re.sub(f"[{HAN}]", "字", build_idiom_id(text))
