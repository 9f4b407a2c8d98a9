"""Conversion of OSM tag values to text that the editor's forms accept."""

from collections.abc import Mapping

from okolo.inputs import MAX_NAME_LENGTH, clean_text
from okolo.localized import LANGUAGES, Localized


def get_first_value(tags: Mapping[str, str], *keys: str) -> str:
    """Return the first non-blank value of `keys`, or ''."""
    return next(filter(None, (clean_text(tags.get(key, "")) for key in keys)), "")


def read_localized(tags: Mapping[str, str], key: str) -> Localized:
    """Read `key:<language>` tags. The plain `key` is the fallback for Polish."""
    texts = {language: get_first_value(tags, f"{key}:{language}") for language in LANGUAGES}
    return texts | {"pl": texts["pl"] or get_first_value(tags, key)}


def read_name(tags: Mapping[str, str]) -> Localized:
    names = read_localized(tags, "name")
    return {language: name[:MAX_NAME_LENGTH] for language, name in names.items()}
