import { sql } from 'drizzle-orm';
import { definePreparedQuery, type Transaction } from '../../database/database.js';
import { products } from '../catalog/catalog.tables.js';
import { orderLines } from './orders.tables.js';

const getLockQuery = definePreparedQuery(executor =>
  executor
    .select({ id: products.id })
    .from(products)
    .where(sql`${products.id} = any(${sql.placeholder('productIds')})`)
    .orderBy(products.id)
    .for('no key update')
    .prepare('lock_products'),
);

/** Locks in id order, so that orders with the same products cannot deadlock. Returns the count of existing ones. */
export async function lockProducts(transaction: Transaction, productIds: string[]): Promise<number> {
  return (await getLockQuery(transaction).execute({ productIds })).length;
}

const getChangeQuery = definePreparedQuery(executor =>
  executor
    .update(products)
    .set({
      stock: sql`${products.stock} + ${sql.placeholder('sign')} * (${orderLines.quantity} - ${orderLines.creditedQty})`,
    })
    .from(orderLines)
    .where(sql`${orderLines.orderId} = ${sql.placeholder('orderId')} and ${orderLines.productId} = ${products.id}`)
    .prepare('change_stock'),
);

/** The caller has locked the order's products and checked their stock. */
export async function takeStock(transaction: Transaction, orderId: string): Promise<void> {
  await getChangeQuery(transaction).execute({ orderId, sign: -1 });
}

export async function lockOrderProducts(transaction: Transaction, orderIds: string[]): Promise<void> {
  const lines = await transaction
    .select({ productId: orderLines.productId })
    .from(orderLines)
    .where(sql`${orderLines.orderId} in ${orderIds}`);
  const productIds = lines.map(line => line.productId);
  await lockProducts(transaction, productIds);
}

/** Units that the operator credited as a shortage never existed, and are not returned. */
export async function restoreStock(transaction: Transaction, orderId: string): Promise<void> {
  await lockOrderProducts(transaction, [orderId]);
  await getChangeQuery(transaction).execute({ orderId, sign: 1 });
}
