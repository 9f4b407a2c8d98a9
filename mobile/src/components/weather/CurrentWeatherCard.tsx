import type { ApiSchemas } from '@okolo/common/api';
import { getTownDay } from '@okolo/common/townTime';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTown } from '../../context/ContentContext';
import { useFormatters, useTimeZone } from '../../hooks/useFormatters';
import { RADIUS, SPACING, TYPOGRAPHY } from '../../styles/theme';
import { formatTemperature } from '../../utils/temperature';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ConditionIcon } from './ConditionIcon';

interface CurrentWeatherCardProps {
  snapshot: ApiSchemas['WeatherSnapshot'];
  nowMs: number;
}

export function CurrentWeatherCard({ snapshot, nowMs }: CurrentWeatherCardProps) {
  const { t } = useTranslation();
  const { localize, formatDate } = useFormatters();
  const town = useTown();
  const timeZone = useTimeZone();
  const isFromToday = getTownDay(snapshot.fetchedAt, timeZone) === getTownDay(nowMs, timeZone);
  const time = formatDate(snapshot.fetchedAt, isFromToday ? 'HH:mm' : 'HH:mm, PPP');

  return (
    <Card variant="tint" style={styles.card}>
      {town && (
        <AppText variant="label" color="primary">
          {localize(town.name)}
        </AppText>
      )}
      <View style={styles.current}>
        <ConditionIcon code={snapshot.conditionCode} size={84} />
        <AppText maxFontSizeMultiplier={1} style={styles.temperature}>
          {formatTemperature(snapshot.tempC)}
        </AppText>
      </View>
      <AppText variant="heading" style={styles.centered}>
        {t(`weather.conditions.${snapshot.conditionCode}`)}
      </AppText>
      <View style={styles.wind}>
        <Icon icon={Wind} color="mutedText" size={18} />
        <AppText color="mutedText">
          {t('weather.wind', { speed: Math.round(snapshot.windKmh) })}
        </AppText>
      </View>
      <AppText variant="caption" color="mutedText" style={styles.centered}>
        {t('weather.updatedAt', { time })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
    borderRadius: RADIUS.sheet,
  },
  current: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  temperature: { ...TYPOGRAPHY.title, fontSize: 72, lineHeight: 96 },
  centered: { textAlign: 'center' },
  wind: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
