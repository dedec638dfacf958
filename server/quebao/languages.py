from collections.abc import Mapping
from enum import StrEnum


class Language(StrEnum):
    ZH_HANT = "zh-Hant"
    EN = "en"
    KO = "ko"
    JA = "ja"


TRANSLATION_LANGUAGES = (Language.EN, Language.KO, Language.JA)

# Keys are `Language` values. JSON columns return them as plain strings.
TextByLanguage = dict[str, str]


def select_languages(texts: Mapping[str, str], *languages: Language) -> TextByLanguage:
    return {language.value: texts[language] for language in languages if language in texts}
