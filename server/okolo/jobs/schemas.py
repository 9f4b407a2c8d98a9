from marshmallow import fields

from okolo.jobs.models import JobKind, JobStatus
from okolo.schemas import InputSchema, OutputSchema


class JobSchema(OutputSchema):
    id = fields.UUID()
    kind = fields.Enum(JobKind, by_value=True)
    status = fields.Enum(JobStatus, by_value=True)
    progress = fields.Float(metadata={"description": "The completed fraction, from 0 to 1."})
    error_code = fields.String(allow_none=True)
    error_message = fields.String(allow_none=True)
    result = fields.Dict(values=fields.Raw(allow_none=True), allow_none=True)
    created_at = fields.DateTime()
    finished_at = fields.DateTime(allow_none=True)


class JobQuerySchema(InputSchema):
    kind = fields.Enum(JobKind, by_value=True)
