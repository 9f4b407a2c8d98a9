"""Rules of the town record."""

from typing import Any

from okolo.content.models import Town
from okolo.errors import FieldError
from okolo.records import assign_attributes


def apply_town_input(town: Town, values: dict[str, Any]) -> None:
    """Copy `values` to `town`. Null bounds keep the known ones; a null centre is their middle."""
    bounds = values["bounds"] or town.bounds
    center_lat, center_lon = values["center_lat"], values["center_lon"]
    if bounds:
        if center_lat is None or center_lon is None:
            center_lat = (bounds["south"] + bounds["north"]) / 2
            center_lon = (bounds["west"] + bounds["east"]) / 2
        if not (
            bounds["south"] <= center_lat <= bounds["north"]
            and bounds["west"] <= center_lon <= bounds["east"]
        ):
            raise FieldError({"centerLat": ["outside_town"], "centerLon": ["outside_town"]})
    assign_attributes(
        town, values | {"bounds": bounds, "center_lat": center_lat, "center_lon": center_lon}
    )
