import type { Palette } from '@okolo/common/colors';
import { Text, type TextProps } from 'react-native';

import { useTheme } from '../../context/SettingsContext';
import { TYPOGRAPHY } from '../../styles/theme';

/** Headings are already large, and a long German word must still fit on a narrow screen. */
const MAX_HEADING_SCALE = 1.4;

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: keyof Palette;
}

export function AppText({ variant = 'body', color = 'text', style, ...props }: AppTextProps) {
  const { colors } = useTheme();
  const isHeading = variant === 'title' || variant === 'heading' || variant === 'subheading';
  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={isHeading ? MAX_HEADING_SCALE : undefined}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
