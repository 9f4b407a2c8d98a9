import uuid
from datetime import datetime
from typing import Any

from sqlalchemy import BigInteger, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from okolo.database import Base, get_current_time

PUBLISH_LOCK = "publish"


class ContentVersion(Base):
    """A published package. The row outlives its assets, so it has no foreign key to them."""

    __tablename__ = "content_version"

    version: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    # Lets a job that runs twice find the version that it already published.
    job_id: Mapped[uuid.UUID] = mapped_column(unique=True)
    published_at: Mapped[datetime] = mapped_column(default=get_current_time)
    format_version: Mapped[int]
    package_name: Mapped[str]
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    tile_pack_name: Mapped[str]
    tile_pack_bytes: Mapped[int] = mapped_column(BigInteger)
    map_bytes: Mapped[int] = mapped_column(BigInteger)
    photo_bytes: Mapped[int] = mapped_column(BigInteger)
    audio_bytes: Mapped[dict[str, int]] = mapped_column(JSONB)
    # Every asset that a phone needs to install this version.
    asset_names: Mapped[list[str]] = mapped_column(ARRAY(Text), deferred=True)
    # The type, id, fingerprint and title of each item, to list what has changed since.
    inventory: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, deferred=True)

    @property
    def package_sha256(self) -> str:
        return self.package_name.partition(".")[0]
