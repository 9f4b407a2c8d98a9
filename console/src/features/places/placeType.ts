import type { ApiSchemas } from '@okolo/common/api';
import { MapPin } from 'lucide-react';

import type { ContentType } from '../content/contentType';

export type Place = ApiSchemas['Place'];

export const placeType: ContentType<Place> = {
  path: '/places',
  namespace: 'places',
  icon: MapPin,
  getTitle: place => place.name,
  getLocalizedFields: place => [place.name, place.description, place.openingNotes],
};
