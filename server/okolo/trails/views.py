"""Routes of the Trail form. The network editor and the GPX import have their own modules."""

from typing import Any
from uuid import UUID

from flask_smorest import Blueprint
from sqlalchemy import select

from okolo.content.crud import ContentResource, register_content_routes
from okolo.content.models import Place
from okolo.errors import FieldError
from okolo.extensions import db
from okolo.trails import gpx_views, network_views
from okolo.trails.course import load_steps, set_course
from okolo.trails.inputs import CourseInputSchema, TrailInputSchema
from okolo.trails.measurement import Measurement, measure_chain
from okolo.trails.models import Trail
from okolo.trails.network import lock_network
from okolo.trails.schemas import EditableTrailSchema, TrailMeasurementSchema

blueprint = Blueprint("trails", __name__, description="Trails.")


def apply_trail_input(trail: Trail, values: dict[str, Any]) -> None:
    lock_network()
    for name in ("status", "name", "description", "colour", "difficulty"):
        setattr(trail, name, values[name])
    trail.place_ids = _validate_place_ids(values["place_ids"])
    trail.is_duration_overridden = values["duration_override_min"] is not None
    trail.duration_min = values["duration_override_min"] or 0
    trail.is_elevation_gain_overridden = values["elevation_gain_override_m"] is not None
    trail.elevation_gain_m = values["elevation_gain_override_m"] or 0
    set_course(trail, values["segment_ids"], values["start_node_id"])


def _validate_place_ids(place_ids: list[UUID]) -> list[UUID]:
    existing_ids = set(db.session.scalars(select(Place.id).where(Place.id.in_(place_ids))))
    if existing_ids != set(place_ids):
        raise FieldError({"placeIds": ["not_found"]})
    return list(dict.fromkeys(place_ids))


TRAIL_RESOURCE = ContentResource(
    path="/trails",
    model=Trail,
    title_attribute="name",
    input_schema=TrailInputSchema,
    output_schema=EditableTrailSchema,
    apply_input=apply_trail_input,
)
register_content_routes(blueprint, TRAIL_RESOURCE)


@blueprint.post("/trails/measurement")
@blueprint.arguments(CourseInputSchema)
@blueprint.response(200, TrailMeasurementSchema)
def measure_course(values: dict[str, Any]) -> Measurement:
    """Measure an unsaved course. A broken chain gets 422, naming the gap."""
    steps = load_steps(values["segment_ids"], values["start_node_id"])
    return measure_chain(steps, values["elevation_gain_override_m"])


blueprint.register_blueprint(network_views.blueprint)
blueprint.register_blueprint(gpx_views.blueprint)
