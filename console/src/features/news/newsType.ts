import type { ApiSchemas } from '@okolo/common/api';
import { Newspaper } from 'lucide-react';

import type { ContentType } from '../content/contentType';

export type NewsItem = ApiSchemas['NewsItem'];

export const newsType: ContentType<NewsItem> = {
  path: '/news',
  namespace: 'news',
  icon: Newspaper,
  getTitle: item => item.title,
  getLocalizedFields: item => [item.title, item.lead, item.body],
};
