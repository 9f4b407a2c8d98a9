import type { AudioService, AudioTrack, PlaybackStatus } from '@okolo/mobile/src/services/audio';

import { createEmitter } from './emitter';

export interface FakeAudio extends AudioService {
  /** Every track that was started, in order. */
  playedTracks: AudioTrack[];
  /** `null` while no track is loaded. */
  status: PlaybackStatus | null;
  playbackRate: number;
  /** Simulates the player: progress, the end of the track, an interruption or a failure. */
  emitStatus(change: Partial<PlaybackStatus>): void;
}

export function createFakeAudio(): FakeAudio {
  const statuses = createEmitter<PlaybackStatus>();
  const audio: FakeAudio = {
    playedTracks: [],
    status: null,
    playbackRate: 1,
    emitStatus(change) {
      if (audio.status) {
        audio.status = { ...audio.status, ...change };
        statuses.emit(audio.status);
      }
    },
    playTrack(track) {
      audio.playedTracks.push(track);
      audio.status = { state: 'loading', positionSec: 0 };
      audio.emitStatus({ state: 'playing' });
    },
    pause: () => audio.emitStatus({ state: 'paused' }),
    resume: () => audio.emitStatus({ state: 'playing' }),
    seekTo: positionSec => audio.emitStatus({ positionSec }),
    setPlaybackRate(rate) {
      audio.playbackRate = rate;
    },
    stop() {
      audio.status = null;
    },
    onStatus: statuses.subscribe,
  };
  return audio;
}
