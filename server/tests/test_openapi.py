"""Schemathesis sends generated requests, valid and invalid, to every documented operation."""

import json

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from okolo.openapi import render_openapi_document
from tests.support import factories

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_dict(
    json.loads(render_openapi_document()),
    config=schemathesis.Config.from_dict({"seed": 1, "phases": {"coverage": {"enabled": False}}}),
)


@pytest.fixture
def authorization(app, admin, publishable_town, monkeypatch):
    # Without a source and a snapshot, /weather answers its documented 503.
    monkeypatch.setitem(app.config, "WEATHER_API_URL", "https://weather.example.org")
    factories.create_weather_snapshot()
    return {"Authorization": f"Bearer {factories.create_session_token(admin)}"}


@pytest.fixture
def record_ids(app):
    """The id of one stored record for each collection."""
    place = factories.create_place(photos=[factories.create_photo()])
    segment = factories.create_trail_segment()
    return {
        "places": place.id,
        "p": place.id,
        "audio-stops": factories.create_audio_stop(place_id=place.id).id,
        "news": factories.create_news_item(image=factories.create_photo()).id,
        "events": factories.create_event(place_id=place.id).id,
        "trails": factories.create_trail([segment], place_ids=[place.id]).id,
        "trail-segments": segment.id,
        "trail-nodes": segment.from_node_id,
        "editors": factories.create_editor().id,
    }


def use_stored_record(case, record_ids):
    """Replace the generated id, with which the request would always end at a missing record."""
    collection = case.path.removeprefix("/public").split("/")[1]
    for name in case.path_parameters or {}:
        if name.endswith("id") and collection in record_ids:
            case.path_parameters[name] = str(record_ids[collection])


@schema.parametrize()
@settings(
    max_examples=10,
    phases=[Phase.explicit, Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_operation_follows_the_document(case, app, authorization, record_ids):
    use_stored_record(case, record_ids)

    with app.app_context():
        response = case.call(app=app, headers=authorization)

    case.validate_response(response, checks=CHECKS)
