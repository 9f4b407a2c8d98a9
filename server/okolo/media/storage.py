"""The storage interface for asset files, and its implementation on a directory."""

import os
import shutil
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Protocol

from flask import Response, current_app, send_file
from werkzeug.exceptions import NotFound

from okolo.errors import ApiError

# The package is a gzip file, not a gzip-encoded response: the phone verifies it as it is stored.
MEDIA_TYPES = {".jpg": "image/jpeg", ".m4a": "audio/mp4", ".gz": "application/gzip"}
CACHE_CONTROL = "public, max-age=31536000, immutable"


class StorageError(ApiError):
    def __init__(self, operation: str, name: str, cause: Exception) -> None:
        current_app.logger.error("Storage failed to %s %s: %s", operation, name, cause)
        super().__init__(503, "storage_unavailable", f"Storage failed to {operation} {name}.")


class Storage(Protocol):
    def upload_file(self, source_path: Path, name: str) -> None:
        """Store the file atomically: `name` is either absent or complete."""

    def download_file(self, name: str, target_path: Path) -> None: ...

    def delete_file(self, name: str) -> None:
        """Delete `name`; an absent file is not an error."""

    def create_response(self, name: str) -> Response:
        """Answer the current request with `name`, honouring Range and If-None-Match."""


def get_storage() -> Storage:
    storage: Storage = current_app.extensions["storage"]
    return storage


def get_media_type(name: str) -> str:
    return MEDIA_TYPES.get(Path(name).suffix, "application/octet-stream")


class DiskStorage:
    def __init__(self, directory: Path) -> None:
        self.directory = directory.absolute()

    def upload_file(self, source_path: Path, name: str) -> None:
        target_path = self.directory / name
        partial_path = self.directory / f"{uuid.uuid4()}.partial"
        with _translate_os_errors("write", name):
            if target_path.exists():
                return
            self.directory.mkdir(parents=True, exist_ok=True)
            try:
                with source_path.open("rb") as source, partial_path.open("wb") as target:
                    shutil.copyfileobj(source, target)
                    target.flush()
                    os.fsync(target.fileno())
                partial_path.replace(target_path)
            finally:
                partial_path.unlink(missing_ok=True)

    def download_file(self, name: str, target_path: Path) -> None:
        with _translate_os_errors("read", name):
            shutil.copyfile(self.directory / name, target_path)

    def delete_file(self, name: str) -> None:
        with _translate_os_errors("delete", name):
            (self.directory / name).unlink(missing_ok=True)

    def create_response(self, name: str) -> Response:
        path = self.directory / name
        if not path.is_file():
            raise NotFound
        return send_file(path, mimetype=get_media_type(name), etag=path.stem)


@contextmanager
def _translate_os_errors(operation: str, name: str) -> Iterator[None]:
    try:
        yield
    except OSError as error:
        raise StorageError(operation, name, error) from error
