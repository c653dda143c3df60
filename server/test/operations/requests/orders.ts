import { randomUUID } from 'node:crypto';
import type { Member } from '../../../src/features/accounts/accounts.tables.js';
import { submitOrder } from '../../../src/features/checkout/submitOrder.js';
import { quoteCheckout } from '../../../src/features/checkout/quoteCheckout.js';
import { listOrderLines } from '../../../src/features/orders/getOrder.js';
import type { Order } from '../../../src/features/orders/orders.tables.js';
import { creditShortage } from '../../../src/features/shipments/creditShortage.js';
import type { ShortageCredit } from '../../../src/features/shipments/operator.schemas.js';
import type { ShipmentDetail } from '../../../src/features/shipments/shipments.schemas.js';
import { createMember } from '../../factories/accounts.js';
import { createMemberContext } from '../../factories/orders.js';
import { buildReceiptBody, buildTracking, shipOrder } from '../../factories/shipments.js';
import {
  buildEmptyRequest,
  createIdempotencyHeaders,
  withPathId,
  type RequestTable,
  type Tenant,
  type ValidRequest,
} from '../tenant.js';
import { buildTenantCheckout, replaceCart } from './shopping.js';

async function createTenantOrder(tenant: Tenant, buyer: Member = tenant.admin): Promise<Order> {
  await replaceCart({ ...tenant, admin: buyer, cartProducts: tenant.orderProducts });
  const context = await createMemberContext(tenant.database, buyer);
  const checkout = await buildTenantCheckout(tenant);
  const { totalCents } = await quoteCheckout(context, checkout);
  return submitOrder(context, { ...checkout, purchaseOrderNumber: null, expectedTotalCents: totalCents }, randomUUID());
}

async function createPendingOrder(tenant: Tenant): Promise<Order> {
  return createTenantOrder(tenant, await createMember(tenant.database, tenant.business, { approvalLimitCents: 0 }));
}

async function createShipment(tenant: Tenant): Promise<ShipmentDetail> {
  return shipOrder(tenant.database, tenant.admin, (await createTenantOrder(tenant)).id);
}

function buildCreditBody({ id, lines }: ShipmentDetail): ShortageCredit {
  return { reason: 'Lost', shipmentId: id, lines: lines.map(({ orderLineId }) => ({ orderLineId, quantity: 1 })) };
}

async function buildCreditNoteRequest(tenant: Tenant): Promise<ValidRequest> {
  const shipment = await createShipment(tenant);
  const context = await createMemberContext(tenant.database, tenant.admin);
  const creditNote = await creditShortage(context, shipment.orderId, buildCreditBody(shipment), randomUUID());
  return { params: { id: shipment.orderId, creditNoteId: creditNote.id } };
}

export const ORDER_REQUESTS: RequestTable = {
  async listOrders(tenant) {
    await createTenantOrder(tenant);
    const { admin, costCentreId, product } = tenant;
    return { query: { buyerId: admin.id, costCentreId, categoryId: product.categoryId } };
  },
  getOrder: withPathId(createTenantOrder),
  cancelOrder: withPathId(createTenantOrder),
  addOrderToCart: withPathId(createTenantOrder),
  downloadInvoice: withPathId(createTenantOrder),
  downloadCreditNote: buildCreditNoteRequest,

  listApprovals: buildEmptyRequest,
  countApprovals: buildEmptyRequest,
  getApproval: withPathId(createPendingOrder),
  approveOrder: withPathId(createPendingOrder, { body: { note: 'Go ahead' } }),
  rejectOrder: withPathId(createPendingOrder, { body: { note: 'Not this month' } }),

  getOrderFulfilment: async tenant => ({ params: { id: (await createShipment(tenant)).orderId } }),
  matchScan: async tenant => ({ query: { code: `00${(await createShipment(tenant)).labelBarcode}` } }),
  recordReceipt: async tenant => ({
    headers: createIdempotencyHeaders(),
    body: buildReceiptBody(await createShipment(tenant)),
  }),

  listOperatorOrders: buildEmptyRequest,
  getOperatorOrder: withPathId(createTenantOrder),
  async createShipment(tenant) {
    const { id } = await createTenantOrder(tenant);
    const lines = await listOrderLines(tenant.database, id);
    const shipmentLines = lines.map(line => ({ orderLineId: line.id, quantity: line.quantity }));
    return { params: { id }, body: { ...buildTracking(), lines: shipmentLines } };
  },
  getShipmentLabel: withPathId(createShipment),
  updateTracking: withPathId(createShipment, { body: { status: 'delivered' } }),
  async creditShortage(tenant) {
    const shipment = await createShipment(tenant);
    return { params: { id: shipment.orderId }, headers: createIdempotencyHeaders(), body: buildCreditBody(shipment) };
  },
};
