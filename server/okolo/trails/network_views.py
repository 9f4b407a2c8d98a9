"""Routes of the network editor."""

from typing import Any
from uuid import UUID

from flask_smorest import Blueprint
from sqlalchemy import select

from okolo.errors import FieldError
from okolo.extensions import db
from okolo.inputs import RevisionInputSchema
from okolo.records import get_record_for_update
from okolo.trails import network, network_edits
from okolo.trails.course import detach_segment
from okolo.trails.geometry import Position
from okolo.trails.inputs import (
    TrailNodeInputSchema,
    TrailNodeUpdateInputSchema,
    TrailSegmentInputSchema,
    TrailSegmentSplitInputSchema,
    TrailSegmentUpdateInputSchema,
)
from okolo.trails.models import Trail, TrailNode, TrailSegment
from okolo.trails.polyline import Polyline
from okolo.trails.schemas import (
    EditableTrailNodeSchema,
    EditableTrailSegmentSchema,
    TrailNetworkSchema,
)

blueprint = Blueprint("trail_network", __name__, description="Junctions and segments.")


@blueprint.get("/trail-network")
@blueprint.response(200, TrailNetworkSchema)
def read_network() -> dict[str, Any]:
    """Read every junction and segment, and the course of every trail."""
    # The lock keeps a concurrent split from falling between the three queries.
    network.lock_network()
    return {
        "nodes": db.session.scalars(select(TrailNode).order_by(TrailNode.id)).all(),
        "segments": db.session.scalars(select(TrailSegment).order_by(TrailSegment.id)).all(),
        "trails": db.session.scalars(select(Trail).order_by(Trail.id)).all(),
    }


@blueprint.post("/trail-nodes")
@blueprint.arguments(TrailNodeInputSchema)
@blueprint.response(201, EditableTrailNodeSchema)
def create_node(values: dict[str, Any]) -> TrailNode:
    """Create a junction, splitting the segment under it. An empty name gets a default."""
    network.lock_network()
    node = network_edits.insert_node((values["lat"], values["lon"]), values["name"])
    db.session.commit()
    return node


@blueprint.put("/trail-nodes/<uuid:id>")
@blueprint.arguments(TrailNodeUpdateInputSchema)
@blueprint.response(200, EditableTrailNodeSchema)
def update_node(values: dict[str, Any], id: UUID) -> TrailNode:
    """Rename or move a junction. Its segments follow."""
    network.lock_network()
    node = get_record_for_update(TrailNode, id, values["revision"])
    node.name = values["name"]
    network_edits.move_node(node, (values["lat"], values["lon"]))
    db.session.commit()
    return node


@blueprint.delete("/trail-nodes/<uuid:id>")
@blueprint.arguments(RevisionInputSchema, location="query")
@blueprint.response(204)
def delete_node(query: dict[str, int], id: UUID) -> None:
    """Delete an isolated junction, or one between two segments, which are merged."""
    network.lock_network()
    network_edits.delete_node(get_record_for_update(TrailNode, id, query["revision"]))
    db.session.commit()


@blueprint.post("/trail-segments")
@blueprint.arguments(TrailSegmentInputSchema)
@blueprint.response(201, EditableTrailSegmentSchema)
def create_segment(values: dict[str, Any]) -> TrailSegment:
    """Create a segment. The server computes its length."""
    network.lock_network()
    geometry = values["geometry"]
    from_node = _resolve_end_node(values["from_node_id"], geometry[0], "fromNodeId")
    to_node = _resolve_end_node(values["to_node_id"], geometry[-1], "toNodeId")
    record = network.create_segment(from_node, to_node, Polyline(geometry, values["elevations_m"]))
    db.session.commit()
    return record


@blueprint.put("/trail-segments/<uuid:id>")
@blueprint.arguments(TrailSegmentUpdateInputSchema)
@blueprint.response(200, EditableTrailSegmentSchema)
def reshape_segment(values: dict[str, Any], id: UUID) -> TrailSegment:
    """Reshape a segment. Its ends stay on their junctions."""
    network.lock_network()
    record = get_record_for_update(TrailSegment, id, values["revision"])
    network_edits.reshape_segment(record, values["geometry"])
    db.session.commit()
    return record


@blueprint.post("/trail-segments/<uuid:id>/split")
@blueprint.arguments(TrailSegmentSplitInputSchema)
@blueprint.response(201, EditableTrailNodeSchema)
def split_segment(values: dict[str, Any], id: UUID) -> TrailNode:
    """Replace a segment by two that meet at a new junction. Trails keep their course."""
    network.lock_network()
    segment = detach_segment(get_record_for_update(TrailSegment, id, values["revision"]))
    node = network_edits.split_segment(segment, (values["lat"], values["lon"]))
    db.session.commit()
    return node


@blueprint.delete("/trail-segments/<uuid:id>")
@blueprint.arguments(RevisionInputSchema, location="query")
@blueprint.response(204)
def delete_segment(query: dict[str, int], id: UUID) -> None:
    """Delete a segment. One that a trail uses gets 409, naming the trails."""
    network.lock_network()
    network_edits.delete_segment(get_record_for_update(TrailSegment, id, query["revision"]))
    db.session.commit()


def _resolve_end_node(node_id: UUID | None, position: Position, field_name: str) -> TrailNode:
    if node_id is None:
        return network_edits.find_node_at(position) or network_edits.insert_node(position)
    node = db.session.get(TrailNode, node_id)
    if node is None:
        raise FieldError({field_name: ["not_found"]})
    return node
