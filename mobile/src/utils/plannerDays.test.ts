import { createPlannerItem } from '../../__tests__/support/plannerFactories';
import { groupItemsByDay } from './plannerDays';
import type { PlannerItem } from './plannerItems';

const NOW_MS = Date.parse('2027-06-16T10:00:00Z');

const groupItems = (items: PlannerItem[]) => groupItemsByDay(items, NOW_MS, 'Europe/Warsaw');

function createTripItem(date: string): PlannerItem {
  return createPlannerItem({ kind: 'trip', refId: date, date, startAt: null, endAt: null });
}

it('lists the coming days in order, then the past days from the most recent', () => {
  const dates = ['2027-06-01', '2027-06-20', '2027-06-15', '2027-06-16'];

  const days = groupItems(dates.map(createTripItem));

  expect(days.map(day => day.date)).toEqual([
    '2027-06-16',
    '2027-06-20',
    '2027-06-15',
    '2027-06-01',
  ]);
});

it('files an event in progress under today', () => {
  const exhibition = createPlannerItem({
    date: '2027-05-01',
    startAt: '2027-05-01T08:00:00Z',
    endAt: '2027-07-30T16:00:00Z',
  });

  expect(groupItems([exhibition])[0].date).toBe('2027-06-16');
});

it('orders a day by start time, with untimed items last', () => {
  const trip = createTripItem('2027-06-18');
  const concert = createPlannerItem({ startAt: '2027-06-18T17:00:00Z' });
  const market = createPlannerItem({ startAt: '2027-06-18T06:00:00Z' });

  expect(groupItems([trip, concert, market])[0].items).toEqual([market, concert, trip]);
});
