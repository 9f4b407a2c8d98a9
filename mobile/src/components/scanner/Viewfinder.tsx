import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../context/SettingsContext';
import { SCRIM_COLOR, SPACING } from '../../styles/theme';

const MAX_WINDOW_SIZE = 280;

// Both paths are drawn in a 100 × 100 view box.
const CORNER_SCRIM_PATH =
  'M0 0H100V100H0Z M11 1Q1 1 1 11V89Q1 99 11 99H89Q99 99 99 89V11Q99 1 89 1Z';
const BRACKETS_PATH =
  'M1 22V11Q1 1 11 1H22 M78 1H89Q99 1 99 11V22 M99 78V89Q99 99 89 99H78 M22 99H11Q1 99 1 89V78';

/** Dims the camera's picture around a square window. The children appear below the window. */
export function Viewfinder({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const size = Math.round(Math.min(width * 0.7, height * 0.4, MAX_WINDOW_SIZE));

  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={styles.scrim} />
      <View style={styles.windowRow}>
        <View style={styles.scrim} />
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Path d={CORNER_SCRIM_PATH} fill={SCRIM_COLOR} fillRule="evenodd" />
          <Path
            d={BRACKETS_PATH}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
        <View style={styles.scrim} />
      </View>
      <View style={styles.footer}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: SCRIM_COLOR },
  windowRow: { flexDirection: 'row' },
  footer: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xl,
    padding: SPACING.xl,
    backgroundColor: SCRIM_COLOR,
  },
});
