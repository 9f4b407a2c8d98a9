"""Asset storage on an S3 API. boto3 reads the endpoint and credentials from the environment."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import boto3
from boto3.exceptions import Boto3Error
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from flask import Response, request
from werkzeug.exceptions import NotFound, RequestedRangeNotSatisfiable

from okolo.media.storage import CACHE_CONTROL, StorageError, get_media_type

STREAM_CHUNK_BYTES = 64 * 1024
CLIENT_CONFIG = Config(connect_timeout=5, read_timeout=15, retries={"max_attempts": 2})


class S3Storage:
    def __init__(self, bucket: str, prefix: str) -> None:
        self.client = boto3.client("s3", config=CLIENT_CONFIG)
        self.bucket = bucket
        self.prefix = prefix.strip("/")

    def upload_file(self, source_path: Path, name: str) -> None:
        # A CDN that reads the bucket directly passes these headers on.
        headers = {"ContentType": get_media_type(name), "CacheControl": CACHE_CONTROL}
        with _translate_s3_errors("write", name):
            self.client.upload_file(str(source_path), self.bucket, self._get_key(name), headers)

    def download_file(self, name: str, target_path: Path) -> None:
        with _translate_s3_errors("read", name):
            self.client.download_file(self.bucket, self._get_key(name), str(target_path))

    def delete_file(self, name: str) -> None:
        with _translate_s3_errors("delete", name):
            self.client.delete_object(Bucket=self.bucket, Key=self._get_key(name))

    def create_response(self, name: str) -> Response:
        response = Response(mimetype=get_media_type(name), headers={"Accept-Ranges": "bytes"})
        response.set_etag(Path(name).stem)
        if request.if_none_match.contains_weak(Path(name).stem):
            response.status_code = 304
            return response

        key = self._get_key(name)
        with _translate_s3_errors("read", name):
            try:
                if request.range:
                    byte_range = request.range.to_header()
                    stored = self.client.get_object(Bucket=self.bucket, Key=key, Range=byte_range)
                else:
                    stored = self.client.get_object(Bucket=self.bucket, Key=key)
            except ClientError as error:
                if error.response["Error"]["Code"] == "NoSuchKey":
                    raise NotFound from error
                if error.response["Error"]["Code"] == "InvalidRange":
                    raise RequestedRangeNotSatisfiable from error
                raise

        response.response = stored["Body"].iter_chunks(STREAM_CHUNK_BYTES)
        response.call_on_close(stored["Body"].close)
        response.content_length = stored["ContentLength"]
        if "ContentRange" in stored:
            response.status_code = 206
            response.headers["Content-Range"] = stored["ContentRange"]
        return response

    def _get_key(self, name: str) -> str:
        return f"{self.prefix}/{name}" if self.prefix else name


@contextmanager
def _translate_s3_errors(operation: str, name: str) -> Iterator[None]:
    try:
        yield
    except (Boto3Error, BotoCoreError, ClientError) as error:
        raise StorageError(operation, name, error) from error
