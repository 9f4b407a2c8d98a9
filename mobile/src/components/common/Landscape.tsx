import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../context/SettingsContext';

const SCENE_COLORS = {
  light: {
    skyTop: '#9FDFE2',
    skyBottom: '#EAF5DC',
    sun: '#FFF8DC',
    peaks: '#93C4C4',
    ridge: '#62AAA4',
    meadow: '#8CC98A',
    field: '#6DB57A',
    river: '#5CCFCB',
    tree: '#1F6B55',
    wall: '#FDF0D5',
    roof: '#B5503A',
    dome: '#0F7A72',
    window: '#27424D',
  },
  dark: {
    skyTop: '#141F4A',
    skyBottom: '#3F4A80',
    sun: '#E4E6F0',
    peaks: '#2F3D73',
    ridge: '#233660',
    meadow: '#1D4A4E',
    field: '#173C42',
    river: '#2B7C8C',
    tree: '#0C2A2C',
    wall: '#A9A6B4',
    roof: '#68363E',
    dome: '#14595F',
    window: '#FFE08A',
  },
};

const TREE_PATH = 'M0-62l14 24h-6l14 20h-8L28 0H3v8h-6V0h-25l14-18h-8l14-20h-6z';

const TREES = [
  { x: 18, y: 318, scale: 0.9 },
  { x: 62, y: 300, scale: 0.6 },
  { x: 48, y: 372, scale: 1.25 },
  { x: 322, y: 306, scale: 0.6 },
  { x: 372, y: 326, scale: 0.95 },
  { x: 338, y: 378, scale: 1.2 },
];

const HOUSES = [
  { x: 104, y: 262 },
  { x: 140, y: 254 },
  { x: 216, y: 256 },
  { x: 252, y: 264 },
];

/** The app's own illustration, shown until a town's cover photo is on the device. Fills its parent. */
export function Landscape() {
  const colors = SCENE_COLORS[useTheme().colorScheme];
  const skyId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 390 390" preserveAspectRatio="xMidYMax slice">
        <Defs>
          <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.skyTop} />
            <Stop offset={0.65} stopColor={colors.skyBottom} />
          </LinearGradient>
        </Defs>
        <Rect width={390} height={390} fill={`url(#${skyId})`} />
        <Circle cx={268} cy={168} r={26} fill={colors.sun} />
        <Path
          d="M0 215l52-52 40 36 48-56 78 78 24-18 26 14 66-60 56 50v183H0z"
          fill={colors.peaks}
        />
        <Path d="M0 250q70-42 150-10t240-14v164H0z" fill={colors.ridge} />
        <Path d="M0 300q195-52 390 0v90H0z" fill={colors.meadow} />
        <Path d="M0 338q110-30 200-4t190-6v62H0z" fill={colors.field} />
        <Path
          d="M196 298c-50 22 30 30-40 56-24 9-36 22-40 36h128c-14-18-26-26-10-42 20-22-50-28-24-50z"
          fill={colors.river}
        />
        {HOUSES.map(({ x, y }) => (
          <G key={x} transform={`translate(${x} ${y})`}>
            <Rect width={34} height={298 - y} fill={colors.wall} />
            <Path d="M-3 0l20-18 20 18z" fill={colors.roof} />
            <Path d="M7 8h6v10H7zM21 8h6v10h-6z" fill={colors.window} />
          </G>
        ))}
        <Rect x={178} y={214} width={34} height={84} fill={colors.wall} />
        <Path d="M175 214q0-20 16-24l4-22 4 22q16 4 16 24z" fill={colors.dome} />
        <Circle cx={195} cy={234} r={7} fill="none" stroke={colors.window} strokeWidth={2} />
        <Path d="M188 298v-16a7 7 0 0 1 14 0v16z" fill={colors.window} />
        {TREES.map(({ x, y, scale }) => (
          <Path
            key={x}
            d={TREE_PATH}
            fill={colors.tree}
            transform={`translate(${x} ${y}) scale(${scale})`}
          />
        ))}
      </Svg>
    </View>
  );
}
