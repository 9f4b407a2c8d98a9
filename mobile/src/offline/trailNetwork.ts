import { CATEGORY_COLORS } from '@okolo/common/colors';
import { buildTrailGeometry, type TrailGeometry } from '@okolo/common/trailGeometry';

import type { DatabaseService } from '../services/database';
import { type Course, toLocalized } from '../utils/course';
import type { TripRoute } from '../utils/tripPlanning';
import { readRecords } from './queries';
import type { ContentRecord } from './types';

export type TrailSegment = ContentRecord<'trailSegments'>;
export type TrailNode = ContentRecord<'trailNodes'>;

/** A Trail with its geometry. It can be walked as it is. */
export type MappedTrail = ContentRecord<'trails'> & TrailGeometry & Course;

type TripCourse = TrailGeometry & Course;

export interface TrailNetwork {
  trails: MappedTrail[];
  segments: TrailSegment[];
  nodes: TrailNode[];
}

const TRIP_COLOR = CATEGORY_COLORS.culture.light;

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}

function selectByIds<Item>(itemsById: Map<string, Item>, ids: string[]): Item[] {
  return ids.flatMap(id => itemsById.get(id) ?? []);
}

/** A trail without elevations has a gain of 0 unless an editor entered one. */
export function isGainKnown(trail: MappedTrail): boolean {
  return trail.elevationsM !== null || trail.elevationGainM > 0;
}

/** Leaves out a trail whose segments do not form a chain. */
export async function readTrailNetwork(database: DatabaseService): Promise<TrailNetwork> {
  const [records, segments, nodes] = await Promise.all([
    readRecords(database, 'trails'),
    readRecords(database, 'trailSegments'),
    readRecords(database, 'trailNodes'),
  ]);
  const segmentsById = indexById(segments);
  const trails = records.flatMap(trail => {
    const geometry = buildTrailGeometry(
      selectByIds(segmentsById, trail.segmentIds),
      trail.startNodeId,
    );
    return geometry ? [{ ...trail, ...geometry, junctions: [] }] : [];
  });
  return { trails, segments, nodes };
}

/** Returns null if `route` has no segments, or if they do not form a chain in `network`. */
export function createTripCourse(
  network: TrailNetwork,
  route: TripRoute,
  name: string,
): TripCourse | null {
  const chain = selectByIds(indexById(network.segments), route.segmentIds);
  const geometry = buildTrailGeometry(chain, route.nodeIds[0]);
  return (
    geometry && {
      ...geometry,
      id: route.nodeIds.join(),
      name: toLocalized(name),
      colour: TRIP_COLOR,
      durationMin: route.totalMin,
      placeIds: [],
      junctions: selectByIds(indexById(network.nodes), route.nodeIds),
    }
  );
}
