"""Detection of a place that is mapped, or entered, twice."""

from collections import defaultdict

from okolo.trails.geometry import Position, compute_distance_m

# A building and a node inside it often carry the same name. Branches of a chain lie farther apart.
DUPLICATE_DISTANCE_M = 100


class PlaceIndex:
    def __init__(self) -> None:
        self._positions_by_name: dict[str, list[Position]] = defaultdict(list)

    def add_place(self, name: str, position: Position) -> None:
        self._positions_by_name[name.casefold()].append(position)

    def has_duplicate(self, name: str, position: Position) -> bool:
        return any(
            compute_distance_m(position, other_position) <= DUPLICATE_DISTANCE_M
            for other_position in self._positions_by_name[name.casefold()]
        )
