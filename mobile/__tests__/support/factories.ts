import type { Localized } from '@okolo/common/localized';
import { randomUUID } from 'node:crypto';

import type { ContentRecord, Place, Town } from '../../src/offline/types';
import { createAudioUrl } from './assets';

type AudioStop = ContentRecord<'audioStops'>;
type NewsItem = ContentRecord<'news'>;
type TownEvent = ContentRecord<'events'>;

export const TOWN_CENTER = { lat: 50.9, lon: 15.35 };

const METRES_PER_DEGREE = 111_195.08;

/** Returns the position that lies `distanceM` north of the town's centre. */
export function getPositionNorth(distanceM: number) {
  return { lat: TOWN_CENTER.lat + distanceM / METRES_PER_DEGREE, lon: TOWN_CENTER.lon };
}

export function createLocalized(texts: Partial<Localized> = {}): Localized {
  return { pl: '', de: '', en: '', cs: '', ...texts };
}

export function createRecordFields() {
  return {
    id: randomUUID() as string,
    revision: 1,
    updatedAt: '2027-01-01T12:00:00Z',
    status: 'published' as const,
  };
}

export function createTown(overrides: Partial<Town> = {}): Town {
  return {
    name: createLocalized({ pl: 'Testowo', en: 'Testville', de: 'Testhausen' }),
    timeZone: 'Europe/Warsaw',
    bounds: { west: 15.2, south: 50.8, east: 15.5, north: 51 },
    centerLat: TOWN_CENTER.lat,
    centerLon: TOWN_CENTER.lon,
    coverPhotoUrl: null,
    publicUrl: 'https://guide.test',
    revision: 1,
    ...overrides,
  };
}

export function createPlace(overrides: Partial<Place> = {}): Place {
  return {
    ...createRecordFields(),
    ...TOWN_CENTER,
    categoryId: 'monument',
    name: createLocalized({ en: 'Town Hall' }),
    description: createLocalized(),
    addressText: '',
    phone: null,
    website: null,
    openingNotes: createLocalized(),
    photoUrls: [],
    thumbnailUrls: overrides.photoUrls ?? [],
    audioStopId: null,
    ...overrides,
  };
}

/** Has a recording of its own in each language. */
export function createAudioStop(overrides: Partial<AudioStop> = {}): AudioStop {
  const fields = createRecordFields();
  const createRecording = (language: string) => createAudioUrl(`${fields.id} ${language}`);
  return {
    ...fields,
    ...TOWN_CENTER,
    title: createLocalized({ en: 'The old bell' }),
    transcript: createLocalized(),
    audioUrl: {
      pl: createRecording('pl'),
      de: createRecording('de'),
      en: createRecording('en'),
      cs: createRecording('cs'),
    },
    durationSec: 180,
    durationsSec: { pl: 180, de: 180, en: 180, cs: 180 },
    triggerRadiusM: 50,
    placeId: null,
    ...overrides,
  };
}

export function createNewsItem(overrides: Partial<NewsItem> = {}): NewsItem {
  return {
    ...createRecordFields(),
    title: createLocalized({ en: 'New bridge opens' }),
    lead: createLocalized(),
    body: createLocalized(),
    imageUrl: null,
    thumbnailUrl: overrides.imageUrl ?? null,
    publishedAt: '2027-01-01T12:00:00Z',
    ...overrides,
  };
}

/** Starts in three days and lasts two hours. */
export function createEvent(overrides: Partial<TownEvent> = {}): TownEvent {
  const hourMs = 3_600_000;
  const startMs = Date.now() + 72 * hourMs;
  return {
    ...createRecordFields(),
    title: createLocalized({ en: 'Organ concert' }),
    body: createLocalized(),
    category: 'music',
    startAt: new Date(startMs).toISOString(),
    endAt: new Date(startMs + 2 * hourMs).toISOString(),
    venueText: 'Market Square',
    placeId: null,
    imageUrl: null,
    thumbnailUrl: overrides.imageUrl ?? null,
    ...overrides,
  };
}
