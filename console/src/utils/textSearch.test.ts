import { matchesSearch } from './textSearch';

it('matches words in any order without their accents', () => {
  expect(matchesSearch('Stary Młyn – Łąka', ' laka  mlyn')).toBe(true);
});

it('matches ß by ss', () => {
  expect(matchesSearch('Hauptstraße', 'strasse')).toBe(true);
});

it('requires every word', () => {
  expect(matchesSearch('Stary Młyn', 'stary most')).toBe(false);
});
