import TinyQueue from 'tinyqueue';

/** The fields of a TrailSegment that routing reads. A segment is walkable in both directions. */
export interface GraphSegment {
  id: string;
  fromNodeId: string;
  toNodeId: string;
  lengthM: number;
}

export interface ShortestPath {
  nodeIds: string[];
  segmentIds: string[];
  lengthM: number;
}

interface Vertex {
  nodeId: string;
  edges: { segment: GraphSegment; target: Vertex }[];
  /** The length of the shortest known path from the start. */
  distanceM: number;
  /** The last edge of that path; null at the start. */
  predecessor: { segment: GraphSegment; source: Vertex } | null;
}

function buildGraph(segments: GraphSegment[]): Map<string, Vertex> {
  const vertices = new Map<string, Vertex>();

  function getOrCreateVertex(nodeId: string): Vertex {
    let vertex = vertices.get(nodeId);
    if (!vertex) {
      vertex = { nodeId, edges: [], distanceM: Infinity, predecessor: null };
      vertices.set(nodeId, vertex);
    }
    return vertex;
  }

  for (const segment of segments) {
    const from = getOrCreateVertex(segment.fromNodeId);
    const to = getOrCreateVertex(segment.toNodeId);
    from.edges.push({ segment, target: to });
    to.edges.push({ segment, target: from });
  }
  return vertices;
}

function tracePath(end: Vertex): ShortestPath {
  const nodeIds = [end.nodeId];
  const segmentIds: string[] = [];
  for (let edge = end.predecessor; edge; edge = edge.source.predecessor) {
    nodeIds.push(edge.source.nodeId);
    segmentIds.push(edge.segment.id);
  }
  return { nodeIds: nodeIds.reverse(), segmentIds: segmentIds.reverse(), lengthM: end.distanceM };
}

/** Runs Dijkstra's algorithm on `lengthM`. Returns null if no segments connect the two nodes. */
export function findShortestPath(
  segments: GraphSegment[],
  fromNodeId: string,
  toNodeId: string,
): ShortestPath | null {
  const start = buildGraph(segments).get(fromNodeId);
  if (!start) {
    return null;
  }
  start.distanceM = 0;
  const queue = new TinyQueue(
    [{ vertex: start, distanceM: 0 }],
    (first, second) => first.distanceM - second.distanceM,
  );

  for (let entry = queue.pop(); entry; entry = queue.pop()) {
    const { vertex } = entry;
    if (vertex.nodeId === toNodeId) {
      return tracePath(vertex);
    }
    // The queue has no decrease-key operation, so it also holds superseded entries.
    if (entry.distanceM > vertex.distanceM) {
      continue;
    }
    for (const { segment, target } of vertex.edges) {
      const distanceM = vertex.distanceM + segment.lengthM;
      if (distanceM < target.distanceM) {
        target.distanceM = distanceM;
        target.predecessor = { segment, source: vertex };
        queue.push({ vertex: target, distanceM });
      }
    }
  }
  return null;
}
