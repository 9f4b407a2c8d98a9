import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useRecord } from '../../hooks/useContent';
import { useFormatters } from '../../hooks/useFormatters';
import { useNearbyPlaces } from '../../hooks/useNearbyPlaces';
import { openTab } from '../../navigation/navigationRef';
import { useAppNavigation } from '../../navigation/routes';
import type { Town } from '../../offline/types';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { DistanceText } from '../common/DistanceText';
import { Touchable } from '../common/Touchable';
import { PlacePicture } from '../places/PlacePicture';

export function NearbyPlaces({ town }: { town: Town }) {
  const { t } = useTranslation();
  const { placeIds, isNearUser } = useNearbyPlaces(town);
  if (!placeIds?.length) {
    return null;
  }
  return (
    <View>
      <View style={styles.header}>
        <AppText variant="subheading" style={styles.title}>
          {isNearUser ? t('home.nearYou') : t('home.inTheCentre')}
        </AppText>
        <Touchable onPress={() => openTab('Places')} style={styles.link}>
          <AppText variant="label" color="primary">
            {t('home.seeAll')}
          </AppText>
        </Touchable>
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {placeIds.map(placeId => (
          <NearbyPlace key={placeId} placeId={placeId} />
        ))}
      </ScrollView>
    </View>
  );
}

const NearbyPlace = memo(function NearbyPlace({ placeId }: { placeId: string }) {
  const { localize } = useFormatters();
  const navigation = useAppNavigation();
  const { data: place } = useRecord('places', placeId);
  if (!place) {
    return null;
  }
  return (
    <Touchable onPress={() => navigation.navigate('PlaceDetail', { placeId })} style={styles.place}>
      <PlacePicture place={place} style={styles.picture} />
      <AppText variant="label" numberOfLines={2}>
        {localize(place.name)}
      </AppText>
      <DistanceText target={place} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg },
  title: { flex: 1 },
  link: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.lg },
  row: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  place: { width: 150 },
  picture: { height: 92, marginBottom: SPACING.xs, borderRadius: RADIUS.card },
});
