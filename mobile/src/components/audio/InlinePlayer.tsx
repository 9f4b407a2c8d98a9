import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGuideStops } from '../../hooks/useGuideStops';
import { useAppNavigation } from '../../navigation/routes';
import { MIN_TARGET_SIZE, SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';
import { PlayButton, SkipButton } from './PlaybackButtons';
import { PlaybackTimeline } from './PlaybackTimeline';
import { FallbackNote, RecordingProblemBanner } from './RecordingStatus';

export function InlinePlayer({ audioStopId }: { audioStopId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const stop = useGuideStops().data?.find(({ id }) => id === audioStopId);
  if (!stop) {
    return null;
  }

  return (
    <View style={styles.container}>
      <Card variant="tint" style={styles.card}>
        <View style={styles.row}>
          <PlayButton stop={stop} />
          <Touchable
            accessibilityHint={t('audio.openPlayer')}
            onPress={() => navigation.navigate('AudioPlayer', { audioStopId })}
            style={styles.title}
          >
            <AppText variant="label">{stop.title}</AppText>
            <FallbackNote stop={stop} />
          </Touchable>
          <SkipButton stop={stop} direction="back" />
          <SkipButton stop={stop} direction="forward" />
        </View>
        <PlaybackTimeline stop={stop} />
      </Card>
      <RecordingProblemBanner stop={stop} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  card: { paddingBottom: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingLeft: SPACING.md },
});
