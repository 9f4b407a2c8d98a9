import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePlaybackStore } from '../../context/PlaybackContext';
import { useStopPlayback } from '../../hooks/useStopPlayback';
import type { GuideStop } from '../../offline/audioGuide';
import { MIN_TARGET_SIZE } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

const SKIP_SEC = 15;

interface PlayButtonProps {
  stop: GuideStop;
  size?: number;
  /** Draws the bare icon, for the mini player's dark background. */
  isInverse?: boolean;
}

export function PlayButton({ stop, size, isInverse }: PlayButtonProps) {
  const { t } = useTranslation();
  const { isPlaying, togglePlayback } = useStopPlayback(stop);
  return (
    <IconButton
      icon={isPlaying ? Pause : Play}
      label={t(isPlaying ? 'audio.pause' : 'audio.play')}
      variant={isInverse ? 'plain' : 'filled'}
      color={isInverse ? 'onInverseSurface' : 'onPrimary'}
      size={size}
      isDisabled={!stop.isDownloaded}
      onPress={togglePlayback}
    />
  );
}

interface SkipButtonProps {
  stop: GuideStop;
  direction: 'back' | 'forward';
  size?: number;
}

export function SkipButton({ stop, direction, size = MIN_TARGET_SIZE }: SkipButtonProps) {
  const { t } = useTranslation();
  const { seekBy } = usePlaybackStore();
  const { isSeekable } = useStopPlayback(stop);
  const isBack = direction === 'back';
  return (
    <Touchable
      aria-label={t(`audio.skip.${direction}`)}
      disabled={!isSeekable}
      onPress={() => seekBy(isBack ? -SKIP_SEC : SKIP_SEC)}
      style={[styles.skipButton, { width: size, height: size }]}
    >
      <Icon icon={isBack ? RotateCcw : RotateCw} color="text" size={size * 0.66} />
      <AppText
        variant="small"
        allowFontScaling={false}
        style={[styles.skipLabel, { fontSize: size * 0.21 }]}
      >
        {SKIP_SEC}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  skipButton: { alignItems: 'center', justifyContent: 'center' },
  skipLabel: { position: 'absolute' },
});
