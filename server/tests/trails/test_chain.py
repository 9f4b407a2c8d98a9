import pytest

from okolo.trails.chain import (
    BrokenChainError,
    build_chain_polyline,
    resolve_chain,
    substitute_parts,
)
from okolo.trails.measurement import measure_chain
from tests.trails.builders import create_polyline, create_segment, get_node_id

A, B, C, D = (0, 0), (1000, 0), (2000, 0), (3000, 0)


def test_out_and_back_chain_has_continuous_geometry():
    first, second = create_segment(A, B), create_segment(B, C)

    steps = resolve_chain([first, second, second, first])

    assert build_chain_polyline(steps) == create_polyline(A, B, C, B, A)


def test_segment_stored_reversed_is_walked_in_trail_order():
    steps = resolve_chain([create_segment(B, A), create_segment(C, B)])

    assert build_chain_polyline(steps) == create_polyline(A, B, C)


def test_start_node_decides_direction_of_single_segment():
    steps = resolve_chain([create_segment(A, B)], start_node_id=get_node_id(B))

    assert steps[0].is_reversed


def test_start_node_is_ignored_when_only_other_direction_is_continuous():
    steps = resolve_chain([create_segment(A, B), create_segment(B, C)], get_node_id(B))

    assert steps[0].start_node_id == get_node_id(A)


def test_broken_chain_names_index_and_node_of_gap():
    segments = [create_segment(B, A), create_segment(B, C), create_segment(D, (4000, 0))]

    with pytest.raises(BrokenChainError) as raised:
        resolve_chain(segments)

    assert (raised.value.index, raised.value.node_id) == (2, get_node_id(C))


def test_split_parts_replace_segment_in_walking_order():
    whole, head, tail = create_segment(A, C), create_segment(A, B), create_segment(B, C)

    segment_ids = substitute_parts(resolve_chain([whole, whole]), {whole.id: [head, tail]})

    assert segment_ids == [head.id, tail.id, tail.id, head.id]


def test_level_trail_takes_15_minutes_per_kilometre():
    measurement = measure_chain(resolve_chain([create_segment(A, C)]))

    assert (measurement.length_km, measurement.duration_min) == (2, 30)


def test_ascent_adds_10_minutes_per_100_metres():
    steps = resolve_chain([create_segment(A, C, elevations_m=[300, 400])])

    assert measure_chain(steps).duration_min == 40


def test_gain_follows_walking_direction():
    steps = resolve_chain([create_segment(A, B, elevations_m=[300, 400])], get_node_id(B))

    assert measure_chain(steps).elevation_gain_m == 0


def test_gain_counts_only_segments_with_elevations():
    steps = resolve_chain([create_segment(A, B), create_segment(B, C, elevations_m=[300, 340])])

    measurement = measure_chain(steps)

    assert (measurement.elevation_gain_m, measurement.has_elevations) == (40, False)


def test_elevation_offset_between_recordings_is_no_gain():
    lower = create_segment(A, B, elevations_m=[300, 300])
    higher = create_segment(B, C, elevations_m=[340, 340])

    assert measure_chain(resolve_chain([lower, higher])).elevation_gain_m == 0
