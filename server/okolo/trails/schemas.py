"""Response schemas of trails and their network."""

from marshmallow import fields, validate

from okolo.schemas import ContentRecordSchema, EditableRecordSchema, LocalizedSchema, OutputSchema
from okolo.trails.models import Difficulty, Trail

POSITION_OPENAPI = {
    "type": "array",
    "prefixItems": [{"type": "number"}, {"type": "number"}],
    "minItems": 2,
    "maxItems": 2,
}
# Responses describe these arrays on a Raw field, which skips marshmallow's work per number.
GEOMETRY_OPENAPI = {"type": "array", "items": POSITION_OPENAPI}
ELEVATIONS_OPENAPI = {"type": "array", "items": {"type": "number"}}


class TrailNodeSchema(OutputSchema):
    id = fields.UUID()
    name = fields.Nested(LocalizedSchema)
    lat = fields.Float()
    lon = fields.Float()


class TrailSegmentSchema(OutputSchema):
    id = fields.UUID()
    from_node_id = fields.UUID()
    to_node_id = fields.UUID()
    geometry = fields.Raw(metadata=GEOMETRY_OPENAPI)
    length_m = fields.Integer()
    elevations_m = fields.Raw(allow_none=True, metadata=ELEVATIONS_OPENAPI)


class TrailSchema(ContentRecordSchema):
    name = fields.Nested(LocalizedSchema)
    description = fields.Nested(LocalizedSchema)
    colour = fields.String()
    difficulty = fields.Enum(Difficulty, by_value=True)
    length_km = fields.Float()
    duration_min = fields.Integer()
    elevation_gain_m = fields.Integer()
    segment_ids = fields.List(fields.UUID())
    start_node_id = fields.UUID(allow_none=True)
    place_ids = fields.List(fields.UUID())


class EditableTrailSchema(TrailSchema):
    """An override is null while its value is computed from the course."""

    duration_override_min = fields.Method(
        "get_duration_override_min", allow_none=True, metadata={"type": ["integer", "null"]}
    )
    elevation_gain_override_m = fields.Method(
        "get_elevation_gain_override_m", allow_none=True, metadata={"type": ["integer", "null"]}
    )

    def get_duration_override_min(self, trail: Trail) -> int | None:
        return trail.duration_min if trail.is_duration_overridden else None

    def get_elevation_gain_override_m(self, trail: Trail) -> int | None:
        return trail.elevation_gain_m if trail.is_elevation_gain_overridden else None


class EditableTrailNodeSchema(TrailNodeSchema, EditableRecordSchema):
    pass


class EditableTrailSegmentSchema(TrailSegmentSchema, EditableRecordSchema):
    pass


class TrailCourseSchema(OutputSchema):
    id = fields.UUID()
    name = fields.Nested(LocalizedSchema)
    colour = fields.String()
    segment_ids = fields.List(fields.UUID())


class TrailNetworkSchema(OutputSchema):
    nodes = fields.List(fields.Nested(EditableTrailNodeSchema))
    segments = fields.List(fields.Nested(EditableTrailSegmentSchema))
    trails = fields.List(fields.Nested(TrailCourseSchema))


class TrailMeasurementSchema(OutputSchema):
    length_km = fields.Float()
    duration_min = fields.Integer()
    elevation_gain_m = fields.Integer()
    has_elevations = fields.Boolean()


class GpxTrackSummarySchema(OutputSchema):
    name = fields.String()
    kind = fields.String(validate=validate.OneOf(["track", "route"]))
    length_m = fields.Integer()
    error_code = fields.String(allow_none=True)


class TrackPreviewSchema(OutputSchema):
    geometry = fields.Raw(metadata=GEOMETRY_OPENAPI)
    measurement = fields.Nested(TrailMeasurementSchema)
    shared_length_m = fields.Integer()
    shared_geometries = fields.List(fields.Raw(metadata=GEOMETRY_OPENAPI))
    new_geometries = fields.List(fields.Raw(metadata=GEOMETRY_OPENAPI))
    new_junctions = fields.Raw(metadata=GEOMETRY_OPENAPI)
    is_partly_outside_town = fields.Boolean()


class GpxPreviewSchema(OutputSchema):
    tracks = fields.List(fields.Nested(GpxTrackSummarySchema))
    track_index = fields.Integer()
    preview = fields.Nested(TrackPreviewSchema)
