import { defineMemberRoute, defineOperatorRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { idempotencyHeadersSchema, idParamsSchema } from '../../http/schemas.js';
import { ALL_ROLES } from '../accounts/accounts.tables.js';
import { creditNoteSchema, toCreditNoteReply } from '../invoices/invoices.schemas.js';
import { createShipment } from './createShipment.js';
import { creditShortage } from './creditShortage.js';
import { getOrderFulfilment, orderFulfilmentSchema } from './getOrderFulfilment.js';
import { getOperatorOrder, listOperatorOrders } from './listOperatorOrders.js';
import { getShipmentOrder, loadShipment } from './loadFulfilments.js';
import {
  newShipmentSchema,
  operatorOrderQuerySchema,
  operatorOrderSchema,
  shortageCreditSchema,
  trackingUpdateSchema,
} from './operator.schemas.js';
import { shipmentSchema } from './shipments.schemas.js';
import { updateTracking } from './updateTracking.js';

export const shipmentRoutes = [
  defineMemberRoute({
    operationId: 'getOrderFulfilment',
    method: 'get',
    path: '/orders/{id}/fulfilment',
    summary: "Returns an order's shipments, receipts, three-way match, invoice and credit notes",
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: orderFulfilmentSchema,
    handle: (context, { params }) => getOrderFulfilment(context, params.id),
  }),
  defineOperatorRoute({
    operationId: 'listOperatorOrders',
    method: 'get',
    path: '/operator/orders',
    summary: 'Lists the orders with units to ship, in transit, or reported missing or damaged, oldest first',
    query: operatorOrderQuerySchema,
    response: createPageSchema(operatorOrderSchema),
    handle: (context, { query }) => listOperatorOrders(context.database, query),
  }),
  defineOperatorRoute({
    operationId: 'getOperatorOrder',
    method: 'get',
    path: '/operator/orders/{id}',
    summary: 'Returns an order with its lines, shipments and receipts',
    params: idParamsSchema,
    response: operatorOrderSchema,
    handle: (context, { params }) => getOperatorOrder(context.database, params.id),
  }),
  defineOperatorRoute({
    operationId: 'createShipment',
    method: 'post',
    path: '/operator/orders/{id}/shipments',
    summary: 'Ships the given lines, or every unit that has not shipped, and notifies the buyer',
    status: 201,
    params: idParamsSchema,
    headers: idempotencyHeadersSchema.partial(),
    body: newShipmentSchema,
    response: shipmentSchema,
    handle: (context, { params, body, headers }) =>
      createShipment(context, params.id, body, headers['idempotency-key']),
  }),
  defineOperatorRoute({
    operationId: 'getShipmentLabel',
    method: 'get',
    path: '/operator/shipments/{id}/label',
    summary: 'Returns the 4 × 6 inch package label with its SSCC barcode',
    params: idParamsSchema,
    response: { contentTypes: ['application/pdf'] },
    handle: async ({ database, config }, { params }) => {
      const order = await getShipmentOrder(database, params.id);
      const shipment = await loadShipment(database, order, params.id);
      const fileName = `${shipment.orderNumber}-${shipment.packageNumber}.pdf`;
      // Loaded on first use, because its barcode library is large.
      const { renderLabel } = await import('./renderLabel.js');
      return { content: await renderLabel(config, order, shipment), fileName };
    },
  }),
  defineOperatorRoute({
    operationId: 'updateTracking',
    method: 'patch',
    path: '/operator/shipments/{id}',
    summary: "Updates a shipment's status or tracking details. Delivery notifies the buyer.",
    params: idParamsSchema,
    body: trackingUpdateSchema,
    response: shipmentSchema,
    handle: (context, { params, body }) => updateTracking(context, params.id, body),
  }),
  defineOperatorRoute({
    operationId: 'creditShortage',
    method: 'post',
    path: '/operator/orders/{id}/credit-notes',
    summary: 'Credits and refunds units that are missing, damaged or cannot ship',
    status: 201,
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    body: shortageCreditSchema,
    response: creditNoteSchema,
    handle: async (context, { params, body, headers }) =>
      toCreditNoteReply(await creditShortage(context, params.id, body, headers['idempotency-key'])),
  }),
];
