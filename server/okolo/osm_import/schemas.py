from marshmallow import fields

from okolo.content.models import CategoryKey
from okolo.database import Status
from okolo.inputs import Text, limit_length, require_non_empty
from okolo.osm_import.proposals import RecordKind, SkipReason
from okolo.schemas import InputSchema, LocalizedSchema, OutputSchema
from okolo.trails.schemas import GEOMETRY_OPENAPI

MAX_SELECTION_COUNT = 20_000


class OsmPlaceProposalSchema(OutputSchema):
    osm_id = fields.String()
    category_id = fields.Enum(CategoryKey, by_value=True)
    name = fields.Nested(LocalizedSchema)
    lat = fields.Float()
    lon = fields.Float()
    address_text = fields.String()
    phone = fields.String(allow_none=True)
    website = fields.String(allow_none=True)
    opening_notes = fields.Nested(LocalizedSchema)


class OsmTrailProposalSchema(OutputSchema):
    osm_id = fields.String()
    name = fields.Nested(LocalizedSchema)
    colour = fields.String()
    geometry = fields.Raw(metadata=GEOMETRY_OPENAPI)
    length_km = fields.Float()
    is_partial = fields.Boolean(
        metadata={"description": "The geometry is only the route's longest connected part."}
    )


class OsmSkippedElementSchema(OutputSchema):
    osm_id = fields.String()
    kind = fields.Enum(RecordKind, by_value=True)
    label = fields.String()
    reason = fields.Enum(SkipReason, by_value=True)


class OsmProposalsSchema(OutputSchema):
    places = fields.List(fields.Nested(OsmPlaceProposalSchema))
    trails = fields.List(fields.Nested(OsmTrailProposalSchema))
    skipped = fields.List(fields.Nested(OsmSkippedElementSchema))


class OsmImportedRecordSchema(OutputSchema):
    kind = fields.Enum(RecordKind, by_value=True)
    osm_id = fields.String()
    id = fields.UUID()
    status = fields.Enum(Status, by_value=True)


class OsmImportInputSchema(InputSchema):
    osm_ids = fields.List(
        Text(), required=True, validate=[require_non_empty(), limit_length(MAX_SELECTION_COUNT)]
    )
