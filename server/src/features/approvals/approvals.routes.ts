import { z } from 'zod';
import { defineMemberRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { createOptionalTextSchema, createTextSchema, idParamsSchema } from '../../http/schemas.js';
import { toOrderDetail } from '../orders/getOrder.js';
import { orderSchema } from '../orders/orders.schemas.js';
import { approvalDetailSchema, approvalListQuerySchema, approvalSchema } from './approvals.schemas.js';
import { approveOrder, rejectOrder } from './decideOrder.js';
import { countWaitingApprovals, getApproval, listApprovals } from './listApprovals.js';

// Admins decide when a business has no other approver.
const roles = ['approver', 'admin'] as const;
const MAX_NOTE_LENGTH = 1000;

export const approvalRoutes = [
  defineMemberRoute({
    operationId: 'listApprovals',
    method: 'get',
    path: '/approvals',
    summary: 'Lists the orders routed to the caller, newest first',
    roles,
    query: approvalListQuerySchema,
    response: createPageSchema(approvalSchema),
    handle: (context, { query }) => listApprovals(context, query),
  }),
  defineMemberRoute({
    operationId: 'countApprovals',
    method: 'get',
    path: '/approvals/count',
    summary: "Counts the orders that wait for the caller's decision",
    roles,
    response: z.object({ waitingCount: z.int() }),
    handle: async context => ({ waitingCount: await countWaitingApprovals(context) }),
  }),
  defineMemberRoute({
    operationId: 'getApproval',
    method: 'get',
    path: '/approvals/{id}',
    summary: 'Returns an order with its effect on the budget',
    roles,
    params: idParamsSchema,
    response: approvalDetailSchema,
    handle: (context, { params }) => getApproval(context, params.id),
  }),
  defineMemberRoute({
    operationId: 'approveOrder',
    method: 'post',
    path: '/orders/{id}/approve',
    summary: 'Places a pending order and captures its payment',
    roles,
    params: idParamsSchema,
    body: z.object({ note: createOptionalTextSchema(MAX_NOTE_LENGTH) }),
    response: orderSchema,
    handle: async (context, { params, body }) =>
      toOrderDetail(context, await approveOrder(context, params.id, body.note)),
  }),
  defineMemberRoute({
    operationId: 'rejectOrder',
    method: 'post',
    path: '/orders/{id}/reject',
    summary: 'Rejects a pending order, and releases its hold and stock',
    roles,
    params: idParamsSchema,
    body: z.object({ note: createTextSchema(MAX_NOTE_LENGTH) }),
    response: orderSchema,
    handle: async (context, { params, body }) =>
      toOrderDetail(context, await rejectOrder(context, params.id, body.note)),
  }),
];
