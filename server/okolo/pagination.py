"""The one pagination mechanism. `PageQuerySchema` parses its arguments."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import Select, func, select

from okolo.extensions import db


@dataclass(frozen=True)
class Page:
    items: Sequence[Any]
    total: int
    page: int
    page_size: int


def select_page(statement: Select[Any], page: int, page_size: int) -> Page:
    """Return one page of `statement`, whose ORDER BY must end with a unique column."""
    count_statement = select(func.count()).select_from(statement.order_by(None).subquery())
    total = db.session.execute(count_statement).scalar_one()
    items = db.session.scalars(statement.limit(page_size).offset((page - 1) * page_size)).all()
    return Page(items, total, page, page_size)
