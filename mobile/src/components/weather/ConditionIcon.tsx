import type { ApiSchemas } from '@okolo/common/api';
import type { ColorScheme } from '@okolo/common/colors';
import {
  Cloud,
  CloudDrizzle,
  CloudFog,
  CloudLightning,
  CloudRain,
  CloudSnow,
  CloudSun,
  type LucideIcon,
  Sun,
} from 'lucide-react-native';
import { View } from 'react-native';

import { useTheme } from '../../context/SettingsContext';

type ConditionCode = ApiSchemas['WeatherSnapshot']['conditionCode'];

const SUN_COLORS = { light: '#D97706', dark: '#FBBF24' };
const CLOUD_COLORS = { light: '#64748B', dark: '#CBD5E1' };
const PRECIPITATION_COLORS = { light: '#2563EB', dark: '#7DB8FB' };

const APPEARANCES: Record<ConditionCode, [LucideIcon, Record<ColorScheme, string>]> = {
  clear: [Sun, SUN_COLORS],
  partly_cloudy: [CloudSun, SUN_COLORS],
  cloudy: [Cloud, CLOUD_COLORS],
  fog: [CloudFog, CLOUD_COLORS],
  drizzle: [CloudDrizzle, PRECIPITATION_COLORS],
  rain: [CloudRain, PRECIPITATION_COLORS],
  snow: [CloudSnow, PRECIPITATION_COLORS],
  thunderstorm: [CloudLightning, PRECIPITATION_COLORS],
};

export function ConditionIcon({ code, size }: { code: ConditionCode; size: number }) {
  const { colorScheme } = useTheme();
  const [Glyph, colors] = APPEARANCES[code];
  return (
    <View aria-hidden>
      <Glyph color={colors[colorScheme]} size={size} strokeWidth={1.75} />
    </View>
  );
}
