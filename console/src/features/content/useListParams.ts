import { useState } from 'react';
import { useSearchParams } from 'react-router';

import type { ContentStatus } from './contentType';

export interface ListParams {
  search: string;
  status: ContentStatus | 'all';
  page: number;
}

/** The list's filter and page. They are mirrored in the URL, so that Back restores them. */
export function useListParams(): [ListParams, (changes: Partial<ListParams>) => void] {
  const [searchParams, setSearchParams] = useSearchParams();
  // The router applies URL changes asynchronously, which is too late for a controlled input.
  const [search, setSearch] = useState(searchParams.get('search') ?? '');
  const status = searchParams.get('status');
  const params: ListParams = {
    search,
    status: status === 'draft' || status === 'published' ? status : 'all',
    page: Math.max(1, parseInt(searchParams.get('page') ?? '', 10) || 1),
  };

  function updateParams(changes: Partial<ListParams>): void {
    const nextParams = { ...params, page: 1, ...changes };
    setSearch(nextParams.search);
    setSearchParams({ ...nextParams, page: String(nextParams.page) }, { replace: true });
  }

  return [params, updateParams];
}
