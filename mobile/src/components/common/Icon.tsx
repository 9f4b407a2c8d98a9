import type { Palette } from '@okolo/common/colors';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useTheme } from '../../context/SettingsContext';

interface IconProps {
  icon: LucideIcon;
  color?: keyof Palette;
  size?: number;
}

/** A decorative icon in a theme colour. */
export function Icon({ icon: Glyph, color = 'primary', size = 20 }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
