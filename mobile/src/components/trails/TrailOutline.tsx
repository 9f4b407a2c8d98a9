import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '../../context/SettingsContext';
import { RADIUS, TINT_ALPHA } from '../../styles/theme';
import { createOutlinePath } from '../../utils/chartPaths';
import type { Course } from '../../utils/course';
import { CASING_COLOR } from './trailOverlays';

const WIDTH = 84;
const HEIGHT = 76;
const MARGIN = 12;

/** The trail's shape in its colour. */
export function TrailOutline({ course }: { course: Course }) {
  const { colorScheme } = useTheme();
  const { colour, coordinates } = course;
  const path = useMemo(
    () => createOutlinePath(coordinates, WIDTH - 2 * MARGIN, HEIGHT - 2 * MARGIN),
    [coordinates],
  );
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colour + TINT_ALPHA }]}>
      <Svg
        width={WIDTH}
        height={HEIGHT}
        viewBox={`${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`}
      >
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {colorScheme === 'dark' && (
            <Path d={path} stroke={CASING_COLOR} strokeOpacity={0.2} strokeWidth={7} />
          )}
          <Path d={path} stroke={colour} strokeWidth={3} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: RADIUS.picture } });
