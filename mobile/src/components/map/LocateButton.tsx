import { isInsideBounds } from '@okolo/common/geo';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { type RefObject, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTown } from '../../context/ContentContext';
import { useLocationState } from '../../context/LocationContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import type { MapViewHandle } from '../../services/mapView';
import { IconButton } from '../common/IconButton';
import { STREET_ZOOM, TOWN_ZOOM, useCameraDurationMs } from './camera';

/** Centres the map on the user, after asking for the permission and waiting for a fix if needed. */
export function LocateButton({ mapRef }: { mapRef: RefObject<MapViewHandle | null> }) {
  const { t } = useTranslation();
  const { permission, isUnavailable, requestAccess } = useLocationAccess();
  const showSnackbar = useShowSnackbar();
  const town = useTown();
  const cameraDurationMs = useCameraDurationMs();
  const [isLocating, setIsLocating] = useState(false);
  const awaitedFix = useLocationState(state => (isLocating ? state.fix : null));

  useEffect(() => {
    if (!isLocating || (!awaitedFix && !isUnavailable)) {
      return;
    }
    setIsLocating(false);
    if (!awaitedFix) {
      showSnackbar({ message: t('map.locationUnavailable') });
      return;
    }
    const moveCamera = (lon: number, lat: number, zoom: number) =>
      mapRef.current?.moveCamera({ center: [lon, lat], zoom }, cameraDurationMs);
    moveCamera(awaitedFix.lon, awaitedFix.lat, STREET_ZOOM);
    if (town && !isInsideBounds(awaitedFix, town.bounds)) {
      const showTown = () => moveCamera(town.centerLon, town.centerLat, TOWN_ZOOM);
      showSnackbar({
        message: t('map.outsideMap'),
        action: { label: t('map.showTown'), onPress: showTown },
      });
    }
  }, [awaitedFix, cameraDurationMs, isLocating, isUnavailable, mapRef, showSnackbar, t, town]);

  async function locateUser() {
    if (permission === 'denied') {
      showSnackbar({
        message: t('map.locationDenied'),
        action: { label: t('common.openSettings'), onPress: requestAccess },
      });
    } else {
      setIsLocating(await requestAccess());
    }
  }

  const availableIcon = isLocating ? Locate : LocateFixed;
  return (
    <IconButton
      icon={permission === 'denied' ? LocateOff : availableIcon}
      label={t('map.locate')}
      variant="floating"
      color="primary"
      size={48}
      onPress={locateUser}
    />
  );
}
