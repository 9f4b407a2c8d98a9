"""Text in the guide's four languages."""

from collections.abc import Mapping

LANGUAGES = ("pl", "de", "en", "cs")

Localized = dict[str, str]


def create_localized(**texts: str) -> Localized:
    """Return a value with all four languages, empty where `texts` has none."""
    return {language: texts.get(language, "") for language in LANGUAGES}


def resolve_language(value: Mapping[str, str], language: str) -> str | None:
    """Return the first of `language`, English and Polish whose text is not blank."""
    fallback_chain = (language, "en", "pl")
    return next((code for code in fallback_chain if value.get(code, "").strip()), None)


def resolve_localized(value: Mapping[str, str], language: str) -> str:
    resolved_language = resolve_language(value, language)
    return value[resolved_language] if resolved_language else ""
