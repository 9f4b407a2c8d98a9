import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { CONTENT_QUERY_KEY, useContentStore } from '../context/ContentContext';
import { useServices } from '../context/ServicesContext';
import { getAssetPath, sumBytes } from '../offline/assets';
import { readRecord, readRecords } from '../offline/queries';
import type { ContentTable } from '../offline/types';

/** Reads a whole table, in the package's order. The result is cached until the content changes. */
export function useRecords<Table extends ContentTable>(table: Table, { isEnabled = true } = {}) {
  const { database } = useContentStore();
  return useQuery({
    queryKey: [CONTENT_QUERY_KEY, table],
    queryFn: () => readRecords(database, table),
    staleTime: Infinity,
    enabled: isEnabled,
  });
}

/** Reads one record. Its data is null if `id` is null or not in the table. */
export function useRecord<Table extends ContentTable>(table: Table, id: string | null) {
  const { database } = useContentStore();
  return useQuery({
    queryKey: [CONTENT_QUERY_KEY, table, id],
    queryFn: () => (id === null ? null : readRecord(database, table, id)),
    staleTime: Infinity,
  });
}

/** Returns a function that maps an asset URL to the URI of its file on the device. */
export function useAssetUri(): (url: string) => string {
  const { files } = useServices();
  return useCallback(url => files.getFileUri(getAssetPath(url)), [files]);
}

/** Lists the files on the device. Look an asset up with `getAssetPath(url)`. */
export function useStoredFiles({ isEnabled = true } = {}) {
  const { files } = useServices();
  return useQuery({
    queryKey: [CONTENT_QUERY_KEY, 'files'],
    queryFn: async () => {
      const entries = await files.listFiles();
      return {
        paths: new Set(entries.map(entry => entry.path)),
        totalBytes: sumBytes(entries),
      };
    },
    staleTime: Infinity,
    enabled: isEnabled,
  });
}
