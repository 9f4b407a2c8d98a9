import { View } from 'react-native';

import { createStyleHook } from '../../styles/createStyleHook';
import { RADIUS, SPACING } from '../../styles/theme';
import { AppText } from './AppText';

const TEXT_COLORS = { info: 'primary', warning: 'warningText', neutral: 'mutedText' } as const;

export function Badge({
  label,
  tone = 'info',
}: {
  label: string;
  tone?: keyof typeof TEXT_COLORS;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[tone]]}>
      <AppText variant="small" color={TEXT_COLORS[tone]}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
  info: { backgroundColor: colors.tint },
  warning: { backgroundColor: colors.warningTint },
  neutral: { backgroundColor: colors.border },
}));
