"""Reads the tracks and routes of a GPX 1.0 or 1.1 file."""

import math
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cached_property
from typing import Literal, NamedTuple

from lxml import etree

from okolo.errors import ApiError
from okolo.trails.geometry import Position, compute_distance_m, compute_length_m, round_position

MIN_TRACK_LENGTH_M = 20
MAX_TRACK_LENGTH_M = 300_000
MAX_TRACK_COUNT = 200
# A recording resumed farther away than this did not follow a straight path in between.
MAX_SEGMENT_GAP_M = 250
# Some receivers write values such as -32768 or 1e25 for an unknown elevation.
MIN_ELEVATION_M, MAX_ELEVATION_M = -500, 9000

# The XML_ERR_UNSUPPORTED_ENCODING and XML_ERR_INVALID_ENCODING of libxml2.
ENCODING_ERROR_CODES = (32, 81)

TrackKind = Literal["track", "route"]


class GpxError(ApiError):
    """A file that yields no trail."""

    def __init__(self, code: str, message: str, **details: object) -> None:
        super().__init__(422, code, message, details=details)


class GpxPoint(NamedTuple):
    position: Position
    elevation_m: float | None


@dataclass(frozen=True)
class GpxTrack:
    name: str
    kind: TrackKind
    points: list[GpxPoint]

    @cached_property
    def geometry(self) -> list[Position]:
        return [point.position for point in self.points]

    @cached_property
    def length_m(self) -> float:
        return compute_length_m(self.geometry)


def read_gpx(content: bytes) -> list[GpxTrack]:
    """Return the file's tracks, then its routes, omitting those under MIN_TRACK_LENGTH_M."""
    root = _parse_document(content)
    tracks = list(_read_tracks(root))
    if not tracks:
        waypoint_count = len(root.findall("{*}wpt"))
        if waypoint_count:
            message = f"The file has {waypoint_count} <wpt> elements but no <trkpt> or <rtept>."
            raise GpxError("gpx_waypoints_only", message, waypointCount=waypoint_count)
        raise GpxError("gpx_no_track", "The file has no <trkpt> or <rtept> element.")
    usable_tracks = [track for track in tracks if track.length_m >= MIN_TRACK_LENGTH_M]
    if not usable_tracks:
        message = f"Every track is shorter than {MIN_TRACK_LENGTH_M} m."
        raise GpxError("gpx_track_too_short", message, minLengthM=MIN_TRACK_LENGTH_M)
    if len(usable_tracks) > MAX_TRACK_COUNT:
        message = f"The file has {len(usable_tracks)} tracks; the limit is {MAX_TRACK_COUNT}."
        raise GpxError("gpx_too_many_tracks", message, maxTrackCount=MAX_TRACK_COUNT)
    return usable_tracks


def _parse_document(content: bytes) -> etree._Element:
    # The parser takes the encoding from the XML declaration. It expands only the entities
    # that the document itself defines, within libxml2's amplification limit.
    parser = etree.XMLParser(remove_comments=True)
    try:
        root = etree.fromstring(content.lstrip(), parser)
    except etree.XMLSyntaxError as error:
        message = f"The file is not well-formed XML: {error.msg}."
        parser_code = error.code  # type: ignore[attr-defined]  # lxml-stubs omits it.
        code = "gpx_invalid_encoding" if parser_code in ENCODING_ERROR_CODES else "gpx_invalid_xml"
        raise GpxError(code, message, line=error.lineno or 1) from error
    root_name = root.tag.rpartition("}")[2]
    if root_name != "gpx":
        message = f"The root element is <{root_name}>, expected <gpx>."
        raise GpxError("gpx_wrong_format", message, rootElement=root_name)
    return root


def _read_tracks(root: etree._Element) -> Iterator[GpxTrack]:
    file_name = _read_name(root, "{*}metadata/{*}name") or _read_name(root)
    for element in root.iterfind("{*}trk"):
        for points in _read_continuous_parts(element):
            yield GpxTrack(_read_name(element) or file_name, "track", points)
    for element in root.iterfind("{*}rte"):
        if points := [_read_point(point) for point in element.iterfind("{*}rtept")]:
            yield GpxTrack(_read_name(element) or file_name, "route", points)


def _read_continuous_parts(track: etree._Element) -> list[list[GpxPoint]]:
    parts: list[list[GpxPoint]] = []
    for segment in track.iterfind("{*}trkseg"):
        points = [_read_point(point) for point in segment.iterfind("{*}trkpt")]
        if not points:
            continue
        gap_m = (
            compute_distance_m(parts[-1][-1].position, points[0].position) if parts else math.inf
        )
        if gap_m <= MAX_SEGMENT_GAP_M:
            parts[-1] += points
        else:
            parts.append(points)
    return parts


def _read_name(element: etree._Element, path: str = "{*}name") -> str:
    return " ".join((element.findtext(path) or "").split())


def _read_point(element: etree._Element) -> GpxPoint:
    lat = _parse_number(element.get("lat"), -90, 90)
    lon = _parse_number(element.get("lon"), -180, 180)
    if lat is None or lon is None:
        message = (
            f"Line {element.sourceline} has invalid coordinates: "
            f"lat={element.get('lat')!r:.40}, lon={element.get('lon')!r:.40}."
        )
        raise GpxError("gpx_invalid_point", message, line=element.sourceline)
    elevation_m = _parse_number(element.findtext("{*}ele"), MIN_ELEVATION_M, MAX_ELEVATION_M)
    return GpxPoint(round_position((lat, lon)), elevation_m)


def _parse_number(text: str | None, minimum: float, maximum: float) -> float | None:
    # Exporters that format numbers in a Polish, German or Czech locale write a decimal comma.
    try:
        number = float((text or "").replace(",", "."))
    except ValueError:
        return None
    return number if minimum <= number <= maximum else None
