import { defineMemberRoute } from '../../http/defineRoute.js';
import { getHome } from './getHome.js';
import { homeSchema } from './home.schemas.js';

export const homeRoutes = [
  defineMemberRoute({
    operationId: 'getHome',
    method: 'get',
    path: '/home',
    summary: "Returns every section of the app's Home screen",
    roles: ['buyer', 'approver', 'admin'],
    response: homeSchema,
    handle: getHome,
  }),
];
