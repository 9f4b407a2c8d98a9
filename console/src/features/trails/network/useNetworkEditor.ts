import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';

import { getApiError } from '../../../lib/apiErrors';
import type { Junction, Segment, TrailNetwork } from '../trailNetwork';
import { NETWORK_QUERY_KEY } from '../useTrailNetwork';

/** What the editor is doing. It decides both the map's behaviour and the side panel. */
export type EditorState =
  | { mode: 'browse' | 'addJunction' | 'draw' | 'split' }
  | { mode: 'junction'; junctionId: string }
  | { mode: 'segment'; segmentId: string }
  /** `pointsText` lists the unsaved positions between the segment's ends. */
  | { mode: 'reshape'; segmentId: string; pointsText: string };

/** Sends one change and resolves to the state in which the editor continues. */
type NetworkEdit = () => Promise<EditorState>;

export type EditorContext = ReturnType<typeof useNetworkEditor>;

export function createJunctionState({ id }: Pick<Junction, 'id'>): EditorState {
  return { mode: 'junction', junctionId: id };
}

export function createSegmentState({ id }: Pick<Segment, 'id'>): EditorState {
  return { mode: 'segment', segmentId: id };
}

export function createBrowseState(): EditorState {
  return { mode: 'browse' };
}

export function useNetworkEditor(network: TrailNetwork) {
  const { t } = useTranslation('trails');
  const queryClient = useQueryClient();
  const [state, setState] = useState(createBrowseState);
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const [blockedState, setBlockedState] = useState<EditorState | null>(null);
  const reloadNetwork = () => queryClient.refetchQueries({ queryKey: NETWORK_QUERY_KEY });

  const mutation = useMutation({
    mutationFn: (edit: NetworkEdit) => edit(),
    onSuccess: async nextState => {
      // The next state may select a record that only the reloaded network has.
      await reloadNetwork();
      toast.success(t('network.saved'), { id: 'networkSaved' });
      setState(nextState);
    },
    // After a conflict, the next attempt needs the current revisions.
    onError: error => getApiError(error) && reloadNetwork(),
  });

  function enterState(nextState: EditorState): void {
    if (mutation.isError) {
      mutation.reset();
    }
    setBlockedState(null);
    setState(nextState);
  }

  function setPointsText(pointsText: string): void {
    setState(current => (current.mode === 'reshape' ? { ...current, pointsText } : current));
  }

  function saveEdit(edit: NetworkEdit): void {
    if (!mutation.isPending) {
      mutation.mutate(edit);
    }
  }

  return {
    network,
    state,
    selectedJunction: 'junctionId' in state ? network.junctionsById.get(state.junctionId) : null,
    selectedSegment: 'segmentId' in state ? network.segmentsById.get(state.segmentId) : null,
    changeState: hasUnsavedChanges ? setBlockedState : enterState,
    /** A state change that waits for the editor to agree to lose unsaved changes. */
    blockedChange: blockedState && {
      proceed: () => enterState(blockedState),
      cancel: () => setBlockedState(null),
    },
    setHasUnsavedChanges,
    setPointsText,
    saveEdit,
    /** Sends the failed change again, so a lost connection does not lose a drawn line. */
    retryEdit: () => mutation.variables && saveEdit(mutation.variables),
    isSaving: mutation.isPending,
    error: mutation.error,
  };
}
