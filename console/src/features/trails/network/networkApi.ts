import type { ApiSchemas } from '@okolo/common/api';
import type { LatLon } from '@okolo/common/trailGeometry';

import { apiClient, postJson, putJson } from '../../../lib/apiClient';
import { toCoordinates } from '../geometry';
import type { Junction, Segment } from '../trailNetwork';

type JunctionInput = ApiSchemas['TrailNodeInput'];

export function createJunction(input: JunctionInput): Promise<Junction> {
  return postJson('/trail-nodes', input);
}

export function updateJunction(junction: Junction, input: JunctionInput): Promise<Junction> {
  return putJson(`/trail-nodes/${junction.id}`, { ...junction, ...input });
}

export async function deleteJunction({ id, revision }: Junction): Promise<void> {
  await apiClient.delete(`/trail-nodes/${id}`, { params: { revision } });
}

export function createSegment(input: ApiSchemas['TrailSegmentInput']): Promise<Segment> {
  return postJson('/trail-segments', input);
}

export function reshapeSegment({ id, revision }: Segment, geometry: LatLon[]): Promise<Segment> {
  return putJson(`/trail-segments/${id}`, { revision, geometry });
}

export function splitSegment({ id, revision }: Segment, position: LatLon): Promise<Junction> {
  return postJson(`/trail-segments/${id}/split`, { revision, ...toCoordinates(position) });
}

export async function deleteSegment({ id, revision }: Segment): Promise<void> {
  await apiClient.delete(`/trail-segments/${id}`, { params: { revision } });
}
