import type { RouteObject } from 'react-router';

export const trailRoutes: RouteObject[] = [];
