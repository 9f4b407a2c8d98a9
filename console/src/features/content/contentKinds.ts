import type { ApiSchemas } from '@okolo/common/api';
import { CalendarDays, Headphones, MapPin, Newspaper, Route, type LucideIcon } from 'lucide-react';

/** The API's name for a content type, in lists that mix types. */
export type ContentKind = ApiSchemas['ContentSummary']['type'];

export interface KindDescription {
  kind: ContentKind;
  /** The collection's path, in the API and in the console. */
  path: string;
  /** Holds the keys `title`, `create`, `newItem`, `empty` and `deleteWarning`. */
  namespace: 'places' | 'audioStops' | 'trails' | 'news' | 'events';
  icon: LucideIcon;
}

export const CONTENT_KINDS: Record<ContentKind, KindDescription> = {
  place: { kind: 'place', path: '/places', namespace: 'places', icon: MapPin },
  audio_stop: {
    kind: 'audio_stop',
    path: '/audio-stops',
    namespace: 'audioStops',
    icon: Headphones,
  },
  trail: { kind: 'trail', path: '/trails', namespace: 'trails', icon: Route },
  news: { kind: 'news', path: '/news', namespace: 'news', icon: Newspaper },
  event: { kind: 'event', path: '/events', namespace: 'events', icon: CalendarDays },
};
