import { buildTrailGeometry, type ChainSegment } from '@okolo/common/trailGeometry';

import type { PlannedTrip } from './plannerItems';
import { findShortestPath, type GraphSegment, type ShortestPath } from './shortestPath';

const WALKING_SPEED_M_PER_HOUR = 4000;
const DURATION_STEP_MIN = 5;

export type TripRoute = Omit<PlannedTrip, 'id' | 'name'>;

/** Rounds up to a multiple of 5 minutes. */
export function roundUpDurationMin(durationMin: number): number {
  return Math.ceil(durationMin / DURATION_STEP_MIN) * DURATION_STEP_MIN;
}

function createTripRoute({ nodeIds, segmentIds, lengthM }: ShortestPath): TripRoute {
  const totalMin = roundUpDurationMin((lengthM * 60) / WALKING_SPEED_M_PER_HOUR);
  return { nodeIds, segmentIds, totalKm: lengthM / 1000, totalMin };
}

/** Returns null if no segments connect the two junctions. */
export function planTrip(
  segments: GraphSegment[],
  fromNodeId: string,
  toNodeId: string,
): TripRoute | null {
  const path = findShortestPath(segments, fromNodeId, toNodeId);
  return path && createTripRoute(path);
}

/**
 * Fits a saved route to the installed `segments`. It keeps its course while that still exists,
 * and is otherwise planned again between its end junctions. Returns null if that fails.
 */
export function repairTripRoute(
  route: TripRoute,
  segments: (GraphSegment & ChainSegment)[],
): { route: TripRoute; isRerouted: boolean } | null {
  const { nodeIds, segmentIds } = route;
  const segmentsById = new Map(segments.map(segment => [segment.id, segment]));
  const chain = segmentIds.flatMap(id => segmentsById.get(id) ?? []);

  // A split segment can keep its id, so the junctions are compared as well.
  if (buildTrailGeometry(chain, nodeIds[0])?.nodeIds.join() === nodeIds.join()) {
    const lengthM = chain.reduce((sum, segment) => sum + segment.lengthM, 0);
    return { route: createTripRoute({ nodeIds, segmentIds, lengthM }), isRerouted: false };
  }
  const newRoute = planTrip(segments, nodeIds[0], nodeIds[nodeIds.length - 1]);
  return newRoute && { route: newRoute, isRerouted: true };
}
