import { formatTownTime, getTownDay, parseTownTime } from './townTime';

const WARSAW = 'Europe/Warsaw';

it.each([
  ['2027-10-30T22:30:00Z', '2027-10-31'],
  ['2027-10-31T22:30:00Z', '2027-10-31'],
])('puts %s on %s, across the end of summer time', (instant, expected) => {
  expect(getTownDay(instant, WARSAW)).toBe(expected);
});

it('formats in the language and the time zone', () => {
  expect(formatTownTime('2027-06-18T17:00:00Z', WARSAW, 'd MMMM HH:mm', 'pl')).toBe(
    '18 czerwca 19:00',
  );
});

it.each([
  ['2027-10-30T19:00', '2027-10-30T17:00:00.000Z'],
  ['2027-10-31T19:00', '2027-10-31T18:00:00.000Z'],
  ['2027-03-28', '2027-03-27T23:00:00.000Z'],
])('reads the town time %s as %s', (localTime, expected) => {
  expect(parseTownTime(localTime, WARSAW).toISOString()).toBe(expected);
});
