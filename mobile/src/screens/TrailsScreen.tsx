import Route from 'lucide-react-native/icons/route';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../components/common/Banner';
import { CardList } from '../components/common/CardList';
import { ContentView } from '../components/common/ContentView';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { StateView } from '../components/common/StateView';
import { TrailCard } from '../components/trails/TrailCard';
import { WalkBanner } from '../components/trails/WalkBanner';
import { useTrailNetwork } from '../hooks/useTrailNetwork';
import { openTab } from '../navigation/navigationRef';
import { useAppNavigation } from '../navigation/routes';
import type { MappedTrail } from '../offline/trailNetwork';
import { SPACING } from '../styles/theme';

export function TrailsScreen() {
  const { t } = useTranslation();
  const query = useTrailNetwork();
  return (
    <Screen>
      <ScreenHeader title={t('trails.title')} isTabRoot />
      <ContentView query={query}>{({ trails }) => <TrailList trails={trails} />}</ContentView>
    </Screen>
  );
}

function TrailList({ trails }: { trails: MappedTrail[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const shortestFirst = useMemo(
    () => [...trails].sort((first, second) => first.lengthKm - second.lengthKm),
    [trails],
  );

  if (trails.length === 0) {
    return (
      <>
        <View style={styles.walkBanner}>
          <WalkBanner />
        </View>
        <StateView
          icon={Route}
          title={t('trails.empty.title')}
          message={t('trails.empty.message')}
          action={{ label: t('trails.empty.action'), onPress: () => openTab('Map') }}
        />
      </>
    );
  }
  return (
    <CardList
      data={shortestFirst}
      keyExtractor={trail => trail.id}
      renderItem={({ item }) => <TrailCard trail={item} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <WalkBanner />
          <Banner
            icon={Waypoints}
            title={t('trips.invitation.title')}
            message={t('trips.invitation.message')}
            onPress={() => navigation.navigate('TripPlanner')}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  walkBanner: { paddingHorizontal: SPACING.lg },
  header: { gap: SPACING.md, marginBottom: SPACING.md },
});
