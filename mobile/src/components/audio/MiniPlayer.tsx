import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePlaybackState, usePlaybackStore } from '../../context/PlaybackContext';
import { useGuideStops } from '../../hooks/useGuideStops';
import { useStopPlayback, useStopPositionSec } from '../../hooks/useStopPlayback';
import { useAppNavigation } from '../../navigation/routes';
import type { GuideStop } from '../../offline/audioGuide';
import { createStyleHook } from '../../styles/createStyleHook';
import { RADIUS, SPACING } from '../../styles/theme';
import { formatClock } from '../../utils/format';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { PlayButton } from './PlaybackButtons';
import { StopPicture } from './StopPicture';

/** Shows while a recording is loaded. */
export function MiniPlayer() {
  const loadedStop = usePlaybackState(state => state.stop);
  return loadedStop && <LoadedMiniPlayer loadedStop={loadedStop} />;
}

function LoadedMiniPlayer({ loadedStop }: { loadedStop: GuideStop }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { closePlayer } = usePlaybackStore();
  // The title follows a language switch or an update that keeps the recording.
  const stop = useGuideStops().data?.find(({ id }) => id === loadedStop.id) ?? loadedStop;

  return (
    <View role="region" aria-label={t('audio.miniPlayer')} style={styles.player}>
      <Touchable
        accessibilityHint={t('audio.openPlayer')}
        onPress={() => navigation.navigate('AudioPlayer', { audioStopId: stop.id })}
        style={styles.summary}
      >
        <StopPicture stop={stop} size={40} />
        <View style={styles.text}>
          <AppText variant="label" color="onInverseSurface" numberOfLines={1}>
            {stop.title}
          </AppText>
          <StatusText stop={stop} />
        </View>
      </Touchable>
      <PlayButton stop={stop} isInverse />
      <IconButton
        icon={X}
        label={t('audio.closePlayer')}
        color="onInverseSurface"
        onPress={closePlayer}
      />
      <ProgressLine stop={stop} />
    </View>
  );
}

function StatusText({ stop }: { stop: GuideStop }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status } = useStopPlayback(stop);
  const remainingSec = stop.durationSec - Math.floor(useStopPositionSec(stop));

  if (status === 'failed') {
    return (
      <AppText variant="caption" color="warning" numberOfLines={1}>
        {t('audio.failed.title')}
      </AppText>
    );
  }
  return (
    <AppText variant="caption" color="onInverseSurface" numberOfLines={1} style={styles.status}>
      {status === 'ended'
        ? t('audio.ended')
        : t('audio.remaining', { time: formatClock(remainingSec) })}
    </AppText>
  );
}

function ProgressLine({ stop }: { stop: GuideStop }) {
  const styles = useStyles();
  const percent = (100 * useStopPositionSec(stop)) / Math.max(1, stop.durationSec);
  return (
    <View style={styles.progressTrack}>
      <View style={[styles.progressFill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  player: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: SPACING.sm,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.inverseSurface,
    overflow: 'hidden',
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
  },
  text: { flex: 1 },
  status: { opacity: 0.8, fontVariant: ['tabular-nums'] },
  progressTrack: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  progressFill: { height: 3, backgroundColor: colors.accent },
}));
