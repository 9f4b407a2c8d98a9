import type { CategoryKey } from '@okolo/common/categories';
import { screen } from '@testing-library/react-native';

import type { Place } from '../../src/offline/types';
import { createLocalized, createPlace, getPositionNorth } from './factories';

/** Creates a place with an English name, `distanceM` north of the town's centre. */
export function createNamedPlace(
  name: string,
  categoryId: CategoryKey = 'monument',
  distanceM = 0,
): Place {
  return createPlace({
    name: createLocalized({ en: name }),
    categoryId,
    ...getPositionNorth(distanceM),
  });
}

/** Returns the English names of `places` that are on the screen, in their order. */
export function getShownNames(places: Place[]): string[] {
  const pattern = new RegExp(`^(${places.map(place => place.name.en).join('|')})$`);
  return screen.queryAllByText(pattern).map(text => String(text.props.children));
}
