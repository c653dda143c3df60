import { defineMemberRoute } from '../../http/defineRoute.js';
import { idempotencyHeadersSchema } from '../../http/schemas.js';
import { matchScan } from './matchScan.js';
import { newReceiptSchema, recordedReceiptSchema, scanMatchSchema, scanSchema } from './receiving.schemas.js';
import { recordReceipt } from './recordReceipt.js';

const RECEIVER_ROLES = ['buyer', 'admin'] as const;

export const receivingRoutes = [
  defineMemberRoute({
    operationId: 'matchScan',
    method: 'get',
    path: '/shipments/by-code',
    summary: 'Finds the shipments of a package label, tracking code or product barcode. It records nothing.',
    roles: RECEIVER_ROLES,
    query: scanSchema,
    response: scanMatchSchema,
    handle: (context, { query }) => matchScan(context.database, context.business.id, query),
  }),
  defineMemberRoute({
    operationId: 'recordReceipt',
    method: 'post',
    path: '/receipts',
    summary: 'Records the counted units of a shipment. A repeat is 409, and more than the open quantity is 422.',
    roles: RECEIVER_ROLES,
    status: 201,
    headers: idempotencyHeadersSchema,
    body: newReceiptSchema,
    response: recordedReceiptSchema,
    handle: (context, { body, headers }) => recordReceipt(context, body, headers['idempotency-key']),
  }),
];
