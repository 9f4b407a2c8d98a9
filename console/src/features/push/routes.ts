import type { RouteObject } from 'react-router';

export const pushRoutes: RouteObject[] = [
  { path: 'push', lazy: { Component: async () => (await import('./PushPage')).PushPage } },
];
