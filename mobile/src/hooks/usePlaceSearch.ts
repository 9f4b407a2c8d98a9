import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Place } from '../offline/types';
import { createSearchIndex } from '../utils/search';

/** Matches the category, the address, and the name in every language: signs are in Polish. */
export function usePlaceSearch(places: Place[], query: string): Place[] {
  const { t } = useTranslation();
  const hasQuery = query.trim() !== '';

  // Built at the first keystroke, so that opening the list does not pay for it.
  const searchIndex = useMemo(() => {
    const getText = ({ name, addressText, categoryId }: Place) =>
      [...Object.values(name), addressText, t(`places.category.${categoryId}`)].join(' ');
    return hasQuery
      ? createSearchIndex(places.map(place => ({ id: place.id, text: getText(place) })))
      : null;
  }, [hasQuery, places, t]);

  return useMemo(() => {
    if (!searchIndex) {
      return places;
    }
    const matchingIds = new Set(searchIndex.search(query));
    return places.filter(place => matchingIds.has(place.id));
  }, [places, query, searchIndex]);
}
