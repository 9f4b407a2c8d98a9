import { createBrowserRouter } from 'react-router';

import { CrashPage, NotFoundPage } from './components/layout/StatusPages';
import { osmImportRoutes } from './features/osmImport/routes';
import { plaqueRoutes } from './features/plaque/routes';
import { pushRoutes } from './features/push/routes';
import { trailRoutes } from './features/trails/routes';

export const router = createBrowserRouter(
  [
    {
      ErrorBoundary: CrashPage,
      children: [
        ...trailRoutes,
        ...osmImportRoutes,
        ...pushRoutes,
        ...plaqueRoutes,
        { path: '*', Component: NotFoundPage },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
