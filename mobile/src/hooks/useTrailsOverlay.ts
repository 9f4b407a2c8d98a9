import { useMemo } from 'react';

import { createLinesOverlay } from '../components/trails/trailOverlays';
import { useAppNavigation } from '../navigation/routes';
import type { MapOverlay } from '../services/mapView';
import { useTrailNetwork } from './useTrailNetwork';

/** Returns every trail's line. A press opens the trail. */
export function useTrailsOverlay(): MapOverlay {
  const navigation = useAppNavigation();
  const trails = useTrailNetwork().data?.trails;
  const overlay = useMemo(() => createLinesOverlay('trails', trails ?? [], 3.5), [trails]);
  return {
    ...overlay,
    onPress: feature =>
      navigation.navigate('TrailDetail', { trailId: String(feature.properties?.id) }),
  };
}
