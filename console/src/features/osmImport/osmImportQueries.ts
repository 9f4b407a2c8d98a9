import type { ApiSchemas } from '@okolo/common/api';
import { useMutation, useQuery } from '@tanstack/react-query';

import type { Job } from '../../hooks/useJob';
import { getJson, getOptionalJson, postJson } from '../../lib/apiClient';
import type { ImportedRecord } from './proposals';

/** `data` is null until a job has read the current base map's extract. */
export function useProposals() {
  return useQuery({
    queryKey: ['osmImport', 'proposals'],
    queryFn: () => getOptionalJson<ApiSchemas['OsmProposals']>('/osm-import/proposals'),
  });
}

export function useImportedRecords() {
  return useQuery({
    queryKey: ['osmImport', 'records'],
    queryFn: () => getJson<ImportedRecord[]>('/osm-import/records'),
  });
}

export function useStartProposals() {
  return useMutation({ mutationFn: () => postJson<Job>('/osm-import/proposals') });
}

export function useStartImport() {
  return useMutation({
    mutationFn: (osmIds: string[]) => postJson<Job>('/osm-import', { osmIds }),
  });
}

export function usePublishDrafts() {
  return useMutation({
    mutationFn: (drafts: ImportedRecord[]) =>
      postJson<ApiSchemas['PublishedDrafts']>('/drafts/publish', {
        items: drafts.map(({ kind, id }) => ({ type: kind, id })),
      }),
  });
}
