import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../components/common/Banner';
import { CoverScrollView } from '../components/common/CoverScrollView';
import { Screen } from '../components/common/Screen';
import { UpdateBanner } from '../components/download/UpdateBanner';
import { HomeCover } from '../components/home/HomeCover';
import { ModuleTiles } from '../components/home/ModuleTiles';
import { NearbyPlaces } from '../components/home/NearbyPlaces';
import { LatestNotice } from '../components/notices/LatestNotice';
import { NotificationPrompt } from '../components/notices/NotificationPrompt';
import { WeatherStrip } from '../components/weather/WeatherStrip';
import { useTown } from '../context/ContentContext';
import type { ScreenProps } from '../navigation/routes';
import { SPACING } from '../styles/theme';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t } = useTranslation();
  const town = useTown();
  return (
    <Screen edges={['bottom']}>
      <CoverScrollView>
        <HomeCover />
        <View style={styles.body}>
          <WeatherStrip />
          {town ? (
            <UpdateBanner />
          ) : (
            <Banner
              icon={CloudDownload}
              title={t('common.noGuide.title')}
              message={t('common.noGuide.message')}
              onPress={() => navigation.navigate('Download')}
            />
          )}
          <LatestNotice />
          <ModuleTiles />
          <NotificationPrompt />
        </View>
        {town && <NearbyPlaces town={town} />}
      </CoverScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The weather strip overlaps the cover.
  body: {
    gap: SPACING.md,
    marginTop: -SPACING.xxl,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
});
