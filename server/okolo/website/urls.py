"""Absolute URLs, since another site or a printed plaque cannot resolve relative ones."""

import uuid

from flask import current_app

from okolo.media.fields import get_asset_url


def get_public_url(path: str) -> str:
    return f"{current_app.config['PUBLIC_URL']}{path}"


def get_place_page_url(place_id: uuid.UUID, language: str | None = None) -> str:
    query = f"?lang={language}" if language else ""
    return get_public_url(f"/p/{place_id}{query}")


def get_absolute_asset_url(asset_name: str) -> str:
    url = get_asset_url(asset_name)
    return get_public_url(url) if url.startswith("/") else url
