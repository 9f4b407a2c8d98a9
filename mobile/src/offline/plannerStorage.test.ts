import { createFakeStorage } from '@okolo/dev/fakes/storage';

import { createPlannedTrip, createPlannerItem } from '../../__tests__/support/plannerFactories';
import { EMPTY_PLANNER, removeItem, upsertItem, type Planner } from '../utils/plannerItems';
import { archivePlanner, loadPlanner, updatePlanner } from './plannerStorage';

const addConcert = (planner: Planner) => upsertItem(planner, createPlannerItem());
const tripItem = createPlannerItem({ kind: 'trip', refId: 'trip' });

it('starts empty', async () => {
  expect(await loadPlanner(createFakeStorage())).toEqual(EMPTY_PLANNER);
});

it('reads a document of format version 1', async () => {
  const storage = createFakeStorage();
  const planner = { items: [tripItem], trips: [createPlannedTrip()] };
  storage.items.set('planner', JSON.stringify({ formatVersion: 1, ...planner }));

  expect(await loadPlanner(storage)).toEqual(planner);
});

it('keeps both of two concurrent updates', async () => {
  const storage = createFakeStorage();

  await Promise.all([
    updatePlanner(storage, addConcert),
    updatePlanner(storage, planner => upsertItem(planner, tripItem, createPlannedTrip())),
  ]);

  expect((await loadPlanner(storage)).items).toHaveLength(2);
});

it('stores an item once when it is added twice', async () => {
  const storage = createFakeStorage();

  await Promise.all([updatePlanner(storage, addConcert), updatePlanner(storage, addConcert)]);

  expect((await loadPlanner(storage)).items).toHaveLength(1);
});

it('removes a trip together with its item', async () => {
  const storage = createFakeStorage();
  await updatePlanner(storage, planner => upsertItem(planner, tripItem, createPlannedTrip()));

  await updatePlanner(storage, planner => removeItem(planner, 'trip'));

  expect(await loadPlanner(storage)).toEqual(EMPTY_PLANNER);
});

it.each([
  ['corrupt', '{"formatVersion":1,"items":[{"id"'],
  ['corrupt', '{"formatVersion":1,"items":[{"id":7}],"trips":[]}'],
  ['newerFormat', '{"formatVersion":2,"items":[],"trips":[]}'],
])('does not overwrite %s data: %s', async (reason, text) => {
  const storage = createFakeStorage();
  storage.items.set('planner', text);

  await expect(updatePlanner(storage, addConcert)).rejects.toMatchObject({ reason });

  expect(storage.items.get('planner')).toBe(text);
});

it.each(['', '   ', 'x'.repeat(61)])('does not store a trip named "%s"', async name => {
  const storage = createFakeStorage();
  const trip = createPlannedTrip({ name });

  const update = updatePlanner(storage, planner => upsertItem(planner, tripItem, trip));

  await expect(update).rejects.toThrow();
  expect(await loadPlanner(storage)).toEqual(EMPTY_PLANNER);
});

it('keeps a copy of unreadable data when it starts over', async () => {
  const storage = createFakeStorage();
  storage.items.set('planner', 'unreadable');

  await archivePlanner(storage);

  expect(await loadPlanner(storage)).toEqual(EMPTY_PLANNER);
  expect([...storage.items.values()]).toEqual(['unreadable']);
});
