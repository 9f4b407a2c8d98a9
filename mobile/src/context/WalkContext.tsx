import {
  createContext,
  type PropsWithChildren,
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
} from 'react';
import { useTranslation } from 'react-i18next';

import { useRequiredContext } from '../hooks/useRequiredContext';
import { createWalkStore, type Walk, type WalkEvent, type WalkStore } from '../lib/walkStore';
import { navigationRef } from '../navigation/navigationRef';
import { useLocationStore } from './LocationContext';
import { useServices } from './ServicesContext';
import { useShowSnackbar } from './SnackbarContext';

const WalkContext = createContext<WalkStore | null>(null);

/** Tracks the walk in progress on every screen. */
export function WalkProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const services = useServices();
  const location = useLocationStore();
  const showSnackbar = useShowSnackbar();
  const [store] = useState(() => createWalkStore(services));

  const announceEvent = useEffectEvent((event: WalkEvent | 'restored') => {
    const message = t(`walk.event.${event}`);
    if (event === 'leftTrail') {
      services.device.vibrate();
    }
    if (event === 'reversed') {
      showSnackbar({ message });
    } else if (!navigationRef.isReady() || navigationRef.getCurrentRoute()?.name !== 'Walk') {
      showSnackbar({
        message,
        action: { label: t('walk.show'), onPress: () => navigationRef.navigate('Walk') },
      });
    }
  });

  useEffect(() => {
    void store.restoreWalk().then(isRestored => isRestored && announceEvent('restored'));
  }, [store]);

  useEffect(() => {
    let previousFix = location.getState().fix;
    return location.subscribe(() => {
      const { fix } = location.getState();
      const event = fix && fix !== previousFix && store.applyFix(fix);
      previousFix = fix;
      if (event) {
        announceEvent(event);
      }
    });
  }, [location, store]);

  return <WalkContext value={store}>{children}</WalkContext>;
}

export function useWalkStore(): WalkStore {
  return useRequiredContext(WalkContext, 'WalkContext');
}

/** Re-renders when the selected value changes. `select` must not create an object. */
export function useWalkState<Value>(select: (walk: Walk | null) => Value): Value {
  const store = useWalkStore();
  return useSyncExternalStore(store.subscribe, () => select(store.getWalk()));
}
