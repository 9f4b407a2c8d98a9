from marshmallow import fields

from okolo.schemas import ContentRecordSchema, LocalizedSchema, OutputSchema
from okolo.trails.models import Difficulty

# OpenAPI of [lat, lon][]. A Raw field also skips marshmallow's per-number work on long lines.
GEOMETRY_OPENAPI = {
    "type": "array",
    "items": {
        "type": "array",
        "prefixItems": [{"type": "number"}, {"type": "number"}],
        "minItems": 2,
        "maxItems": 2,
    },
}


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
    elevations_m = fields.List(fields.Float(), allow_none=True)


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
