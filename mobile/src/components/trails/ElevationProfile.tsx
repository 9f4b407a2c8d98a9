import type { LatLon } from '@okolo/common/trailGeometry';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../context/SettingsContext';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../styles/theme';
import { createElevationChart } from '../../utils/chartPaths';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

/** The chart is drawn at this width and stretched to the card's. */
const WIDTH = 320;
const PLOT_HEIGHT = 84;
const TOP_MARGIN = 4;
const BASELINE = PLOT_HEIGHT + 12;

interface ElevationProfileProps {
  coordinates: LatLon[];
  elevationsM: number[];
}

export function ElevationProfile({ coordinates, elevationsM }: ElevationProfileProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDistance } = useFormatters();
  const { path, lengthM, lowestM, highestM } = useMemo(
    () => createElevationChart(coordinates, elevationsM, WIDTH, PLOT_HEIGHT),
    [coordinates, elevationsM],
  );
  const height = TOP_MARGIN + BASELINE;

  return (
    <View style={styles.section}>
      <AppText variant="subheading">{t('trails.elevationProfile')}</AppText>
      <Card style={styles.card}>
        <AppText variant="caption" color="mutedText">
          {t('trails.elevationRange', {
            lowest: Math.round(lowestM),
            highest: Math.round(highestM),
          })}
        </AppText>
        <View aria-hidden>
          <Svg
            width="100%"
            height={height}
            viewBox={`0 ${-TOP_MARGIN} ${WIDTH} ${height}`}
            preserveAspectRatio="none"
          >
            <Path d={`${path}V${BASELINE}H0Z`} fill={colors.primary} fillOpacity={0.16} />
            <Path
              d={path}
              fill="none"
              stroke={colors.primary}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          </Svg>
          <View style={styles.axis}>
            {[0, 0.5, 1].map(fraction => (
              <AppText key={fraction} variant="caption" color="mutedText">
                {formatDistance(lengthM * fraction)}
              </AppText>
            ))}
          </View>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  card: { gap: SPACING.xs },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: SPACING.xs },
});
