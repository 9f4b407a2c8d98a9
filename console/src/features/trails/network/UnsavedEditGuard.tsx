import { useEffect } from 'react';

import { UnsavedChangesGuard } from '../../../components/form/UnsavedChangesGuard';
import type { EditorContext } from './useNetworkEditor';

interface UnsavedEditGuardProps {
  editor: EditorContext;
  hasChanges: boolean;
}

/** Asks before another selection, tool or page discards a panel's unsaved changes. */
export function UnsavedEditGuard({ editor, hasChanges }: UnsavedEditGuardProps) {
  const { setHasUnsavedChanges, blockedChange } = editor;

  useEffect(() => {
    setHasUnsavedChanges(hasChanges);
    return () => setHasUnsavedChanges(false);
  }, [setHasUnsavedChanges, hasChanges]);

  return <UnsavedChangesGuard hasChanges={hasChanges} blockedChange={blockedChange} />;
}
