"""Rewrites an OSM file so that osmium can give ways their coordinates in one pass."""

from pathlib import Path

import osmium

# JOSM gives negative ids to elements that were never uploaded, and osmium's location index
# ignores those. They are moved above this value, which no real id reaches.
LOCAL_ID_OFFSET = 2**40


def write_sorted_copy(input_path: Path) -> Path:
    """Write a PBF file beside `input_path` with nodes first and no negative id; return its path."""
    sorted_path = input_path.with_name("sorted.osm.pbf")
    reader = osmium.MergeInputReader()
    reader.add_file(str(input_path))
    with osmium.SimpleWriter(sorted_path) as writer:
        reader.apply(writer)
    return _write_renumbered_copy(sorted_path) if _has_local_nodes(sorted_path) else sorted_path


def _has_local_nodes(sorted_path: Path) -> bool:
    # Negative ids sort first.
    return next((node.id < 0 for node in osmium.FileProcessor(sorted_path, osmium.osm.NODE)), False)


def _write_renumbered_copy(sorted_path: Path) -> Path:
    output_path = sorted_path.with_name("renumbered.osm.pbf")
    with osmium.SimpleWriter(output_path) as writer:
        for entity in osmium.FileProcessor(sorted_path):
            new_id = _convert_id(entity.id)
            if isinstance(entity, osmium.osm.Node):
                writer.add(entity.replace(id=new_id))
            elif isinstance(entity, osmium.osm.Way):
                node_ids = [_convert_id(node.ref) for node in entity.nodes]
                writer.add(entity.replace(id=new_id, nodes=node_ids))
            elif isinstance(entity, osmium.osm.Relation):
                members = [(item.type, _convert_id(item.ref), item.role) for item in entity.members]
                writer.add(entity.replace(id=new_id, members=members))
    return output_path


def _convert_id(osm_id: int) -> int:
    return LOCAL_ID_OFFSET - osm_id if osm_id < 0 else osm_id
