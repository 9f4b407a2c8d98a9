import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContentView } from '../components/common/ContentView';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { SearchField } from '../components/common/SearchField';
import { StateView } from '../components/common/StateView';
import { CategoryChips } from '../components/places/CategoryChips';
import { PlaceList } from '../components/places/PlaceList';
import { useRecords } from '../hooks/useContent';
import { usePlaceSearch } from '../hooks/usePlaceSearch';
import { openTab } from '../navigation/navigationRef';
import type { Place } from '../offline/types';
import { SPACING } from '../styles/theme';
import { filterPlaces, type PlaceFilter } from '../utils/placeFilter';

export function PlacesScreen() {
  const { t } = useTranslation();
  const placesQuery = useRecords('places');
  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.Places')} isTabRoot />
      <ContentView query={placesQuery}>
        {places =>
          places.length > 0 ? (
            <PlaceBrowser places={places} />
          ) : (
            <StateView
              icon={MapPin}
              title={t('places.empty.title')}
              message={t('places.empty.message')}
              action={{ label: t('places.empty.action'), onPress: () => openTab('Map') }}
            />
          )
        }
      </ContentView>
    </Screen>
  );
}

function PlaceBrowser({ places }: { places: Place[] }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<PlaceFilter>('all');
  const matchingPlaces = usePlaceSearch(places, useDeferredValue(query));
  const visiblePlaces = useMemo(
    () => filterPlaces(matchingPlaces, filter),
    [filter, matchingPlaces],
  );

  function showAllPlaces() {
    setQuery('');
    setFilter('all');
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('places.search')} value={query} onChange={setQuery} />
      </View>
      <CategoryChips value={filter} onChange={setFilter} />
      {visiblePlaces.length > 0 ? (
        <PlaceList places={visiblePlaces} />
      ) : (
        <StateView
          icon={SearchX}
          title={t('places.noMatch.title')}
          message={t('places.noMatch.message')}
          action={{ label: t('places.noMatch.action'), onPress: showAllPlaces }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACING.lg } });
