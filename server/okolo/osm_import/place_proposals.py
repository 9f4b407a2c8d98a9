"""Place proposals from named points of interest."""

from collections.abc import Mapping

from marshmallow import ValidationError, fields

from okolo.content.contacts import PhoneNumber, WebAddress
from okolo.inputs import MAX_SUMMARY_LENGTH
from okolo.osm_import.elements import PointElement
from okolo.osm_import.opening_hours import translate_opening_hours
from okolo.osm_import.place_index import PlaceIndex
from okolo.osm_import.place_rules import PLACE_TAGS, find_place_tag, is_minor_memorial
from okolo.osm_import.proposals import PlaceProposal, RecordKind, SkippedElement, SkipReason
from okolo.osm_import.tag_text import get_first_value, read_localized, read_name
from okolo.trails.geometry import round_position


def propose_places(points: list[PointElement]) -> tuple[list[PlaceProposal], list[SkippedElement]]:
    proposals, skipped = [], []
    proposed_places = PlaceIndex()
    # Of two duplicates, the one with more tags comes first and is kept.
    for point in sorted(points, key=lambda point: -len(point.tags)):
        place_tag = find_place_tag(point.tags)
        if place_tag is None:
            continue
        name = read_name(point.tags)["pl"]
        if reason := _find_skip_reason(point, name, proposed_places):
            label = name or "=".join(place_tag)
            skipped.append(SkippedElement(point.osm_id, RecordKind.PLACE, label, reason))
        else:
            proposed_places.add_place(name, (point.lat, point.lon))
            proposals.append(_create_proposal(point, place_tag))
    return proposals, sorted(skipped, key=lambda element: element.label)


def _find_skip_reason(
    point: PointElement, name: str, proposed_places: PlaceIndex
) -> SkipReason | None:
    if not name:
        return SkipReason.UNNAMED
    if is_minor_memorial(point.tags):
        return SkipReason.MINOR_MEMORIAL
    if proposed_places.has_duplicate(name, (point.lat, point.lon)):
        return SkipReason.DUPLICATE
    return None


def _create_proposal(point: PointElement, place_tag: tuple[str, str]) -> PlaceProposal:
    tags = point.tags
    lat, lon = round_position((point.lat, point.lon))
    opening_notes = translate_opening_hours(get_first_value(tags, "opening_hours"))
    return PlaceProposal(
        osm_id=point.osm_id,
        category_id=PLACE_TAGS[place_tag],
        name=read_name(tags),
        description=read_localized(tags, "description"),
        lat=lat,
        lon=lon,
        address_text=_format_address(tags)[:MAX_SUMMARY_LENGTH],
        phone=_read_contact(tags, "phone", PhoneNumber()),
        website=_read_contact(tags, "website", WebAddress()),
        opening_notes={key: notes[:MAX_SUMMARY_LENGTH] for key, notes in opening_notes.items()},
    )


def _format_address(tags: Mapping[str, str]) -> str:
    """Return "Street 1, 00-000 City", or '' without a street."""
    street = get_first_value(tags, "addr:street", "addr:place")
    if not street:
        return ""
    street_line = f"{street} {get_first_value(tags, 'addr:housenumber')}"
    city_line = f"{get_first_value(tags, 'addr:postcode')} {get_first_value(tags, 'addr:city')}"
    return ", ".join(filter(None, [street_line.strip(), city_line.strip()]))


def _read_contact(tags: Mapping[str, str], key: str, field: fields.Field[str | None]) -> str | None:
    """Return the first of the tag's `;`-separated values, or None if the place form refuses it."""
    value = get_first_value(tags, key, f"contact:{key}").partition(";")[0]
    try:
        return field.deserialize(value)
    except ValidationError:
        return None
