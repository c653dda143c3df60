import { eq, getTableColumns } from 'drizzle-orm';
import type { Transaction } from '../../database/database.js';
import { ApiError, getRowOrNotFound } from '../../http/apiError.js';
import { businesses, type Business } from '../accounts/accounts.tables.js';
import { lockOrder } from '../orders/lockOrder.js';
import { orders, type Order, type OrderStatus } from '../orders/orders.tables.js';
import { loadFulfilment, type Fulfilment } from './loadFulfilments.js';

/** The statuses in which units can be shipped or credited. */
export const OPEN_ORDER_STATUSES: OrderStatus[] = ['placed', 'shipped', 'partially_received'];

/** Locks an order of any business, for the operator. */
export async function lockFulfilment(
  transaction: Transaction,
  orderId: string,
): Promise<Fulfilment & { business: Business }> {
  const business = getRowOrNotFound(
    await transaction
      .select(getTableColumns(businesses))
      .from(orders)
      .innerJoin(businesses, eq(businesses.id, orders.businessId))
      .where(eq(orders.id, orderId)),
    'order',
  );
  const order = await lockOrder(transaction, business.id, orderId);
  return { ...(await loadFulfilment(transaction, order)), business };
}

export function assertOrderIsOpen({ status }: Order): void {
  if (!OPEN_ORDER_STATUSES.includes(status)) {
    throw new ApiError(409, 'invalid_order_status', `An order with the status ${status} has no open units.`, {
      status,
    });
  }
}
