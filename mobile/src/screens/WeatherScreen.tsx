import CloudOff from 'lucide-react-native/icons/cloud-off';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Banner } from '../components/common/Banner';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { Skeleton } from '../components/common/Skeleton';
import { StateView } from '../components/common/StateView';
import { CurrentWeatherCard } from '../components/weather/CurrentWeatherCard';
import { ForecastCard } from '../components/weather/ForecastCard';
import { useNetworkState } from '../context/NetworkContext';
import { useNow } from '../hooks/useNow';
import { useWeather } from '../hooks/useWeather';
import { SPACING } from '../styles/theme';

export function WeatherScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('weather.title')} />
      <WeatherContent />
    </Screen>
  );
}

function WeatherContent() {
  const { t } = useTranslation();
  const { isOnline } = useNetworkState();
  const nowMs = useNow();
  const { snapshot, isLoading, isStale, refresh } = useWeather();

  if (isLoading) {
    return <Skeleton variant="detail" />;
  }
  if (!snapshot) {
    return (
      <StateView
        icon={isOnline ? CloudOff : WifiOff}
        title={t('weather.unavailable.title')}
        message={t(isOnline ? 'weather.unavailable.message' : 'weather.unavailable.offline')}
        action={{ label: t('common.retry'), onPress: () => void refresh() }}
      />
    );
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {isStale && (
        <Banner
          tone="warning"
          icon={History}
          title={t('weather.stale')}
          message={t(isOnline ? 'weather.staleOnline' : 'weather.staleOffline')}
        />
      )}
      <CurrentWeatherCard snapshot={snapshot} nowMs={nowMs} />
      <AppText variant="subheading" style={styles.heading}>
        {t('weather.forecast')}
      </AppText>
      <ForecastCard forecast={snapshot.forecast} nowMs={nowMs} />
      <AppText variant="caption" color="mutedText" style={styles.attribution}>
        {snapshot.attribution}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  heading: { marginTop: SPACING.sm },
  attribution: { textAlign: 'center' },
});
