import type { ApiSchemas } from '@okolo/common/api';

import { CONTENT_KINDS } from '../content/contentKinds';
import type { ContentType } from '../content/contentType';

export type NewsItem = ApiSchemas['NewsItem'];

export const newsType: ContentType<NewsItem> = {
  ...CONTENT_KINDS.news,
  getTitle: item => item.title,
  getLocalizedFields: item => [item.title, item.lead, item.body],
};
