import type { ApiSchemas } from '@okolo/common/api';
import { Headphones } from 'lucide-react';

import type { ContentType } from '../content/contentType';

export type AudioStop = ApiSchemas['AudioStop'];

export const audioStopType: ContentType<AudioStop> = {
  path: '/audio-stops',
  namespace: 'audioStops',
  icon: Headphones,
  getTitle: stop => stop.title,
  getLocalizedFields: stop => [stop.title, stop.audioUrl, stop.transcript],
};
