"""Lines and polygons from OSM ways, including ways that the extract's edge has cut."""

from collections.abc import Sequence
from itertools import groupby

import numpy as np
import osmium
import shapely
from numpy.typing import NDArray

from okolo.basemap.bounding_box import BoundingBox

GeometryArray = NDArray[np.object_]
IndexArray = NDArray[np.intp]

MIN_RING_COORDINATE_COUNT = 4
# Distance in degrees from the coastline at which the side of the sea is sampled (about 1 cm).
COAST_SAMPLE_OFFSET = 1e-7

_wkb_factory = osmium.geom.WKBFactory()


def create_way_wkb(way: osmium.osm.Way) -> str | None:
    """Return the way as hexadecimal WKB, with one line per run of nodes that the extract has."""
    try:
        return _wkb_factory.create_linestring(way)
    except (osmium.InvalidLocationError, RuntimeError):
        runs = [
            [(node.lon, node.lat) for node in nodes]
            for is_valid, nodes in groupby(way.nodes, key=lambda node: node.location.valid())
            if is_valid
        ]
        lines = [run for run in runs if len(set(run)) > 1]
        return shapely.MultiLineString(lines).wkb_hex if lines else None


def parse_wkbs(wkbs: Sequence[str]) -> GeometryArray:
    # GEOS parses binary WKB several times faster than hexadecimal WKB.
    return shapely.from_wkb(np.array([bytes.fromhex(wkb) for wkb in wkbs], dtype=object))


def fill_outlines(outlines: GeometryArray) -> GeometryArray:
    """Return a valid polygon per closed way, or None where too few of its nodes exist."""
    polygons = np.full(len(outlines), None, dtype=object)
    is_ring = shapely.get_num_coordinates(outlines) >= MIN_RING_COORDINATE_COUNT
    if is_ring.any():
        coordinates, indices = shapely.get_coordinates(outlines[is_ring], return_index=True)
        polygons[is_ring] = shapely.polygons(shapely.linearrings(coordinates, indices=indices))
    is_invalid = is_ring & ~shapely.is_valid(polygons)
    polygons[is_invalid] = shapely.make_valid(
        polygons[is_invalid], method="structure", keep_collapsed=False
    )
    return polygons


def assemble_multipolygon(member_wkbs: Sequence[str]) -> shapely.Geometry:
    """Return the area of a multipolygon relation from the member ways that the extract has."""
    members = shapely.get_parts(parse_wkbs(member_wkbs))
    chains = shapely.get_parts(shapely.line_merge(shapely.MultiLineString(list(members))))
    connectors = _connect_open_ends(chains[~shapely.is_closed(chains)])
    return shapely.build_area(shapely.node(shapely.MultiLineString([*chains, *connectors])))


def _connect_open_ends(chains: GeometryArray) -> list[shapely.LineString]:
    """Pair the ends of `chains`, nearest first. This joins the two banks of a cut river."""
    ends = shapely.get_coordinates(shapely.boundary(chains))
    first_indices, second_indices = np.triu_indices(len(ends), k=1)
    distances = np.linalg.norm(ends[first_indices] - ends[second_indices], axis=1)
    open_indices = set(range(len(ends)))
    connectors = []
    for pair_index in np.argsort(distances):
        pair = [first_indices[pair_index], second_indices[pair_index]]
        if open_indices.issuperset(pair):
            open_indices.difference_update(pair)
            connectors.append(shapely.LineString(ends[pair]))
    return connectors


def assemble_sea(coastlines: GeometryArray, bounds: BoundingBox) -> GeometryArray:
    """Return the polygons of `bounds` to the right of `coastlines`, where OSM has the sea."""
    lines = shapely.get_parts(coastlines)
    outline = shapely.box(*bounds).exterior
    faces = shapely.get_parts(shapely.polygonize([shapely.union_all([*lines, outline])]))
    coordinates, indices = shapely.get_coordinates(lines, return_index=True)
    is_edge = indices[:-1] == indices[1:]
    starts, ends = coordinates[:-1][is_edge], coordinates[1:][is_edge]
    directions = (ends - starts) / np.linalg.norm(ends - starts, axis=1, keepdims=True)
    right_offsets = directions[:, ::-1] * (COAST_SAMPLE_OFFSET, -COAST_SAMPLE_OFFSET)
    midpoints = (starts + ends) / 2
    # A coastline that ends inside `bounds` has one face on both sides, which stays land.
    is_sea = [
        shapely.contains_xy(face, midpoints + right_offsets).any()
        and not shapely.contains_xy(face, midpoints - right_offsets).any()
        for face in faces
    ]
    return np.compress(np.array(is_sea, dtype=bool), faces)
