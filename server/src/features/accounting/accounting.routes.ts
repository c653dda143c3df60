import { defineMemberRoute } from '../../http/defineRoute.js';
import { accountingStatusSchema, connectionBodySchema, connectionTestSchema } from './accounting.schemas.js';
import { getAccountingStatus } from './getAccountingStatus.js';
import { connectAccounting, disconnectAccounting, retrySyncs, testConnection } from './manageConnection.js';

export const accountingRoutes = [
  defineMemberRoute({
    operationId: 'getAccountingStatus',
    method: 'get',
    path: '/accounting',
    summary: 'Returns the accounting connection and the state of its sync',
    roles: ['admin'],
    response: accountingStatusSchema,
    handle: getAccountingStatus,
  }),
  defineMemberRoute({
    operationId: 'connectAccounting',
    method: 'put',
    path: '/accounting/connection',
    summary: 'Connects a webhook, and sends it every unsynced order and credit note from the start date',
    roles: ['admin'],
    body: connectionBodySchema,
    response: accountingStatusSchema,
    handle: (context, { body }) => connectAccounting(context, body),
  }),
  defineMemberRoute({
    operationId: 'disconnectAccounting',
    method: 'delete',
    path: '/accounting/connection',
    summary: 'Stops the sync and discards the signing secret',
    roles: ['admin'],
    response: null,
    handle: disconnectAccounting,
  }),
  defineMemberRoute({
    operationId: 'testAccountingConnection',
    method: 'post',
    path: '/accounting/connection/test',
    summary: 'Sends a signed test event',
    roles: ['admin'],
    response: connectionTestSchema,
    handle: testConnection,
  }),
  defineMemberRoute({
    operationId: 'retryAccountingSyncs',
    method: 'post',
    path: '/accounting/retry',
    summary: 'Retries now every event whose last attempt failed',
    roles: ['admin'],
    status: 202,
    response: accountingStatusSchema,
    handle: retrySyncs,
  }),
];
