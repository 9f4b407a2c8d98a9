"""What the console reads and sends about publishing."""

from marshmallow import fields, validate

from okolo.content.catalog import ContentType
from okolo.database import Status
from okolo.localized import LANGUAGES
from okolo.publishing.changes import SINGLETON_TYPES
from okolo.publishing.schemas import ContentVersionSchema
from okolo.schemas import (
    InputSchema,
    LanguageCountsSchema,
    LocalizedSchema,
    OutputSchema,
    PageSchema,
)

MAX_DRAFT_COUNT = 10_000


class ContentVersionPageSchema(PageSchema):
    items = fields.List(fields.Nested(ContentVersionSchema))


class ContentChangeSchema(OutputSchema):
    type = fields.String(
        validate=validate.OneOf([*(item.value for item in ContentType), *SINGLETON_TYPES])
    )
    id = fields.String(allow_none=True, metadata={"format": "uuid"})
    title = fields.Nested(LocalizedSchema)
    change = fields.String(validate=validate.OneOf(["added", "changed", "removed"]))


class ContentChangeListSchema(OutputSchema):
    since_version = fields.Integer(allow_none=True)
    items = fields.List(fields.Nested(ContentChangeSchema))


class DraftReferenceInputSchema(InputSchema):
    type = fields.Enum(ContentType, by_value=True, required=True)
    id = fields.UUID(required=True)


class DraftsInputSchema(InputSchema):
    items = fields.List(
        fields.Nested(DraftReferenceInputSchema),
        required=True,
        validate=validate.Length(max=MAX_DRAFT_COUNT, error="too_many"),
    )


class SkippedDraftSchema(OutputSchema):
    type = fields.Enum(ContentType, by_value=True)
    id = fields.UUID()
    reason = fields.String(validate=validate.OneOf(["not_found", "no_polish_title", "no_segments"]))


class PublishedDraftsSchema(OutputSchema):
    published_count = fields.Integer()
    skipped = fields.List(fields.Nested(SkippedDraftSchema))


class ContentSummarySchema(OutputSchema):
    type = fields.Enum(ContentType, by_value=True)
    id = fields.UUID()
    title = fields.Nested(LocalizedSchema)
    status = fields.Enum(Status, by_value=True)
    updated_at = fields.DateTime()
    missing_languages = fields.List(fields.String(validate=validate.OneOf(LANGUAGES)))


class StatusCountsSchema(OutputSchema):
    total = fields.Integer()
    published = fields.Integer()
    draft = fields.Integer()


class ContentCountsSchema(OutputSchema):
    """Keyed by content type."""

    place = fields.Nested(StatusCountsSchema)
    audio_stop = fields.Nested(StatusCountsSchema, data_key="audio_stop")
    trail = fields.Nested(StatusCountsSchema)
    news = fields.Nested(StatusCountsSchema)
    event = fields.Nested(StatusCountsSchema)


class SetupStepsSchema(OutputSchema):
    has_town = fields.Boolean()
    has_base_map = fields.Boolean()
    has_content = fields.Boolean()
    has_version = fields.Boolean()


class DashboardSchema(OutputSchema):
    counts = fields.Nested(ContentCountsSchema)
    drafts = fields.List(fields.Nested(ContentSummarySchema))
    latest_version = fields.Nested(ContentVersionSchema, allow_none=True)
    unpublished_change_count = fields.Integer()
    missing_translation_counts = fields.Nested(LanguageCountsSchema)
    missing_translations = fields.List(fields.Nested(ContentSummarySchema))
    setup = fields.Nested(SetupStepsSchema)
