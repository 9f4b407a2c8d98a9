import { createContext, type PropsWithChildren, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRequiredContext } from '../hooks/useRequiredContext';

const SNACKBAR_DURATION_MS = 6000;

export interface SnackbarContent {
  message: string;
  action?: { label: string; onPress(): void };
}

type ShowSnackbar = (content: SnackbarContent | null) => void;

const SnackbarContentContext = createContext<SnackbarContent | null>(null);
const ShowSnackbarContext = createContext<ShowSnackbar | null>(null);

/** Holds the current snackbar, which the focused `Screen` draws. */
export function SnackbarProvider({ children }: PropsWithChildren) {
  const [content, setContent] = useState<SnackbarContent | null>(null);

  useEffect(() => {
    if (!content) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(content.message);
    const timer = setTimeout(() => setContent(null), SNACKBAR_DURATION_MS);
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <ShowSnackbarContext value={setContent}>
      <SnackbarContentContext value={content}>{children}</SnackbarContentContext>
    </ShowSnackbarContext>
  );
}

/** Returns a stable function that replaces the current snackbar. Null hides it. */
export function useShowSnackbar(): ShowSnackbar {
  return useRequiredContext(ShowSnackbarContext, 'ShowSnackbarContext');
}

export function useSnackbarContent(): SnackbarContent | null {
  return useContext(SnackbarContentContext);
}
