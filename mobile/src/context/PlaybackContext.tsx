import type { PropsWithChildren } from 'react';

export function PlaybackProvider({ children }: PropsWithChildren) {
  return children;
}
