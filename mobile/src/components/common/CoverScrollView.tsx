import { type PropsWithChildren, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../../styles/createStyleHook';
import { RADIUS, SPACING } from '../../styles/theme';

interface CoverScrollViewProps extends PropsWithChildren {
  onScroll?(offsetY: number): void;
}

/** Scrolls a page that starts with a picture under the status bar, and keeps its text out of that bar. */
export function CoverScrollView({ onScroll, children }: CoverScrollViewProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <>
      <ScrollView
        bounces={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          setIsScrolled(contentOffset.y > SPACING.lg);
          onScroll?.(contentOffset.y);
        }}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {isScrolled && <View style={[styles.statusBarBackdrop, { height: insets.top }]} />}
    </>
  );
}

/** The page's body, whose rounded top overlaps the picture. */
export function CoverPanel({ children }: PropsWithChildren) {
  return <View style={useStyles().panel}>{children}</View>;
}

const useStyles = createStyleHook(({ colors }) => ({
  content: { flexGrow: 1 },
  statusBarBackdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.background,
  },
  panel: {
    gap: SPACING.lg,
    marginTop: -RADIUS.sheet,
    padding: SPACING.lg,
    paddingTop: 20,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
}));
