"""Elevation gain that ignores the noise in GPS altitudes."""

from collections.abc import Sequence

import numpy as np

from okolo.trails.geometry import Position, compute_offsets_m

# GPS altitude drifts by a few metres even at rest, so smaller rises and dips are not terrain.
MIN_CLIMB_M = 5
SMOOTHING_WINDOW_M = 150
RESAMPLING_STEP_M = 2


def smooth_elevations(geometry: Sequence[Position], elevations_m: Sequence[float]) -> list[float]:
    """Average the elevations over distance, so that the recording rate has no influence."""
    offsets_m = np.array(compute_offsets_m(geometry))
    sample_offsets_m = np.arange(0, offsets_m[-1] + RESAMPLING_STEP_M, RESAMPLING_STEP_M)
    samples_m = np.interp(sample_offsets_m, offsets_m, elevations_m)
    window_size = SMOOTHING_WINDOW_M // RESAMPLING_STEP_M
    padded_samples_m = np.pad(samples_m, window_size // 2, mode="reflect")
    averages_m = np.convolve(padded_samples_m, np.full(window_size, 1 / window_size), mode="valid")
    return [round(float(value), 1) for value in np.interp(offsets_m, sample_offsets_m, averages_m)]


def compute_elevation_gain_m(elevations_m: Sequence[float]) -> float:
    """Sum the climbs from valley to peak, ignoring reversals smaller than MIN_CLIMB_M."""
    if not elevations_m:
        return 0
    gain_m = 0.0
    is_climbing = False
    extreme_m = elevations_m[0]
    for elevation_m in elevations_m:
        change_m = elevation_m - extreme_m
        if change_m >= MIN_CLIMB_M or (is_climbing and change_m > 0):
            gain_m += change_m
            is_climbing, extreme_m = True, elevation_m
        elif change_m <= -MIN_CLIMB_M or (not is_climbing and change_m < 0):
            is_climbing, extreme_m = False, elevation_m
    return gain_m
