import enum
from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from okolo.database import Base, get_current_time


class AssetKind(enum.StrEnum):
    PHOTO = "photo"
    THUMBNAIL = "thumbnail"
    AUDIO = "audio"
    TILES = "tiles"
    GLYPHS = "glyphs"
    PACKAGE = "package"
    # The input or output of a job, such as an OSM extract.
    DATA = "data"


class Asset(Base):
    """An immutable file in storage, named `<sha256>.<extension>`."""

    __tablename__ = "asset"

    name: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[AssetKind]
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    thumbnail_name: Mapped[str | None] = mapped_column(ForeignKey("asset.name"), index=True)
    duration_sec: Mapped[int | None]
    # Renewed each time the same bytes are stored, which postpones garbage collection.
    stored_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def sha256(self) -> str:
        return self.name.partition(".")[0]
