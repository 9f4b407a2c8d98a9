import { z } from 'zod';

import { createUuid } from './uuid';

export const REMINDERS = ['none', '1h', '1d'] as const;
export const MAX_TRIP_NAME_LENGTH = 60;

const timestampSchema = z.iso.datetime({ offset: true });

const plannerItemSchema = z.object({
  id: z.string(),
  kind: z.enum(['event', 'news', 'trip']),
  /** The id of the event, the news item or the planned trip. */
  refId: z.string(),
  /** `title`, `date`, `startAt` and `endAt` are copies, so the item outlives the offline data. */
  title: z.string(),
  /** A calendar day in the town's time zone. */
  date: z.iso.date(),
  startAt: timestampSchema.nullable(),
  endAt: timestampSchema.nullable(),
  /** False while the event or the news item is deleted or withdrawn. */
  isAvailable: z.boolean(),
  reminder: z.enum(REMINDERS),
  createdAt: timestampSchema,
});

export const plannedTripSchema = z.object({
  id: z.string(),
  name: z.string().trim().min(1).max(MAX_TRIP_NAME_LENGTH),
  nodeIds: z.array(z.string()),
  segmentIds: z.array(z.string()),
  totalKm: z.number().nonnegative(),
  totalMin: z.number().nonnegative(),
});

export const plannerSchema = z.object({
  items: z.array(plannerItemSchema),
  trips: z.array(plannedTripSchema),
});

export type Reminder = (typeof REMINDERS)[number];
export type PlannerItem = z.infer<typeof plannerItemSchema>;
export type PlannedTrip = z.infer<typeof plannedTripSchema>;
export type Planner = z.infer<typeof plannerSchema>;

export const EMPTY_PLANNER: Planner = { items: [], trips: [] };

export function createItem(
  fields: Pick<PlannerItem, 'kind' | 'refId' | 'title' | 'date'> & Partial<PlannerItem>,
): PlannerItem {
  return {
    id: createUuid(),
    startAt: null,
    endAt: null,
    isAvailable: true,
    reminder: 'none',
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

/** Adds `item` and its `trip`, replacing an item with the same `refId`. */
export function upsertItem(planner: Planner, item: PlannerItem, trip?: PlannedTrip): Planner {
  const otherItems = planner.items.filter(({ refId }) => refId !== item.refId);
  const otherTrips = planner.trips.filter(({ id }) => id !== trip?.id);
  return { items: [...otherItems, item], trips: trip ? [...otherTrips, trip] : otherTrips };
}

export function patchItem(planner: Planner, refId: string, patch: Partial<PlannerItem>): Planner {
  const items = planner.items.map(item => (item.refId === refId ? { ...item, ...patch } : item));
  return { ...planner, items };
}

/** Removes the item with `refId` together with its trip. */
export function removeItem(planner: Planner, refId: string): Planner {
  return {
    items: planner.items.filter(item => item.refId !== refId),
    trips: planner.trips.filter(trip => trip.id !== refId),
  };
}

/** Replaces the stored trip with the same `id`, and renames its item. */
export function replaceTrip(planner: Planner, trip: PlannedTrip): Planner {
  const trips = planner.trips.map(storedTrip => (storedTrip.id === trip.id ? trip : storedTrip));
  return patchItem({ ...planner, trips }, trip.id, { title: trip.name });
}
