import type { MemberContext } from '../../context.js';
import type { AddedItems } from '../cart/cart.schemas.js';
import { addItemsToCart } from '../cart/changeCartLines.js';
import { getVisibleOrder, listOrderLines } from './getOrder.js';

export async function addOrderToCart(
  context: MemberContext,
  orderId: string,
  idempotencyKey?: string,
): Promise<AddedItems> {
  const order = await getVisibleOrder(context.database, context.member, orderId);
  const lines = await listOrderLines(context.database, order.id);
  return addItemsToCart(context, lines, { sourceId: order.id, idempotencyKey });
}
