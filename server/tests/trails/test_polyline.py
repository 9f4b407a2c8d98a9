import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from okolo.trails.geometry import compute_distance_m
from okolo.trails.polyline import (
    locate_position,
    reshape_polyline,
    simplify_polyline,
    split_polyline,
)
from tests.trails.builders import create_polyline, create_position


def test_distance_is_great_circle_distance():
    warsaw, prague = (52.2297, 21.0122), (50.0755, 14.4378)

    assert compute_distance_m(warsaw, prague) == pytest.approx(517_000, abs=1000)


def test_simplification_drops_collinear_positions():
    polyline = create_polyline((0, 0), (50, 0), (100, 0), (100, 100))

    assert simplify_polyline(polyline) == create_polyline((0, 0), (100, 0), (100, 100))


def test_simplification_keeps_summit_of_straight_path():
    polyline = create_polyline((0, 0), (500, 0), (1000, 0), elevations_m=[100, 180, 100])

    assert simplify_polyline(polyline) == polyline


def test_position_beside_line_is_located_at_its_projection():
    geometry = create_polyline((0, 0), (100, 0), (100, 100)).geometry

    assert locate_position(geometry, create_position(110, 30)) == pytest.approx(130, abs=0.5)


@settings(derandomize=True, max_examples=50)
@given(offset_m=st.floats(1, 199))
def test_split_parts_add_up_to_whole(offset_m):
    polyline = create_polyline((0, 0), (100, 0), (100, 100))

    head, tail = split_polyline(polyline, offset_m)

    assert (head.length_m, tail.length_m) == pytest.approx((offset_m, 200 - offset_m), abs=0.3)


def test_split_interpolates_elevation_at_cut():
    polyline = create_polyline((0, 0), (100, 0), elevations_m=[200, 240])

    head, tail = split_polyline(polyline, 25)

    assert (head.elevations_m, tail.elevations_m) == ([200, 210], [210, 240])


def test_reshape_estimates_elevation_of_new_position():
    polyline = create_polyline((0, 0), (100, 0), elevations_m=[200, 240])

    reshaped = reshape_polyline(polyline, create_polyline((0, 0), (50, 30), (100, 0)).geometry)

    assert reshaped.elevations_m == [200, 220, 240]
