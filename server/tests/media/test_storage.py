"""Each test runs on a directory and on an S3 API."""

import hashlib

import boto3
import pytest
from moto import mock_aws

from okolo.media.assets import create_storage, download_asset
from okolo.media.models import AssetKind
from okolo.media.storage import StorageError, get_storage
from tests.support.factories import create_asset

CONTENT = b"0123456789"
SHA256 = hashlib.sha256(CONTENT).hexdigest()
URL = f"/assets/{SHA256}.gz"


@pytest.fixture(params=["disk", "s3"], autouse=True)
def break_storage(request, app, tmp_path):
    """Install the storage, and yield a function that makes it refuse writes."""
    if request.param == "disk":
        app.extensions["storage"] = create_storage(str(tmp_path / "assets"))
        yield (tmp_path / "assets").touch
        return
    with mock_aws():
        bucket = boto3.resource("s3", region_name="us-east-1").create_bucket(Bucket="guide")
        app.extensions["storage"] = create_storage("s3://guide/assets")
        yield bucket.delete


@pytest.fixture
def asset():
    return create_asset(AssetKind.PACKAGE, ".gz", CONTENT)


def test_asset_is_named_after_its_content(asset):
    assert (asset.name, asset.size_bytes) == (f"{SHA256}.gz", len(CONTENT))


def test_asset_is_served_as_stored(client, asset):
    response = client.get(URL)

    assert (response.data, response.content_length) == (CONTENT, len(CONTENT))
    assert "Content-Encoding" not in response.headers


def test_asset_is_served_as_immutable(client, asset):
    headers = client.get(URL).headers

    assert headers["ETag"] == f'"{SHA256}"'
    assert headers["Cache-Control"] == "public, max-age=31536000, immutable"


def test_byte_range_is_served(client, asset):
    response = client.get(URL, headers={"Range": "bytes=2-4"})

    assert (response.status_code, response.data) == (206, b"234")
    assert response.headers["Content-Range"] == "bytes 2-4/10"


def test_range_past_the_end_is_not_satisfiable(client, asset):
    assert client.get(URL, headers={"Range": "bytes=50-"}).status_code == 416


def test_known_etag_gets_304(client, asset):
    assert client.get(URL, headers={"If-None-Match": f'"{SHA256}"'}).status_code == 304


def test_asset_can_be_copied_to_a_local_file(asset):
    with download_asset(asset.name) as path:
        assert path.read_bytes() == CONTENT


def test_deleted_asset_is_not_found(client, asset):
    get_storage().delete_file(asset.name)

    assert client.get(URL).status_code == 404


def test_deleting_an_absent_file_is_no_error():
    get_storage().delete_file(f"{SHA256}.gz")


@pytest.mark.parametrize("name", ["..", "notes.txt", f"{SHA256}.gz%00"])
def test_name_that_is_no_hash_is_not_found(client, asset, name):
    assert client.get(f"/assets/{name}").status_code == 404


def test_refused_write_raises_a_storage_error(break_storage):
    break_storage()

    with pytest.raises(StorageError):
        create_asset(AssetKind.PACKAGE, ".gz", CONTENT)
