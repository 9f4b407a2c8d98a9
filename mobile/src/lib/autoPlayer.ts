import type { GuideStop } from '../offline/audioGuide';
import type { Unsubscribe } from '../services/subscription';
import { findStopInRange, isWithinRadius } from '../utils/autoPlay';
import type { LocationStore } from './locationStore';
import { isAudible, type PlaybackStore } from './playbackStore';

interface AutoPlayOptions {
  stops: GuideStop[];
  townName: string;
  location: LocationStore;
  playback: PlaybackStore;
  /** In the background no fix arrives, so the last one may be far from the user. */
  isInForeground(): boolean;
}

/** Starts the nearest unplayed stop in range whenever the position changes or the player stops. */
export function startAutoPlay(options: AutoPlayOptions): Unsubscribe {
  const { stops, townName, location, playback, isInForeground } = options;
  let fix = location.getState().fix;
  let fixBeforePause = fix;

  function playStopInRange() {
    const { status } = playback.getState();
    if (status !== 'paused') {
      fixBeforePause = fix;
    }
    if (!fix || isAudible(status) || !isInForeground()) {
      return;
    }
    // During a pause, only a stop whose radius the user enters afterwards starts.
    const isSuppressed = (stop: GuideStop) =>
      status === 'paused' && fixBeforePause !== null && isWithinRadius(stop, fixBeforePause);
    const candidates = stops.filter(
      stop => stop.isDownloaded && !playback.hasPlayed(stop.id) && !isSuppressed(stop),
    );
    const stop = findStopInRange(candidates, fix);
    if (stop) {
      playback.playStop(stop, townName);
    }
  }

  function handleLocationChange() {
    if (location.getState().fix !== fix) {
      fix = location.getState().fix;
      playStopInRange();
    }
  }

  const subscriptions = [
    location.subscribe(handleLocationChange),
    playback.subscribe(playStopInRange),
  ];
  playStopInRange();
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
