"""The glyph files that ship with the map, and the text that they can draw."""

import unicodedata
from pathlib import Path

GLYPH_DIRECTORY = Path(__file__).parent / "glyphs"

# Latin-1 and Latin Extended-A/B; general punctuation. Every font has these ranges.
CODE_POINT_RANGES = (range(0, 512), range(8192, 8448))


def list_glyph_files() -> list[Path]:
    """Return every `<fontstack>/<range>.pbf` file under GLYPH_DIRECTORY, sorted."""
    return sorted(GLYPH_DIRECTORY.glob("*/*.pbf"))


def fit_to_glyphs(text: str) -> str | None:
    """Return `text` without the accents that have no glyph, or None if a letter has none.

    MapLibre fails to load a tile whose label needs a missing glyph range.
    """
    if text.isascii():
        return text
    characters = [
        character if _has_glyph(character) else unicodedata.normalize("NFKD", character)[0]
        for character in unicodedata.normalize("NFC", text)
        if not unicodedata.combining(character)
    ]
    return "".join(characters) if all(map(_has_glyph, characters)) else None


def _has_glyph(character: str) -> bool:
    return any(ord(character) in code_points for code_points in CODE_POINT_RANGES)
