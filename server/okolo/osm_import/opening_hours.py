"""Rewrites an OSM `opening_hours` value as notes that a visitor can read."""

import re

from babel.dates import get_day_names, get_month_names

from okolo.localized import LANGUAGES, Localized

WEEKDAYS = ("mo", "tu", "we", "th", "fr", "sa", "su")
MONTHS = ("jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec")
CLOSED = {"pl": "nieczynne", "de": "geschlossen", "en": "closed", "cs": "zavřeno"}
KEYWORDS = {
    "24/7": {"pl": "Całą dobę", "de": "Durchgehend geöffnet", "en": "Always open", "cs": "Nonstop"},
    "off": CLOSED,
    "closed": CLOSED,
    "ph": {"pl": "święta", "de": "Feiertage", "en": "public holidays", "cs": "svátky"},
    "sh": {"pl": "ferie", "de": "Schulferien", "en": "school holidays", "cs": "prázdniny"},
    "sunrise": {"pl": "świt", "de": "Sonnenaufgang", "en": "sunrise", "cs": "východ slunce"},
    "sunset": {"pl": "zmierzch", "de": "Sonnenuntergang", "en": "sunset", "cs": "západ slunce"},
}
# A quoted comment is one token, so the words inside it stay as they are.
TOKEN_PATTERN = re.compile(r'"[^"]*"|24/7|\w+|\s*;\s*|,\s*|-')


def _create_vocabulary(language: str) -> dict[str, str]:
    day_names = get_day_names("abbreviated", locale=language)
    month_names = get_month_names("abbreviated", locale=language)
    return {
        **{token: day_names[index] for index, token in enumerate(WEEKDAYS)},
        **{token: month_names[number] for number, token in enumerate(MONTHS, start=1)},
        **{token: texts[language] for token, texts in KEYWORDS.items()},
        ";": "\n",
        ",": ", ",
        "-": "–",
    }


VOCABULARIES = {language: _create_vocabulary(language) for language in LANGUAGES}


def translate_opening_hours(opening_hours: str) -> Localized:
    """Return one line per rule in each language. Unknown tokens are kept."""
    return {language: _translate_tokens(opening_hours, language) for language in LANGUAGES}


def _translate_tokens(opening_hours: str, language: str) -> str:
    def translate_token(match: re.Match[str]) -> str:
        return VOCABULARIES[language].get(match.group().strip().lower(), match.group().strip('"'))

    return TOKEN_PATTERN.sub(translate_token, opening_hours).strip()
