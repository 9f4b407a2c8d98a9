"""Conversion of OSM tags to the class and label of a map feature."""

import re
from typing import NamedTuple

from osmium.osm import TagList

from okolo.basemap import tag_rules
from okolo.basemap.glyph_ranges import fit_to_glyphs
from okolo.basemap.tag_rules import FeatureClass, TagRules

NAME_KEYS = ("name", "name:pl", "name:de", "name:en", "name:cs")
TUNNEL_ROAD_CLASSES = frozenset({"motorway", "primary", "secondary", "tertiary", "street"})
# Sidewalks and crossings only repeat the street beside them.
OMITTED_FOOTWAYS = frozenset({"sidewalk", "crossing"})


class Attributes(NamedTuple):
    """What a tile stores about a feature. Features with equal attributes are merged."""

    feature_class: FeatureClass
    labels: tuple[tuple[str, str], ...] = ()


def classify_point(tags: TagList) -> Attributes | None:
    feature_class = _match_rules(tags, tag_rules.POINT_RULES)
    labels = _read_names(tags, NAME_KEYS)
    if not feature_class or not labels:
        return None
    elevation = re.match(r"\d+", tags.get("ele") or "")
    if feature_class is tag_rules.PEAK and elevation:
        labels += (("elevation", elevation.group()),)
    return Attributes(feature_class, labels)


def classify_line(tags: TagList) -> Attributes | None:
    feature_class = _match_rules(tags, tag_rules.LINE_RULES)
    if not feature_class or tags.get("footway") in OMITTED_FOOTWAYS:
        return None
    if tags.get("tunnel") not in (None, "no", "building_passage"):
        return Attributes(tag_rules.TUNNEL) if feature_class.name in TUNNEL_ROAD_CLASSES else None
    if feature_class.layer == "rail":
        return Attributes(feature_class)
    # A street keeps the name on its signs in every language.
    name_keys = ("name",) if feature_class.layer == "road" else NAME_KEYS
    return Attributes(feature_class, _read_names(tags, name_keys))


def classify_area(tags: TagList) -> Attributes | None:
    """Classify a closed way or a multipolygon. Its labels belong at a point inside it."""
    building = tags.get("building")
    if building not in (None, "no"):
        is_landmark = building in tag_rules.LANDMARK_BUILDINGS or "historic" in tags
        return Attributes(tag_rules.LANDMARK if is_landmark else tag_rules.BUILDING)
    feature_class = _match_rules(tags, tag_rules.AREA_RULES)
    if not feature_class or _is_road_loop(tags) or tags.get("parking") == "underground":
        return None
    # A river's label follows its centre line, and a bridge's follows its road.
    has_line_label = tags.get("water") == "river" or "waterway" in tags or "man_made" in tags
    if feature_class not in tag_rules.AREA_LABELS or has_line_label:
        return Attributes(feature_class)
    return Attributes(feature_class, _read_names(tags, NAME_KEYS))


def _is_road_loop(tags: TagList) -> bool:
    return "highway" in tags and tags.get("area") != "yes" and tags.get("type") != "multipolygon"


def _match_rules(tags: TagList, rules: TagRules) -> FeatureClass | None:
    for key, classes_by_value in rules.items():
        value = tags.get(key)
        if value in classes_by_value:
            return classes_by_value[value]
    return None


def _read_names(tags: TagList, keys: tuple[str, ...]) -> tuple[tuple[str, str], ...]:
    if "name" not in tags:
        return ()
    names = ((key, fit_to_glyphs(tags.get(key) or "")) for key in keys)
    return tuple((key, name) for key, name in names if name)
