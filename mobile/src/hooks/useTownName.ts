import { useTown } from '../context/ContentContext';
import { useFormatters } from './useFormatters';

/** Returns an empty string while no guide is installed. */
export function useTownName(): string {
  const town = useTown();
  const { localize } = useFormatters();
  return town ? localize(town.name) : '';
}
