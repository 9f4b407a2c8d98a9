import type { AudioService, PlaybackStatus } from '@okolo/mobile/src/services/audio';

import { createEmitter } from '../fakes/emitter';

const STATUS_EVENTS = ['playing', 'pause', 'timeupdate', 'ended', 'error', 'loadeddata'];

function getPlaybackState(element: HTMLAudioElement): PlaybackStatus['state'] {
  if (element.error) {
    return 'failed';
  }
  if (element.ended) {
    return 'ended';
  }
  if (element.readyState === element.HAVE_NOTHING) {
    return 'loading';
  }
  return element.paused ? 'paused' : 'playing';
}

export function createBrowserAudio(element: HTMLAudioElement): AudioService {
  const statuses = createEmitter<PlaybackStatus>();

  function emitStatus(): void {
    if (element.src) {
      statuses.emit({ state: getPlaybackState(element), positionSec: element.currentTime });
    }
  }

  const startPlayback = () => void element.play().catch(emitStatus);
  STATUS_EVENTS.forEach(name => element.addEventListener(name, emitStatus));

  return {
    playTrack({ uri }) {
      element.src = uri;
      startPlayback();
    },
    pause: () => element.pause(),
    resume: startPlayback,
    seekTo(positionSec) {
      element.currentTime = positionSec;
    },
    setPlaybackRate(rate) {
      element.defaultPlaybackRate = rate;
      element.playbackRate = rate;
    },
    stop() {
      element.removeAttribute('src');
      element.load();
    },
    onStatus: statuses.subscribe,
  };
}
