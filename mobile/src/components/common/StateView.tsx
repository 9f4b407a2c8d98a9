import type { LucideIcon } from 'lucide-react-native';
import { ScrollView, View } from 'react-native';

import { createStyleHook } from '../../styles/createStyleHook';
import { RADIUS, SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

interface StateViewProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

/** Fills the screen with an empty, error, offline or permission state. */
export function StateView({ icon, title, message, action }: StateViewProps) {
  const styles = useStyles();
  return (
    <ScrollView
      contentContainerStyle={styles.container}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    >
      <View style={styles.circle}>
        <Icon icon={icon} size={48} />
      </View>
      <AppText variant="heading" style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText color="mutedText" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  circle: {
    width: 112,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tint,
  },
  text: { maxWidth: 340, textAlign: 'center' },
  action: { marginTop: SPACING.xs, paddingHorizontal: SPACING.xl },
}));
