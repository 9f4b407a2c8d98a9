import { getDistanceM } from '@okolo/common/geo';
import type { LatLon } from '@okolo/common/trailGeometry';
import type { Map as MapLibreMap } from 'maplibre-gl';

import { findNearestPoint, toCoordinates, toLatLon } from '../geometry';
import type { Junction, Segment, TrailNetwork } from '../trailNetwork';
import { swapAxes } from './features';

const PICK_RADIUS_PX = 12;

/** What lies under the pointer. */
export interface NetworkTarget {
  junction?: Junction;
  segment?: Segment;
  /** The junction's position, else the nearest point of the segment, else the pointer's. */
  position: LatLon;
}

function findClosest<Item extends { distanceM: number }>(items: Item[], maxDistanceM: number) {
  const nearbyItems = items.filter(item => item.distanceM <= maxDistanceM);
  return nearbyItems.sort((first, second) => first.distanceM - second.distanceM).at(0);
}

export function findTarget(
  network: TrailNetwork,
  position: LatLon,
  radiusM: number,
): NetworkTarget {
  const pointer = toCoordinates(position);
  const junctionHit = findClosest(
    network.junctions.map(junction => ({ junction, distanceM: getDistanceM(junction, pointer) })),
    radiusM,
  );
  const segmentHit = findClosest(
    network.segments.map(segment => ({ segment, ...findNearestPoint(segment.geometry, position) })),
    radiusM,
  );
  return {
    junction: junctionHit?.junction,
    segment: segmentHit?.segment,
    position: junctionHit ? toLatLon(junctionHit.junction) : (segmentHit?.position ?? position),
  };
}

export function findTargetOnMap(
  map: MapLibreMap,
  network: TrailNetwork,
  position: LatLon,
): NetworkTarget {
  const { x, y } = map.project(swapAxes(position));
  const radiusM = map.unproject([x, y]).distanceTo(map.unproject([x + PICK_RADIUS_PX, y]));
  return findTarget(network, position, radiusM);
}
