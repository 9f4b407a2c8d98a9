import numpy as np
import shapely

from okolo.basemap.tile_geometry import (
    TILE_EXTENT,
    Tile,
    encode_lines,
    encode_points,
    encode_polygons,
)


def encode_wkts(encode_geometries, wkts, attribute_indices):
    """Encode geometries that are given in tile coordinates."""
    geometries = shapely.transform(shapely.from_wkt(wkts), lambda points: points / TILE_EXTENT)
    return encode_geometries(Tile(0, 0, 0), geometries, np.array(attribute_indices))


def test_point_matches_the_specification_example():
    assert encode_wkts(encode_points, ["POINT (25 17)"], [0]) == [(0, [9, 50, 34])]


def test_lines_with_equal_attributes_match_the_specification_example():
    lines = ["LINESTRING (2 2, 2 10, 10 10)", "LINESTRING (1 1, 3 5)"]

    features = encode_wkts(encode_lines, lines, [0, 0])

    assert features == [(0, [9, 4, 4, 18, 0, 16, 16, 0, 9, 17, 17, 10, 4, 8])]


def test_cursor_resets_between_features():
    features = encode_wkts(encode_lines, ["LINESTRING (1 1, 3 5)"] * 2, [0, 1])

    assert features == [(0, [9, 2, 2, 10, 4, 8]), (1, [9, 2, 2, 10, 4, 8])]


def test_polygon_matches_the_specification_example():
    features = encode_wkts(encode_polygons, ["POLYGON ((3 6, 8 12, 20 34, 3 6))"], [0])

    assert features == [(0, [9, 6, 12, 18, 10, 12, 24, 44, 15])]


def test_polygon_that_rounds_to_a_point_is_dropped():
    assert encode_wkts(encode_polygons, ["POLYGON ((1 1, 1.2 1, 1 1.2, 1 1))"], [0]) == []


def test_line_that_rounds_to_a_point_is_dropped():
    assert encode_wkts(encode_lines, ["LINESTRING (1 1, 1.2 1)"], [0]) == []
