"""Validation of an OpenStreetMap extract and its conversion to sorted PBF."""

import gzip
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import osmium

from okolo.basemap.bounding_box import BoundingBox
from okolo.basemap.sorting import write_sorted_copy

MAX_EXTRACT_BYTES = 200 * 1024 * 1024
SIGNATURE_BYTES = 4096
COPY_CHUNK_BYTES = 1024 * 1024
GZIP_SIGNATURE = b"\x1f\x8b"
# A PBF file starts with a 4-byte length and a blob header of this type.
PBF_SIGNATURE = b"\x0a\x09OSMHeader"


class ExtractError(Exception):
    """The extract is unusable. `code` is stable, and the console translates it."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code


@dataclass(frozen=True)
class Extract:
    """`file` is PBF, with nodes before ways. `bounds` is None if its header has none."""

    file: osmium.io.File
    bounds: BoundingBox | None


def detect_format(path: Path) -> str:
    """Return "osm.pbf", "osm" or "osm.gz" from the file's first bytes, or raise ExtractError."""
    with path.open("rb") as file:
        signature = file.read(SIGNATURE_BYTES)
    if not signature:
        raise ExtractError("extract_empty", "The extract file is empty (0 bytes).")
    if signature.startswith(PBF_SIGNATURE, 4):
        return "osm.pbf"
    if signature.startswith(GZIP_SIGNATURE):
        with _convert_parser_errors():
            decompressor = zlib.decompressobj(wbits=zlib.MAX_WBITS | 16)
            _check_xml_signature(decompressor.decompress(signature, SIGNATURE_BYTES))
        return "osm.gz"
    _check_xml_signature(signature)
    return "osm"


@contextmanager
def open_extract(path: Path) -> Iterator[Extract]:
    """Yield the extract at `path`. Parser errors inside the block become ExtractError."""
    file_format = detect_format(path)
    with TemporaryDirectory() as directory_name, _convert_parser_errors():
        # osmium takes the format from the file name, and `path` can have any name.
        input_path = Path(directory_name, f"input.{file_format.removesuffix('.gz')}")
        if file_format == "osm.gz":
            _decompress_xml(path, input_path)
        else:
            input_path.symlink_to(path.resolve())
        with osmium.io.Reader(input_path, osmium.osm.NOTHING) as reader:
            header = reader.header()
        is_sorted = header.get("sorting") == "Type_then_ID"
        sorted_path = input_path if is_sorted else write_sorted_copy(input_path)
        yield Extract(osmium.io.File(sorted_path), _get_header_bounds(header))


@contextmanager
def _convert_parser_errors() -> Iterator[None]:
    try:
        yield
    # osmium reports malformed input as RuntimeError, and a malformed id as ValueError.
    except (
        RuntimeError,
        ValueError,
        EOFError,
        gzip.BadGzipFile,
        zlib.error,
        osmium.InvalidLocationError,
    ) as error:
        raise ExtractError("extract_invalid", f"The extract is malformed: {error}") from error


def _check_xml_signature(signature: bytes) -> None:
    if b"<!ENTITY" in signature:
        raise ExtractError("extract_invalid", "XML entity declarations are not allowed.")
    if b"<osm" not in signature:
        raise ExtractError("extract_invalid", "The file is not OSM PBF, XML or gzipped XML.")


def _decompress_xml(source_path: Path, target_path: Path) -> None:
    with gzip.open(source_path) as source, target_path.open("wb") as target:
        while chunk := source.read(COPY_CHUNK_BYTES):
            target.write(chunk)
            if target.tell() > MAX_EXTRACT_BYTES:
                raise ExtractError(
                    "extract_too_large",
                    f"The decompressed XML exceeds {MAX_EXTRACT_BYTES} bytes. Convert it to PBF.",
                )


def _get_header_bounds(header: osmium.io.Header) -> BoundingBox | None:
    box = header.box()
    if not box.valid() or box.size() == 0:
        return None
    return BoundingBox(
        box.bottom_left.lon, box.bottom_left.lat, box.top_right.lon, box.top_right.lat
    )
