import { type ColorScheme, type Palette, PALETTES } from '@okolo/common/colors';
import type { TextStyle } from 'react-native';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Palette;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: PALETTES.light },
  dark: { colorScheme: 'dark', colors: PALETTES.dark },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { picture: 10, card: 14, sheet: 22, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;

/** The limit of the system's text size for text in a box that cannot grow. */
export const MAX_FIXED_BOX_FONT_SCALE = 1.3;

/** The alpha suffix that turns a six-digit hexadecimal colour into its tint. */
export const TINT_ALPHA = '22';

export const FLOATING_SHADOW = { boxShadow: '0 2px 10px rgba(0, 0, 0, 0.18)' } as const;

/** Dims what lies behind a sheet or behind white text on a photo. */
export const SCRIM_COLOR = 'rgba(0, 0, 0, 0.6)';

const HEADING_FONT = 'Comfortaa-Bold';

export const TYPOGRAPHY = {
  title: { fontFamily: HEADING_FONT, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: HEADING_FONT, fontSize: 20, lineHeight: 28 },
  subheading: { fontFamily: HEADING_FONT, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: HEADING_FONT, fontSize: 15, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} satisfies Record<string, TextStyle>;
