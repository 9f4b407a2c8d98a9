import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';

/** A row of large values, each with its caption. It wraps on a narrow screen. */
export function Metrics({ metrics }: { metrics: { value: string; label: string }[] }) {
  return (
    <View style={styles.row}>
      {metrics.map(({ value, label }) => (
        <View key={label} accessible aria-label={`${value} ${label}`} style={styles.metric}>
          <AppText variant="subheading" role="none">
            {value}
          </AppText>
          <AppText variant="caption" color="mutedText">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  metric: { flexGrow: 1 },
});
