import { type Coordinates, getDistanceM } from '@okolo/common/geo';
import type { Language } from '@okolo/common/localized';

/** Returns a copy of `items` in the alphabetical order of `language`. */
export function sortByName<Item>(
  items: readonly Item[],
  getName: (item: Item) => string,
  language: Language,
): Item[] {
  const collator = new Intl.Collator(language, { numeric: true });
  return items
    .map(item => ({ item, name: getName(item) }))
    .sort((left, right) => collator.compare(left.name, right.name))
    .map(({ item }) => item);
}

/** Returns a copy of `items`, nearest to `origin` first. */
export function sortByDistance<Item extends Coordinates>(
  items: readonly Item[],
  origin: Coordinates,
): Item[] {
  return items
    .map(item => ({ item, distanceM: getDistanceM(origin, item) }))
    .sort((left, right) => left.distanceM - right.distanceM)
    .map(({ item }) => item);
}
