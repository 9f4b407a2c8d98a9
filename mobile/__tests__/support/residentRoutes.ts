import type { ApiSchemas } from '@okolo/common/api';
import { randomUUID } from 'node:crypto';

import type { Feed } from '../../src/offline/types';
import { createLocalized } from './factories';
import type { FakeServer } from './fakeServer';
import { createFeed } from './packages';

type Notice = ApiSchemas['Notice'];
type WeatherSnapshot = ApiSchemas['WeatherSnapshot'];

export function createNotice(overrides: Partial<Notice> = {}): Notice {
  return {
    id: randomUUID(),
    sequence: 1,
    title: createLocalized({ en: 'Bridge closed', de: 'Brücke gesperrt' }),
    body: createLocalized({ en: 'Use the ford.', de: 'Nutzen Sie die Furt.' }),
    targetType: 'none',
    targetId: null,
    sentAt: new Date(Date.now()).toISOString(),
    ...overrides,
  };
}

/** A snapshot of 16 June 2027, 11:50 in the town. */
export function createWeatherSnapshot(overrides: Partial<WeatherSnapshot> = {}): WeatherSnapshot {
  return {
    fetchedAt: '2027-06-16T09:50:00Z',
    tempC: 18.2,
    conditionCode: 'partly_cloudy',
    windKmh: 12.4,
    forecast: [
      { date: '2027-06-16', minC: 11, maxC: 21, conditionCode: 'cloudy' },
      { date: '2027-06-17', minC: 9, maxC: 16, conditionCode: 'rain' },
      { date: '2027-06-18', minC: -2, maxC: 5, conditionCode: 'snow' },
    ],
    attribution: 'Weather data by Test Source',
    ...overrides,
  };
}

export function serveWeather(server: FakeServer, overrides: Partial<WeatherSnapshot> = {}): void {
  server.setRoute('GET /weather', () => Response.json(createWeatherSnapshot(overrides)));
}

/** Serves `content` as the feed, with an ETag. Returns the status of each response so far. */
export function serveFeed(server: FakeServer, content: Partial<Feed>): number[] {
  const etag = `"${randomUUID()}"`;
  const statuses: number[] = [];
  server.setRoute('GET /feed', request => {
    const response =
      request.headers.get('If-None-Match') === etag
        ? new Response(null, { status: 304 })
        : Response.json(createFeed(content), { headers: { ETag: etag } });
    statuses.push(response.status);
    return response;
  });
  return statuses;
}

/** Serves `/devices` and `/notices` from memory. */
export function serveNotices(server: FakeServer) {
  const notices: Notice[] = [];
  const tokens = new Set<string>();

  server.setRoute('POST /devices', () => {
    const token = randomUUID();
    tokens.add(token);
    return Response.json({ token, latestSequence: notices.length }, { status: 201 });
  });
  server.setRoute('DELETE /devices', async request => {
    tokens.delete(((await request.json()) as { token: string }).token);
    return new Response(null, { status: 204 });
  });
  server.setRoute('GET /notices', request => {
    const afterSequence = Number(new URL(request.url).searchParams.get('after'));
    const items = notices.filter(notice => notice.sequence > afterSequence).reverse();
    return Response.json({ items, latestSequence: notices.length });
  });

  function sendNotice(overrides: Partial<Notice> = {}): Notice {
    const notice = createNotice({ sequence: notices.length + 1, ...overrides });
    notices.push(notice);
    return notice;
  }

  return { notices, tokens, sendNotice };
}

export function countRequests(server: FakeServer, route: string): number {
  return server.requests.filter(request => request === route).length;
}
