import type { PropsWithChildren } from 'react';

export function WalkProvider({ children }: PropsWithChildren) {
  return children;
}
