import { defineMemberRoute } from '../../http/defineRoute.js';
import { exportOrderLines } from './exportOrderLines.js';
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
  defineMemberRoute({
    operationId: 'exportOrderLines',
    method: 'get',
    path: '/exports/order-lines',
    summary: 'Streams the lines of the orders placed in a period as CSV, on every plan',
    roles: ['admin'],
    query: periodQuerySchema,
    response: { contentTypes: ['text/csv'] },
    handle: async (context, { query }) => exportOrderLines(context, query),
  }),
];
