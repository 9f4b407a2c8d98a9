import type { ApiSchemas } from './api';

/** A category's `id` equals its key. */
export type CategoryKey = ApiSchemas['Category']['key'];
