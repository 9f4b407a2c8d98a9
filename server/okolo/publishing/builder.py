"""Builds a package and makes it the latest version."""

import gzip
import uuid
from collections.abc import Callable, Iterable

from okolo.database import get_current_time
from okolo.extensions import db
from okolo.localized import LANGUAGES
from okolo.locks import hold_lock
from okolo.media.assets import create_temporary_directory, store_asset
from okolo.media.models import Asset, AssetKind
from okolo.publishing.changes import InventoryItem, read_inventory
from okolo.publishing.manifest import ManifestEntry, store_glyph_set
from okolo.publishing.models import PUBLISH_LOCK, ContentVersion
from okolo.publishing.payloads import FORMAT_VERSION, Package, read_package
from okolo.publishing.queries import find_latest_version, select_versions
from okolo.schemas import encode_json

# zlib's default. Python's default, 9, is several times slower on coordinate lists.
GZIP_LEVEL = 6


def publish_version(
    job_id: uuid.UUID, on_progress: Callable[[float], None] = lambda _fraction: None
) -> ContentVersion:
    """Commit the next version, or return the one that `job_id` already published.

    Builds run one at a time, so a higher version always holds a later snapshot. The version's row
    is written last: until it commits, no phone can learn of the new package.
    """
    with hold_lock(PUBLISH_LOCK):
        if published_version := db.session.scalar(select_versions().filter_by(job_id=job_id)):
            return published_version
        latest_version = find_latest_version()
        version_number = latest_version.version + 1 if latest_version else 1
        glyph_set = store_glyph_set()
        on_progress(0.2)

        # Taken before the snapshot, so that phones keep any feed that was read after it.
        generated_at = get_current_time()
        # The isolation level can be set only at the start of a transaction.
        db.session.commit()
        db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        inventory = read_inventory()
        package = read_package(version_number, generated_at, glyph_set)
        db.session.rollback()
        on_progress(0.7)

        version = _create_version(job_id, package, _store_package(package), inventory)
        db.session.add(version)
        db.session.commit()
        return version


def _store_package(package: Package) -> Asset:
    with create_temporary_directory() as directory:
        path = directory / "package.gz"
        path.write_bytes(gzip.compress(encode_json(package.payload), GZIP_LEVEL))
        return store_asset(path, AssetKind.PACKAGE)


def _create_version(
    job_id: uuid.UUID, package: Package, package_asset: Asset, inventory: list[InventoryItem]
) -> ContentVersion:
    entries = package.entries
    tile_pack = next(entry for entry in entries if entry.kind == "tiles")
    return ContentVersion(
        version=package.payload["version"],
        job_id=job_id,
        format_version=FORMAT_VERSION,
        package_name=package_asset.name,
        size_bytes=package_asset.size_bytes,
        tile_pack_name=tile_pack.name,
        tile_pack_bytes=tile_pack.size_bytes,
        map_bytes=_sum_bytes(entry for entry in entries if entry.kind in {"tiles", "glyphs"}),
        photo_bytes=_sum_bytes(entry for entry in entries if entry.kind == "photo"),
        audio_bytes={
            language: _sum_bytes(entry for entry in entries if language in entry.languages)
            for language in LANGUAGES
        },
        asset_names=[package_asset.name, *(entry.name for entry in entries)],
        inventory=inventory,
    )


def _sum_bytes(entries: Iterable[ManifestEntry]) -> int:
    return sum(entry.size_bytes for entry in entries)
