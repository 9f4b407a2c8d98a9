import type { RouteObject } from 'react-router';

export const plaqueRoutes: RouteObject[] = [];
