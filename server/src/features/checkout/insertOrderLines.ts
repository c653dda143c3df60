import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { definePreparedQuery, type Transaction } from '../../database/database.js';
import { selectFromJson } from '../../database/jsonSelections.js';
import { orderLines, type Order, type OrderLine } from '../orders/orders.tables.js';
import type { Quote } from './checkout.schemas.js';

const getInsertQuery = definePreparedQuery(executor =>
  executor
    .insert(orderLines)
    .select(selectFromJson(orderLines, sql.placeholder('rows')))
    .prepare('insert_order_lines'),
);

export async function insertOrderLines(transaction: Transaction, order: Order, lines: Quote['lines']): Promise<void> {
  const rows = lines.map(({ product, quantity, unitPriceCents, taxCents, isTaxExempt }, position): OrderLine => ({
    id: randomUUID(),
    businessId: order.businessId,
    orderId: order.id,
    position,
    productId: product.id,
    sku: product.sku,
    title: product.title,
    unitLabel: product.unitLabel,
    imageUrl: product.imageUrl,
    categoryId: product.categoryId,
    category: product.category,
    basePriceCents: product.basePriceCents,
    quantity,
    unitPriceCents,
    taxCents,
    isTaxExempt,
    receivedQty: 0,
    creditedQty: 0,
  }));
  await getInsertQuery(transaction).execute({ rows: JSON.stringify(rows) });
}
