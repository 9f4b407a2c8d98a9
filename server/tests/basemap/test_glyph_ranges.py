import pytest

from okolo.basemap.glyph_ranges import GLYPH_DIRECTORY, fit_to_glyphs, list_glyph_files


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("Łąka Příbram Straße – „Rynek”", "Łąka Příbram Straße – „Rynek”"),
        ("Mu\u0308hle", "Mühle"),
        ("Timișoara", "Timisoara"),
        ("Москва", None),
    ],
)
def test_label_is_limited_to_the_shipped_glyphs(text, expected_text):
    assert fit_to_glyphs(text) == expected_text


@pytest.mark.parametrize("font", ["NotoSans-Regular", "NotoSans-Bold", "NotoSans-Italic"])
def test_font_has_every_range_that_labels_may_use(font):
    names = ("0-255.pbf", "256-511.pbf", "8192-8447.pbf")

    assert {GLYPH_DIRECTORY / font / name for name in names} <= set(list_glyph_files())
