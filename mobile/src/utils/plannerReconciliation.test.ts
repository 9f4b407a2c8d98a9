import { subDays } from 'date-fns/subDays';

import { createItem } from './plannerItems';
import { reconcilePlanner } from './plannerReconciliation';

const EMPTY_SOURCES = { events: [], news: [], timeZone: 'Europe/Warsaw' };

it.each([
  [30, false],
  [400, true],
])('marks an absent event that ended %i days ago with isAvailable=%s', (dayCount, expected) => {
  const endAt = subDays(Date.now(), dayCount).toISOString();
  const fields = { refId: 'concert', title: 'Concert', date: endAt.slice(0, 10) };
  const item = createItem({ ...fields, kind: 'event', startAt: endAt, endAt });

  const { items } = reconcilePlanner({ items: [item], trips: [] }, EMPTY_SOURCES, 'en');

  expect(items[0].isAvailable).toBe(expected);
});
