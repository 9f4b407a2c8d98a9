import { useSyncExternalStore } from 'react';

import { getSession, subscribeToSession, type Session } from '../lib/session';

export function useSession(): Session | null {
  return useSyncExternalStore(subscribeToSession, getSession);
}

export function useIsAdmin(): boolean {
  return useSession()?.editor.role === 'admin';
}
