import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlaybackStore } from '../../context/PlaybackContext';
import { useStopPlayback, useStopPositionSec } from '../../hooks/useStopPlayback';
import type { GuideStop } from '../../offline/audioGuide';
import { SPACING } from '../../styles/theme';
import { formatClock } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Scrubber } from './Scrubber';

/** The scrubber between the elapsed time and the duration. */
export function PlaybackTimeline({ stop }: { stop: GuideStop }) {
  const { seekTo } = usePlaybackStore();
  const { isSeekable } = useStopPlayback(stop);
  const positionSec = useStopPositionSec(stop);
  const [previewSec, setPreviewSec] = useState<number | null>(null);

  return (
    <View style={styles.row}>
      <AppText aria-hidden variant="caption" color="mutedText" style={styles.time}>
        {formatClock(previewSec ?? positionSec)}
      </AppText>
      <View style={styles.scrubber}>
        <Scrubber
          positionSec={positionSec}
          durationSec={stop.durationSec}
          isDisabled={!isSeekable}
          onSeek={seekTo}
          onPreview={setPreviewSec}
        />
      </View>
      <AppText aria-hidden variant="caption" color="mutedText" style={styles.time}>
        {formatClock(stop.durationSec)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  scrubber: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
});
