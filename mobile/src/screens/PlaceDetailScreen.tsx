import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InlinePlayer } from '../components/audio/InlinePlayer';
import { AppText } from '../components/common/AppText';
import { ContentView } from '../components/common/ContentView';
import { DetailPage } from '../components/common/DetailPage';
import { useDistanceText } from '../components/common/DistanceText';
import { Icon } from '../components/common/Icon';
import { Screen } from '../components/common/Screen';
import { FloatingBackButton } from '../components/common/ScreenHeader';
import { StateView } from '../components/common/StateView';
import { CategoryLabel } from '../components/places/CategoryLabel';
import { PhotoGallery } from '../components/places/PhotoGallery';
import { PlaceActions } from '../components/places/PlaceActions';
import { useRecord } from '../hooks/useContent';
import { useFormatters } from '../hooks/useFormatters';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { openTab } from '../navigation/navigationRef';
import type { ScreenProps } from '../navigation/routes';
import type { Place } from '../offline/types';
import { SPACING } from '../styles/theme';

export function PlaceDetailScreen({ route }: ScreenProps<'PlaceDetail'>) {
  const { t } = useTranslation();
  const placeQuery = useRecord('places', route.params.placeId);
  return (
    <Screen edges={['bottom']}>
      <ContentView query={placeQuery} skeleton="cover">
        {place =>
          place ? (
            <PlaceDetails key={place.id} place={place} />
          ) : (
            <StateView
              icon={MapPinOff}
              title={t('places.missing.title')}
              message={t('places.missing.message')}
              action={{ label: t('places.noMatch.action'), onPress: () => openTab('Places') }}
            />
          )
        }
      </ContentView>
      <FloatingBackButton />
    </Screen>
  );
}

function PlaceDetails({ place }: { place: Place }) {
  const { localize } = useFormatters();
  const isNarrow = useIsNarrowScreen();
  const name = localize(place.name);
  const description = localize(place.description);
  return (
    <DetailPage title={name} cover={<PhotoGallery place={place} />}>
      <View>
        <AppText variant={isNarrow ? 'heading' : 'title'}>{name}</AppText>
        <View style={styles.summary}>
          <CategoryLabel category={place.categoryId} />
          <DistanceAway place={place} />
        </View>
      </View>
      <PlaceActions place={place} />
      {place.audioStopId && <InlinePlayer audioStopId={place.audioStopId} />}
      {description !== '' && <AppText selectable>{description}</AppText>}
      <DetailRow icon={Clock} text={localize(place.openingNotes)} />
      <DetailRow icon={MapPin} text={place.addressText} />
    </DetailPage>
  );
}

function DistanceAway({ place }: { place: Place }) {
  const { t } = useTranslation();
  const distance = useDistanceText(place);
  return (
    distance && (
      <AppText variant="caption" color="mutedText">
        · {t('places.away', { distance })}
      </AppText>
    )
  );
}

function DetailRow({ icon, text }: { icon: LucideIcon; text: string }) {
  if (text === '') {
    return null;
  }
  return (
    <View style={styles.detailRow}>
      <Icon icon={icon} />
      <AppText selectable style={styles.detailText}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  detailRow: { flexDirection: 'row', gap: SPACING.md },
  detailText: { flex: 1, fontSize: 15, lineHeight: 20 },
});
