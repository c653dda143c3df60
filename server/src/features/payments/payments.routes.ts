import type { Route } from '../../http/defineRoute.js';

export const paymentRoutes: Route[] = [];
