import { useWindowDimensions } from 'react-native';

/** Below this width, in points divided by the font scale, long German words need a row of their own. */
const MIN_REGULAR_WIDTH = 360;

export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
