import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createStyleHook } from '../../styles/createStyleHook';
import { MIN_TARGET_SIZE, RADIUS } from '../../styles/theme';
import { formatClock } from '../../utils/format';

const THUMB_SIZE = 16;
const ACCESSIBILITY_STEP_SEC = 5;
/** A drag starts after this many points sideways, so that a vertical swipe still scrolls. */
const DRAG_THRESHOLD = 6;

interface ScrubberProps {
  positionSec: number;
  durationSec: number;
  isDisabled: boolean;
  onSeek(positionSec: number): void;
  /** Reports the position under the finger during a drag, and null after it. */
  onPreview(positionSec: number | null): void;
}

export function Scrubber({
  positionSec,
  durationSec,
  isDisabled,
  onSeek,
  onPreview,
}: ScrubberProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const trackWidth = useSharedValue(0);
  const dragFraction = useSharedValue<number | null>(null);
  const playedFraction = durationSec > 0 ? positionSec / durationSec : 0;

  const fillStyle = useAnimatedStyle(
    () => ({ width: (dragFraction.get() ?? playedFraction) * trackWidth.get() }),
    [dragFraction, playedFraction, trackWidth],
  );

  const gesture = useMemo(() => {
    function getFraction(x: number): number {
      'worklet';
      return Math.min(1, Math.max(0, (x - THUMB_SIZE / 2) / trackWidth.get()));
    }
    // The thumb is released after the seek, so that it does not jump back in between.
    function finishDrag(fraction: number | null) {
      if (fraction !== null) {
        onSeek(fraction * durationSec);
      }
      onPreview(null);
      dragFraction.set(null);
    }
    const drag = Gesture.Pan()
      .withTestId('scrubber-drag')
      .enabled(!isDisabled)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(({ x }) => {
        dragFraction.set(getFraction(x));
        scheduleOnRN(onPreview, getFraction(x) * durationSec);
      })
      .onEnd(({ x }, isCompleted) => scheduleOnRN(finishDrag, isCompleted ? getFraction(x) : null));
    const tap = Gesture.Tap()
      .enabled(!isDisabled)
      .onEnd(({ x }) => scheduleOnRN(finishDrag, getFraction(x)));
    return Gesture.Race(drag, tap);
  }, [dragFraction, durationSec, isDisabled, onPreview, onSeek, trackWidth]);

  function adjustPosition({ nativeEvent }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSeek(positionSec + direction * ACCESSIBILITY_STEP_SEC);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // iOS maps only this role to the adjustable trait, not `role="slider"`.
        accessibilityRole="adjustable"
        aria-label={t('audio.position')}
        aria-disabled={isDisabled}
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={Math.floor(positionSec)}
        aria-valuetext={t('audio.elapsed', {
          position: formatClock(positionSec),
          duration: formatClock(durationSec),
        })}
        accessibilityActions={isDisabled ? [] : [{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={adjustPosition}
        onLayout={({ nativeEvent }) => trackWidth.set(nativeEvent.layout.width - THUMB_SIZE)}
        style={styles.target}
      >
        <View style={styles.track} />
        <Animated.View style={[styles.fill, fillStyle]} />
        <View style={[styles.thumb, isDisabled && styles.disabledThumb]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  target: {
    height: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: THUMB_SIZE / 2,
  },
  track: {
    position: 'absolute',
    left: THUMB_SIZE / 2,
    right: THUMB_SIZE / 2,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.mutedText,
    opacity: 0.3,
  },
  fill: { height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginHorizontal: -THUMB_SIZE / 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
  disabledThumb: { transform: [{ scale: 0.6 }] },
}));
