/** A category's `id` equals its key. */
export const CATEGORY_KEYS = [
  'monument',
  'food',
  'culture',
  'accommodation',
  'nature',
  'other',
] as const;

export type CategoryKey = (typeof CATEGORY_KEYS)[number];

/** Maps a category that this client does not know to `other`. */
export function getCategoryKey(categoryId: string): CategoryKey {
  return CATEGORY_KEYS.find(key => key === categoryId) ?? 'other';
}
