from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from okolo.database import Base, Bounds, get_current_time
from okolo.media.models import Asset

BASE_MAP_ID = 1


class BaseMap(Base):
    """The current base map. The table is empty until the first build, then holds one row."""

    __tablename__ = "base_map"
    __table_args__ = (CheckConstraint(f"id = {BASE_MAP_ID}", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False, default=BASE_MAP_ID)
    tile_pack_name: Mapped[str] = mapped_column(ForeignKey(Asset.name))
    extract_name: Mapped[str] = mapped_column(ForeignKey(Asset.name))
    bounds: Mapped[Bounds]
    built_at: Mapped[datetime] = mapped_column(default=get_current_time)

    tile_pack: Mapped[Asset] = relationship(foreign_keys=tile_pack_name, lazy="joined")
    extract: Mapped[Asset] = relationship(foreign_keys=extract_name)
