import type { ComponentType } from 'react';
import { createBrowserRouter, redirect, type RouteObject } from 'react-router';

import { Skeleton } from './components/common/StateViews';
import { AdminOutlet, CrashPage, NotFoundPage } from './components/layout/StatusPages';
import { SessionGate } from './features/auth/SessionGate';
import { SetPasswordPage } from './features/auth/SetPasswordPage';
import { osmImportRoutes } from './features/osmImport/routes';
import { trailRoutes } from './features/trails/routes';
import { queryClient } from './lib/queryClient';
import { endSession } from './lib/session';

/** A route that downloads its page, the export `exportName` of a module, on the first visit. */
function createLazyRoute<Name extends string>(
  path: string,
  exportName: Name,
  importModule: () => Promise<Record<NoInfer<Name>, ComponentType>>,
): RouteObject {
  return { path, lazy: async () => ({ Component: (await importModule())[exportName] }) };
}

// Signing out is a navigation, so that a form with unsaved changes can block it.
function signOut(): Response {
  endSession();
  queryClient.clear();
  return redirect('/');
}

const adminRoutes: RouteObject[] = [
  createLazyRoute('town', 'TownPage', () => import('./features/town/TownPage')),
  createLazyRoute('base-map', 'BaseMapPage', () => import('./features/baseMap/BaseMapPage')),
  createLazyRoute('editors', 'EditorsPage', () => import('./features/editors/EditorsPage')),
];

const editorRoutes: RouteObject[] = [
  createLazyRoute('', 'DashboardPage', () => import('./features/dashboard/DashboardPage')),
  createLazyRoute('places', 'PlaceListPage', () => import('./features/places/PlaceListPage')),
  createLazyRoute(
    'places/:itemId',
    'PlaceFormPage',
    () => import('./features/places/PlaceFormPage'),
  ),
  createLazyRoute(
    'places/:itemId/plaque',
    'PlaquePage',
    () => import('./features/plaque/PlaquePage'),
  ),
  createLazyRoute(
    'audio-stops',
    'AudioStopListPage',
    () => import('./features/audioStops/AudioStopListPage'),
  ),
  createLazyRoute(
    'audio-stops/:itemId',
    'AudioStopFormPage',
    () => import('./features/audioStops/AudioStopFormPage'),
  ),
  createLazyRoute('news', 'NewsListPage', () => import('./features/news/NewsListPage')),
  createLazyRoute('news/:itemId', 'NewsFormPage', () => import('./features/news/NewsFormPage')),
  createLazyRoute('events', 'EventListPage', () => import('./features/events/EventListPage')),
  createLazyRoute(
    'events/:itemId',
    'EventFormPage',
    () => import('./features/events/EventFormPage'),
  ),
  createLazyRoute('push', 'PushPage', () => import('./features/push/PushPage')),
  createLazyRoute('publish', 'PublishPage', () => import('./features/publishing/PublishPage')),
  createLazyRoute('account', 'AccountPage', () => import('./features/auth/AccountPage')),
  ...trailRoutes,
  ...osmImportRoutes,
  { Component: AdminOutlet, children: adminRoutes },
  { path: '*', Component: NotFoundPage },
];

export const router = createBrowserRouter(
  [
    { path: 'set-password', Component: SetPasswordPage, ErrorBoundary: CrashPage },
    { path: 'sign-out', loader: signOut, HydrateFallback: Skeleton },
    {
      path: '/',
      Component: SessionGate,
      ErrorBoundary: CrashPage,
      children: [{ ErrorBoundary: CrashPage, HydrateFallback: Skeleton, children: editorRoutes }],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
