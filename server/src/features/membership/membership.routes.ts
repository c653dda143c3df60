import { defineMemberRoute } from '../../http/defineRoute.js';
import { getMembership, submitPurchase } from './membership.js';
import { membershipSchema, purchaseBodySchema } from './membership.schemas.js';

export const membershipRoutes = [
  defineMemberRoute({
    operationId: 'getMembership',
    method: 'get',
    path: '/membership',
    summary: "Returns the business's plan and its store subscription",
    roles: ['admin'],
    response: membershipSchema,
    handle: getMembership,
  }),
  defineMemberRoute({
    operationId: 'submitPurchase',
    method: 'post',
    path: '/membership/purchases',
    summary: 'Verifies a new or restored purchase with its store, and binds it to the business',
    roles: ['admin'],
    body: purchaseBodySchema,
    response: membershipSchema,
    handle: (context, { body }) => submitPurchase(context, body),
  }),
];
