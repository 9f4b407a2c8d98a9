import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentView } from '../components/common/ContentView';
import { Screen } from '../components/common/Screen';
import { STREET_ZOOM, useCameraDurationMs } from '../components/map/camera';
import { LocateButton } from '../components/map/LocateButton';
import { TownMap } from '../components/map/TownMap';
import { usePlacesOverlay } from '../components/map/usePlacesOverlay';
import { CategoryChips } from '../components/places/CategoryChips';
import { PlaceCard } from '../components/places/PlaceCard';
import { useShowSnackbar } from '../context/SnackbarContext';
import { useAudioStopsOverlay } from '../hooks/useAudioStopsOverlay';
import { useRecords } from '../hooks/useContent';
import { useTrailsOverlay } from '../hooks/useTrailsOverlay';
import type { ScreenProps, TabRootParams } from '../navigation/routes';
import type { Place } from '../offline/types';
import type { CameraTarget, MapViewHandle } from '../services/mapView';
import { SPACING } from '../styles/theme';
import { filterPlaces, type PlaceFilter } from '../utils/placeFilter';

const SELECTED_PIN_SCALE = 1.35;

export function MapScreen({ route }: ScreenProps<'Map'>) {
  const placesQuery = useRecords('places');
  return (
    <Screen edges={[]}>
      <ContentView query={placesQuery} skeleton="cover">
        {places => <PlacesMap places={places} params={route.params} />}
      </ContentView>
    </Screen>
  );
}

function createPlaceCamera({ lat, lon }: Place): CameraTarget {
  return { center: [lon, lat], zoom: STREET_ZOOM };
}

function PlacesMap({ places, params }: { places: Place[]; params: TabRootParams['Map'] }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const showSnackbar = useShowSnackbar();
  const cameraDurationMs = useCameraDurationMs();
  const mapRef = useRef<MapViewHandle>(null);
  const [filter, setFilter] = useState<PlaceFilter>('all');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [cardHeight, setCardHeight] = useState(0);

  const requestedPlace = places.find(place => place.id === params?.placeId);
  const visiblePlaces = useMemo(() => filterPlaces(places, filter), [filter, places]);
  const selectedPlaces = useMemo(
    () => visiblePlaces.filter(place => place.id === selectedId),
    [selectedId, visiblePlaces],
  );
  const selectedPlace = selectedPlaces.at(0);
  const overlays = [
    useTrailsOverlay(),
    useAudioStopsOverlay(),
    usePlacesOverlay({
      id: 'places',
      places: visiblePlaces,
      isClustered: true,
      onSelect: setSelectedId,
    }),
    usePlacesOverlay({
      id: 'selected-place',
      places: selectedPlaces,
      scale: SELECTED_PIN_SCALE,
      onSelect: setSelectedId,
    }),
  ];

  // `params` is a new object for each "Show on map", also when the place is the same.
  useEffect(() => {
    if (requestedPlace) {
      setFilter('all');
      setSelectedId(requestedPlace.id);
      mapRef.current?.moveCamera(createPlaceCamera(requestedPlace), cameraDurationMs);
    }
  }, [cameraDurationMs, params, requestedPlace]);

  function changeFilter(nextFilter: PlaceFilter) {
    setFilter(nextFilter);
    showSnackbar(
      filterPlaces(places, nextFilter).length === 0 ? { message: t('map.noPlaces') } : null,
    );
  }

  return (
    <>
      <TownMap
        ref={mapRef}
        overlays={overlays}
        initialCamera={requestedPlace && createPlaceCamera(requestedPlace)}
        bottomInset={selectedPlace ? cardHeight + SPACING.md : 0}
        onPress={() => setSelectedId(null)}
      />
      <View style={[styles.chips, { top: insets.top }]}>
        <CategoryChips value={filter} onChange={changeFilter} />
      </View>
      <View style={styles.controls}>
        <View style={styles.locateButton}>
          <LocateButton mapRef={mapRef} />
        </View>
        {selectedPlace && (
          <View onLayout={event => setCardHeight(event.nativeEvent.layout.height)}>
            <PlaceCard place={selectedPlace} variant="floating" />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { position: 'absolute', left: 0, right: 0 },
  controls: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom: SPACING.md,
    gap: SPACING.md,
    pointerEvents: 'box-none',
  },
  locateButton: { alignSelf: 'flex-end' },
});
