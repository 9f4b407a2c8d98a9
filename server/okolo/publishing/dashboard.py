"""The overview that the console opens with."""

import uuid
from dataclasses import dataclass
from datetime import datetime
from itertools import compress
from typing import Any

from sqlalchemy import ColumnElement, and_, or_, select

from okolo.basemap.models import BASE_MAP_ID, BaseMap
from okolo.content.catalog import CONTENT_TABLES, ContentTable, ContentType
from okolo.content.queries import get_town
from okolo.database import Status
from okolo.extensions import db
from okolo.localized import LANGUAGES, Localized
from okolo.publishing.changes import list_changes
from okolo.publishing.queries import find_latest_version

LISTED_ITEM_COUNT = 50


@dataclass(frozen=True)
class ContentSummary:
    type: ContentType
    id: uuid.UUID
    title: Localized
    status: Status
    updated_at: datetime
    missing_languages: list[str]


def read_dashboard() -> dict[str, Any]:
    summaries_by_type = {key: _read_summaries(key) for key in ContentType}
    summaries = sorted(
        (summary for group in summaries_by_type.values() for summary in group),
        key=lambda summary: summary.updated_at,
        reverse=True,
    )
    drafts = [summary for summary in summaries if summary.status is Status.DRAFT]
    untranslated = [summary for summary in summaries if summary.missing_languages]
    latest_version = find_latest_version()
    return {
        "counts": {key.value: _count_by_status(group) for key, group in summaries_by_type.items()},
        "drafts": drafts[:LISTED_ITEM_COUNT],
        "latest_version": latest_version,
        "unpublished_change_count": len(list_changes(latest_version)),
        "missing_translation_counts": {
            language: sum(language in summary.missing_languages for summary in untranslated)
            for language in LANGUAGES
        },
        "missing_translations": untranslated[:LISTED_ITEM_COUNT],
        "setup": {
            "has_town": bool(get_town().name["pl"]),
            "has_base_map": db.session.get(BaseMap, BASE_MAP_ID) is not None,
            "has_content": bool(summaries),
            "has_version": latest_version is not None,
        },
    }


def _read_summaries(content_type: ContentType) -> list[ContentSummary]:
    table = CONTENT_TABLES[content_type]
    model = table.model
    missing_flags = [_is_translation_missing(table, language) for language in LANGUAGES]
    rows = db.session.execute(
        select(model.id, table.title_column, model.status, model.updated_at, *missing_flags)
    )
    return [
        ContentSummary(
            content_type, record_id, title, status, updated_at, list(compress(LANGUAGES, flags))
        )
        for record_id, title, status, updated_at, *flags in rows
    ]


def _is_translation_missing(table: ContentTable, language: str) -> ColumnElement[bool]:
    """True without a title in `language`, or without a text that exists in Polish."""
    return or_(
        table.title_column[language].astext == "",
        *(
            and_(column["pl"].astext != "", column[language].astext == "")
            for column in table.text_columns
        ),
    )


def _count_by_status(summaries: list[ContentSummary]) -> dict[str, int]:
    draft_count = sum(summary.status is Status.DRAFT for summary in summaries)
    return {
        "total": len(summaries),
        "published": len(summaries) - draft_count,
        "draft": draft_count,
    }
