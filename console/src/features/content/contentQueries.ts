import { useQuery } from '@tanstack/react-query';

import { getJson } from '../../lib/apiClient';
import type { ContentStatus, ItemPage } from './contentType';

const MAX_PAGE_SIZE = 500;

export interface ContentFilter {
  search?: string;
  status?: ContentStatus;
}

/** Loads every page of the collection at `path`. */
export async function fetchAllItems<Item>(
  path: string,
  filter: ContentFilter = {},
): Promise<Item[]> {
  const fetchPage = (page: number) =>
    getJson<ItemPage<Item>>(path, { ...filter, page, pageSize: MAX_PAGE_SIZE });
  const firstPage = await fetchPage(1);
  const pageCount = Math.ceil(firstPage.total / MAX_PAGE_SIZE);
  const otherPages = await Promise.all(
    Array.from({ length: pageCount - 1 }, (_, index) => fetchPage(index + 2)),
  );
  return [firstPage, ...otherPages].flatMap(page => page.items);
}

/** All items of a collection, for pickers. */
export function useAllItems<Item>(path: string, filter: ContentFilter = {}) {
  return useQuery({
    queryKey: [path, 'all', filter],
    queryFn: () => fetchAllItems<Item>(path, filter),
  });
}
