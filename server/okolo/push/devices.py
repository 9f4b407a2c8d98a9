"""Device tokens. They count the phones that have notices turned on, and identify nobody."""

import secrets

from sqlalchemy import delete, func, select

from okolo.extensions import db
from okolo.push.models import Device

TOKEN_BYTES = 32


def register_device() -> str:
    token = secrets.token_urlsafe(TOKEN_BYTES)
    db.session.add(Device(token=token))
    db.session.commit()
    return token


def unregister_device(token: str) -> None:
    db.session.execute(delete(Device).filter_by(token=token))
    db.session.commit()


def count_devices() -> int:
    return db.session.execute(select(func.count()).select_from(Device)).scalar_one()
