import {
  createContext,
  type PropsWithChildren,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';

import { AutoPlayTrigger, ObsoleteRecordingGuard } from '../components/audio/PlaybackEffects';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { createPlaybackStore, type PlaybackState, type PlaybackStore } from '../lib/playbackStore';
import { useServices } from './ServicesContext';
import { useSettings } from './SettingsContext';

const PlaybackContext = createContext<PlaybackStore | null>(null);

/** The one player behind the full screen, the inline player and the mini player. */
export function PlaybackProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const { settings } = useSettings();
  const [store] = useState(() => createPlaybackStore(services));
  const loadedStop = useSyncExternalStore(store.subscribe, () => store.getState().stop);

  useEffect(() => store.connectPlayer(), [store]);

  return (
    <PlaybackContext value={store}>
      {settings.autoPlayAudio && <AutoPlayTrigger store={store} />}
      {loadedStop && <ObsoleteRecordingGuard store={store} loadedStop={loadedStop} />}
      {children}
    </PlaybackContext>
  );
}

export function usePlaybackStore(): PlaybackStore {
  return useRequiredContext(PlaybackContext, 'PlaybackContext');
}

/** Re-renders when the selected value changes. `select` must not create an object. */
export function usePlaybackState<Value>(select: (state: PlaybackState) => Value): Value {
  const store = usePlaybackStore();
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
