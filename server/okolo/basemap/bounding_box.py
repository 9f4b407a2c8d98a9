"""Geographic bounding boxes."""

from typing import NamedTuple


class BoundingBox(NamedTuple):
    """A bounding box in degrees, in the order of shapely's (min_x, min_y, max_x, max_y)."""

    west: float
    south: float
    east: float
    north: float

    @property
    def center_lat(self) -> float:
        return (self.south + self.north) / 2

    @property
    def center_lon(self) -> float:
        return (self.west + self.east) / 2

    @property
    def has_area(self) -> bool:
        return self.west < self.east and self.south < self.north

    def contains_point(self, lat: float, lon: float) -> bool:
        return self.south <= lat <= self.north and self.west <= lon <= self.east

    def intersect_with(self, other: "BoundingBox") -> "BoundingBox | None":
        """Return the common area, or None if the boxes do not overlap."""
        west, east = max(self.west, other.west), min(self.east, other.east)
        south, north = max(self.south, other.south), min(self.north, other.north)
        intersection = BoundingBox(west, south, east, north)
        return intersection if intersection.has_area else None
