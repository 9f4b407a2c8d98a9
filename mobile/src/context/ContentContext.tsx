import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, useEffect, useMemo, useState } from 'react';

import { useRequiredContext } from '../hooks/useRequiredContext';
import { syncTownTimeZone } from '../lib/townTimeZone';
import { type ContentStore, createContentStore } from '../offline/contentStore';
import { readInstallation } from '../offline/queries';
import type { Installation, Town } from '../offline/types';
import { useServices } from './ServicesContext';

/** The prefix of every query that a change of the stored content invalidates. */
export const CONTENT_QUERY_KEY = 'content';

interface ContentValue {
  store: ContentStore;
  installation: Installation | null;
  timeZone: string | null;
}

const ContentContext = createContext<ContentValue | null>(null);

/** Renders its children after reading one row, however large the content is. */
export function ContentProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const queryClient = useQueryClient();
  const [store] = useState(() =>
    createContentStore(services, () =>
      queryClient.invalidateQueries({ queryKey: [CONTENT_QUERY_KEY] }),
    ),
  );
  const { data, isFetched } = useQuery({
    queryKey: [CONTENT_QUERY_KEY, 'installation'],
    queryFn: async () => {
      const installation = await readInstallation(store.database);
      return {
        installation,
        timeZone: await syncTownTimeZone(services.storage, installation?.town),
      };
    },
    staleTime: Infinity,
  });

  useEffect(() => {
    if (isFetched) {
      void store.cleanUpFiles();
    }
  }, [isFetched, store]);

  const value = useMemo(
    () => ({ store, installation: null, timeZone: null, ...data }),
    [store, data],
  );
  return isFetched && <ContentContext value={value}>{children}</ContentContext>;
}

export function useContentStore(): ContentStore {
  return useRequiredContext(ContentContext, 'ContentContext').store;
}

/** Returns null while no guide is installed. */
export function useInstallation(): Installation | null {
  return useRequiredContext(ContentContext, 'ContentContext').installation;
}

export function useTown(): Town | null {
  return useInstallation()?.town ?? null;
}

/** Returns null until the first install. The value survives "Delete offline data". */
export function useTownTimeZone(): string | null {
  return useRequiredContext(ContentContext, 'ContentContext').timeZone;
}
