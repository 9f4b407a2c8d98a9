"""The glyph files that ship with the map, and the text that they can draw."""

import re
import unicodedata
from pathlib import Path

GLYPH_DIRECTORY = Path(__file__).parent / "glyphs"

# Every font has the ranges 0-255, 256-511 (Latin) and 8192-8447 (punctuation).
CHARACTER_WITHOUT_GLYPH = re.compile("[^\u0000-\u01ff\u2000-\u20ff]")


def list_glyph_files() -> list[Path]:
    """Return every `<fontstack>/<range>.pbf` file under GLYPH_DIRECTORY, sorted."""
    return sorted(GLYPH_DIRECTORY.glob("*/*.pbf"))


def fit_to_glyphs(text: str) -> str | None:
    """Return `text` without the accents that have no glyph, or None if a letter has none.

    MapLibre fails to load a tile whose label needs a missing glyph range.
    """
    fitted_text = CHARACTER_WITHOUT_GLYPH.sub(_remove_accents, unicodedata.normalize("NFC", text))
    return None if CHARACTER_WITHOUT_GLYPH.search(fitted_text) else fitted_text


def _remove_accents(match: re.Match[str]) -> str:
    characters = unicodedata.normalize("NFKD", match.group())
    return "".join(character for character in characters if not unicodedata.combining(character))
