import type { RouteObject } from 'react-router';

export const osmImportRoutes: RouteObject[] = [];
