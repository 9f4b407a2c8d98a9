import random

import pytest

from okolo.trails.chain import build_chain_polyline, resolve_chain
from okolo.trails.geometry import compute_distance_m
from okolo.trails.joining.plan import JoinPlan, plan_join
from tests.trails.builders import create_polyline, create_position, create_recording, create_segment

WEST, EAST = (0, 0), (1000, 0)
GRID_SIZE, GRID_SPACING_M = 4, 200


def get_length_m(plan: JoinPlan) -> float:
    return build_chain_polyline(plan.steps).length_m


def get_new_length_m(plan: JoinPlan) -> float:
    return sum(segment.polyline.length_m for segment in plan.new_segments)


def count_new_nodes_near(plan: JoinPlan, point) -> int:
    position = create_position(*point)
    return sum(compute_distance_m(node, position) < 20 for node in plan.new_nodes.values())


def create_grid():
    coordinates = range(0, GRID_SIZE * GRID_SPACING_M, GRID_SPACING_M)
    return [
        create_segment((x, y), end)
        for x in coordinates
        for y in coordinates
        for end in ((x + GRID_SPACING_M, y), (x, y + GRID_SPACING_M))
        if max(end) in coordinates
    ]


def create_grid_walk(seed: int):
    generator = random.Random(seed)
    points = [(0, 0)]
    while len(points) < 12:
        dx, dy = generator.choice([(1, 0), (-1, 0), (0, 1), (0, -1)])
        point = (points[-1][0] + dx * GRID_SPACING_M, points[-1][1] + dy * GRID_SPACING_M)
        if min(point) >= 0 and max(point) < GRID_SIZE * GRID_SPACING_M:
            points.append(point)
    return points


def test_track_far_from_network_becomes_one_segment():
    track = create_polyline((0, 500), (400, 600), (800, 500), elevations_m=[300, 350, 320])

    plan = plan_join(track, [create_segment(WEST, EAST)])

    assert [segment.polyline for segment in plan.new_segments] == [track]


@pytest.mark.parametrize("start", [(500, -300), (200, -300), (-100, -200)])
def test_crossing_gets_one_junction(start):
    track = create_polyline(start, (1000 - start[0], -start[1]))

    plan = plan_join(track, [create_segment(WEST, EAST)])

    assert count_new_nodes_near(plan, (500, 0)) == 1


def test_crossed_segment_keeps_its_course():
    segment = create_segment(WEST, (300, 200), (700, 200), EAST)

    plan = plan_join(create_polyline((500, -300), (500, 500)), [segment])

    parts = build_chain_polyline(resolve_chain(plan.parts_by_segment_id[segment.id]))
    assert parts.geometry[:2] + parts.geometry[3:] == segment.polyline.geometry


def test_track_that_ends_just_short_of_segment_is_joined_to_it():
    segment = create_segment(WEST, EAST)

    plan = plan_join(create_polyline((500, 400), (500, 10)), [segment])

    assert plan.steps[-1].end_node_id == plan.parts_by_segment_id[segment.id][0].to_node_id


def test_track_that_passes_junction_uses_it():
    segment = create_segment(WEST, EAST)

    plan = plan_join(create_polyline((1010, -300), (1010, 300)), [segment])

    assert plan.steps[0].end_node_id == segment.to_node_id


def test_noisy_recording_of_segment_reuses_it():
    segment = create_segment(WEST, EAST)

    plan = plan_join(create_recording(EAST, WEST, noise_m=8), [segment])

    assert [(step.segment, step.is_reversed) for step in plan.steps] == [(segment, True)]


def test_followed_stretch_is_not_duplicated():
    track = create_recording((300, 400), (300, 0), (700, 0), (700, -400), noise_m=4)

    plan = plan_join(track, [create_segment(WEST, EAST)])

    assert [step.segment in plan.new_segments for step in plan.steps] == [True, False, True]


def test_parallel_path_stays_separate():
    plan = plan_join(create_polyline((0, 25), (1000, 25)), [create_segment(WEST, EAST)])

    assert get_new_length_m(plan) == pytest.approx(1000, abs=1)


def test_detour_is_not_replaced_by_shorter_segment():
    track = create_polyline(WEST, (480, 0), (480, 400), (520, 400), (520, 0), EAST)

    plan = plan_join(track, [create_segment(WEST, EAST)])

    assert get_length_m(plan) == pytest.approx(track.length_m, rel=0.02)


def test_out_and_back_walks_one_segment_twice():
    plan = plan_join(create_recording(WEST, EAST, WEST, noise_m=4), [])

    assert [step.segment for step in plan.steps] == plan.new_segments * 2


def test_loop_ends_at_its_start():
    plan = plan_join(create_polyline(WEST, EAST, (500, 600), (5, 8)), [])

    assert plan.steps[-1].end_node_id == plan.steps[0].start_node_id


def test_figure_eight_gets_junction_where_it_crosses_itself():
    plan = plan_join(create_polyline(WEST, (600, 600), (600, 0), (0, 600), WEST), [])

    assert count_new_nodes_near(plan, (300, 300)) == 1


def test_switchbacks_get_no_junctions():
    track = create_polyline(*((100 * (index % 2), 25 * index) for index in range(8)))

    assert len(plan_join(track, []).steps) == 1


def test_track_within_reach_of_one_junction_yields_no_steps():
    plan = plan_join(create_polyline((0, 12), (0, -12)), [create_segment(WEST, EAST)])

    assert plan.steps == []


@pytest.mark.parametrize("seed", range(10))
def test_recorded_walk_on_network_is_matched_to_its_segments(seed):
    points = create_grid_walk(seed)

    plan = plan_join(create_recording(*points, noise_m=6, seed=seed), create_grid())

    assert build_chain_polyline(plan.steps) == create_polyline(*points)


@pytest.mark.parametrize("seed", range(10))
def test_arbitrary_track_yields_continuous_chain_of_its_length(seed):
    generator = random.Random(seed)
    points = [(generator.uniform(-100, 700), generator.uniform(-100, 700)) for _ in range(8)]
    track = create_polyline(*points)

    plan = plan_join(track, create_grid())

    steps = resolve_chain([step.segment for step in plan.steps], plan.steps[0].start_node_id)
    assert build_chain_polyline(steps).length_m == pytest.approx(track.length_m, rel=0.03)
