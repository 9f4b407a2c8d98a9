import type { CategoryKey } from '@okolo/common/categories';

export const CATEGORY_FILTERS = ['monument', 'food', 'culture', 'accommodation', 'others'] as const;

export type PlaceFilter = 'all' | (typeof CATEGORY_FILTERS)[number];

function getFilterOfCategory(category: CategoryKey): PlaceFilter {
  return category === 'nature' || category === 'other' ? 'others' : category;
}

export function filterPlaces<Item extends { categoryId: CategoryKey }>(
  places: Item[],
  filter: PlaceFilter,
): Item[] {
  return filter === 'all'
    ? places
    : places.filter(place => getFilterOfCategory(place.categoryId) === filter);
}
