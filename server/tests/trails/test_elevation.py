import random

import pytest

from okolo.trails.elevation import compute_elevation_gain_m, smooth_elevations
from tests.trails.builders import create_position


def measure_noisy_gain_m(true_elevations_m: list[float]) -> float:
    generator = random.Random(1)
    geometry = [create_position(5 * index, 0) for index in range(len(true_elevations_m))]
    recorded_m = [elevation_m + generator.gauss(0, 4) for elevation_m in true_elevations_m]
    return compute_elevation_gain_m(smooth_elevations(geometry, recorded_m))


def test_noise_on_level_ground_yields_no_gain():
    assert measure_noisy_gain_m([300] * 1000) == 0


def test_noisy_climb_yields_its_true_gain():
    assert measure_noisy_gain_m([300 + index / 5 for index in range(1000)]) == pytest.approx(
        200, abs=8
    )


def test_small_dip_does_not_interrupt_climb():
    assert compute_elevation_gain_m([100, 120, 117, 140]) == 40


def test_each_climb_counts_from_its_valley():
    assert compute_elevation_gain_m([100, 150, 110, 108, 130]) == 72
