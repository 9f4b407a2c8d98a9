import type { ApiSchemas } from '@okolo/common/api';
import { z, type ZodType } from 'zod';

import type { Services } from '../services';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { localizedSchema } from '../utils/localizedSchema';
import { readStoredValue, writeStoredValue } from './storedValue';

type Notice = ApiSchemas['Notice'];
type NoticeList = ApiSchemas['NoticeList'];

const STORAGE_KEY = 'notices';

const noticeListSchema: ZodType<NoticeList> = z.object({
  items: z.array(
    z.object({
      id: z.string(),
      sequence: z.number(),
      title: localizedSchema,
      body: localizedSchema,
      targetType: z.enum(['none', 'place', 'event', 'news']),
      targetId: z.string().nullable(),
      sentAt: z.iso.datetime({ offset: true }),
    }),
  ),
  latestSequence: z.number(),
});

/** Returns the notices, newest first. Rejects on another body, such as a captive portal's page. */
export async function fetchNotices(
  httpClient: Services['httpClient'],
  afterSequence?: number,
): Promise<NoticeList> {
  const response = await httpClient.get('/notices', { params: { after: afterSequence } });
  return noticeListSchema.parse(response.data);
}

export async function loadStoredNotices(storage: KeyValueStorage): Promise<Notice[] | null> {
  return (await readStoredValue(storage, STORAGE_KEY, noticeListSchema))?.items ?? null;
}

/** Fetches the recent notices and stores them for offline use. */
export async function refreshStoredNotices({
  httpClient,
  storage,
}: Pick<Services, 'httpClient' | 'storage'>): Promise<Notice[]> {
  const noticeList = await fetchNotices(httpClient);
  await writeStoredValue(storage, STORAGE_KEY, noticeList);
  return noticeList.items;
}
