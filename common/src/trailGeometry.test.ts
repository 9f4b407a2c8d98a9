import { buildTrailGeometry, type ChainSegment } from './trailGeometry';

const NODE_LATITUDES = { A: 1, B: 2, C: 3, D: 4 };
type NodeId = keyof typeof NODE_LATITUDES;

function createSegment(fromNodeId: NodeId, toNodeId: NodeId): ChainSegment {
  const latitudes = [NODE_LATITUDES[fromNodeId], NODE_LATITUDES[toNodeId]];
  return {
    fromNodeId,
    toNodeId,
    geometry: latitudes.map(lat => [lat, 15]),
    elevationsM: latitudes.map(lat => lat * 100),
  };
}

function getLatitudes(chain: ChainSegment[], startNodeId?: string): number[] | undefined {
  return buildTrailGeometry(chain, startNodeId)?.coordinates.map(([lat]) => lat);
}

describe('buildTrailGeometry', () => {
  it('includes a shared junction once', () => {
    expect(getLatitudes([createSegment('A', 'B'), createSegment('B', 'C')])).toEqual([1, 2, 3]);
  });

  it('orients a segment that is stored reversed', () => {
    expect(getLatitudes([createSegment('A', 'B'), createSegment('C', 'B')])).toEqual([1, 2, 3]);
  });

  it('orients a first segment that is stored reversed', () => {
    expect(getLatitudes([createSegment('B', 'A'), createSegment('B', 'C')])).toEqual([1, 2, 3]);
  });

  it('walks repeated segments out and back', () => {
    const [first, second] = [createSegment('A', 'B'), createSegment('B', 'C')];

    expect(getLatitudes([first, second, second, first])).toEqual([1, 2, 3, 2, 1]);
  });

  it('starts at startNodeId', () => {
    expect(getLatitudes([createSegment('A', 'B')], 'B')).toEqual([2, 1]);
  });

  it('lists the junctions in walking order', () => {
    const geometry = buildTrailGeometry([createSegment('B', 'A'), createSegment('C', 'B')]);

    expect(geometry?.nodeIds).toEqual(['A', 'B', 'C']);
  });

  it('orients the elevations with the coordinates', () => {
    const geometry = buildTrailGeometry([createSegment('A', 'B'), createSegment('C', 'B')]);

    expect(geometry?.elevationsM).toEqual([100, 200, 300]);
  });

  it('has no elevations if one segment has none', () => {
    const chain = [createSegment('A', 'B'), { ...createSegment('B', 'C'), elevationsM: null }];

    expect(buildTrailGeometry(chain)?.elevationsM).toBeNull();
  });

  it('returns null for a chain with a gap', () => {
    expect(buildTrailGeometry([createSegment('A', 'B'), createSegment('C', 'D')])).toBeNull();
  });

  it('returns null for an empty chain', () => {
    expect(buildTrailGeometry([])).toBeNull();
  });
});
