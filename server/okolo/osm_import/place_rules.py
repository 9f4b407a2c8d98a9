"""Which OSM tags make a place, and of which category."""

from collections.abc import Mapping

from okolo.content.models import CategoryKey

# The first matching row wins, so a hotel in a historic building is accommodation.
CATEGORY_RULES: tuple[tuple[CategoryKey, str, str], ...] = (
    (
        CategoryKey.ACCOMMODATION,
        "tourism",
        "hotel guest_house hostel motel apartment chalet alpine_hut camp_site caravan_site",
    ),
    (CategoryKey.FOOD, "amenity", "restaurant cafe pub bar biergarten fast_food ice_cream"),
    (CategoryKey.CULTURE, "tourism", "museum gallery"),
    (CategoryKey.CULTURE, "amenity", "theatre cinema arts_centre library community_centre"),
    (
        CategoryKey.MONUMENT,
        "historic",
        "castle palace manor monastery church ruins archaeological_site monument memorial fort "
        "tower city_gate citywalls bridge mine building heritage wayside_shrine yes",
    ),
    (CategoryKey.MONUMENT, "amenity", "place_of_worship monastery"),
    (CategoryKey.CULTURE, "tourism", "artwork"),
    (CategoryKey.NATURE, "natural", "peak cave_entrance spring rock stone beach"),
    (CategoryKey.NATURE, "waterway", "waterfall"),
    (CategoryKey.NATURE, "tourism", "viewpoint"),
    (CategoryKey.NATURE, "leisure", "park garden nature_reserve"),
    (CategoryKey.OTHER, "tourism", "attraction zoo theme_park aquarium"),
    (CategoryKey.OTHER, "information", "office visitor_centre"),
    (CategoryKey.OTHER, "amenity", "townhall marketplace"),
    (CategoryKey.OTHER, "leisure", "water_park"),
)

PLACE_TAGS: dict[tuple[str, str], CategoryKey] = {
    (key, value): category for category, key, values in CATEGORY_RULES for value in values.split()
}
_TAG_RANKS = {tag: rank for rank, tag in enumerate(PLACE_TAGS)}

# Elements with these tags are not proposed as places, but can name a junction.
LANDMARK_TAGS = (
    ("information", "guidepost"),
    ("amenity", "shelter"),
    ("natural", "saddle"),
    ("railway", "station"),
    ("railway", "halt"),
    ("highway", "bus_stop"),
    *(("place", value) for value in ("locality", "square", "hamlet", "village", "suburb")),
)
# Businesses close and are renamed, so no junction is named after one.
BUSINESS_CATEGORIES = (CategoryKey.FOOD, CategoryKey.ACCOMMODATION)

# A city has hundreds of these, which would outnumber its other places.
MINOR_MEMORIAL_TYPES = frozenset({"plaque", "stolperstein", "blue_plaque", "ghost_bike"})


def find_place_tag(tags: Mapping[str, str]) -> tuple[str, str] | None:
    """Return the key and value that decide the category, or None if `tags` are no place."""
    matching_tags = [tag for tag in tags.items() if tag in PLACE_TAGS]
    return min(matching_tags, key=_TAG_RANKS.__getitem__, default=None)


def is_minor_memorial(tags: Mapping[str, str]) -> bool:
    return tags.get("memorial", tags.get("memorial:type")) in MINOR_MEMORIAL_TYPES


def is_landmark(tags: Mapping[str, str]) -> bool:
    """Return whether a junction can be named after the element with `tags`."""
    if not tags.get("name", "").strip() or tags.get("historic") == "memorial":
        return False
    if place_tag := find_place_tag(tags):
        return PLACE_TAGS[place_tag] not in BUSINESS_CATEGORIES
    return any(tag in LANDMARK_TAGS for tag in tags.items())
