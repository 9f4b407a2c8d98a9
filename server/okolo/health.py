"""Probes for a load balancer or a monitor."""

from flask import current_app
from flask_smorest import Blueprint
from marshmallow import fields
from redis import Redis, RedisError
from sqlalchemy import select

from okolo.auth.access import allow_anonymous
from okolo.config import REDIS_TIMEOUT_SEC
from okolo.content.models import Town
from okolo.extensions import db
from okolo.schemas import OutputSchema

blueprint = Blueprint("health", __name__, description="Liveness and readiness.")


class HealthSchema(OutputSchema):
    status = fields.String()


class ReadinessSchema(OutputSchema):
    is_queue_available = fields.Boolean()


@blueprint.get("/health")
@allow_anonymous
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Answer 200 while the process serves requests."""
    return {"status": "ok"}


@blueprint.get("/ready")
@allow_anonymous
@blueprint.response(200, ReadinessSchema)
def get_readiness() -> dict[str, bool]:
    """Answer 503 without the database. Phones need no Redis, so its state is only reported."""
    db.session.execute(select(Town.id))
    return {"is_queue_available": _ping_redis()}


def _ping_redis() -> bool:
    with Redis.from_url(
        current_app.config["REDIS_URL"],
        socket_connect_timeout=REDIS_TIMEOUT_SEC,
        socket_timeout=REDIS_TIMEOUT_SEC,
    ) as client:
        try:
            return bool(client.ping())
        except RedisError:
            return False
