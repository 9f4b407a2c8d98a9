import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Place } from '../../offline/types';
import { RADIUS, SCRIM_COLOR, SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Picture } from '../common/Picture';
import { Scrim } from '../common/Scrim';
import { useCategoryStyle } from './categoryStyle';

const HEIGHT_FRACTION = 0.38;
const ICON_SIZE = 64;

/** Pages through a place's photos, or shows its category icon if it has none. */
export function PhotoGallery({ place }: { place: Place }) {
  const { t } = useTranslation();
  const categoryStyle = useCategoryStyle(place.categoryId);
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const width = windowSize.width - insets.left - insets.right;
  const size = { width, height: windowSize.height * HEIGHT_FRACTION };
  const total = place.photoUrls.length;

  if (total === 0) {
    return <Picture url={null} {...categoryStyle} iconSize={ICON_SIZE} style={size} />;
  }
  return (
    <View>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={place.photoUrls}
        initialNumToRender={2}
        windowSize={3}
        onScroll={event => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
        renderItem={({ item, index }) => (
          <Picture
            url={item}
            {...categoryStyle}
            iconSize={ICON_SIZE}
            label={t('places.photo', { number: index + 1, total })}
            style={size}
          />
        )}
      />
      <Scrim />
      {total > 1 && (
        <View aria-hidden style={styles.counter}>
          <AppText variant="small" color="onInverseSurface">
            {pageIndex + 1} / {total}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: RADIUS.sheet + SPACING.md,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: SCRIM_COLOR,
  },
});
