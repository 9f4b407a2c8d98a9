import { createFakeNotifications } from '@okolo/dev/fakes/notifications';

import { createPlannerItem } from '../../__tests__/support/plannerFactories';
import type { PlannerItem } from '../utils/plannerItems';
import { syncReminders } from './reminderSync';

const concert = createPlannerItem({ startAt: '2027-06-18T17:00:00Z', reminder: '1h' });

let notifications = createFakeNotifications();

function syncItems(items: PlannerItem[]) {
  return syncReminders(notifications, items, 'en', 'Europe/Warsaw');
}

function getScheduledTimes() {
  return [...notifications.scheduled.values()].map(({ timestampMs }) => new Date(timestampMs));
}

beforeEach(() => {
  notifications = createFakeNotifications();
  jest.useFakeTimers({ now: new Date('2027-06-16T10:00:00Z') });
});

afterEach(() => jest.useRealTimers());

it.each([
  ['1h', '2027-06-18T16:00:00Z'],
  ['1d', '2027-06-17T17:00:00Z'],
] as const)('schedules a %s reminder at %s', async (reminder, expectedTime) => {
  await syncItems([{ ...concert, reminder }]);

  expect(getScheduledTimes()).toEqual([new Date(expectedTime)]);
});

it('replaces the reminder when the start time changes', async () => {
  await syncItems([concert]);

  await syncItems([{ ...concert, startAt: '2027-06-20T12:00:00Z' }]);

  expect(getScheduledTimes()).toEqual([new Date('2027-06-20T11:00:00Z')]);
});

it.each<[string, PlannerItem[]]>([
  ['the item is removed', []],
  ['it is switched off', [{ ...concert, reminder: 'none' }]],
  ['the event is deleted', [{ ...concert, isAvailable: false }]],
  ['the new trigger time has passed', [{ ...concert, startAt: '2027-06-16T10:30:00Z' }]],
])('cancels the reminder when %s', async (_condition, items) => {
  await syncItems([concert]);

  await syncItems(items);

  expect(getScheduledTimes()).toEqual([]);
});

it('keeps a due reminder that the system has not delivered yet', async () => {
  await syncItems([concert]);
  jest.setSystemTime(new Date('2027-06-18T16:02:00Z'));

  await syncItems([concert]);

  expect(getScheduledTimes()).toEqual([new Date('2027-06-18T16:00:00Z')]);
});

it('schedules only the 50 earliest reminders', async () => {
  const items = Array.from({ length: 60 }, (_, index) => ({
    ...concert,
    id: `item-${index}`,
    startAt: new Date(Date.UTC(2027, 6, 60 - index, 12)).toISOString(),
  }));

  await syncItems(items);

  expect(getScheduledTimes()).toHaveLength(50);
  expect(getScheduledTimes()[0]).toEqual(new Date('2027-07-01T11:00:00Z'));
});
