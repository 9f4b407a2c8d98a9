import type { PropsWithChildren } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyleHook } from '../../styles/createStyleHook';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../styles/theme';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  variant?: 'surface' | 'tint' | 'floating';
  /** Makes the whole card a button. */
  onPress?(): void;
  /** Replaces the card's text as the button's accessible name. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ variant = 'surface', onPress, label, style, children }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];
  if (!onPress) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  surface: {},
  tint: { backgroundColor: colors.tint, borderColor: colors.tint },
  floating: FLOATING_SHADOW,
}));
