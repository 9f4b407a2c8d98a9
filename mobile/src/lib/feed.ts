import { HttpStatusCode } from 'axios';

import type { ContentStore } from '../offline/contentStore';
import { readFeedEtag } from '../offline/queries';
import type { Feed } from '../offline/types';
import type { Services } from '../services';

/** Revalidates the stored news and events with the server. */
export async function syncFeed(
  httpClient: Services['httpClient'],
  store: ContentStore,
): Promise<void> {
  const storedEtag = await readFeedEtag(store.database);
  const { status, data, headers } = await httpClient.get<Feed>('/feed', {
    headers: storedEtag ? { 'If-None-Match': storedEtag } : {},
    validateStatus: code => code === HttpStatusCode.Ok || code === HttpStatusCode.NotModified,
  });
  if (status === HttpStatusCode.NotModified) {
    return;
  }
  if (![data.news, data.events, data.assets].every(Array.isArray)) {
    throw new Error('The response of GET /feed lacks news, events or assets');
  }
  await store.storeFeed(data, typeof headers.etag === 'string' ? headers.etag : null);
}
