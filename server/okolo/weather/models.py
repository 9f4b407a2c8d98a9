import enum
from datetime import datetime
from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from okolo.database import Base


class ConditionCode(enum.StrEnum):
    CLEAR = "clear"
    PARTLY_CLOUDY = "partly_cloudy"
    CLOUDY = "cloudy"
    FOG = "fog"
    DRIZZLE = "drizzle"
    RAIN = "rain"
    SNOW = "snow"
    THUNDERSTORM = "thunderstorm"


class WeatherSnapshot(Base):
    __tablename__ = "weather_snapshot"

    id: Mapped[int] = mapped_column(primary_key=True)
    fetched_at: Mapped[datetime]
    temp_c: Mapped[float]
    condition_code: Mapped[ConditionCode]
    wind_kmh: Mapped[float]
    # One object per day, with the keys date, min_c, max_c and condition_code.
    forecast: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
