import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../../styles/createStyleHook';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import { CoverPanel, CoverScrollView } from './CoverScrollView';

const TITLE_BAR_HEIGHT = MIN_TARGET_SIZE + 2 * SPACING.sm;

interface DetailPageProps extends PropsWithChildren {
  title: string;
  cover: ReactNode;
}

/** A cover above a panel. Once the cover has scrolled away, a title bar appears behind the Back button. */
export function DetailPage({ title, cover, children }: DetailPageProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [coverHeight, setCoverHeight] = useState(Infinity);
  const [isCoverHidden, setIsCoverHidden] = useState(false);
  const barHeight = insets.top + TITLE_BAR_HEIGHT;

  return (
    <>
      <CoverScrollView
        onScroll={offsetY => setIsCoverHidden(offsetY + barHeight > coverHeight - RADIUS.sheet)}
      >
        <View onLayout={event => setCoverHeight(event.nativeEvent.layout.height)}>{cover}</View>
        <CoverPanel>{children}</CoverPanel>
      </CoverScrollView>
      {isCoverHidden && (
        <View aria-hidden style={[styles.titleBar, { height: barHeight, paddingTop: insets.top }]}>
          <AppText variant="subheading" numberOfLines={1}>
            {title}
          </AppText>
        </View>
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  titleBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    justifyContent: 'center',
    paddingLeft: SPACING.lg + MIN_TARGET_SIZE + SPACING.md,
    paddingRight: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
}));
