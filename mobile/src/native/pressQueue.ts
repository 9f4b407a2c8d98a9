import type { NotificationData } from '../services/notifications';
import type { Unsubscribe } from '../services/subscription';

type PressListener = (data: NotificationData) => void;

export interface PressQueue {
  push(data: NotificationData): void;
  subscribe(listener: PressListener): Unsubscribe;
}

/** Holds the latest notification press until the app has mounted and subscribes. */
export function createPressQueue(): PressQueue {
  const listeners = new Set<PressListener>();
  let pendingPress: NotificationData | undefined;

  function pushPress(data: NotificationData): void {
    pendingPress = listeners.size === 0 ? data : undefined;
    listeners.forEach(listener => listener(data));
  }

  return {
    push: pushPress,
    subscribe(listener) {
      listeners.add(listener);
      if (pendingPress) {
        pushPress(pendingPress);
      }
      return () => void listeners.delete(listener);
    },
  };
}
