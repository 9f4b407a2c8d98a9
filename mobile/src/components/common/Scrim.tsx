import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../context/SettingsContext';

const DEFAULT_HEIGHT = 56;

interface ScrimProps {
  /** The height below the status bar. */
  height?: number;
}

/** Fades the top of a photo towards the background colour, so that text stays legible on any photo. */
export function Scrim({ height = DEFAULT_HEIGHT }: ScrimProps) {
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.scrim, { height: insets.top + height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.background} stopOpacity={0.65} />
            <Stop offset={0.5} stopColor={colors.background} stopOpacity={0.5} />
            <Stop offset={0.8} stopColor={colors.background} stopOpacity={0.12} />
            <Stop offset={1} stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
