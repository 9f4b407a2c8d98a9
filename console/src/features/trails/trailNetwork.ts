import type { ApiSchemas } from '@okolo/common/api';

export type Junction = ApiSchemas['EditableTrailNode'];
export type Segment = ApiSchemas['EditableTrailSegment'];

export interface TrailNetwork {
  junctions: Junction[];
  segments: Segment[];
  trails: ApiSchemas['TrailCourse'][];
  junctionsById: Map<string, Junction>;
  segmentsById: Map<string, Segment>;
  segmentsByJunctionId: Map<string, Segment[]>;
}

function groupSegmentsByJunction(segments: Segment[]): Map<string, Segment[]> {
  const groups = new Map<string, Segment[]>();
  for (const segment of segments) {
    for (const junctionId of new Set([segment.fromNodeId, segment.toNodeId])) {
      groups.set(junctionId, [...(groups.get(junctionId) ?? []), segment]);
    }
  }
  return groups;
}

export function indexNetwork({
  nodes,
  segments,
  trails,
}: ApiSchemas['TrailNetwork']): TrailNetwork {
  return {
    junctions: nodes,
    segments,
    trails,
    junctionsById: new Map(nodes.map(node => [node.id, node])),
    segmentsById: new Map(segments.map(segment => [segment.id, segment])),
    segmentsByJunctionId: groupSegmentsByJunction(segments),
  };
}

export function listSegmentsAt(network: TrailNetwork, junctionId: string): Segment[] {
  return network.segmentsByJunctionId.get(junctionId) ?? [];
}

export function getOppositeJunctionId(segment: Segment, junctionId: string): string {
  return segment.fromNodeId === junctionId ? segment.toNodeId : segment.fromNodeId;
}
