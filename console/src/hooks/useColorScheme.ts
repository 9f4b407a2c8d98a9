import type { ColorScheme } from '@okolo/common/colors';
import { useSyncExternalStore } from 'react';

const darkSchemeQuery = window.matchMedia('(prefers-color-scheme: dark)');

function subscribeToScheme(listener: () => void): () => void {
  darkSchemeQuery.addEventListener('change', listener);
  return () => darkSchemeQuery.removeEventListener('change', listener);
}

export function useColorScheme(): ColorScheme {
  return useSyncExternalStore(subscribeToScheme, () =>
    darkSchemeQuery.matches ? 'dark' : 'light',
  );
}
