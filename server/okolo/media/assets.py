"""Stores files under the hash of their content."""

import hashlib
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from urllib.parse import urlsplit

from sqlalchemy.dialects.postgresql import insert

from okolo.database import get_current_time
from okolo.extensions import db
from okolo.media.models import Asset, AssetKind
from okolo.media.s3_storage import S3Storage
from okolo.media.storage import DiskStorage, Storage, get_storage


def create_storage(storage_url: str) -> Storage:
    """Return the storage at `storage_url`: `s3://bucket/prefix` or a directory path."""
    url = urlsplit(storage_url)
    return S3Storage(url.netloc, url.path) if url.scheme == "s3" else DiskStorage(Path(storage_url))


def store_asset(
    path: Path,
    kind: AssetKind,
    *,
    thumbnail_name: str | None = None,
    duration_sec: int | None = None,
) -> Asset:
    """Copy `path` to storage as `<sha256><last suffix of path>` and return its asset.

    The row commits first, in its own transaction. Garbage collection therefore knows every stored
    file, also after the caller rolls back, and cannot delete one that is being stored again.
    """
    with path.open("rb") as file:
        name = hashlib.file_digest(file, "sha256").hexdigest() + path.suffix
    stored_at = get_current_time()
    statement = insert(Asset).values(
        name=name,
        kind=kind,
        size_bytes=path.stat().st_size,
        thumbnail_name=thumbnail_name,
        duration_sec=duration_sec,
        stored_at=stored_at,
    )
    with db.engine.begin() as connection:
        connection.execute(
            statement.on_conflict_do_update(
                index_elements=[Asset.name], set_={"stored_at": stored_at}
            )
        )
    get_storage().upload_file(path, name)
    return db.session.get_one(Asset, name)


@contextmanager
def create_temporary_directory() -> Iterator[Path]:
    with tempfile.TemporaryDirectory(prefix="okolo-") as directory:
        yield Path(directory)


@contextmanager
def download_asset(name: str) -> Iterator[Path]:
    """Yield a temporary local copy of the asset `name`."""
    with create_temporary_directory() as directory:
        get_storage().download_file(name, directory / name)
        yield directory / name
