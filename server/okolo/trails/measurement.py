"""A trail's metrics: length, walking time and elevation gain."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import accumulate, pairwise

from okolo.trails.chain import Step
from okolo.trails.elevation import compute_elevation_gain_m

WALKING_SPEED_M_PER_HOUR = 4000
# Naismith's rule: one extra hour for every 600 m of ascent.
ASCENT_M_PER_HOUR = 600
DURATION_STEP_MIN = 5


@dataclass(frozen=True)
class Measurement:
    length_km: float
    duration_min: int
    elevation_gain_m: int
    has_elevations: bool
    """False when a segment lacks elevations, which makes the gain a lower bound."""


def estimate_duration_min(length_m: float, elevation_gain_m: float) -> int:
    duration_min = (
        60 * length_m / WALKING_SPEED_M_PER_HOUR + 60 * elevation_gain_m / ASCENT_M_PER_HOUR
    )
    return math.ceil(duration_min / DURATION_STEP_MIN) * DURATION_STEP_MIN


def measure_chain(steps: Sequence[Step], elevation_gain_m: int | None = None) -> Measurement:
    """Measure `steps`. A given `elevation_gain_m` replaces the computed gain, also in the time."""
    length_m = sum(round(step.segment.polyline.length_m) for step in steps)
    if elevation_gain_m is None:
        elevation_gain_m = round(_compute_chain_gain_m(steps))
    return Measurement(
        length_km=length_m / 1000,
        duration_min=estimate_duration_min(length_m, elevation_gain_m),
        elevation_gain_m=elevation_gain_m,
        has_elevations=bool(steps) and all(step.polyline.elevations_m for step in steps),
    )


def _compute_chain_gain_m(steps: Sequence[Step]) -> float:
    # Recordings disagree on absolute elevation, so only changes within a segment count.
    changes_m = (
        end_m - start_m
        for step in steps
        for start_m, end_m in pairwise(step.polyline.elevations_m or [])
    )
    return compute_elevation_gain_m(list(accumulate(changes_m, initial=0.0)))
