import HeadphoneOff from 'lucide-react-native/icons/headphone-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { FullPlayer } from '../components/audio/FullPlayer';
import { ContentView } from '../components/common/ContentView';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { StateView } from '../components/common/StateView';
import { usePlaybackStore } from '../context/PlaybackContext';
import { useGuideStops } from '../hooks/useGuideStops';
import type { ScreenProps } from '../navigation/routes';

export function AudioPlayerScreen({ navigation, route }: ScreenProps<'AudioPlayer'>) {
  const { t } = useTranslation();
  const query = useGuideStops();
  const store = usePlaybackStore();

  // The screen follows when auto-play starts another stop.
  useEffect(() => {
    let previousStop = store.getState().stop;
    return store.subscribe(() => {
      const { stop } = store.getState();
      if (stop && stop !== previousStop) {
        navigation.setParams({ audioStopId: stop.id });
      }
      previousStop = stop;
    });
  }, [navigation, store]);

  return (
    <Screen>
      <ScreenHeader title={t('audio.title')} />
      <ContentView query={query} skeleton="detail">
        {stops => {
          const stop = stops.find(({ id }) => id === route.params.audioStopId);
          return stop ? (
            <FullPlayer stop={stop} />
          ) : (
            <StateView
              icon={HeadphoneOff}
              title={t('audio.removed.title')}
              message={t('audio.removed.message')}
              action={{ label: t('common.back'), onPress: navigation.goBack }}
            />
          );
        }}
      </ContentView>
    </Screen>
  );
}
