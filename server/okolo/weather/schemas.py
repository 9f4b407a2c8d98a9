from flask import current_app
from marshmallow import fields, validate

from okolo.schemas import OutputSchema
from okolo.weather.models import ConditionCode


class ForecastDaySchema(OutputSchema):
    date = fields.String(metadata={"format": "date"})
    min_c = fields.Float()
    max_c = fields.Float()
    condition_code = fields.String(validate=validate.OneOf([code.value for code in ConditionCode]))


class WeatherSnapshotSchema(OutputSchema):
    fetched_at = fields.DateTime()
    temp_c = fields.Float()
    condition_code = fields.Enum(ConditionCode, by_value=True)
    wind_kmh = fields.Float()
    forecast = fields.List(fields.Nested(ForecastDaySchema))
    attribution = fields.Function(
        lambda _snapshot: current_app.config["WEATHER_ATTRIBUTION"], metadata={"type": "string"}
    )
