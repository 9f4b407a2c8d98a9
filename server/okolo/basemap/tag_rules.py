"""Which OSM tags are drawn. common/src/mapStyle.ts styles the same layers and classes."""

from typing import NamedTuple

MIN_ZOOM = 9
MAX_ZOOM = 15


class FeatureClass(NamedTuple):
    layer: str
    name: str
    min_zoom: int


TagRules = dict[str, dict[str, FeatureClass]]


def _index_by_tag(tags_by_class: dict[FeatureClass, str]) -> TagRules:
    """Convert "key=value|value key=value" strings to a key -> value -> class table."""
    rules: TagRules = {}
    for feature_class, tags in tags_by_class.items():
        for tag in tags.split():
            key, values = tag.split("=")
            rules.setdefault(key, {}).update(dict.fromkeys(values.split("|"), feature_class))
    return rules


BUILDING = FeatureClass("building", "building", 13)
LANDMARK = FeatureClass("building", "landmark", 13)
WATER = FeatureClass("water", "water", MIN_ZOOM)
PARK = FeatureClass("landcover", "park", 11)
SQUARE = FeatureClass("landcover", "square", 13)
TUNNEL = FeatureClass("road", "tunnel", 12)
TOWN = FeatureClass("label", "town", MIN_ZOOM)
VILLAGE = FeatureClass("label", "village", 10)
PEAK = FeatureClass("label", "peak", 11)

LANDMARK_BUILDINGS = frozenset(
    {"castle", "cathedral", "chapel", "church", "mosque", "synagogue", "townhall", "train_station"}
)

AREA_RULES = _index_by_tag(
    {
        WATER: "natural=water waterway=riverbank|dock landuse=reservoir|basin",
        PARK: "leisure=park|garden|golf_course landuse=recreation_ground|village_green",
        SQUARE: "highway=pedestrian|footway place=square man_made=pier|bridge",
        FeatureClass("landcover", "forest", MIN_ZOOM): "landuse=forest natural=wood",
        FeatureClass("landcover", "residential", MIN_ZOOM): "landuse=residential|retail|commercial",
        FeatureClass("landcover", "industrial", 11): "landuse=industrial|railway|quarry|garages",
        FeatureClass("landcover", "farmland", 10): "landuse=farmland|farm|farmyard",
        FeatureClass("landcover", "orchard", 11): "landuse=orchard|vineyard|allotments",
        FeatureClass("landcover", "grass", 10): (
            "landuse=grass|meadow natural=grassland|scrub|heath|wetland"
        ),
        FeatureClass("landcover", "cemetery", 12): "landuse=cemetery amenity=grave_yard",
        FeatureClass("landcover", "sport", 13): "leisure=pitch|stadium|playground",
        FeatureClass("landcover", "sand", 11): "natural=sand|beach",
        FeatureClass("landcover", "rock", 11): "natural=bare_rock|scree",
        FeatureClass("landcover", "parking", 14): "amenity=parking",
    }
)

LINE_RULES = _index_by_tag(
    {
        FeatureClass("road", "motorway", MIN_ZOOM): (
            "highway=motorway|trunk|motorway_link|trunk_link"
        ),
        FeatureClass("road", "primary", MIN_ZOOM): "highway=primary|primary_link",
        FeatureClass("road", "secondary", MIN_ZOOM): "highway=secondary|secondary_link",
        FeatureClass("road", "tertiary", 10): "highway=tertiary|tertiary_link",
        FeatureClass("road", "street", 12): (
            "highway=residential|unclassified|living_street|pedestrian|road"
        ),
        FeatureClass("road", "service", 14): "highway=service",
        FeatureClass("road", "track", 12): "highway=track",
        FeatureClass("road", "path", 13): "highway=path|footway|cycleway|bridleway|steps",
        FeatureClass("rail", "rail", 10): "railway=rail|narrow_gauge|preserved|funicular",
        FeatureClass("rail", "tram", 14): "railway=tram|light_rail",
        FeatureClass("rail", "lift", 12): "aerialway=cable_car|gondola|chair_lift",
        FeatureClass("waterway", "river", MIN_ZOOM): "waterway=river|canal",
        FeatureClass("waterway", "stream", 12): "waterway=stream",
        FeatureClass("waterway", "ditch", 14): "waterway=ditch|drain",
    }
)

POINT_RULES = _index_by_tag(
    {
        TOWN: "place=city|town",
        VILLAGE: "place=village",
        FeatureClass("label", "suburb", 12): "place=suburb|quarter|hamlet",
        FeatureClass("label", "locality", 14): "place=neighbourhood|locality|isolated_dwelling",
        FeatureClass("label", "square", 15): "place=square",
        FeatureClass("label", "station", 13): "railway=station|halt",
        PEAK: "natural=peak|volcano",
    }
)

# The label that a named area of each class gets.
AREA_LABELS = {
    WATER: FeatureClass("label", "water", 13),
    PARK: FeatureClass("label", "park", 15),
    SQUARE: FeatureClass("label", "square", 15),
}

LAYER_NAMES = ("landcover", "water", "waterway", "building", "road", "rail", "label")
