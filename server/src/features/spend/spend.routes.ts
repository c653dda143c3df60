import { defineMemberRoute } from '../../http/defineRoute.js';
import { getDashboard } from './getDashboard.js';
import { dashboardSchema, periodQuerySchema } from './spend.schemas.js';

export const spendRoutes = [
  defineMemberRoute({
    operationId: 'getDashboard',
    method: 'get',
    path: '/dashboard',
    summary: 'Returns spend for a period, by default the last six calendar months. The standard plan gets 403.',
    roles: ['admin'],
    query: periodQuerySchema,
    response: dashboardSchema,
    handle: (context, { query }) => getDashboard(context, query),
  }),
];
