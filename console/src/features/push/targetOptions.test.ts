import { EMPTY_LOCALIZED } from '../../utils/translationStatus';
import { createTargetOptions, type Target } from './targetOptions';

const NOW = Date.parse('2027-06-18T12:00:00Z');

function createTarget(title: string, times: Record<string, string> = {}): Target {
  return { id: title, title: { ...EMPTY_LOCALIZED, pl: title }, ...times } as Target;
}

function listTitles(...targets: Target[]): string[] {
  return createTargetOptions(targets, 'pl', NOW).map(option => option.title);
}

describe('createTargetOptions', () => {
  it('omits an event that has ended', () => {
    const event = createTarget('Koncert', {
      startAt: '2027-06-17T18:00Z',
      endAt: '2027-06-17T20:00Z',
    });

    expect(listTitles(event)).toEqual([]);
  });

  it('keeps an event that is in progress', () => {
    const event = createTarget('Wystawa', {
      startAt: '2027-06-01T10:00Z',
      endAt: '2027-08-01T18:00Z',
    });

    expect(listTitles(event)).toEqual(['Wystawa']);
  });

  it('omits news that is scheduled for later', () => {
    expect(listTitles(createTarget('Jutro', { publishedAt: '2027-06-19T08:00Z' }))).toEqual([]);
  });

  it('lists the newest news first', () => {
    const older = createTarget('A', { publishedAt: '2027-06-01T08:00Z' });
    const newer = createTarget('B', { publishedAt: '2027-06-18T08:00Z' });

    expect(listTitles(older, newer)).toEqual(['B', 'A']);
  });

  it('sorts targets without a time by the alphabet of the language', () => {
    const targets = ['Zamek', 'Łąka', 'Las'].map(title => createTarget(title));

    expect(listTitles(...targets)).toEqual(['Las', 'Łąka', 'Zamek']);
  });
});
