import type { ApiSchemas } from '@okolo/common/api';

import { CONTENT_KINDS } from '../content/contentKinds';
import type { ContentType } from '../content/contentType';

export type Place = ApiSchemas['Place'];

export const placeType: ContentType<Place> = {
  ...CONTENT_KINDS.place,
  getTitle: place => place.name,
  getLocalizedFields: place => [place.name, place.description, place.openingNotes],
};
