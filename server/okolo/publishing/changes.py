"""Compares what a package would hold now with what the latest version holds."""

import hashlib
from typing import Any

from sqlalchemy import Select

from okolo.basemap.models import BASE_MAP_ID, BaseMap
from okolo.content import queries as content_queries
from okolo.content.catalog import CONTENT_TABLES, ContentType
from okolo.extensions import db
from okolo.localized import Localized, create_localized
from okolo.publishing import queries
from okolo.publishing.models import ContentVersion
from okolo.trails.models import TrailNode, TrailSegment

# These exist once, so their items have no id.
SINGLETON_TYPES = ("town", "base_map", "trail_network")

InventoryItem = dict[str, Any]


def read_inventory() -> list[InventoryItem]:
    """List everything that a package would hold now, each with a fingerprint of its state."""
    statements: dict[ContentType, Select[Any]] = {
        ContentType.PLACE: content_queries.select_published_places(),
        ContentType.AUDIO_STOP: content_queries.select_published_audio_stops(),
        ContentType.TRAIL: content_queries.select_published_trails(),
        ContentType.NEWS: queries.select_packaged_news(),
        ContentType.EVENT: queries.select_packaged_events(),
    }
    items = _read_singleton_items()
    for content_type, statement in statements.items():
        table = CONTENT_TABLES[content_type]
        rows = db.session.execute(
            statement.with_only_columns(table.model.id, table.model.revision, table.title_column)
        )
        items += [
            _create_item(content_type, str(revision), str(record_id), title)
            for record_id, revision, title in rows
        ]
    return items


def list_changes(latest_version: ContentVersion | None) -> list[InventoryItem]:
    """Return the differing items, each with `change` set to added, changed or removed."""
    old_items = _index_items(latest_version.inventory if latest_version else [])
    new_items = _index_items(read_inventory())
    changes = []
    for key, item in new_items.items():
        if key not in old_items:
            changes.append(item | {"change": "added"})
        elif item["fingerprint"] != old_items[key]["fingerprint"]:
            changes.append(item | {"change": "changed"})
    removals = [
        item | {"change": "removed"} for key, item in old_items.items() if key not in new_items
    ]
    return changes + removals


def _read_singleton_items() -> list[InventoryItem]:
    items = []
    town = content_queries.get_town()
    if town.name["pl"]:
        items.append(_create_item("town", str(town.revision), title=town.name))
    if base_map := db.session.get(BaseMap, BASE_MAP_ID):
        items.append(_create_item("base_map", base_map.tile_pack_name))

    segments = queries.select_published_segments()
    nodes = queries.select_published_nodes()
    network_rows = [
        *db.session.execute(segments.with_only_columns(TrailSegment.id, TrailSegment.revision)),
        *db.session.execute(nodes.with_only_columns(TrailNode.id, TrailNode.revision)),
    ]
    if network_rows:
        listing = " ".join(f"{record_id}:{revision}" for record_id, revision in network_rows)
        items.append(_create_item("trail_network", hashlib.sha256(listing.encode()).hexdigest()))
    return items


def _create_item(
    item_type: str, fingerprint: str, item_id: str | None = None, title: Localized | None = None
) -> InventoryItem:
    return {
        "type": item_type,
        "id": item_id,
        "fingerprint": fingerprint,
        "title": title or create_localized(),
    }


def _index_items(items: list[InventoryItem]) -> dict[tuple[str, str | None], InventoryItem]:
    return {(item["type"], item["id"]): item for item in items}
