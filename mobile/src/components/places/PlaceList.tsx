import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocationState } from '../../context/LocationContext';
import { useLanguage } from '../../context/SettingsContext';
import { useFormatters } from '../../hooks/useFormatters';
import type { Place } from '../../offline/types';
import { SPACING } from '../../styles/theme';
import { sortByDistance, sortByName } from '../../utils/sorting';
import { AppText } from '../common/AppText';
import { LocationHint } from './LocationHint';
import { PlaceCard } from './PlaceCard';

function renderPlace({ item }: { item: Place }) {
  return (
    <View style={styles.item}>
      <PlaceCard place={item} />
    </View>
  );
}

/** Lists `places` by distance, or by name while there is no fix. */
export function PlaceList({ places }: { places: Place[] }) {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const language = useLanguage();
  const position = useLocationState(state => state.stablePosition);
  const listRef = useRef<FlashListRef<Place>>(null);

  const sortedPlaces = useMemo(
    () =>
      position
        ? sortByDistance(places, position)
        : sortByName(places, place => localize(place.name), language),
    [language, localize, places, position],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [places]);

  return (
    <FlashList
      ref={listRef}
      data={sortedPlaces}
      keyExtractor={place => place.id}
      renderItem={renderPlace}
      // A new order must show from its start, not follow the row that was on top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.header}>
          {!position && <LocationHint />}
          <AppText variant="caption" color="mutedText" aria-live="polite">
            {t('places.count', { count: places.length })} ·{' '}
            {position ? t('places.byDistance') : t('places.byName')}
          </AppText>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  item: { paddingBottom: 10 },
});
