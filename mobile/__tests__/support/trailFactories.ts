import type { TrailNode, TrailSegment } from '../../src/offline/trailNetwork';
import type { ContentPackage, ContentRecord, Place } from '../../src/offline/types';
import { createLocalized, createPlace, createRecordFields } from './factories';
import { measurePathM, type PlanePoint, toLatLon } from './walkSimulation';

type Trail = ContentRecord<'trails'>;

/** A, B and C lie on one chain of 1,200 m and 800 m. D and E are a separate network. */
const NODES = {
  A: { name: 'Abbey', point: [0, 0] },
  B: { name: 'Bridge', point: [0, 1200] },
  C: { name: 'Cave', point: [800, 1200] },
  D: { name: 'Dam', point: [3000, 0] },
  E: { name: 'Estate', point: [3000, 500] },
} satisfies Record<string, { name: string; point: PlanePoint }>;

type NodeId = keyof typeof NODES;

function toCoordinates(point: PlanePoint) {
  const [lat, lon] = toLatLon(point);
  return { lat, lon };
}

const TRAIL_NODES: TrailNode[] = Object.entries(NODES).map(([id, { name, point }]) => ({
  id,
  name: createLocalized({ en: name }),
  ...toCoordinates(point),
}));

/** A straight segment whose id is the two node ids. */
export function createSegment(
  fromNodeId: NodeId,
  toNodeId: NodeId,
  overrides: Partial<TrailSegment> = {},
): TrailSegment {
  const path = [NODES[fromNodeId].point, NODES[toNodeId].point];
  return {
    id: fromNodeId + toNodeId,
    fromNodeId,
    toNodeId,
    geometry: path.map(toLatLon),
    lengthM: Math.round(measurePathM(path)),
    elevationsM: null,
    ...overrides,
  };
}

/** Leads from A over B to C. */
export function createTrail(overrides: Partial<Trail> = {}): Trail {
  return {
    ...createRecordFields(),
    id: 'cave-path',
    name: createLocalized({ en: 'Cave Path' }),
    description: createLocalized(),
    colour: '#DC2626',
    difficulty: 'medium',
    lengthKm: 2,
    durationMin: 40,
    elevationGainM: 120,
    segmentIds: ['AB', 'BC'],
    startNodeId: 'A',
    placeIds: [],
    ...overrides,
  };
}

export function createPlaceAt(name: string, point: PlanePoint): Place {
  return createPlace({ id: name, name: createLocalized({ en: name }), ...toCoordinates(point) });
}

export function createTrailContent(
  overrides: Partial<ContentPackage> = {},
): Partial<ContentPackage> {
  return {
    trails: [createTrail()],
    trailSegments: [createSegment('A', 'B'), createSegment('B', 'C'), createSegment('D', 'E')],
    trailNodes: TRAIL_NODES,
    ...overrides,
  };
}
