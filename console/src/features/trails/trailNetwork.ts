import type { ApiSchemas } from '@okolo/common/api';

export type Junction = ApiSchemas['EditableTrailNode'];
export type Segment = ApiSchemas['EditableTrailSegment'];

export interface TrailNetwork {
  junctions: Junction[];
  segments: Segment[];
  trails: ApiSchemas['TrailCourse'][];
  junctionsById: Map<string, Junction>;
  segmentsById: Map<string, Segment>;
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
  };
}

export function listSegmentsAt(network: TrailNetwork, junctionId: string): Segment[] {
  return network.segments.filter(
    ({ fromNodeId, toNodeId }) => fromNodeId === junctionId || toNodeId === junctionId,
  );
}

export function getOppositeJunctionId(segment: Segment, junctionId: string): string {
  return segment.fromNodeId === junctionId ? segment.toNodeId : segment.fromNodeId;
}
