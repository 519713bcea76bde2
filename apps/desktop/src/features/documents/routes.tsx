import type { RouteObject } from 'react-router';

export const documentRoutes: RouteObject[] = [{ path: 'bills', element: null }];
