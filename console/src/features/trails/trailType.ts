import type { ApiSchemas } from '@okolo/common/api';

import { CONTENT_KINDS } from '../content/contentKinds';
import type { ContentType } from '../content/contentType';

export type Trail = ApiSchemas['EditableTrail'];

export const DEFAULT_TRAIL_COLOUR = '#dc2626';

export const trailType: ContentType<Trail> = {
  ...CONTENT_KINDS.trail,
  getTitle: trail => trail.name,
  getLocalizedFields: trail => [trail.name, trail.description],
};
