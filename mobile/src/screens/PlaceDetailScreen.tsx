import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InlinePlayer } from '../components/audio/InlinePlayer';
import { AppText } from '../components/common/AppText';
import { ContentView } from '../components/common/ContentView';
import { CoverPanel, CoverScrollView } from '../components/common/CoverScrollView';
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
      <ContentView query={placeQuery} skeleton="detail">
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
  const description = localize(place.description);
  return (
    <CoverScrollView>
      <PhotoGallery place={place} />
      <CoverPanel>
        <View>
          <AppText variant={isNarrow ? 'heading' : 'title'}>{localize(place.name)}</AppText>
          <View style={styles.summary}>
            <CategoryLabel category={place.categoryId} />
            <DistanceAway place={place} />
          </View>
        </View>
        <PlaceActions place={place} />
        {place.audioStopId && <InlinePlayer audioStopId={place.audioStopId} />}
        {description !== '' && <AppText selectable>{description}</AppText>}
        <Fact icon={Clock} text={localize(place.openingNotes)} />
        <Fact icon={MapPin} text={place.addressText} />
      </CoverPanel>
    </CoverScrollView>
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

function Fact({ icon, text }: { icon: LucideIcon; text: string }) {
  if (text === '') {
    return null;
  }
  return (
    <View style={styles.fact}>
      <Icon icon={icon} />
      <AppText selectable style={styles.factText}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  fact: { flexDirection: 'row', gap: SPACING.md },
  factText: { flex: 1, fontSize: 15, lineHeight: 20 },
});
