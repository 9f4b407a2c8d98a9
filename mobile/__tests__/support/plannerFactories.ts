import type { PlannedTrip, PlannerItem } from '../../src/utils/plannerItems';

export function createPlannerItem(overrides: Partial<PlannerItem> = {}): PlannerItem {
  return {
    id: `item-${overrides.refId ?? 'concert'}`,
    kind: 'event',
    refId: 'concert',
    title: 'Organ concert',
    date: '2027-06-18',
    startAt: '2027-06-18T17:00:00Z',
    endAt: '2027-06-18T18:30:00Z',
    isAvailable: true,
    reminder: 'none',
    createdAt: '2027-06-01T08:00:00Z',
    ...overrides,
  };
}

export function createPlannedTrip(overrides: Partial<PlannedTrip> = {}): PlannedTrip {
  return {
    id: 'trip',
    name: 'To the falls',
    nodeIds: ['a', 'b'],
    segmentIds: ['a-b'],
    totalKm: 4,
    totalMin: 60,
    ...overrides,
  };
}

export function createTripItem({ id, name }: PlannedTrip): PlannerItem {
  return createPlannerItem({ kind: 'trip', refId: id, title: name, startAt: null, endAt: null });
}
