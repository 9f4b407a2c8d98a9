import type { RouteObject } from 'react-router';

export const osmImportRoutes: RouteObject[] = [
  {
    path: 'osm-import',
    lazy: { Component: async () => (await import('./OsmImportPage')).OsmImportPage },
  },
];
