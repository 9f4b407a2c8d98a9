import json
from itertools import pairwise

import pytest

from okolo.content.models import CategoryKey
from okolo.localized import LANGUAGES
from okolo_dev.demo.sources import (
    PICTURE_DIRECTORY,
    RECORDING_DIRECTORY,
    SEGMENTS_PATH,
    TOWN_DIRECTORY,
    read_places,
    read_toml,
)

CONTENT_PATHS = sorted(
    str(path.relative_to(TOWN_DIRECTORY)) for path in TOWN_DIRECTORY.glob("content/**/*.toml")
)


def find_localized_values(value):
    if isinstance(value, dict) and "pl" in value:
        yield value
    elif isinstance(value, dict | list):
        for child in value.values() if isinstance(value, dict) else value:
            yield from find_localized_values(child)


@pytest.mark.parametrize("path", CONTENT_PATHS)
def test_every_text_has_all_four_languages(path):
    values = find_localized_values(read_toml(path))

    assert [value for value in values if not all(map(value.get, LANGUAGES))] == []


def test_every_category_has_a_place():
    assert {place["categoryId"] for place in read_places().values()} == set(CategoryKey)


def test_every_place_has_a_picture():
    picture_keys = {path.name.split(".")[0] for path in PICTURE_DIRECTORY.glob("places/*.png")}

    assert picture_keys == set(read_places())


def test_no_picture_is_used_twice():
    pictures = [path.read_bytes() for path in PICTURE_DIRECTORY.rglob("*.png")]

    assert len(set(pictures)) == len(pictures)


def test_recordings_total_less_than_four_megabytes():
    assert sum(path.stat().st_size for path in RECORDING_DIRECTORY.iterdir()) < 4_000_000


def test_generated_segments_cover_every_leg_of_the_trails():
    trails = read_toml("content/trails.toml")["trails"].values()
    expected_legs = {frozenset(leg) for trail in trails for leg in pairwise(trail["junctions"])}

    segments = json.loads(SEGMENTS_PATH.read_text(encoding="utf-8"))

    assert {frozenset((segment["from"], segment["to"])) for segment in segments} == expected_legs
