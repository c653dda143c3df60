import { and, eq, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { definePreparedQuery, runTransaction, type Transaction } from '../../database/database.js';
import { ApiError } from '../../http/apiError.js';
import { assertRole } from '../../http/authenticate.js';
import { members } from '../accounts/accounts.tables.js';
import { lockBusiness } from '../accounts/businesses.js';
import { deleteLines, listStoredLines, lockCart } from '../cart/cartRows.js';
import { storeCartAddress } from '../cart/changeCart.js';
import { priceCart, type PricedCart } from '../cart/priceCart.js';
import { notifyApprovers } from '../orders/orderNotifications.js';
import { orders, type Order } from '../orders/orders.tables.js';
import { placeOrder } from '../orders/placeOrder.js';
import { lockProducts, takeStock } from '../orders/stock.js';
import { appendOrderEvent } from '../orders/transitionOrder.js';
import { holdPayment } from '../payments/ledger.js';
import { assertSubmittable } from './assertSubmittable.js';
import type { OrderInput } from './checkout.schemas.js';
import { draftOrder } from './draftOrder.js';
import { insertOrder } from './insertOrder.js';

const getBuyerQuery = definePreparedQuery(executor =>
  executor
    .select({ member: members, previousOrder: orders })
    .from(members)
    .leftJoin(orders, and(eq(orders.buyerId, members.id), eq(orders.idempotencyKey, sql.placeholder('idempotencyKey'))))
    .where(and(eq(members.id, sql.placeholder('memberId')), eq(members.status, 'active')))
    .prepare('get_submitting_buyer'),
);

/** Locks the cart and its products, so that the prices and stock that it returns hold until the commit. */
async function lockAndPriceCart(
  transaction: Transaction,
  context: MemberContext,
  addressId: string,
): Promise<PricedCart> {
  await lockCart(transaction, context.member);
  const productIds = (await listStoredLines(transaction, context.member)).map(line => line.productId);
  await lockProducts(transaction, productIds);
  const cart = await priceCart(transaction, context);
  if (cart.address?.id === addressId) return cart;
  await storeCartAddress(transaction, context, addressId);
  return priceCart(transaction, context);
}

/** Turns the cart into an order. A repeated `idempotencyKey` returns the order that it first created. */
export function submitOrder(requestContext: MemberContext, input: OrderInput, idempotencyKey: string): Promise<Order> {
  return runTransaction(requestContext.database, async transaction => {
    const business = await lockBusiness(transaction, requestContext.business.id);
    // Read again under the lock: an admin may have just removed the member, or changed their roles or limit.
    const [buyer] = await getBuyerQuery(transaction).execute({ memberId: requestContext.member.id, idempotencyKey });
    if (!buyer) throw new ApiError(401, 'unauthenticated', 'Sign in to continue.');
    if (buyer.previousOrder) return buyer.previousOrder;
    assertRole(buyer.member, ['buyer']);
    const context = { ...requestContext, business, member: buyer.member };

    const cart = await lockAndPriceCart(transaction, context, input.addressId);
    const draft = await draftOrder(transaction, context, cart, input);
    assertSubmittable(draft, input, context.config.CURRENCY);

    const order = await insertOrder(transaction, context, draft, input, idempotencyKey);
    await appendOrderEvent(transaction, context, order, { kind: 'submitted', actor: context.member });
    await takeStock(transaction, order.id);
    await holdPayment(transaction, order, order.createdAt);
    const productIds = cart.lines.map(line => line.productId);
    await deleteLines(transaction, context.member, productIds);

    if (order.approvalReasons.length === 0) return placeOrder(transaction, context, order, { kind: 'placed' });
    await notifyApprovers(transaction, order, draft.approverIds);
    return order;
  });
}
