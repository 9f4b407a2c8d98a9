"""Features as arrays, clipped to the map's bounds and projected to Web Mercator."""

from dataclasses import dataclass

import numpy as np
import shapely
from numpy.typing import NDArray

from okolo.basemap import tag_rules
from okolo.basemap.bounding_box import BoundingBox
from okolo.basemap.classification import Attributes
from okolo.basemap.feature_reader import COASTLINE, FeatureList
from okolo.basemap.geometry import GeometryArray, IndexArray, assemble_sea

POINT_DIMENSION, LINE_DIMENSION, AREA_DIMENSION = 0, 1, 2


@dataclass(frozen=True)
class FeatureTable:
    """Row i is `geometries[i]` with `attributes[attribute_indices[i]]`, sorted by that index.

    Coordinates are those of the zoom 0 tile: 0 to 1, from west to east and north to south.
    """

    attributes: list[Attributes]
    attribute_indices: IndexArray
    geometries: GeometryArray


def project_coordinates(lon_lat: NDArray[np.float64]) -> NDArray[np.float64]:
    x = (lon_lat[:, 0] + 180) / 360
    y = 0.5 - np.arcsinh(np.tan(np.radians(lon_lat[:, 1]))) / (2 * np.pi)
    return np.column_stack([x, y])


def clip_geometries(
    geometries: GeometryArray, box: tuple[float, float, float, float]
) -> GeometryArray:
    """Clip to `box`. Most geometries lie inside it, and those are not copied."""
    envelopes = shapely.bounds(geometries)
    is_inside = ((envelopes[:, :2] >= box[:2]) & (envelopes[:, 2:] <= box[2:])).all(axis=1)
    clipped = geometries.copy()
    clipped[~is_inside] = shapely.clip_by_rect(geometries[~is_inside], *box)
    return clipped


def create_feature_table(features: FeatureList, bounds: BoundingBox) -> FeatureTable:
    rows = _clip_features(_replace_coastlines(features, bounds), bounds)
    _move_area_labels_to_points(rows)
    attributes = sorted(set(rows.attributes))
    index_by_attributes = {value: index for index, value in enumerate(attributes)}
    attribute_indices, geometries = _merge_lines(
        np.array([index_by_attributes[value] for value in rows.attributes], dtype=np.intp),
        np.array(rows.geometries, dtype=object),
    )
    order = np.argsort(attribute_indices, kind="stable")
    projected = shapely.transform(geometries[order], project_coordinates)
    return FeatureTable(attributes, attribute_indices[order], projected)


def _replace_coastlines(features: FeatureList, bounds: BoundingBox) -> FeatureList:
    is_coastline = np.array([value is COASTLINE for value in features.attributes], dtype=bool)
    if not is_coastline.any():
        return features
    geometries = np.array(features.geometries, dtype=object)
    sea = assemble_sea(geometries[is_coastline], bounds)
    attributes = [value for value in features.attributes if value is not COASTLINE]
    return FeatureList(
        attributes + [Attributes(tag_rules.WATER)] * len(sea), [*geometries[~is_coastline], *sea]
    )


def _clip_features(features: FeatureList, bounds: BoundingBox) -> FeatureList:
    geometries = clip_geometries(np.array(features.geometries, dtype=object), bounds)
    indices = np.flatnonzero(~shapely.is_empty(geometries))
    return FeatureList([features.attributes[i] for i in indices], list(geometries[indices]))


def _move_area_labels_to_points(features: FeatureList) -> None:
    """A label on the polygon itself would repeat in every tile that the polygon touches."""
    for index, (feature_class, labels) in enumerate(list(features.attributes)):
        if labels and feature_class in tag_rules.AREA_LABELS:
            features.attributes[index] = Attributes(feature_class)
            features.attributes.append(Attributes(tag_rules.AREA_LABELS[feature_class], labels))
            features.geometries.append(shapely.point_on_surface(features.geometries[index]))


def _merge_lines(
    attribute_indices: IndexArray, geometries: GeometryArray
) -> tuple[IndexArray, GeometryArray]:
    """Join the ways of a street, so that its label has room and its dashes are continuous."""
    is_line = shapely.get_dimensions(geometries) == LINE_DIMENSION
    if not is_line.any():
        return attribute_indices, geometries
    lines, row_indices = shapely.get_parts(geometries[is_line], return_index=True)
    group_attributes, groups = np.unique(
        attribute_indices[is_line][row_indices], return_inverse=True
    )
    order = np.argsort(groups, kind="stable")
    merged = shapely.line_merge(shapely.multilinestrings(lines[order], indices=groups[order]))
    merged_lines, merged_groups = shapely.get_parts(merged, return_index=True)
    return (
        np.concatenate([attribute_indices[~is_line], group_attributes[merged_groups]]),
        np.concatenate([geometries[~is_line], merged_lines]),
    )
