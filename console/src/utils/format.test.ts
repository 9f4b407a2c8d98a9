import { formatBytes, formatDuration } from './format';

describe('formatBytes', () => {
  it.each([
    [1, '1 kB'],
    [999_000, '999 kB'],
    [999_600, '1 MB'],
    [12_340_000, '12.3 MB'],
  ])('formats %d bytes as %s', (byteCount, expected) => {
    expect(formatBytes(byteCount, 'en-GB')).toBe(expected);
  });

  it('uses a decimal comma in Polish', () => {
    expect(formatBytes(12_340_000, 'pl-PL')).toBe('12,3 MB');
  });
});

describe('formatDuration', () => {
  it('pads the seconds', () => {
    expect(formatDuration(185)).toBe('3:05');
  });

  it('carries rounded seconds into the minutes', () => {
    expect(formatDuration(59.7)).toBe('1:00');
  });
});
