import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useStopPlayback } from '../../hooks/useStopPlayback';
import { useAppNavigation } from '../../navigation/routes';
import type { GuideStop } from '../../offline/audioGuide';
import { createStyleHook } from '../../styles/createStyleHook';
import { SPACING } from '../../styles/theme';
import { formatClock } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { DistanceText } from '../common/DistanceText';
import { Icon } from '../common/Icon';
import { FallbackNote } from './RecordingStatus';
import { StopPicture } from './StopPicture';

export function AudioStopRow({ stop }: { stop: GuideStop }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowScreen();
  const { isPlaying, togglePlayback } = useStopPlayback(stop);

  function openStop() {
    if (stop.isDownloaded && !isPlaying) {
      togglePlayback();
    }
    navigation.navigate('AudioPlayer', { audioStopId: stop.id });
  }

  return (
    <Card onPress={openStop} style={[styles.card, isPlaying && styles.playingCard]}>
      <StopPicture stop={stop} size={72} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{stop.title}</AppText>
        <View style={styles.details}>
          {stop.isDownloaded && (
            <View role="img" accessible aria-label={t('audio.downloaded')}>
              <Icon icon={CircleCheck} color="success" size={15} />
            </View>
          )}
          <AppText variant="caption" color="mutedText">
            {formatClock(stop.durationSec)}
          </AppText>
          {isNarrow && <DistanceText target={stop} />}
          {isPlaying && (
            <>
              <Icon icon={AudioLines} size={15} />
              <AppText variant="small" color="primary">
                {t('audio.playing')}
              </AppText>
            </>
          )}
        </View>
        <FallbackNote stop={stop} />
        {!stop.isDownloaded && <Badge tone="warning" label={t('audio.needsDownload')} />}
      </View>
      {!isNarrow && <DistanceText target={stop} />}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,

    padding: 10,
    paddingRight: SPACING.md,
  },
  playingCard: { borderColor: colors.primary },
  text: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
}));
