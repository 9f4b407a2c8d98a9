import subprocess
import sys

import pytest

from tests.basemap.osm_document import create_street_document
from tests.basemap.tile_pack import TilePack


def run_command(*arguments):
    command = [sys.executable, "-m", "okolo.basemap", *arguments]
    return subprocess.run(command, capture_output=True, text=True)


@pytest.fixture
def extract_path(tmp_path):
    return create_street_document().write_file(tmp_path)


def test_command_writes_a_tile_pack(extract_path, tmp_path):
    run_command(extract_path, tmp_path / "pack")

    assert TilePack(tmp_path / "pack").find_classes((500, 100)) == ["street"]


def test_command_creates_the_output_directory(extract_path, tmp_path):
    output_path = tmp_path / "build" / "maps" / "pack"

    run_command(extract_path, output_path)

    assert output_path.is_file()


def test_command_reports_a_missing_file_in_one_line(tmp_path):
    process = run_command(tmp_path / "absent", tmp_path / "pack")

    assert (process.returncode, len(process.stderr.splitlines())) == (1, 1)


def test_command_rejects_inverted_bounds(extract_path, tmp_path):
    process = run_command(extract_path, tmp_path / "pack", "--bounds", "16", "50", "15", "51")

    assert "--bounds needs WEST < EAST" in process.stderr
