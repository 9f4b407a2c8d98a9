"""Request schemas of trails and their network."""

from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from okolo.database import Status
from okolo.inputs import (
    MAX_BODY_LENGTH,
    MAX_NAME_LENGTH,
    ContentInputSchema,
    RevisionInputSchema,
    Text,
    create_latitude_field,
    create_localized_field,
    create_longitude_field,
    limit_length,
    require_range,
)
from okolo.schemas import InputSchema
from okolo.trails.gpx import MAX_ELEVATION_M, MAX_TRACK_COUNT, MIN_ELEVATION_M
from okolo.trails.models import Difficulty
from okolo.trails.schemas import POSITION_OPENAPI
from okolo.trails.track_import import DEFAULT_COLOUR

MAX_SEGMENT_COUNT = 2_000
MAX_STOP_COUNT = 200
MAX_POSITION_COUNT = 50_000
MAX_DURATION_MIN = 20_000
MAX_ELEVATION_GAIN_M = 30_000


def create_geometry_field() -> fields.List[Any]:
    return fields.List(
        fields.Tuple(
            (create_latitude_field(), create_longitude_field()), metadata=POSITION_OPENAPI
        ),
        required=True,
        validate=validate.Length(2, MAX_POSITION_COUNT, error="out_of_range"),
    )


class CourseInputSchema(InputSchema):
    segment_ids = fields.List(
        fields.UUID(), load_default=list, validate=limit_length(MAX_SEGMENT_COUNT)
    )
    start_node_id = fields.UUID(
        load_default=None,
        metadata={"description": "Decides the direction where the chain allows both."},
    )
    elevation_gain_override_m = fields.Integer(
        load_default=None, validate=require_range(0, MAX_ELEVATION_GAIN_M)
    )


class TrailInputSchema(ContentInputSchema, CourseInputSchema):
    name = create_localized_field(MAX_NAME_LENGTH)
    description = create_localized_field(MAX_BODY_LENGTH)
    colour = fields.String(
        load_default=DEFAULT_COLOUR,
        validate=[validate.Regexp("^#[0-9a-fA-F]{6}$"), limit_length(7)],
    )
    difficulty = fields.Enum(Difficulty, by_value=True, load_default=Difficulty.EASY)
    place_ids = fields.List(fields.UUID(), load_default=list, validate=limit_length(MAX_STOP_COUNT))
    duration_override_min = fields.Integer(
        load_default=None, validate=require_range(1, MAX_DURATION_MIN)
    )

    @validates_schema
    def require_course_to_publish(self, values: dict[str, Any], **_options: Any) -> None:
        if values["status"] is Status.PUBLISHED and not values["segment_ids"]:
            raise ValidationError("course_required", "segmentIds")


class PositionInputSchema(InputSchema):
    lat = create_latitude_field()
    lon = create_longitude_field()


class TrailNodeInputSchema(PositionInputSchema):
    name = create_localized_field(MAX_NAME_LENGTH)


class TrailNodeUpdateInputSchema(TrailNodeInputSchema, RevisionInputSchema):
    @validates_schema
    def require_polish_name(self, values: dict[str, Any], **_options: Any) -> None:
        if not values["name"]["pl"]:
            raise ValidationError({"name": {"pl": ["required"]}})


class TrailSegmentInputSchema(InputSchema):
    """An end without a node id joins the junction or segment under it, or gets a new junction."""

    from_node_id = fields.UUID(load_default=None)
    to_node_id = fields.UUID(load_default=None)
    geometry = create_geometry_field()
    elevations_m = fields.List(
        fields.Float(validate=require_range(MIN_ELEVATION_M, MAX_ELEVATION_M)), load_default=None
    )

    @validates_schema
    def require_elevation_per_position(self, values: dict[str, Any], **_options: Any) -> None:
        elevations_m = values["elevations_m"]
        if elevations_m is not None and len(elevations_m) != len(values["geometry"]):
            raise ValidationError("invalid", "elevationsM")


class TrailSegmentUpdateInputSchema(RevisionInputSchema):
    geometry = create_geometry_field()


class TrailSegmentSplitInputSchema(PositionInputSchema, RevisionInputSchema):
    pass


class GpxOptionsSchema(InputSchema):
    track_index = fields.Integer(load_default=None, validate=require_range(0, MAX_TRACK_COUNT))
    name = Text(load_default="", validate=limit_length(MAX_NAME_LENGTH))
