import { EMPTY_LOCALIZED } from '../../utils/translationStatus';
import { indexNetwork, type Junction, type TrailNetwork } from './trailNetwork';

const RECORD_FIELDS = { revision: 1, updatedAt: '2027-01-01T00:00:00Z' };

/** Junctions A, B, C… lie 0.01° apart on the equator. The segment `AB` runs from A to B. */
export function createTestNetwork(segmentIds: string[]): TrailNetwork {
  const getLongitude = (junctionId: string) => 'ABCDEF'.indexOf(junctionId) / 100;
  const nodes = [...new Set(segmentIds.join(''))].map((id): Junction => ({
    ...RECORD_FIELDS,
    id,
    name: EMPTY_LOCALIZED,
    lat: 0,
    lon: getLongitude(id),
  }));
  return indexNetwork({
    nodes,
    trails: [],
    segments: segmentIds.map(id => ({
      ...RECORD_FIELDS,
      id,
      fromNodeId: id[0],
      toNodeId: id[1],
      geometry: [
        [0, getLongitude(id[0])],
        [0, getLongitude(id[1])],
      ],
      lengthM: 1112,
      elevationsM: null,
    })),
  });
}
