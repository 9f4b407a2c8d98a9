import Headphones from 'lucide-react-native/icons/headphones';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AudioDownloadBanner } from '../components/audio/AudioDownloadBanner';
import { AudioStopRow } from '../components/audio/AudioStopRow';
import { AutoPlayRow } from '../components/audio/AutoPlayRow';
import { Card } from '../components/common/Card';
import { CardList } from '../components/common/CardList';
import { ContentView } from '../components/common/ContentView';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { StateView } from '../components/common/StateView';
import { useLocationState } from '../context/LocationContext';
import { useLanguage } from '../context/SettingsContext';
import { useGuideStops } from '../hooks/useGuideStops';
import { openTab } from '../navigation/navigationRef';
import type { GuideStop } from '../offline/audioGuide';
import { SPACING } from '../styles/theme';
import { sortByDistance, sortByName } from '../utils/sorting';

export function AudioGuideScreen() {
  const { t } = useTranslation();
  const query = useGuideStops();
  return (
    <Screen>
      <ScreenHeader title={t('audio.title')} />
      <ContentView query={query}>{stops => <StopList stops={stops} />}</ContentView>
    </Screen>
  );
}

function StopList({ stops }: { stops: GuideStop[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const position = useLocationState(state => state.stablePosition);
  const sortedStops = useMemo(
    () =>
      position ? sortByDistance(stops, position) : sortByName(stops, stop => stop.title, language),
    [language, position, stops],
  );

  if (stops.length === 0) {
    return (
      <StateView
        icon={Headphones}
        title={t('audio.empty.title')}
        message={t('audio.empty.message')}
        action={{ label: t('audio.empty.action'), onPress: () => openTab('Places') }}
      />
    );
  }
  return (
    <CardList
      data={sortedStops}
      keyExtractor={stop => stop.id}
      renderItem={({ item }) => <AudioStopRow stop={item} />}

      ListHeaderComponent={
        <View style={styles.header}>
          {stops.some(stop => !stop.isDownloaded) && (
            <AudioDownloadBanner
              title={t('audio.download.title')}
              message={t('audio.download.hint')}
            />
          )}
          <Card variant="tint" style={styles.autoPlayCard}>
            <AutoPlayRow />
          </Card>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: SPACING.md },
  autoPlayCard: { paddingVertical: SPACING.xs, paddingHorizontal: SPACING.lg },
});
