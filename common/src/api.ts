import type { components } from './generated/openapi';

/** The schemas of server/openapi.json. Regenerate them with `npm run generate:api`. */
export type ApiSchemas = components['schemas'];
