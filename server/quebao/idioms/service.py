from collections.abc import Collection, Mapping
from typing import Any

from sqlalchemy import select
from sqlmodel import Session, col, func

from quebao.errors import NotFoundError
from quebao.idioms.ids import build_idiom_id
from quebao.idioms.models import DictionaryName, Idiom
from quebao.idioms.schemas import ContentSource, IdiomCatalog, IdiomDetail, IdiomSummary
from quebao.languages import TRANSLATION_LANGUAGES, Language, select_languages

MAX_EXAMPLE_COUNT = 3
DICTIONARY_TITLES = {
    DictionaryName.IDIOMS: "教育部《成語典》",
    DictionaryName.CONCISED: "教育部《國語辭典簡編本》",
    DictionaryName.QUEBAO: "鵲報自編釋義，讀音依教育部《成語典》",
}
SUMMARY_COLUMNS = [getattr(Idiom, field_name) for field_name in IdiomSummary.model_fields]


def build_dict_ref(dictionary: DictionaryName, version: str) -> str:
    return f"{DICTIONARY_TITLES[dictionary]} {version}".strip()


def list_idiom_summaries(
    session: Session, *, language: Language, idiom_ids: Collection[str] | None = None
) -> list[IdiomSummary]:
    """Return the confirmed idioms, all or those of `idiom_ids`, with meanings in `language`."""
    statement = select(*SUMMARY_COLUMNS).filter_by(is_idiom=True).order_by(Idiom.id)
    if idiom_ids is not None:
        statement = statement.where(col(Idiom.id).in_(idiom_ids))
    rows = session.connection().execute(statement).mappings()
    return [build_idiom_summary(row, language) for row in rows]


def build_idiom_summary(row: Mapping[Any, Any], language: Language) -> IdiomSummary:
    meaning_by_lang = select_languages(row["meaning_by_lang"], language)
    return IdiomSummary.model_validate({**row, "meaning_by_lang": meaning_by_lang})


def get_catalog(session: Session, *, language: Language) -> IdiomCatalog:
    versions = select(col(Idiom.dictionary), func.max(Idiom.dictionary_version))
    rows = session.connection().execute(versions.group_by(Idiom.dictionary))
    return IdiomCatalog(
        idioms=list_idiom_summaries(session, language=language),
        dictionary_versions={dictionary.value: version for dictionary, version in rows},
    )


def get_idiom(session: Session, *, idiom_id: str, lock: bool = False) -> Idiom:
    idiom = session.get(Idiom, build_idiom_id(idiom_id), with_for_update=lock)
    if idiom is None:
        raise NotFoundError(f"idiom {idiom_id!r} does not exist")
    return idiom


def get_idiom_detail(session: Session, *, idiom_id: str) -> IdiomDetail:
    idiom = get_idiom(session, idiom_id=idiom_id)
    if not idiom.is_idiom:
        raise NotFoundError(f"entry {idiom_id!r} is not confirmed as an idiom")
    return IdiomDetail.model_validate(
        {
            **idiom.model_dump(),
            "dict_ref": build_dict_ref(idiom.dictionary, idiom.dictionary_version),
            "polarity_source": _get_polarity_source(session, idiom),
            "examples": _get_example_sentences(idiom),
            "examples_by_lang": _get_example_translations(idiom),
            "example_source": _get_example_source(idiom),
        }
    )


def _get_polarity_source(session: Session, idiom: Idiom) -> ContentSource | None:
    if idiom.polarity is None:
        return None
    main_entry = session.get(Idiom, idiom.main_entry_id) if idiom.main_entry_id else None
    if any("polarity" in entry.corrected_fields for entry in (idiom, main_entry) if entry):
        return ContentSource.MODERATOR
    is_stated = idiom.polarity == idiom.stated_polarity
    return ContentSource.DICTIONARY if is_stated else ContentSource.MODEL


def _get_example_source(idiom: Idiom) -> ContentSource:
    if not idiom.examples:
        return ContentSource.DICTIONARY
    return ContentSource.MODERATOR if "examples" in idiom.corrected_fields else ContentSource.MODEL


def _get_example_sentences(idiom: Idiom) -> list[str]:
    if idiom.examples:
        return [example[Language.ZH_HANT] for example in idiom.examples]
    # Sorting by position takes the first example of every sense before any second one.
    # A few of the ministry's examples omit or misspell the headword, and come last.
    positioned = [item for sense in idiom.senses for item in enumerate(sense["examples"])]
    positioned.sort(key=lambda item: (idiom.text not in item[1], item[0]))
    return [sentence for _, sentence in positioned[:MAX_EXAMPLE_COUNT]]


def _get_example_translations(idiom: Idiom) -> dict[str, list[str]]:
    return {
        language.value: [example[language] for example in idiom.examples]
        for language in TRANSLATION_LANGUAGES
    }
