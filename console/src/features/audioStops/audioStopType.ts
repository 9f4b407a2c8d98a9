import type { ApiSchemas } from '@okolo/common/api';

import { CONTENT_KINDS } from '../content/contentKinds';
import type { ContentType } from '../content/contentType';

export type AudioStop = ApiSchemas['AudioStop'];

export const audioStopType: ContentType<AudioStop> = {
  ...CONTENT_KINDS.audio_stop,
  getTitle: stop => stop.title,
  getLocalizedFields: stop => [stop.title, stop.audioUrl, stop.transcript],
};
