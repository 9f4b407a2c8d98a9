import Headphones from 'lucide-react-native/icons/headphones';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { usePlaybackState, usePlaybackStore } from '../../context/PlaybackContext';
import { useLanguage } from '../../context/SettingsContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/routes';
import type { GuideStop } from '../../offline/audioGuide';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DistanceText } from '../common/DistanceText';
import { Icon } from '../common/Icon';
import { Picture } from '../common/Picture';
import { SegmentedControl } from '../common/SegmentedControl';
import { Touchable } from '../common/Touchable';
import { PlayButton, SkipButton } from './PlaybackButtons';
import { PlaybackTimeline } from './PlaybackTimeline';
import { FallbackNote, RecordingProblemBanner } from './RecordingStatus';

const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 2];
/** Leaves the controls on a small screen without scrolling. */
const PICTURE_HEIGHT_FRACTION = 0.3;

export function FullPlayer({ stop }: { stop: GuideStop }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Picture
        url={stop.place?.photoUrls[0]}
        icon={Headphones}
        iconSize={72}
        style={[styles.picture, { height: height * PICTURE_HEIGHT_FRACTION }]}
      />
      <View>
        <AppText variant="heading">{stop.title}</AppText>
        <StopLocation stop={stop} />
        <FallbackNote stop={stop} />
      </View>
      <RecordingProblemBanner stop={stop} />
      <View>
        <PlaybackTimeline stop={stop} />
        <View style={styles.controls}>
          <SkipButton stop={stop} direction="back" size={56} />
          <PlayButton stop={stop} size={72} />
          <SkipButton stop={stop} direction="forward" size={56} />
        </View>
      </View>
      <RateControl />
      {stop.transcript !== '' && (
        <Card style={styles.transcript}>
          <AppText variant="subheading">{t('audio.transcript')}</AppText>
          <AppText selectable>{stop.transcript}</AppText>
        </Card>
      )}
    </ScrollView>
  );
}

function StopLocation({ stop }: { stop: GuideStop }) {
  const { localize } = useFormatters();
  const navigation = useAppNavigation();
  const { place } = stop;
  return (
    <View style={styles.location}>
      {place && (
        <Touchable
          role="link"
          onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
          style={styles.placeLink}
        >
          <Icon icon={MapPin} size={16} />
          <AppText variant="label" color="primary" style={styles.placeName}>
            {localize(place.name)}
          </AppText>
        </Touchable>
      )}
      <DistanceText target={stop} />
    </View>
  );
}

function RateControl() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { setRate } = usePlaybackStore();
  const rate = usePlaybackState(state => state.rate);
  const options = PLAYBACK_RATES.map(value => ({
    value,
    label: `${value.toLocaleString(language)}×`,
  }));
  return (
    <View style={styles.rate}>
      <AppText variant="caption" color="mutedText">
        {t('audio.speed')}
      </AppText>
      <SegmentedControl options={options} value={rate} onChange={setRate} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
  picture: { marginBottom: SPACING.xs, borderRadius: RADIUS.sheet },
  location: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  placeLink: {
    flexShrink: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  placeName: { flexShrink: 1 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
  },
  rate: { gap: SPACING.xs },
  transcript: { gap: SPACING.sm, marginTop: SPACING.xs, padding: SPACING.lg },
});
