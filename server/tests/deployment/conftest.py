"""These tests reach the server over HTTP, and its jobs run in a real worker."""

from collections.abc import Iterator
from pathlib import Path

import httpx
import pytest

from okolo.media.storage import DiskStorage
from tests.support.deployment import Deployment, start_deployment
from tests.support.factories import create_session_token
from tests.support.waiting import TIMEOUT_SEC


@pytest.fixture(scope="session")
def running_deployment(environment, migrated_app, tmp_path_factory) -> Iterator[Deployment]:
    with start_deployment(environment, tmp_path_factory.mktemp("logs")) as deployment:
        yield deployment


@pytest.fixture(autouse=True)
def deployment(running_deployment, app, environment) -> Iterator[Deployment]:
    app.extensions["storage"] = DiskStorage(Path(environment["STORAGE_URL"]))
    yield running_deployment
    running_deployment.database_proxy.end_outage()
    running_deployment.redis_proxy.end_outage()


@pytest.fixture
def phone(deployment) -> Iterator[httpx.Client]:
    with httpx.Client(base_url=deployment.url, timeout=TIMEOUT_SEC, trust_env=False) as client:
        yield client


@pytest.fixture
def console(deployment, admin) -> Iterator[httpx.Client]:
    headers = {"Authorization": f"Bearer {create_session_token(admin)}"}
    with httpx.Client(
        base_url=deployment.url, headers=headers, timeout=TIMEOUT_SEC, trust_env=False
    ) as client:
        yield client
