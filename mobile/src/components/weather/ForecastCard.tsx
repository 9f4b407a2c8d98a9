import type { ApiSchemas } from '@okolo/common/api';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useScheduleLabels } from '../../hooks/useScheduleLabels';
import { createStyleHook } from '../../styles/createStyleHook';
import { RADIUS, SPACING } from '../../styles/theme';
import { formatTemperature } from '../../utils/temperature';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ConditionIcon } from './ConditionIcon';

const BAR_HEIGHT = 6;
/** Above this text size, the bars are omitted to leave their width to the text. */
const MAX_BAR_FONT_SCALE = 1.3;

interface ForecastCardProps {
  forecast: ApiSchemas['WeatherSnapshot']['forecast'];
  nowMs: number;
}

/** One row per day. The bars share a scale from the lowest to the highest temperature. */
export function ForecastCard({ forecast, nowMs }: ForecastCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDay } = useScheduleLabels(nowMs);
  const hasBars = useWindowDimensions().fontScale <= MAX_BAR_FONT_SCALE;
  const lowestC = Math.min(...forecast.map(day => day.minC));
  const highestC = Math.max(...forecast.map(day => day.maxC));

  return (
    <Card style={styles.card}>
      {forecast.map((day, index) => {
        const dayLabel = formatDay(day.date, 'EEEE');
        const condition = t(`weather.conditions.${day.conditionCode}`);
        const min = formatTemperature(day.minC);
        const max = formatTemperature(day.maxC);
        return (
          <View
            key={day.date}
            accessible
            aria-label={`${dayLabel}, ${condition}, ${t('weather.range', { min, max })}`}
            style={[styles.row, index > 0 && styles.dividedRow]}
          >
            <ConditionIcon code={day.conditionCode} size={30} />
            <View style={styles.text}>
              <AppText variant="bodyStrong">{dayLabel}</AppText>
              <AppText variant="caption" color="mutedText">
                {condition}
              </AppText>
            </View>
            <AppText color="mutedText" style={styles.temperature}>
              {min}
            </AppText>
            {hasBars && (
              <View style={styles.track}>
                <View style={{ flexGrow: day.minC - lowestC }} />
                <View style={[styles.bar, { flexGrow: day.maxC - day.minC }]} />
                <View style={{ flexGrow: highestC - day.maxC }} />
              </View>
            )}
            <AppText variant="bodyStrong" style={styles.temperature}>
              {max}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { paddingVertical: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.md },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
  text: { flex: 1, marginLeft: SPACING.sm },
  temperature: { minWidth: 34, textAlign: 'center' },
  track: {
    width: '18%',
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  bar: {
    minWidth: BAR_HEIGHT,
    height: BAR_HEIGHT,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
