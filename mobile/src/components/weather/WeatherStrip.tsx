import type { ApiSchemas } from '@okolo/common/api';
import { getTownDay } from '@okolo/common/townTime';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTimeZone } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useWeather } from '../../hooks/useWeather';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../styles/theme';
import { formatTemperature } from '../../utils/temperature';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { SkeletonBlock } from '../common/Skeleton';
import { ConditionIcon } from './ConditionIcon';

/** Has the same height in every state, so Home does not shift when the weather arrives. */
export function WeatherStrip() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { snapshot, isLoading, isStale } = useWeather();

  if (isLoading) {
    return (
      <Card variant="floating" style={styles.strip}>
        <SkeletonBlock width={32} height={32} />
        <SkeletonBlock width="55%" height={16} />
      </Card>
    );
  }
  return (
    <Card variant="floating" onPress={() => navigation.navigate('Weather')} style={styles.strip}>
      {snapshot ? (
        <WeatherSummary snapshot={snapshot} isStale={isStale} />
      ) : (
        <>
          <Icon icon={CloudOff} color="mutedText" size={28} />
          <AppText variant="label" color="mutedText" style={styles.text}>
            {t('weather.unavailable.title')}
          </AppText>
        </>
      )}
      <Icon icon={ChevronRight} color="text" size={18} />
    </Card>
  );
}

interface WeatherSummaryProps {
  snapshot: ApiSchemas['WeatherSnapshot'];
  isStale: boolean;
}

function WeatherSummary({ snapshot, isStale }: WeatherSummaryProps) {
  const { t } = useTranslation();
  const today = getTownDay(useNow(), useTimeZone());
  const todayForecast = snapshot.forecast.find(day => day.date === today);

  return (
    <>
      <ConditionIcon code={snapshot.conditionCode} size={32} />
      <AppText variant="title" role="none">
        {formatTemperature(snapshot.tempC)}
      </AppText>
      <View style={styles.text}>
        <AppText variant="label">{t(`weather.conditions.${snapshot.conditionCode}`)}</AppText>
        {isStale && <Badge tone="warning" label={t('weather.stale')} />}
        {!isStale && todayForecast && (
          <AppText variant="caption" color="mutedText">
            {t('weather.todayRange', {
              min: formatTemperature(todayForecast.minC),
              max: formatTemperature(todayForecast.maxC),
            })}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
