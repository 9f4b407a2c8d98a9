import { sortByDistance, sortByName } from './sorting';

it('sorts Ł after L in Polish', () => {
  expect(sortByName(['Zamek', 'Łąka', 'Las'], String, 'pl')).toEqual(['Las', 'Łąka', 'Zamek']);
});

it('sorts Ch after H in Czech', () => {
  expect(sortByName(['Chata', 'Hrad'], String, 'cs')).toEqual(['Hrad', 'Chata']);
});

it('sorts numbers in names by value', () => {
  expect(sortByName(['Stop 10', 'Stop 2'], String, 'en')).toEqual(['Stop 2', 'Stop 10']);
});

it('sorts by distance on the ground, where a degree of longitude is the shorter one', () => {
  const north = { lat: 51.01, lon: 15 };
  const east = { lat: 51, lon: 15.012 };

  expect(sortByDistance([north, east], { lat: 51, lon: 15 })).toEqual([east, north]);
});
