import pytest

from okolo.trails.gpx import MAX_TRACK_COUNT, GpxError, read_gpx
from okolo.trails.recording import build_track_polyline
from tests.trails.builders import create_gpx, create_points_xml, create_position, create_track_xml

LINE = ((0, 0), (500, 0))


def read_error(content: bytes) -> GpxError:
    with pytest.raises(GpxError) as raised:
        read_gpx(content)
    return raised.value


def create_segments_gpx(*segments) -> bytes:
    body = "".join(f"<trkseg>{create_points_xml(*points)}</trkseg>" for points in segments)
    return create_gpx(f"<trk>{body}</trk>")


def read_elevations(*values: str) -> list[float] | None:
    positions = [create_position(1000 * index, 0) for index in range(len(values))]
    points = "".join(
        f'<trkpt lat="{lat}" lon="{lon}"><ele>{value}</ele></trkpt>'
        for (lat, lon), value in zip(positions, values, strict=True)
    )
    [track] = read_gpx(create_gpx(f"<trk><trkseg>{points}</trkseg></trk>"))
    return build_track_polyline(track).elevations_m


@pytest.mark.parametrize("encoding", ["utf-8", "utf-16", "windows-1250", "iso-8859-2"])
def test_name_is_decoded_in_declared_encoding(encoding):
    [track] = read_gpx(create_gpx(create_track_xml(*LINE, name="Śnieżka"), encoding))

    assert track.name == "Śnieżka"


def test_bytes_that_contradict_declared_encoding_are_reported():
    content = create_gpx(create_track_xml(*LINE, name="Śnieżka")).decode().encode("windows-1250")

    assert read_error(content).code == "gpx_invalid_encoding"


def test_blank_lines_before_declaration_are_ignored():
    assert len(read_gpx(b"\r\n\r\n" + create_gpx(create_track_xml(*LINE)))) == 1


def test_file_without_namespace_is_read():
    assert len(read_gpx(f"<gpx>{create_track_xml(*LINE)}</gpx>".encode())) == 1


def test_tracks_are_listed_before_routes():
    route = f"<rte>{create_points_xml(*LINE, tag='rtept')}</rte>"

    tracks = read_gpx(create_gpx(route + create_track_xml(*LINE)))

    assert [track.kind for track in tracks] == ["track", "route"]


def test_unnamed_track_takes_name_of_file():
    body = "<metadata><name>Valley</name></metadata>" + create_track_xml(*LINE, name="")

    assert read_gpx(create_gpx(body))[0].name == "Valley"


def test_empty_track_is_left_out():
    assert len(read_gpx(create_gpx(create_track_xml() + create_track_xml(*LINE)))) == 1


def test_paused_recording_with_empty_segment_is_one_track():
    [track] = read_gpx(create_segments_gpx(LINE, (), ((520, 0), (1000, 0))))

    assert track.length_m == pytest.approx(1000, abs=1)


def test_recording_resumed_far_away_is_two_tracks():
    assert len(read_gpx(create_segments_gpx(LINE, ((2000, 0), (2500, 0))))) == 2


def test_decimal_commas_are_read():
    content = create_gpx(create_track_xml(*LINE)).replace(b'"50.', b'"50,')

    assert read_gpx(content)[0].length_m == pytest.approx(500, abs=1)


def test_entity_defined_in_document_is_expanded():
    doctype = '<!DOCTYPE gpx [<!ENTITY club "PTTK">]>'

    [track] = read_gpx(create_gpx(create_track_xml(*LINE, name="&club; &amp; co"), doctype=doctype))

    assert track.name == "PTTK & co"


def test_external_entity_is_not_loaded(tmp_path):
    name_file = tmp_path / "name.txt"
    name_file.write_text("Ridge")
    doctype = f'<!DOCTYPE gpx [<!ENTITY name SYSTEM "{name_file.as_uri()}">]>'

    error = read_error(create_gpx(create_track_xml(*LINE, name="&name;"), doctype=doctype))

    assert error.code == "gpx_invalid_xml"


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"", "gpx_invalid_xml"),
        (b"\xff\xd8\xff\xe0 JFIF", "gpx_invalid_xml"),
        (create_gpx(create_track_xml(*LINE))[:-20], "gpx_invalid_xml"),
        (b"<kml/>", "gpx_wrong_format"),
        (create_gpx(""), "gpx_no_track"),
        (create_gpx(create_points_xml(*LINE, tag="wpt")), "gpx_waypoints_only"),
        (create_gpx(create_track_xml((0, 0))), "gpx_track_too_short"),
        (create_gpx(create_track_xml(*LINE) * (MAX_TRACK_COUNT + 1)), "gpx_too_many_tracks"),
    ],
    ids=["empty", "photo", "truncated", "kml", "no-track", "waypoints", "one-point", "many-tracks"],
)
def test_unusable_file_is_rejected_with_its_cause(content, expected_code):
    assert read_error(content).code == expected_code


@pytest.mark.parametrize("lat", ["", "north", "91", "NaN"])
def test_invalid_coordinate_is_rejected_with_its_line(lat):
    error = read_error(create_gpx(f'<rte><rtept lat="{lat}" lon="15"/></rte>'))

    assert (error.code, error.details) == ("gpx_invalid_point", {"line": 3})


def test_drift_during_rest_adds_no_length():
    drift = [(250 + 6 * (index % 2), 4 * (index % 3)) for index in range(200)]
    [track] = read_gpx(create_gpx(create_track_xml((0, 0), *drift, (500, 0))))

    assert build_track_polyline(track).length_m == pytest.approx(500, abs=10)


def test_short_spike_is_removed():
    points = ((0, 0), (200, 0), (200, 19), (200, 0), (400, 0))
    [track] = read_gpx(create_gpx(create_track_xml(*points)))

    assert build_track_polyline(track).length_m == pytest.approx(400, abs=1)


@pytest.mark.parametrize(
    "points",
    [
        ((0, 0), (200, 0), (200, 30), (200, 0), (400, 0)),
        ((0, 0), (200, 0), (200, 15), (200, 0), (0, 0)),
    ],
    ids=["side-trip", "turning-point"],
)
def test_reversal_that_is_no_spike_is_kept(points):
    [track] = read_gpx(create_gpx(create_track_xml(*points)))

    assert build_track_polyline(track).geometry == track.geometry


@pytest.mark.parametrize("unknown_value", ["", "-32768", "1e25"])
def test_unknown_elevation_is_interpolated(unknown_value):
    assert read_elevations("300", unknown_value, "320")[1] == pytest.approx(310)


def test_elevations_that_are_all_zero_count_as_absent():
    assert read_elevations("0", "0", "0") is None
