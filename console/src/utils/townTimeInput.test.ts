import { fromTownTimeInput, isValidTownTimeInput, toTownTimeInput } from './townTimeInput';

const TIME_ZONE = 'Europe/Warsaw';

describe.each([
  ['summer', '2027-10-30T19:00', '2027-10-30T17:00:00.000Z'],
  ['winter', '2027-10-31T19:00', '2027-10-31T18:00:00.000Z'],
])('in %s time', (_season, inputText, isoTime) => {
  it('converts input text to UTC', () => {
    expect(fromTownTimeInput(inputText, TIME_ZONE)).toBe(isoTime);
  });

  it('converts UTC to input text', () => {
    expect(toTownTimeInput(isoTime, TIME_ZONE)).toBe(inputText);
  });
});

describe('isValidTownTimeInput', () => {
  it('accepts the hour that repeats when summer time ends', () => {
    expect(isValidTownTimeInput('2027-10-31T02:30', TIME_ZONE)).toBe(true);
  });

  it('rejects the hour that is skipped when summer time starts', () => {
    expect(isValidTownTimeInput('2027-03-28T02:30', TIME_ZONE)).toBe(false);
  });

  it('rejects empty text', () => {
    expect(isValidTownTimeInput('', TIME_ZONE)).toBe(false);
  });
});
