"""The point at which the app's map opens."""

import shapely

from okolo.basemap.bounding_box import BoundingBox
from okolo.basemap.feature_reader import FeatureList
from okolo.basemap.tag_rules import TOWN, VILLAGE


def find_town_center(features: FeatureList, bounds: BoundingBox) -> tuple[float, float]:
    """Return the latitude and longitude of the most central town, or else village, in `bounds`.

    The middle of `bounds` is the fallback, since it often lies outside the built-up area.
    """
    box = shapely.box(*bounds)
    for feature_class in (TOWN, VILLAGE):
        points = [
            geometry
            for attributes, geometry in zip(features.attributes, features.geometries, strict=True)
            if attributes.feature_class is feature_class and box.contains(geometry)
        ]
        if points:
            lon, lat = shapely.get_coordinates(min(points, key=box.centroid.distance))[0].tolist()
            return lat, lon
    return bounds.center_lat, bounds.center_lon
