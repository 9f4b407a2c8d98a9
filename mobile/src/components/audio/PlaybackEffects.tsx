/** Components that draw nothing. They are mounted on demand, so an idle app reads no stops. */
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useLocationStore } from '../../context/LocationContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { useGuideStops } from '../../hooks/useGuideStops';
import { useTownName } from '../../hooks/useTownName';
import { startAutoPlay } from '../../lib/autoPlayer';
import { isAudible, type PlaybackStore } from '../../lib/playbackStore';
import type { GuideStop } from '../../offline/audioGuide';

const isInForeground = () => AppState.currentState !== 'background';

export function AutoPlayTrigger({ store }: { store: PlaybackStore }) {
  const location = useLocationStore();
  const townName = useTownName();
  const { data: stops } = useGuideStops();

  useEffect(
    () => stops && startAutoPlay({ stops, townName, location, playback: store, isInForeground }),
    [location, stops, store, townName],
  );
  return null;
}

interface ObsoleteRecordingGuardProps {
  store: PlaybackStore;
  loadedStop: GuideStop;
}

/** Closes the player once an update, a deletion or a language switch replaces its recording. */
export function ObsoleteRecordingGuard({ store, loadedStop }: ObsoleteRecordingGuardProps) {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const { data: stops } = useGuideStops();
  const isObsolete = stops?.every(
    ({ id, recordingUrl }) => id !== loadedStop.id || recordingUrl !== loadedStop.recordingUrl,
  );

  useEffect(() => {
    if (isObsolete) {
      if (isAudible(store.getState().status)) {
        showSnackbar({ message: t('audio.playbackStopped') });
      }
      store.closePlayer();
    }
  }, [isObsolete, showSnackbar, store, t]);
  return null;
}
