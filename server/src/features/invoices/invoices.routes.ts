import { defineMemberRoute } from '../../http/defineRoute.js';
import { idParamsSchema, idSchema } from '../../http/schemas.js';
import { ALL_ROLES } from '../accounts/accounts.tables.js';
import { getVisibleOrder } from '../orders/getOrder.js';
import { getCreditNotePdf, getInvoicePdf } from './documentPdfs.js';

export const invoiceRoutes = [
  defineMemberRoute({
    operationId: 'downloadInvoice',
    method: 'get',
    path: '/orders/{id}/invoice',
    summary: "Returns an order's invoice. An order that was never placed is 409.",
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: { contentTypes: ['application/pdf'] },
    handle: async ({ database, member }, { params }) =>
      getInvoicePdf(database, await getVisibleOrder(database, member, params.id)),
  }),
  defineMemberRoute({
    operationId: 'downloadCreditNote',
    method: 'get',
    path: '/orders/{id}/credit-notes/{creditNoteId}',
    summary: 'Returns a credit note',
    roles: ALL_ROLES,
    params: idParamsSchema.extend({ creditNoteId: idSchema }),
    response: { contentTypes: ['application/pdf'] },
    handle: async ({ database, member }, { params }) =>
      getCreditNotePdf(database, await getVisibleOrder(database, member, params.id), params.creditNoteId),
  }),
];
