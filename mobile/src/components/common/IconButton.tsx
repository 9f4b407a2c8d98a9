import type { Palette } from '@okolo/common/colors';
import type { LucideIcon } from 'lucide-react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { createStyleHook } from '../../styles/createStyleHook';
import { FLOATING_SHADOW, MIN_TARGET_SIZE, RADIUS } from '../../styles/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  plain: 'text',
  floating: 'text',
  outlined: 'primary',
  filled: 'onPrimary',
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress(): void;
  variant?: keyof typeof ICON_COLORS;
  color?: keyof Palette;
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = ICON_COLORS[variant],
  size = MIN_TARGET_SIZE,
  isDisabled,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, styles[variant], { width: size, height: size }, style]}
    >
      <Icon icon={icon} color={color} size={Math.round(size * 0.48)} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  plain: {},
  floating: { backgroundColor: colors.background, ...FLOATING_SHADOW },
  outlined: { borderWidth: 1, borderColor: colors.primary },
  filled: { backgroundColor: colors.primary },
}));
