import type { Localized } from '@okolo/common/localized';

import type { KindDescription } from './contentKinds';

export type ContentStatus = 'draft' | 'published';

export interface ContentItem {
  id: string;
  revision: number;
  status: ContentStatus;
  updatedAt: string;
}

export interface ItemPage<Item> {
  items: Item[];
  total: number;
  page: number;
  pageSize: number;
}

/** What the shared list and form need to know about one kind of content. */
export interface ContentType<Item extends ContentItem> extends KindDescription {
  getTitle: (item: Item) => Localized;
  /** The fields that count towards an item's language completeness. */
  getLocalizedFields: (item: Item) => Localized[];
}
