import { createSearchIndex } from './search';

const NAMES = [
  'Kościół św. Małgorzaty',
  'Stary Młyn',
  'Dům Dvořáka',
  'Lange Straße',
  'Alte Mühle',
  'Ben’s Bar',
  'Café (100% bio)',
  'Łąka',
  'Nowa Ruda-Słupiec',
];

const searchIndex = createSearchIndex(NAMES.map(name => ({ id: name, text: name })));

it.each([
  ['malg', 'Kościół św. Małgorzaty'],
  ['mlyn', 'Stary Młyn'],
  ['MŁYN', 'Stary Młyn'],
  ['laka', 'Łąka'],
  ['dvorak', 'Dům Dvořáka'],
  ['strasse', 'Lange Straße'],
  ['straße', 'Lange Straße'],
  ['muehle', 'Alte Mühle'],
  ['muhle', 'Alte Mühle'],
  ['mühle', 'Alte Mühle'],
  ["Ben's", 'Ben’s Bar'],
  ['bens', 'Ben’s Bar'],
  ['slupiec', 'Nowa Ruda-Słupiec'],
])('finds "%s" in "%s"', (query, expected) => {
  expect(searchIndex.search(query)).toEqual([expected]);
});

it('ignores word order and extra spaces', () => {
  expect(searchIndex.search('  mlyn   stary ')).toEqual(['Stary Młyn']);
});

it('requires every word', () => {
  expect(searchIndex.search('stary bar')).toEqual([]);
});

it('finds a long word inside a compound', () => {
  const compoundIndex = createSearchIndex([{ id: 'mill', text: 'Wassermühle' }]);

  expect(compoundIndex.search('muehle')).toEqual(['mill']);
});

it('matches a short word only at the start of a word', () => {
  expect(searchIndex.search('lyn')).toEqual([]);
});

it('finds text that has pattern characters', () => {
  expect(searchIndex.search('(100%')).toEqual(['Café (100% bio)']);
});

it.each(['m%n', 'm.yn', 'sta.*yn', 'ml_n'])('does not treat "%s" as a pattern', query => {
  expect(searchIndex.search(query)).toEqual([]);
});

it('returns every entry for a blank query', () => {
  expect(searchIndex.search(' ')).toEqual(NAMES);
});
