import { type Coordinates, getDistanceM } from '@okolo/common/geo';

import { useLocationState } from '../../context/LocationContext';
import { useLanguage } from '../../context/SettingsContext';
import { formatDistance } from '../../utils/format';
import { AppText } from './AppText';

/** Returns the formatted distance to `target`, or null without a fix. Re-renders when the text changes. */
export function useDistanceText(target: Coordinates): string | null {
  const language = useLanguage();
  return useLocationState(
    ({ stablePosition }) =>
      stablePosition && formatDistance(getDistanceM(stablePosition, target), language),
  );
}

export function DistanceText({ target }: { target: Coordinates }) {
  const distance = useDistanceText(target);
  return (
    distance && (
      <AppText variant="label" color="primary">
        {distance}
      </AppText>
    )
  );
}
