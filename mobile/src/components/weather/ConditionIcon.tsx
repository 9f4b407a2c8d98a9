import type { ApiSchemas } from '@okolo/common/api';
import type { ColorScheme } from '@okolo/common/colors';
import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Sun from 'lucide-react-native/icons/sun';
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
