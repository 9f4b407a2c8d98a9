import fc from 'fast-check';

import { findShortestPath, type GraphSegment } from './shortestPath';

function createSegment(fromNodeId: string, toNodeId: string, lengthM: number): GraphSegment {
  return { id: `${fromNodeId}${toNodeId}-${lengthM}`, fromNodeId, toNodeId, lengthM };
}

function getOppositeNodeId(segment: GraphSegment, nodeId: string): string | undefined {
  if (segment.fromNodeId === nodeId) {
    return segment.toNodeId;
  }
  return segment.toNodeId === nodeId ? segment.fromNodeId : undefined;
}

/** Enumerates every path that repeats no segment. Returns Infinity if there is none. */
function computeBruteForceLengthM(segments: GraphSegment[], from: string, to: string): number {
  if (from === to) {
    return 0;
  }
  const lengthsM = segments.map(segment => {
    const next = getOppositeNodeId(segment, from);
    const unused = segments.filter(other => other !== segment);
    return next ? segment.lengthM + computeBruteForceLengthM(unused, next, to) : Infinity;
  });
  return Math.min(...lengthsM);
}

const nodeIdArbitrary = fc.constantFrom('A', 'B', 'C', 'D', 'E', 'F');
const networkArbitrary = fc
  .array(fc.tuple(nodeIdArbitrary, nodeIdArbitrary, fc.nat(50)), { maxLength: 9 })
  .map(rows => rows.map(row => createSegment(...row)));
const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

describe('findShortestPath', () => {
  it('routes through an intermediate junction', () => {
    const segments = [createSegment('A', 'B', 300), createSegment('C', 'B', 400)];

    expect(findShortestPath(segments, 'A', 'C')).toEqual({
      nodeIds: ['A', 'B', 'C'],
      segmentIds: ['AB-300', 'CB-400'],
      lengthM: 700,
    });
  });

  it('takes the shorter of two segments between the same junctions', () => {
    const segments = [createSegment('A', 'B', 500), createSegment('B', 'A', 200)];

    expect(findShortestPath(segments, 'A', 'B')?.segmentIds).toEqual(['BA-200']);
  });

  it('returns null for junctions in separate networks', () => {
    const segments = [createSegment('A', 'B', 100), createSegment('C', 'D', 100)];

    expect(findShortestPath(segments, 'A', 'D')).toBeNull();
  });

  it('returns null for an unknown junction', () => {
    expect(findShortestPath([createSegment('A', 'B', 100)], 'X', 'A')).toBeNull();
  });

  it('returns an empty path from a junction to itself', () => {
    const path = findShortestPath([createSegment('A', 'B', 100)], 'A', 'A');

    expect(path).toEqual({ nodeIds: ['A'], segmentIds: [], lengthM: 0 });
  });

  it('finds the same length as a brute-force search', () => {
    const property = fc.property(networkArbitrary, segments => {
      const lengthM = findShortestPath(segments, 'A', 'F')?.lengthM ?? Infinity;

      expect(lengthM).toBe(computeBruteForceLengthM(segments, 'A', 'F'));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns segments that join consecutive junctions', () => {
    const property = fc.property(networkArbitrary, segments => {
      const path = findShortestPath(segments, 'A', 'F');
      fc.pre(path !== null);

      path.segmentIds.forEach((segmentId, index) => {
        const [segment] = segments.filter(({ id }) => id === segmentId);
        expect(getOppositeNodeId(segment, path.nodeIds[index])).toBe(path.nodeIds[index + 1]);
      });
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
