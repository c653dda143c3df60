import { defineMemberRoute } from '../../http/defineRoute.js';
import { createPageSchema, createSinglePage } from '../../http/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { deleteApprovalRule, listApprovalRuleViews, listApprovers, saveApprovalRule } from './approvalRules.js';
import { approvalRuleInputSchema, approvalRuleSchema, approverSchema } from './policies.schemas.js';

export const approvalRuleRoutes = [
  defineMemberRoute({
    operationId: 'listApprovalRules',
    method: 'get',
    path: '/approval-rules',
    summary: 'Lists the approval rules by threshold',
    roles: ['admin'],
    response: createPageSchema(approvalRuleSchema),
    handle: async context => createSinglePage(await listApprovalRuleViews(context)),
  }),
  defineMemberRoute({
    operationId: 'listApprovers',
    method: 'get',
    path: '/approvers',
    summary: 'Lists the members that a rule can name',
    roles: ['admin'],
    response: createPageSchema(approverSchema),
    handle: async ({ database, business }) => createSinglePage(await listApprovers(database, business.id)),
  }),
  defineMemberRoute({
    operationId: 'createApprovalRule',
    method: 'post',
    path: '/approval-rules',
    summary: 'Adds an approval rule, and routes the pending orders anew',
    roles: ['admin'],
    body: approvalRuleInputSchema,
    status: 201,
    response: approvalRuleSchema,
    handle: (context, { body }) => saveApprovalRule(context, body),
  }),
  defineMemberRoute({
    operationId: 'updateApprovalRule',
    method: 'put',
    path: '/approval-rules/{id}',
    summary: 'Replaces an approval rule, and routes the pending orders anew',
    roles: ['admin'],
    params: idParamsSchema,
    body: approvalRuleInputSchema,
    response: approvalRuleSchema,
    handle: (context, { params, body }) => saveApprovalRule(context, body, params.id),
  }),
  defineMemberRoute({
    operationId: 'deleteApprovalRule',
    method: 'delete',
    path: '/approval-rules/{id}',
    summary: 'Deletes an approval rule. Pending orders still need a decision.',
    roles: ['admin'],
    params: idParamsSchema,
    response: null,
    handle: (context, { params }) => deleteApprovalRule(context, params.id),
  }),
];
