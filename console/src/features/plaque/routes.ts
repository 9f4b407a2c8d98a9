import type { RouteObject } from 'react-router';

export const plaqueRoutes: RouteObject[] = [
  {
    path: 'places/:itemId/plaque',
    lazy: { Component: async () => (await import('./PlaquePage')).PlaquePage },
  },
];
