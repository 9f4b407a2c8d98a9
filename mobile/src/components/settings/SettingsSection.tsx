import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

export function SettingsSection({ title, children }: PropsWithChildren<{ title?: string }>) {
  return (
    <View style={styles.section}>
      {title && <AppText variant="subheading">{title}</AppText>}
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  card: { paddingVertical: SPACING.xs, paddingHorizontal: SPACING.lg },
});
