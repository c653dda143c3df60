import { randomUUID } from 'node:crypto';
import type { Database } from '../../src/database/database.js';
import type { Member } from '../../src/features/accounts/accounts.tables.js';
import type { Product } from '../../src/features/catalog/catalog.tables.js';
import { createShipment } from '../../src/features/shipments/createShipment.js';
import type { NewShipment } from '../../src/features/shipments/operator.schemas.js';
import type { ShipmentDetail } from '../../src/features/shipments/shipments.schemas.js';
import { createProduct } from './catalog.js';
import { createMemberContext, createOrder } from './orders.js';

export function buildTracking() {
  return { carrier: 'Parcel Express', trackingCode: `PX${randomUUID().slice(0, 8).toUpperCase()}` };
}

/** Ships every open unit of the order, unless `values.lines` is given. */
export async function shipOrder(database: Database, buyer: Member, orderId: string, values: Partial<NewShipment> = {}) {
  const context = await createMemberContext(database, buyer);
  return createShipment(context, orderId, { ...buildTracking(), status: 'in_transit', ...values });
}

/** Places an order with one new product per entry of `lines`. */
export async function createOrderOfProducts(
  database: Database,
  buyer: Member,
  lines: (Partial<Product> & { quantity: number })[] = [{ quantity: 10 }],
) {
  const orderLines = [];
  for (const { quantity, ...values } of lines) {
    orderLines.push({ productId: (await createProduct(database, values)).id, quantity });
  }
  return createOrder(database, buyer, { lines: orderLines });
}

/** Places an order and ships it in one package. */
export async function createShippedOrder(...[database, buyer, lines]: Parameters<typeof createOrderOfProducts>) {
  const order = await createOrderOfProducts(database, buyer, lines);
  return shipOrder(database, buyer, order.id);
}

type LineCount = { qty: number; damagedQty?: number; extraQty?: number };

/** The body of `POST /receipts` for a scanned label. `counts` follows the shipment's lines; the default is every unit. */
export function buildReceiptBody(
  shipment: ShipmentDetail,
  counts: LineCount[] = shipment.lines.map(line => ({ qty: line.quantity })),
) {
  return {
    shipmentId: shipment.id,
    scannedCode: `00${shipment.labelBarcode}`,
    lines: counts.map((count, index) => ({ orderLineId: shipment.lines[index]?.orderLineId, ...count })),
  };
}
