from typing import Any

from flask_smorest import Blueprint

from okolo.auth.access import require_admin
from okolo.content import inputs, links, queries, schemas
from okolo.content.crud import ContentResource, register_content_routes
from okolo.content.models import AudioStop, Category, Event, NewsItem, Place, Town
from okolo.content.town import apply_town_input
from okolo.extensions import db
from okolo.records import check_revision

blueprint = Blueprint("content", __name__, description="The town and its content, for editors.")

PLACES = ContentResource(
    path="/places",
    model=Place,
    title_attribute="name",
    input_schema=inputs.PlaceInputSchema,
    output_schema=schemas.PlaceSchema,
    apply_input=links.apply_place_input,
    before_delete=links.unlink_place,
)
AUDIO_STOPS = ContentResource(
    path="/audio-stops",
    model=AudioStop,
    title_attribute="title",
    input_schema=inputs.AudioStopInputSchema,
    output_schema=schemas.AudioStopSchema,
    apply_input=links.apply_audio_stop_input,
    before_delete=links.unlink_audio_stop,
)
NEWS = ContentResource(
    path="/news",
    model=NewsItem,
    title_attribute="title",
    input_schema=inputs.NewsItemInputSchema,
    output_schema=schemas.NewsItemSchema,
)
EVENTS = ContentResource(
    path="/events",
    model=Event,
    title_attribute="title",
    input_schema=inputs.EventInputSchema,
    output_schema=schemas.EventSchema,
    apply_input=links.apply_event_input,
)

register_content_routes(blueprint, PLACES)
register_content_routes(blueprint, AUDIO_STOPS)
register_content_routes(blueprint, NEWS)
register_content_routes(blueprint, EVENTS)


@blueprint.get("/categories")
@blueprint.response(200, schemas.CategorySchema(many=True))
def list_categories() -> list[Category]:
    """List the place categories in display order."""
    return queries.list_categories()


@blueprint.get("/town")
@blueprint.response(200, schemas.TownSettingsSchema)
def get_town() -> Town:
    """Read the town. In a new installation its name is empty."""
    return queries.get_town()


@blueprint.put("/town")
@require_admin
@blueprint.arguments(inputs.TownInputSchema)
@blueprint.response(200, schemas.TownSettingsSchema)
def update_town(values: dict[str, Any]) -> Town:
    """Change the town. Null bounds keep the known ones, and a null centre is their middle."""
    town = queries.get_town()
    check_revision(town, values.pop("revision"))
    apply_town_input(town, values)
    db.session.commit()
    return town
