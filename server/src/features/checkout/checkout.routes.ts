import { defineMemberRoute } from '../../http/defineRoute.js';
import { idempotencyHeadersSchema } from '../../http/schemas.js';
import { toOrderDetail } from '../orders/getOrder.js';
import { orderSchema } from '../orders/orders.schemas.js';
import { checkoutInputSchema, orderInputSchema, quoteSchema } from './checkout.schemas.js';
import { quoteCheckout } from './quoteCheckout.js';
import { submitOrder } from './submitOrder.js';

export const checkoutRoutes = [
  defineMemberRoute({
    operationId: 'quoteCheckout',
    method: 'post',
    path: '/checkout/quote',
    summary: "Prices the cart with tax, and makes `addressId` the cart's address",
    roles: ['buyer'],
    body: checkoutInputSchema,
    response: quoteSchema,
    handle: (context, { body }) => quoteCheckout(context, body),
  }),
  defineMemberRoute({
    operationId: 'submitOrder',
    method: 'post',
    path: '/orders',
    summary: 'Places the cart as an order, or submits it for approval. A 409 has the current quote in `details.quote`.',
    roles: ['buyer'],
    headers: idempotencyHeadersSchema,
    body: orderInputSchema,
    status: 201,
    response: orderSchema,
    handle: async (context, { body, headers }) =>
      toOrderDetail(context, await submitOrder(context, body, headers['idempotency-key'])),
  }),
];
