import { type EventFilter, isAllDay, isMultiDay, type Period, selectEvents } from './eventSchedule';

const TIME_ZONE = 'Europe/Warsaw';

function createPeriod(startAt: string, durationHours = 1): Period {
  return {
    startAt,
    endAt: new Date(Date.parse(startAt) + durationHours * 3_600_000).toISOString(),
  };
}

function selectAt(now: string, filter: EventFilter, events: Period[]): Period[] {
  return selectEvents(events, filter, Date.parse(now), TIME_ZONE);
}

describe('today', () => {
  it.each([
    ['summer time', '2027-10-30', '+02:00'],
    ['winter time', '2027-11-01', '+01:00'],
  ])("follows the town's day in %s while London is still on the day before", (_, day, offset) => {
    const concert = createPeriod(`${day}T19:00:00${offset}`);

    expect(selectAt(`${day}T00:30:00${offset}`, 'today', [concert])).toEqual([concert]);
  });

  it('spans all 25 hours of 31 October 2027 and no more', () => {
    const lastEvent = createPeriod('2027-10-31T23:30:00+01:00');
    const nextDayEvent = createPeriod('2027-11-01T00:00:00+01:00');

    const events = selectAt('2027-10-31T00:10:00+02:00', 'today', [lastEvent, nextDayEvent]);

    expect(events).toEqual([lastEvent]);
  });

  it.each(['2027-05-01T10:00:00+02:00', '2027-06-16T10:00:00+02:00'])(
    "lists tonight's concert before a 90-day exhibition that opened at %s",
    openingTime => {
      const exhibition = createPeriod(openingTime, 90 * 24);
      const concert = createPeriod('2027-06-16T19:00:00+02:00');

      const events = selectAt('2027-06-16T12:00:00+02:00', 'today', [exhibition, concert]);

      expect(events).toEqual([concert, exhibition]);
    },
  );
});

describe('this week', () => {
  it('ends on Sunday at midnight', () => {
    const sunday = createPeriod('2027-06-20T23:30:00+02:00');
    const monday = createPeriod('2027-06-21T00:00:00+02:00');

    expect(selectAt('2027-06-16T12:00:00+02:00', 'week', [monday, sunday])).toEqual([sunday]);
  });
});

describe('all', () => {
  it('drops an event at its end time', () => {
    const concert = createPeriod('2027-06-16T19:00:00+02:00');

    expect(selectAt(concert.endAt, 'all', [concert])).toEqual([]);
  });

  it("lists an open exhibition before tomorrow's concert", () => {
    const exhibition = createPeriod('2027-05-01T10:00:00+02:00', 90 * 24);
    const concert = createPeriod('2027-06-17T19:00:00+02:00');

    const events = selectAt('2027-06-16T12:00:00+02:00', 'all', [concert, exhibition]);

    expect(events).toEqual([exhibition, concert]);
  });
});

describe('length of an event', () => {
  it.each([
    ['2027-03-28T00:00:00+01:00', '2027-03-28T23:59:00+02:00'],
    ['2027-10-31T00:00:00+02:00', '2027-10-31T23:59:00+01:00'],
    ['2027-06-16T00:00:00+02:00', '2027-06-17T00:00:00+02:00'],
  ])('is one whole day from %s to %s', (startAt, endAt) => {
    expect(isMultiDay({ startAt, endAt }, TIME_ZONE)).toBe(false);
    expect(isAllDay({ startAt, endAt }, TIME_ZONE)).toBe(true);
  });

  it('is not multi-day for a night that runs past midnight', () => {
    expect(isMultiDay(createPeriod('2027-06-16T21:00:00+02:00', 5), TIME_ZONE)).toBe(false);
  });
});
