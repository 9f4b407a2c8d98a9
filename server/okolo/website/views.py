import uuid
from pathlib import Path

import segno
from flask import Response, send_from_directory
from flask_smorest import Blueprint

from okolo.auth.access import allow_anonymous
from okolo.content.models import Place
from okolo.records import get_record
from okolo.schemas import BINARY_OPENAPI
from okolo.website.caching import add_etag
from okolo.website.place_page import render_place_page
from okolo.website.schemas import PlaqueSchema
from okolo.website.urls import get_place_page_url

STATIC_DIRECTORY = Path(__file__).parent / "static"
STATIC_MAX_AGE_SEC = 3600
HTML_SCHEMA = {"type": "string"}

blueprint = Blueprint(
    "website", __name__, template_folder="templates", description="Place pages and their plaques."
)


@blueprint.get("/p/<place_id>")
@allow_anonymous
@blueprint.response(200, HTML_SCHEMA, content_type="text/html")
@blueprint.alt_response(404, schema=HTML_SCHEMA, content_type="text/html")
def get_place_page(place_id: str) -> Response:
    """Render a published place in the language of `?lang=` or Accept-Language."""
    return add_etag(render_place_page(place_id))


@blueprint.get("/p/static/<file_name>")
@allow_anonymous
@blueprint.response(200, BINARY_OPENAPI, content_type="*/*")
def get_static_file(file_name: str) -> Response:
    """Return the place page's stylesheet or font."""
    return send_from_directory(STATIC_DIRECTORY, file_name, max_age=STATIC_MAX_AGE_SEC)


@blueprint.get("/places/<uuid:place_id>/plaque")
@blueprint.response(200, PlaqueSchema)
def get_plaque(place_id: uuid.UUID) -> dict[str, str]:
    """Return the QR code of a place's page. A draft has one too, to print in advance."""
    page_url = get_place_page_url(get_record(Place, place_id).id)
    # Error correction level Q recovers from damage to 25% of the code.
    qr_code = segno.make_qr(page_url, error="q")
    return {"page_url": page_url, "qr_code_url": qr_code.svg_data_uri(light="#fff", omitsize=True)}
