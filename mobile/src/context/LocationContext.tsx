import {
  createContext,
  type PropsWithChildren,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import { AppState } from 'react-native';

import { useRequiredContext } from '../hooks/useRequiredContext';
import { createLocationStore, type LocationState, type LocationStore } from '../lib/locationStore';
import { useServices } from './ServicesContext';

const LocationContext = createContext<LocationStore | null>(null);

export function LocationProvider({ children }: PropsWithChildren) {
  const { location } = useServices();
  const [store] = useState(() => createLocationStore(location));

  useEffect(() => {
    function applyAppState(appState: string) {
      if (appState === 'background') {
        store.leaveForeground();
      } else {
        void store.enterForeground();
      }
    }
    applyAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', applyAppState);
    return () => {
      subscription.remove();
      store.leaveForeground();
    };
  }, [store]);

  return <LocationContext value={store}>{children}</LocationContext>;
}

/** Gives access to fixes without a re-render. */
export function useLocationStore(): LocationStore {
  return useRequiredContext(LocationContext, 'LocationContext');
}

/** Re-renders when the selected value changes. `select` must not create an object. */
export function useLocationState<Value>(select: (state: LocationState) => Value): Value {
  const store = useLocationStore();
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
