import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequiredContext } from '../hooks/useRequiredContext';
import { archivePlanner, updatePlanner } from '../offline/plannerStorage';
import { loadReconciledPlanner } from '../offline/reconciledPlanner';
import {
  createItem,
  EMPTY_PLANNER,
  patchItem,
  type PlannedTrip,
  type Planner,
  type PlannerItem,
  removeItem,
  replaceTrip,
  upsertItem,
} from '../utils/plannerItems';
import { createUuid } from '../utils/uuid';
import { CONTENT_QUERY_KEY, useContentStore } from './ContentContext';
import { useServices } from './ServicesContext';
import { useLanguage } from './SettingsContext';
import { useShowSnackbar } from './SnackbarContext';

/** Under the content prefix, so that the planner follows every change of the feed or the package. */
export const PLANNER_QUERY_KEY = [CONTENT_QUERY_KEY, 'planner'];

/** Each change resolves to whether it was stored, and tells the user if it was not. */
interface PlannerValue extends Planner {
  status: 'loading' | 'ready' | 'failed';
  error: Error | null;
  reloadPlanner(): void;
  /** Replaces an unreadable planner with an empty one. */
  resetPlanner(): Promise<boolean>;
  addItem(item: PlannerItem): Promise<boolean>;
  updateItem(refId: string, patch: Partial<PlannerItem>): Promise<boolean>;
  /** `date` is a calendar day in the town's time zone, as `yyyy-MM-dd`. */
  saveTrip(trip: Omit<PlannedTrip, 'id'>, date: string): Promise<boolean>;
  updateTrip(trip: PlannedTrip): Promise<boolean>;
  removeWithUndo(refId: string): Promise<boolean>;
}

const STATUS_BY_QUERY_STATUS = { pending: 'loading', success: 'ready', error: 'failed' } as const;

const PlannerContext = createContext<PlannerValue | null>(null);

export function PlannerProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { storage } = useServices();
  const { database } = useContentStore();
  const language = useLanguage();
  const queryClient = useQueryClient();
  const showSnackbar = useShowSnackbar();
  const {
    data: planner = EMPTY_PLANNER,
    status,
    error,
    refetch,
  } = useQuery({
    queryKey: [...PLANNER_QUERY_KEY, language],
    queryFn: () => loadReconciledPlanner({ storage, database }, language),
    placeholderData: keepPreviousData,
  });

  async function awaitWrite(write: Promise<unknown>): Promise<boolean> {
    try {
      await write;
    } catch {
      showSnackbar({ message: t('planner.saveFailed') });
      return false;
    }
    await queryClient.invalidateQueries({ queryKey: PLANNER_QUERY_KEY });
    return true;
  }

  function applyUpdate(update: (current: Planner) => Planner): Promise<boolean> {
    return awaitWrite(updatePlanner(storage, update));
  }

  function saveTrip(tripFields: Omit<PlannedTrip, 'id'>, date: string): Promise<boolean> {
    const trip = { ...tripFields, id: createUuid() };
    const item = createItem({ kind: 'trip', refId: trip.id, title: trip.name, date });
    return applyUpdate(current => upsertItem(current, item, trip));
  }

  async function removeWithUndo(refId: string): Promise<boolean> {
    const item = planner.items.find(candidate => candidate.refId === refId);
    const trip = planner.trips.find(candidate => candidate.id === refId);
    const isRemoved = await applyUpdate(current => removeItem(current, refId));
    if (isRemoved && item) {
      const restoreItem = () => void applyUpdate(current => upsertItem(current, item, trip));
      showSnackbar({
        message: t('planner.removed'),
        action: { label: t('common.undo'), onPress: restoreItem },
      });
    }
    return isRemoved;
  }

  const value: PlannerValue = {
    ...planner,
    status: STATUS_BY_QUERY_STATUS[status],
    error,
    reloadPlanner: () => void refetch(),
    resetPlanner: () => awaitWrite(archivePlanner(storage)),
    addItem: item => applyUpdate(current => upsertItem(current, item)),
    updateItem: (refId, patch) => applyUpdate(current => patchItem(current, refId, patch)),
    saveTrip,
    updateTrip: trip => applyUpdate(current => replaceTrip(current, trip)),
    removeWithUndo,
  };
  return <PlannerContext value={value}>{children}</PlannerContext>;
}

export function usePlanner(): PlannerValue {
  return useRequiredContext(PlannerContext, 'PlannerContext');
}
