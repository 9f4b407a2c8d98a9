import Headphones from 'lucide-react-native/icons/headphones';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../context/SettingsContext';
import { useRecord } from '../../hooks/useContent';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useAppNavigation } from '../../navigation/routes';
import type { Place } from '../../offline/types';
import { RADIUS, SPACING } from '../../styles/theme';
import { formatDuration } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DistanceText } from '../common/DistanceText';
import { Icon } from '../common/Icon';
import { CategoryLabel } from './CategoryLabel';
import { PlacePicture } from './PlacePicture';

interface PlaceCardProps {
  place: Place;
  variant?: 'surface' | 'floating';
}

/** A place's summary, which opens its detail screen. */
export const PlaceCard = memo(function PlaceCard({ place, variant }: PlaceCardProps) {
  const navigation = useAppNavigation();
  const { localize } = useFormatters();
  const isNarrow = useIsNarrowScreen();
  return (
    <Card
      variant={variant}
      onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
      style={styles.card}
    >
      <PlacePicture place={place} style={styles.picture} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {localize(place.name)}
        </AppText>
        <View style={styles.details}>
          <CategoryLabel category={place.categoryId} />
          {place.audioStopId && <AudioLength audioStopId={place.audioStopId} />}
          {isNarrow && <DistanceText target={place} />}
        </View>
      </View>
      {!isNarrow && <DistanceText target={place} />}
    </Card>
  );
});

function AudioLength({ audioStopId }: { audioStopId: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: audioStop } = useRecord('audioStops', audioStopId);
  if (!audioStop) {
    return null;
  }
  const durationSec = audioStop.durationsSec[language] || audioStop.durationSec;
  const duration = formatDuration(Math.max(1, durationSec / 60));
  return (
    <View style={styles.audio}>
      <Icon icon={Headphones} color="mutedText" size={14} />
      <AppText
        variant="caption"
        color="mutedText"
        aria-label={t('places.audioLength', { duration })}
      >
        {duration}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 10,
    paddingRight: SPACING.md,
  },
  picture: { width: 76, height: 76, borderRadius: RADIUS.picture },
  text: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  audio: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
