import type { RouteObject } from 'react-router';

export const trailRoutes: RouteObject[] = [
  {
    path: 'trails',
    lazy: { Component: async () => (await import('./TrailListPage')).TrailListPage },
  },
  {
    path: 'trails/import',
    lazy: { Component: async () => (await import('./gpx/GpxImportPage')).GpxImportPage },
  },
  {
    path: 'trails/:itemId',
    lazy: { Component: async () => (await import('./form/TrailFormPage')).TrailFormPage },
  },
  {
    path: 'trail-network',
    lazy: { Component: async () => (await import('./network/NetworkPage')).NetworkPage },
  },
];
