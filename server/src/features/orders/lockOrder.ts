import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../database/database.js';
import { getRowOrNotFound } from '../../http/apiError.js';
import { lockBusiness } from '../accounts/businesses.js';
import { orders, type Order } from './orders.tables.js';

/** Locks the business and then the order. An order of another business is 404. */
export async function lockOrder(transaction: Transaction, businessId: string, orderId: string): Promise<Order> {
  await lockBusiness(transaction, businessId);
  const rows = await transaction
    .select()
    .from(orders)
    .where(and(eq(orders.businessId, businessId), eq(orders.id, orderId)))
    .for('no key update');
  return getRowOrNotFound(rows, 'order');
}
