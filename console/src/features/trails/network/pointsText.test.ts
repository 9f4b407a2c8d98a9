import { parseInnerPoints } from './pointsText';

it('reads one point per line and skips blank lines', () => {
  expect(parseInnerPoints('50,9 15,3\r\n\n50.8, 15.4\n')).toEqual([
    [50.9, 15.3],
    [50.8, 15.4],
  ]);
});

it('rejects the whole text when one line is not a position', () => {
  expect(parseInnerPoints('50.9, 15.3\n50.8')).toBeNull();
});
