import {
  type AudioPlayer,
  type AudioStatus,
  createAudioPlayer,
  setAudioModeAsync,
} from 'expo-audio';
import { DeviceEventEmitter } from 'react-native';

import type { AudioService, AudioTrack, PlaybackStatus } from '../services/audio';

const STATUS_INTERVAL_MS = 250;

// expo-audio pauses for unplugged headphones on iOS only. AudioBecomingNoisyReceiver.kt emits this.
const HEADPHONES_UNPLUGGED_EVENT = 'audioBecomingNoisy';

type PlaybackState = PlaybackStatus['state'];

/** `error` and `didJustFinish` are set in one event only, so their states have to persist. */
function getNextState(state: PlaybackState, status: AudioStatus): PlaybackState {
  if (status.error || state === 'failed') {
    return 'failed';
  }
  if (status.didJustFinish) {
    return 'ended';
  }
  if (status.playing) {
    return 'playing';
  }
  if (state === 'ended' || !status.isLoaded) {
    return state;
  }
  return 'paused';
}

export function createAudioService(): AudioService {
  const listeners = new Set<(status: PlaybackStatus) => void>();
  let player: AudioPlayer | undefined;
  let playbackRate = 1;
  let pendingSeek: Promise<void> = Promise.resolve();

  function emitStatus(status: PlaybackStatus): void {
    listeners.forEach(listener => listener(status));
  }

  function releasePlayer(): void {
    player?.removeAllListeners('playbackStatusUpdate');
    player?.pause();
    player?.clearLockScreenControls();
    player?.remove();
    player?.release();
    player = undefined;
  }

  function loadTrack({ uri, title, artist, artworkUri }: AudioTrack): void {
    let state: PlaybackState = 'loading';
    player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
    player.addListener('playbackStatusUpdate', status => {
      state = getNextState(state, status);
      emitStatus({ state, positionSec: status.currentTime });
    });
    player.setPlaybackRate(playbackRate);
    // Without this, Android stops background playback after about 3 minutes.
    player.setActiveForLockScreen(
      true,
      { title, artist, artworkUrl: artworkUri },
      { showSeekBackward: true, showSeekForward: true },
    );
  }

  function startPlayback(): void {
    try {
      player?.play();
    } catch {
      // iOS refuses to activate the audio session during a call.
      emitStatus({ state: 'paused', positionSec: player?.currentTime ?? 0 });
    }
  }

  // Lock-screen controls and pausing for a call both require `doNotMix`.
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  DeviceEventEmitter.addListener(HEADPHONES_UNPLUGGED_EVENT, () => player?.pause());

  return {
    playTrack(track) {
      releasePlayer();
      loadTrack(track);
      startPlayback();
    },
    pause: () => player?.pause(),
    // Seeking is asynchronous, and iOS ignores `play` while the position is at the track's end.
    resume: () => void pendingSeek.then(startPlayback),
    seekTo(positionSec) {
      // iOS defaults both tolerances to infinity. Releasing the player can reject the seek.
      pendingSeek = player?.seekTo(positionSec, 0, 0).catch(() => {}) ?? pendingSeek;
    },
    setPlaybackRate(rate) {
      playbackRate = rate;
      player?.setPlaybackRate(rate);
    },
    stop: releasePlayer,
    onStatus(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
