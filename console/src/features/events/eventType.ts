import type { ApiSchemas } from '@okolo/common/api';
import { CalendarDays } from 'lucide-react';

import type { ContentType } from '../content/contentType';

export type TownEvent = ApiSchemas['Event'];

export const eventType: ContentType<TownEvent> = {
  path: '/events',
  namespace: 'events',
  icon: CalendarDays,
  getTitle: event => event.title,
  getLocalizedFields: event => [event.title, event.body],
};
