"""The list, create, read, update and delete routes of every content type, written once."""

import uuid
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from flask_smorest import Blueprint
from marshmallow import Schema, fields
from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.orm import InstrumentedAttribute

from okolo.database import ContentRecord, Status
from okolo.errors import FieldError
from okolo.extensions import db
from okolo.inputs import MAX_NAME_LENGTH, PageQuerySchema, RevisionInputSchema, Text, limit_length
from okolo.localized import LANGUAGES, Localized
from okolo.pagination import Page, select_page
from okolo.records import assign_attributes, check_revision, get_record, get_record_for_update
from okolo.schemas import PageSchema

Record = TypeVar("Record", bound=ContentRecord)


class ContentQuerySchema(PageQuerySchema):
    search = Text(load_default="", validate=limit_length(MAX_NAME_LENGTH))
    status = fields.Enum(Status, by_value=True)


@dataclass(frozen=True)
class ContentResource(Generic[Record]):
    path: str
    model: type[Record]
    # The name of the localized column that is searched, and that publishing needs in Polish.
    title_attribute: str
    input_schema: type[Schema]
    output_schema: type[Schema]
    # Copies loaded input to a record. A new record has its id but is not in the session yet.
    apply_input: Callable[[Record, dict[str, Any]], None] = assign_attributes
    before_delete: Callable[[Record], None] | None = None


def register_content_routes(blueprint: Blueprint, resource: ContentResource[Record]) -> None:
    """Add the five routes, and the components `<Model>Page` and `<Model>UpdateInput`."""
    model, output_schema = resource.model, resource.output_schema
    page_schema = PageSchema.from_dict(
        {"items": fields.List(fields.Nested(output_schema))}, name=f"{model.__name__}Page"
    )
    update_schema = type(
        f"{model.__name__}UpdateInput", (resource.input_schema, RevisionInputSchema), {}
    )
    record_path = f"{resource.path}/<uuid:id>"

    @blueprint.get(resource.path, endpoint=f"list_{model.__tablename__}")
    @blueprint.arguments(ContentQuerySchema, location="query")
    @blueprint.response(200, page_schema)
    def list_records(query: dict[str, Any]) -> Page:
        """List records, last edited first."""
        return select_page(_select_records(resource, query), query["page"], query["page_size"])

    @blueprint.post(resource.path, endpoint=f"create_{model.__tablename__}")
    @blueprint.arguments(resource.input_schema)
    @blueprint.response(201, output_schema)
    def create_record(values: dict[str, Any]) -> Record:
        """Create a record."""
        return save_record(resource, model(id=uuid.uuid4()), values)

    @blueprint.get(record_path, endpoint=f"get_{model.__tablename__}")
    @blueprint.response(200, output_schema)
    def read_record(id: uuid.UUID) -> Record:
        """Read a record."""
        return get_record(model, id)

    @blueprint.put(record_path, endpoint=f"update_{model.__tablename__}")
    @blueprint.arguments(update_schema)
    @blueprint.response(200, output_schema)
    def update_record(values: dict[str, Any], id: uuid.UUID) -> Record:
        """Replace a record. A stale `revision` gets 409."""
        record = get_record_for_update(model, id, values.pop("revision"))
        return save_record(resource, record, values)

    @blueprint.delete(record_path, endpoint=f"delete_{model.__tablename__}")
    @blueprint.arguments(RevisionInputSchema, location="query")
    @blueprint.response(204)
    def delete_record(query: dict[str, int], id: uuid.UUID) -> None:
        """Delete a record. A stale `revision` gets 409."""
        record = get_record(model, id)
        check_revision(record, query["revision"])
        if resource.before_delete:
            resource.before_delete(record)
        db.session.delete(record)
        db.session.commit()


def save_record(
    resource: ContentResource[Record], record: Record, values: dict[str, Any]
) -> Record:
    """Apply `values`, as the resource's input schema loaded them, and commit."""
    title_attribute = resource.title_attribute
    if values["status"] is Status.PUBLISHED and not values[title_attribute]["pl"]:
        raise FieldError({f"{title_attribute}.pl": ["required"]})
    # An autoflush would write a half-applied record and increment its revision twice.
    with db.session.no_autoflush:
        resource.apply_input(record, values)
    record.mark_updated()
    db.session.add(record)
    db.session.commit()
    return record


def _select_records(resource: ContentResource[Record], query: dict[str, Any]) -> Select[Record]:
    model = resource.model
    statement = select(model).order_by(model.updated_at.desc(), model.id)
    if "status" in query:
        statement = statement.filter_by(status=query["status"])
    title_column = getattr(model, resource.title_attribute)
    return statement.where(*(_match_word(title_column, word) for word in query["search"].split()))


def _match_word(column: InstrumentedAttribute[Localized], word: str) -> ColumnElement[bool]:
    """Match `word` in any language, ignoring case and accents. No character is a pattern."""
    text = func.concat_ws(" ", *(column[language].astext for language in LANGUAGES))
    return func.strpos(func.lower(func.unaccent(text)), func.lower(func.unaccent(word))) > 0
