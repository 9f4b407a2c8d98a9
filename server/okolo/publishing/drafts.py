"""Publishes many drafts at once."""

import uuid
from typing import Any

from sqlalchemy import select

from okolo.content.catalog import CONTENT_TABLES, ContentType
from okolo.database import ContentRecord, Status
from okolo.extensions import db
from okolo.trails.models import Trail


def publish_drafts(references: list[dict[str, Any]]) -> dict[str, Any]:
    """Commit every publishable item of `references`, and report the others with a reason."""
    published_count = 0
    skipped = []
    for content_type in ContentType:
        record_ids = [item["id"] for item in references if item["type"] is content_type]
        records = _load_records(content_type, record_ids)
        for record_id in dict.fromkeys(record_ids):
            record = records.get(record_id)
            if reason := _find_skip_reason(content_type, record):
                skipped.append({"type": content_type, "id": record_id, "reason": reason})
            elif record and record.status is Status.DRAFT:
                record.status = Status.PUBLISHED
                published_count += 1
    db.session.commit()
    return {"published_count": published_count, "skipped": skipped}


def _load_records(
    content_type: ContentType, record_ids: list[uuid.UUID]
) -> dict[uuid.UUID, ContentRecord]:
    model = CONTENT_TABLES[content_type].model
    records = db.session.scalars(select(model).where(model.id.in_(record_ids)))
    return {record.id: record for record in records}


def _find_skip_reason(content_type: ContentType, record: ContentRecord | None) -> str | None:
    if record is None:
        return "not_found"
    if not getattr(record, CONTENT_TABLES[content_type].title_column.key)["pl"]:
        return "no_polish_title"
    if isinstance(record, Trail) and not record.segment_ids:
        return "no_segments"
    return None
