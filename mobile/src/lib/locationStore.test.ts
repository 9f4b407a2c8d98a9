import { createFakeLocation } from '@okolo/dev/fakes/location';

import { createLocationStore } from './locationStore';

async function createWatchingStore() {
  const location = createFakeLocation();
  location.setPermission('granted');
  const store = createLocationStore(location);
  await store.enterForeground();
  return { location, store };
}

it('shows no permission prompt by itself', async () => {
  const store = createLocationStore(createFakeLocation());

  await store.enterForeground();

  expect(store.getState().permission).toBe('undetermined');
});

it('stops watching in the background', async () => {
  const { location, store } = await createWatchingStore();

  store.leaveForeground();

  expect(location.getWatcherCount()).toBe(0);
});

it('keeps one watcher when it enters the foreground twice', async () => {
  const { location, store } = await createWatchingStore();

  await store.enterForeground();

  expect(location.getWatcherCount()).toBe(1);
});

it('forgets the position when the permission is revoked', async () => {
  const { location, store } = await createWatchingStore();
  location.emitFix({ lat: 50, lon: 15 });

  location.setPermission('denied');
  await store.enterForeground();

  expect(store.getState()).toMatchObject({ fix: null, stablePosition: null });
});
