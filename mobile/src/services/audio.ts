import type { Unsubscribe } from './subscription';

export interface AudioTrack {
  uri: string;
  /** `title`, `artist` and `artworkUri` appear on the lock screen. */
  title: string;
  artist: string;
  artworkUri?: string;
}

export interface PlaybackStatus {
  /** The system also causes `paused`: lock-screen controls, a call, unplugged headphones. */
  state: 'loading' | 'playing' | 'paused' | 'ended' | 'failed';
  positionSec: number;
}

/** One player, which continues in the background. */
export interface AudioService {
  /** Replaces the current track and starts it. A missing or corrupt file reports `failed`. */
  playTrack(track: AudioTrack): void;
  pause(): void;
  resume(): void;
  seekTo(positionSec: number): void;
  /** The rate also applies to later tracks. */
  setPlaybackRate(rate: number): void;
  /** Releases the track and removes the lock-screen controls. No status follows. */
  stop(): void;
  onStatus(listener: (status: PlaybackStatus) => void): Unsubscribe;
}
