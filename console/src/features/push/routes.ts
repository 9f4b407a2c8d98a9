import type { RouteObject } from 'react-router';

export const pushRoutes: RouteObject[] = [];
