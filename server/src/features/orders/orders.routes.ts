import { defineMemberRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { idempotencyHeadersSchema, idParamsSchema } from '../../http/schemas.js';
import { ALL_ROLES } from '../accounts/accounts.tables.js';
import { addedItemsSchema } from '../cart/cart.schemas.js';
import { addOrderToCart } from './addOrderToCart.js';
import { cancelOrder } from './cancelOrder.js';
import { getOrder } from './getOrder.js';
import { listOrders } from './listOrders.js';
import { orderListQuerySchema, orderSchema, orderSummarySchema } from './orders.schemas.js';

export const orderRoutes = [
  defineMemberRoute({
    operationId: 'listOrders',
    method: 'get',
    path: '/orders',
    summary: 'Lists the orders that the caller may see, newest first',
    roles: ALL_ROLES,
    query: orderListQuerySchema,
    response: createPageSchema(orderSummarySchema),
    handle: (context, { query }) => listOrders(context, query),
  }),
  defineMemberRoute({
    operationId: 'getOrder',
    method: 'get',
    path: '/orders/{id}',
    summary: 'Returns an order with its lines and timeline',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: orderSchema,
    handle: (context, { params }) => getOrder(context, params.id),
  }),
  defineMemberRoute({
    operationId: 'cancelOrder',
    method: 'post',
    path: '/orders/{id}/cancel',
    summary: 'Cancels an order that has not shipped. A placed order is refunded by credit note.',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: orderSchema,
    async handle(context, { params }) {
      await cancelOrder(context, params.id);
      return getOrder(context, params.id);
    },
  }),
  defineMemberRoute({
    operationId: 'addOrderToCart',
    method: 'post',
    path: '/orders/{id}/reorder',
    summary: "Adds an order's lines to the cart at today's prices, and lists those that it skipped",
    roles: ['buyer'],
    params: idParamsSchema,
    headers: idempotencyHeadersSchema.partial(),
    response: addedItemsSchema,
    handle: (context, { params, headers }) => addOrderToCart(context, params.id, headers['idempotency-key']),
  }),
];
