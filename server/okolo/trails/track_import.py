"""Imports a track as a draft trail that is joined to the stored network."""

from dataclasses import dataclass

import shapely

from okolo.content.queries import get_town
from okolo.extensions import db
from okolo.inputs import MAX_NAME_LENGTH
from okolo.localized import create_localized
from okolo.trails.chain import Step, build_chain_polyline
from okolo.trails.course import set_course
from okolo.trails.elevation import compute_elevation_gain_m
from okolo.trails.geometry import Position
from okolo.trails.gpx import MAX_TRACK_LENGTH_M, MIN_TRACK_LENGTH_M, GpxError, GpxTrack
from okolo.trails.junction_names import create_place_namer
from okolo.trails.measurement import Measurement, measure_chain
from okolo.trails.models import Trail
from okolo.trails.network import lock_network
from okolo.trails.network_builder import NetworkBuilder
from okolo.trails.polyline import Polyline

DEFAULT_COLOUR = "#dc2626"


@dataclass(frozen=True)
class TrackPreview:
    geometry: list[Position]
    measurement: Measurement
    shared_length_m: int
    shared_geometries: list[list[Position]]
    new_geometries: list[list[Position]]
    new_junctions: list[Position]
    is_partly_outside_town: bool


def find_track_error(track: GpxTrack) -> GpxError | None:
    """Return the reason why `track` cannot become a trail of this town, if there is one."""
    if not _get_town_area().intersects(shapely.LineString(track.geometry)):
        lat, lon = track.geometry[0]
        message = f"The track starts at {lat}, {lon} and lies outside the town's bounds."
        return GpxError("gpx_outside_town", message, lat=round(lat, 4), lon=round(lon, 4))
    if track.length_m > MAX_TRACK_LENGTH_M:
        message = f"The track is {track.length_m:.0f} m long; the limit is {MAX_TRACK_LENGTH_M} m."
        return GpxError("gpx_track_too_long", message, maxLengthKm=MAX_TRACK_LENGTH_M // 1000)
    return None


def preview_track(track: Polyline) -> TrackPreview:
    """Describe what `import_track` would store."""
    plan = NetworkBuilder().join_track(track)
    _require_steps(plan.steps)
    new_segment_ids = {segment.id for segment in plan.new_segments}
    shared_steps = [step for step in plan.steps if step.segment.id not in new_segment_ids]
    return TrackPreview(
        geometry=build_chain_polyline(plan.steps).geometry,
        measurement=measure_chain(plan.steps, _get_gain_override_m(track, plan.steps)),
        shared_length_m=round(sum(step.polyline.length_m for step in shared_steps)),
        shared_geometries=[step.polyline.geometry for step in shared_steps],
        new_geometries=[segment.polyline.geometry for segment in plan.new_segments],
        new_junctions=list(plan.new_nodes.values()),
        is_partly_outside_town=not _get_town_area().covers(shapely.LineString(track.geometry)),
    )


def import_track(track: Polyline, name: str) -> Trail:
    """Add a draft trail along `track` to the session."""
    lock_network()
    builder = NetworkBuilder()
    steps = builder.join_track(track).steps
    _require_steps(steps)
    builder.store_network(create_place_namer())
    gain_override_m = _get_gain_override_m(track, steps)
    trail = Trail(
        name=create_localized(pl=name[:MAX_NAME_LENGTH]),
        colour=DEFAULT_COLOUR,
        elevation_gain_m=gain_override_m or 0,
        is_elevation_gain_overridden=gain_override_m is not None,
    )
    set_course(trail, builder.resolve_segment_ids(steps), steps[0].start_node_id)
    db.session.add(trail)
    return trail


def _require_steps(steps: list[Step]) -> None:
    if not steps:
        message = "The whole track lies within snapping distance of one junction."
        raise GpxError("gpx_track_too_short", message, minLengthM=MIN_TRACK_LENGTH_M)


def _get_gain_override_m(track: Polyline, steps: list[Step]) -> int | None:
    """Return the track's own gain if it follows segments that have no elevations."""
    if track.elevations_m is None or measure_chain(steps).has_elevations:
        return None
    return round(compute_elevation_gain_m(track.elevations_m))


def _get_town_area() -> shapely.Polygon:
    """Return the town's bounds with latitude as x; the whole world until they are known."""
    bounds = get_town().bounds
    if bounds is None:
        return shapely.box(-90, -180, 90, 180)
    return shapely.box(bounds["south"], bounds["west"], bounds["north"], bounds["east"])
