import { usePlaybackState, usePlaybackStore } from '../context/PlaybackContext';
import { isAudible } from '../lib/playbackStore';
import type { GuideStop } from '../offline/audioGuide';
import { useTownName } from './useTownName';

/** Returns the player as one stop sees it: idle unless that stop is loaded. */
export function useStopPlayback(stop: GuideStop) {
  const store = usePlaybackStore();
  const townName = useTownName();
  const status = usePlaybackState(state => (state.stop?.id === stop.id ? state.status : 'idle'));
  const isPlaying = isAudible(status);

  function togglePlayback() {
    if (isPlaying) {
      store.pause();
    } else if (status === 'paused') {
      store.resume();
    } else {
      store.playStop(stop, townName);
    }
  }

  return {
    status,
    isPlaying,
    isSeekable: status !== 'idle' && status !== 'failed',
    togglePlayback,
  };
}

/** Re-renders several times a second while `stop` plays, so call it in a leaf component. */
export function useStopPositionSec(stop: GuideStop): number {
  return usePlaybackState(state => {
    if (state.stop?.id !== stop.id) {
      return 0;
    }
    // `durationSec` is rounded, so the player's last position differs from it.
    return state.status === 'ended'
      ? stop.durationSec
      : Math.min(state.positionSec, stop.durationSec);
  });
}
