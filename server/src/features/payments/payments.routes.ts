import { z } from 'zod';
import { defineMemberRoute, defineOperatorRoute } from '../../http/defineRoute.js';
import { createPageSchema, createSinglePage, pageQuerySchema } from '../../http/pagination.js';
import { centsSchema, createTextSchema, idParamsSchema } from '../../http/schemas.js';
import { listBusinessAccounts, recordFunds, setCreditLimit } from './businessAccounts.js';
import { listLedgerEntries, listPaymentMethods } from './paymentMethods.js';
import { businessAccountSchema, ledgerEntrySchema, paymentMethodSchema } from './payments.schemas.js';

export const paymentRoutes = [
  defineMemberRoute({
    operationId: 'listPaymentMethods',
    method: 'get',
    path: '/payment-methods',
    summary: 'Lists pay by invoice and the prepaid balance, with the amounts available',
    roles: ['buyer', 'admin'],
    response: createPageSchema(paymentMethodSchema),
    handle: async context => createSinglePage(await listPaymentMethods(context.database, context)),
  }),
  defineMemberRoute({
    operationId: 'listLedgerEntries',
    method: 'get',
    path: '/ledger-entries',
    summary: "Lists the business's holds, captures, refunds, payments and deposits, newest first",
    roles: ['admin'],
    query: pageQuerySchema,
    response: createPageSchema(ledgerEntrySchema),
    handle: (context, { query }) => listLedgerEntries(context, query),
  }),
  defineOperatorRoute({
    operationId: 'listBusinessAccounts',
    method: 'get',
    path: '/operator/businesses',
    summary: 'Lists businesses with their credit and balances',
    query: pageQuerySchema.extend({ isAwaitingCredit: z.stringbool().default(false) }),
    response: createPageSchema(businessAccountSchema),
    handle: (context, { query }) => listBusinessAccounts(context, query),
  }),
  defineOperatorRoute({
    operationId: 'setCreditLimit',
    method: 'put',
    path: '/operator/businesses/{id}/credit-limit',
    summary: "Sets a business's credit limit. A rise notifies its admins.",
    params: idParamsSchema,
    body: z.object({ creditLimitCents: centsSchema }),
    response: businessAccountSchema,
    handle: (context, { params, body }) => setCreditLimit(context, params.id, body.creditLimitCents),
  }),
  defineOperatorRoute({
    operationId: 'recordFunds',
    method: 'post',
    path: '/operator/businesses/{id}/funds',
    summary: 'Records a payment of invoices or a prepaid deposit, once for each reference',
    params: idParamsSchema,
    body: z.object({
      kind: z.enum(['payment', 'deposit']),
      amountCents: centsSchema.min(1),
      reference: createTextSchema(100),
    }),
    response: businessAccountSchema,
    handle: (context, { params, body }) => recordFunds(context, params.id, body),
  }),
];
