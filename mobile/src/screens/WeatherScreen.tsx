import { getTownDay } from '@okolo/common/townTime';
import { CloudOff, History, WifiOff } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Banner } from '../components/common/Banner';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { Skeleton } from '../components/common/Skeleton';
import { StateView } from '../components/common/StateView';
import { CurrentWeatherCard } from '../components/weather/CurrentWeatherCard';
import { ForecastCard } from '../components/weather/ForecastCard';
import { useNetworkState } from '../context/NetworkContext';
import { useFormatters, useTimeZone } from '../hooks/useFormatters';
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
  const { formatDate } = useFormatters();
  const timeZone = useTimeZone();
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

  const isFromToday = getTownDay(snapshot.fetchedAt, timeZone) === getTownDay(nowMs, timeZone);
  const time = formatDate(snapshot.fetchedAt, isFromToday ? 'HH:mm' : 'HH:mm, PPP');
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
      <CurrentWeatherCard snapshot={snapshot} />
      <AppText variant="subheading" style={styles.heading}>
        {t('weather.forecast')}
      </AppText>
      <ForecastCard forecast={snapshot.forecast} nowMs={nowMs} />
      <View>
        <AppText variant="caption" color="mutedText" style={styles.footnote}>
          {t('weather.updatedAt', { time })}
        </AppText>
        <AppText variant="caption" color="mutedText" style={styles.footnote}>
          {snapshot.attribution}
        </AppText>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  heading: { marginTop: SPACING.sm },
  footnote: { textAlign: 'center' },
});
