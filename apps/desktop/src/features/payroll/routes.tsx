import type { RouteObject } from 'react-router';

export const payrollRoutes: RouteObject[] = [];
