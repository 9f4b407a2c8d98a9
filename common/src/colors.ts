export type ColorScheme = 'light' | 'dark';

const light = {
  primary: '#007A7A',
  onPrimary: '#FFFFFF',
  accent: '#40E0D0',
  tint: '#E3F8F5',
  background: '#FFFFFF',
  surface: '#F8F9FA',
  border: '#E1E5E8',
  text: '#111827',
  mutedText: '#5B6470',
  inverseSurface: '#0B2F2F',
  onInverseSurface: '#FFFFFF',
  danger: '#B91C1C',
  dangerTint: '#FEECEC',
  success: '#15803D',
  warning: '#FBBF24',
  onWarning: '#111827',
  warningTint: '#FEF3C7',
  warningText: '#92400E',
  position: '#2F80ED',
};

export type Palette = typeof light;

const dark: Palette = {
  ...light,
  primary: '#40E0D0',
  onPrimary: '#06302E',
  tint: '#12302F',
  background: '#101214',
  surface: '#1A1F23',
  border: '#2B3137',
  text: '#F9FAFB',
  mutedText: '#B4BCC4',
  inverseSurface: '#164442',
  danger: '#FCA5A5',
  dangerTint: '#3B1A1A',
  success: '#4ADE80',
  warningTint: '#3A2E0F',
  warningText: '#FCD34D',
};

export const PALETTES: Record<ColorScheme, Palette> = { light, dark };

/** The light values are also the fill of map pins in both schemes. */
export const CATEGORY_COLORS = {
  monument: { light: '#B45309', dark: '#F59E0B' },
  food: { light: '#BE185D', dark: '#F472B6' },
  culture: { light: '#7C3AED', dark: '#A78BFA' },
  accommodation: { light: '#2563EB', dark: '#60A5FA' },
  nature: { light: '#15803D', dark: '#4ADE80' },
  other: { light: '#5B6470', dark: '#B4BCC4' },
} as const;
