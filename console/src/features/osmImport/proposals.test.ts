import { filterProposals, type PlaceProposal } from './proposals';

const EMPTY_TEXT = { pl: '', de: '', en: '', cs: '' };

function createPlace(overrides: Partial<PlaceProposal>): PlaceProposal {
  return {
    osmId: 'node/1',
    categoryId: 'monument',
    name: EMPTY_TEXT,
    lat: 50,
    lon: 15,
    addressText: '',
    phone: null,
    website: null,
    openingNotes: EMPTY_TEXT,
    ...overrides,
  };
}

const mill = createPlace({ name: { ...EMPTY_TEXT, pl: 'Stary Młyn', de: 'Alte Mühle' } });
const inn = createPlace({ categoryId: 'food', addressText: 'Hauptstraße 5' });

describe('filterProposals', () => {
  it('keeps only the selected group', () => {
    expect(filterProposals([mill, inn], { group: 'food', searchText: '' })).toEqual([inn]);
  });

  it.each(['mlyn  stary', 'MUHLE'])('finds a name by "%s"', searchText => {
    expect(filterProposals([mill, inn], { group: 'all', searchText })).toEqual([mill]);
  });

  it('finds a place by its address', () => {
    expect(filterProposals([mill, inn], { group: 'all', searchText: 'strasse' })).toEqual([inn]);
  });
});
