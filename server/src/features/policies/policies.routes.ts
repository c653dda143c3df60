import { defineMemberRoute } from '../../http/defineRoute.js';
import { createPageSchema, createSinglePage } from '../../http/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { deletePolicy, listPolicies, savePolicy } from './policies.js';
import { policyInputSchema, policySchema } from './policies.schemas.js';

export const policyRoutes = [
  defineMemberRoute({
    operationId: 'listPolicies',
    method: 'get',
    path: '/policies',
    summary: 'Lists the prefer and block policies by category name',
    roles: ['admin'],
    response: createPageSchema(policySchema),
    handle: async context => createSinglePage(await listPolicies(context)),
  }),
  defineMemberRoute({
    operationId: 'createPolicy',
    method: 'post',
    path: '/policies',
    summary: 'Adds the policy of a category',
    roles: ['admin'],
    body: policyInputSchema,
    status: 201,
    response: policySchema,
    handle: (context, { body }) => savePolicy(context, body),
  }),
  defineMemberRoute({
    operationId: 'updatePolicy',
    method: 'put',
    path: '/policies/{id}',
    summary: 'Replaces a policy',
    roles: ['admin'],
    params: idParamsSchema,
    body: policyInputSchema,
    response: policySchema,
    handle: (context, { params, body }) => savePolicy(context, body, params.id),
  }),
  defineMemberRoute({
    operationId: 'deletePolicy',
    method: 'delete',
    path: '/policies/{id}',
    summary: 'Deletes a policy',
    roles: ['admin'],
    params: idParamsSchema,
    response: null,
    handle: (context, { params }) => deletePolicy(context, params.id),
  }),
];
