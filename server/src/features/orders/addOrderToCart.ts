import type { MemberContext } from '../../context.js';
import type { AddedItems } from '../cart/cart.schemas.js';
import { addItemsToCart } from '../cart/changeCartLines.js';
import { getVisibleOrder, listOrderLines } from './getOrder.js';

export async function addOrderToCart(context: MemberContext, orderId: string): Promise<AddedItems> {
  const order = await getVisibleOrder(context.database, context.member, orderId);
  return addItemsToCart(context, await listOrderLines(context.database, order.id));
}
