import { getAssetPath } from '../offline/assets';
import type { GuideStop } from '../offline/audioGuide';
import type { Services } from '../services';
import type { PlaybackStatus } from '../services/audio';
import type { Unsubscribe } from '../services/subscription';
import { createObservableState } from './observableState';

export interface PlaybackState {
  /** The stop whose recording is loaded, as it was when playback started. */
  stop: GuideStop | null;
  status: PlaybackStatus['state'] | 'idle';
  positionSec: number;
  rate: number;
}

export type PlaybackStore = ReturnType<typeof createPlaybackStore>;

export function isAudible(status: PlaybackState['status']): boolean {
  return status === 'playing' || status === 'loading';
}

/** Holds the player's state outside React, so that its progress re-renders only subscribers. */
export function createPlaybackStore({ audio, files }: Pick<Services, 'audio' | 'files'>) {
  const playedStopIds = new Set<string>();
  const { getState, setState, subscribe } = createObservableState<PlaybackState>({
    stop: null,
    status: 'idle',
    positionSec: 0,
    rate: 1,
  });

  function updateState(changes: Partial<PlaybackState>) {
    setState({ ...getState(), ...changes });
  }

  const getAssetUri = (url: string) => files.getFileUri(getAssetPath(url));

  function seekTo(targetSec: number) {
    const { stop, status } = getState();
    if (!stop) {
      return;
    }
    const positionSec = Math.min(Math.max(targetSec, 0), stop.durationSec);
    audio.seekTo(positionSec);
    updateState({ positionSec });
    if (status === 'ended' && positionSec < stop.durationSec) {
      audio.resume();
    }
  }

  return {
    getState,
    subscribe,

    /** Follows the player until the returned function is called, which also stops it. */
    connectPlayer(): Unsubscribe {
      const unsubscribe = audio.onStatus(({ state: status, positionSec }) =>
        updateState({ status, positionSec }),
      );
      return () => {
        unsubscribe();
        audio.stop();
      };
    },

    /** Whether the stop has been started, by the user or by auto-play, since the app launched. */
    hasPlayed: (stopId: string) => playedStopIds.has(stopId),

    /** Starts `stop` from its beginning. `townName` is the lock screen's second line. */
    playStop(stop: GuideStop, townName: string) {
      const artworkUrl = stop.place?.thumbnailUrls[0];
      playedStopIds.add(stop.id);
      updateState({ stop, status: 'loading', positionSec: 0 });
      audio.playTrack({
        uri: getAssetUri(stop.recordingUrl),
        title: stop.title,
        artist: townName,
        artworkUri: artworkUrl && getAssetUri(artworkUrl),
      });
    },

    pause: () => audio.pause(),
    resume: () => audio.resume(),
    seekTo,
    seekBy: (deltaSec: number) => seekTo(getState().positionSec + deltaSec),

    setRate(rate: number) {
      audio.setPlaybackRate(rate);
      updateState({ rate });
    },

    closePlayer() {
      audio.stop();
      updateState({ stop: null, status: 'idle', positionSec: 0 });
    },
  };
}
