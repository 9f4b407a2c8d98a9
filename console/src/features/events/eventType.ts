import type { ApiSchemas } from '@okolo/common/api';

import { CONTENT_KINDS } from '../content/contentKinds';
import type { ContentType } from '../content/contentType';

export type TownEvent = ApiSchemas['Event'];

export const eventType: ContentType<TownEvent> = {
  ...CONTENT_KINDS.event,
  getTitle: event => event.title,
  getLocalizedFields: event => [event.title, event.body],
};
