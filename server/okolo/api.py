"""Registers every route and builds the OpenAPI document from the marshmallow schemas."""

import enum
from typing import Any

from flask import Flask
from flask_smorest import Api
from marshmallow import fields

from okolo.auth.editor_views import blueprint as editors_blueprint
from okolo.auth.views import blueprint as auth_blueprint
from okolo.basemap.views import blueprint as basemap_blueprint
from okolo.content.views import blueprint as content_blueprint
from okolo.health import blueprint as health_blueprint
from okolo.jobs.views import blueprint as jobs_blueprint
from okolo.media.fields import UploadedAsset
from okolo.media.views import blueprint as media_blueprint
from okolo.osm_import.views import blueprint as osm_import_blueprint
from okolo.publishing.schemas import ContentPackageSchema
from okolo.publishing.views import blueprint as publishing_blueprint
from okolo.push.views import blueprint as push_blueprint
from okolo.schemas import ApiErrorSchema
from okolo.trails.views import blueprint as trails_blueprint
from okolo.weather.views import blueprint as weather_blueprint
from okolo.website.public_api import blueprint as public_api_blueprint
from okolo.website.views import blueprint as website_blueprint

BLUEPRINTS = (
    health_blueprint,
    auth_blueprint,
    editors_blueprint,
    content_blueprint,
    media_blueprint,
    jobs_blueprint,
    publishing_blueprint,
    trails_blueprint,
    basemap_blueprint,
    osm_import_blueprint,
    push_blueprint,
    weather_blueprint,
    public_api_blueprint,
    website_blueprint,
)


class OkoloApi(Api):  # type: ignore[misc]  # flask-smorest has no type annotations.
    ERROR_SCHEMA = ApiErrorSchema


def create_api(app: Flask) -> Api:
    api = OkoloApi(
        app,
        spec_kwargs={
            "title": "Okolo API",
            "version": "1",
            "openapi_version": "3.1.0",
            "security": [{"bearerToken": []}],
        },
    )
    api.spec.components.security_scheme("bearerToken", {"type": "http", "scheme": "bearer"})
    api.register_field(UploadedAsset, fields.String)
    api.ma_plugin.converter.add_attribute_function(_describe_string_enum)
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
    # The package is a stored file, so no route refers to its schema.
    api.spec.components.schema("ContentPackage", schema=ContentPackageSchema)
    return api


def _describe_string_enum(
    _converter: object, field: fields.Field[Any], ret: dict[str, Any]
) -> dict[str, Any]:
    """Add the type and plain default that apispec omits for an enum field."""
    if not (isinstance(field, fields.Enum) and issubclass(field.enum, enum.StrEnum)):
        return {}
    description: dict[str, Any] = {"type": ["string", "null"] if field.allow_none else "string"}
    if isinstance(ret.get("default"), enum.StrEnum):
        description["default"] = ret["default"].value
    return description
