import re
import uuid

import pytest

ANONYMOUS_ROUTES = {
    "GET /health",
    "GET /ready",
    "POST /auth/sign-in",
    "POST /auth/password-reset",
    "POST /auth/password",
    "GET /content/latest",
    "GET /feed",
    "GET /assets/*",
    "GET /glyphs/*/*.pbf",
    "GET /notices",
    "POST /devices",
    "DELETE /devices",
    "GET /weather",
    "GET /p/*",
    "GET /p/static/*",
}
ANONYMOUS_PREFIX = "GET /public/"
ADMIN_ROUTES = {
    "GET /editors",
    "POST /editors",
    "PUT /editors/*",
    "POST /editors/*/invitation",
    "PUT /town",
    "POST /basemap",
}
CONSOLE_ORIGIN = "https://console.example.org"
FOREIGN_ORIGIN = "https://elsewhere.example.org"


def request_every_route(app, client) -> dict[str, int]:
    """Return the status code of each route, keyed like the lists above."""
    status_codes = {}
    for rule in app.url_map.iter_rules():
        pattern = re.sub(r"<[^>]+>", "*", rule.rule)
        path = re.sub(r"<any\((\w+)[^>]+>", r"\1", rule.rule)
        path = re.sub(r"<[^>]+>", str(uuid.uuid4()), path)
        for method in rule.methods - {"HEAD", "OPTIONS"}:
            status_codes[f"{method} {pattern}"] = client.open(path, method=method).status_code
    return status_codes


def get_allowed_origin(client, path, origin):
    headers = {"Origin": origin, "Access-Control-Request-Method": "GET"}
    return client.options(path, headers=headers).headers.get("Access-Control-Allow-Origin")


def test_only_listed_routes_answer_without_a_token(app, client):
    open_routes = {
        route
        for route, status_code in request_every_route(app, client).items()
        if status_code != 401 and not route.startswith(ANONYMOUS_PREFIX)
    }

    assert open_routes == ANONYMOUS_ROUTES


def test_listed_routes_need_an_admin(app, editor_client):
    status_codes = request_every_route(app, editor_client)

    assert {route for route, code in status_codes.items() if code == 403} == ADMIN_ROUTES


@pytest.mark.parametrize("path", ["/places", "/auth/sign-in", "/publish/changes"])
def test_editor_route_allows_only_the_configured_origin(client, path):
    assert get_allowed_origin(client, path, CONSOLE_ORIGIN) == CONSOLE_ORIGIN
    assert get_allowed_origin(client, path, FOREIGN_ORIGIN) is None


@pytest.mark.parametrize("path", ["/content/latest", "/feed", "/devices", "/public/places"])
def test_app_route_allows_any_origin(client, path):
    assert get_allowed_origin(client, path, FOREIGN_ORIGIN) == "*"


def test_console_can_read_a_refusal(client):
    response = client.get("/places", headers={"Origin": CONSOLE_ORIGIN})

    assert response.headers["Access-Control-Allow-Origin"] == CONSOLE_ORIGIN


@pytest.mark.parametrize("path", ["/feed", "/places", "/missing"])
def test_response_has_the_security_headers(client, path):
    headers = client.get(path).headers

    assert headers["X-Content-Type-Options"] == "nosniff"
    assert "frame-ancestors 'none'" in headers["Content-Security-Policy"]


def test_editor_response_is_not_stored(editor_client):
    assert editor_client.get("/places").headers["Cache-Control"] == "no-store"
