import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { runTransaction, type Transaction } from '../../database/database.js';
import { getAddress } from '../addresses/addresses.js';
import type { Cart } from './cart.schemas.js';
import { carts } from './cart.tables.js';
import { lockCart, saveLines } from './cartRows.js';
import { priceCart, type PricedLine } from './priceCart.js';
import { readCart } from './readCart.js';

const hasPriceChanged = (line: PricedLine): boolean => line.previousUnitPriceCents !== null;

/** Stores the address and its region's prices. A price change that already waited for confirmation keeps waiting. */
export async function storeCartAddress(
  transaction: Transaction,
  context: MemberContext,
  addressId: string,
): Promise<void> {
  await getAddress(transaction, context.business.id, addressId);
  await lockCart(transaction, context.member);
  const { lines: previousLines } = await priceCart(transaction, context);
  const confirmedIds = new Set(previousLines.filter(line => !hasPriceChanged(line)).map(line => line.productId));
  await transaction.update(carts).set({ addressId }).where(eq(carts.memberId, context.member.id));
  const { lines } = await priceCart(transaction, context);
  const repricedLines = lines.filter(line => hasPriceChanged(line) && confirmedIds.has(line.productId));
  await saveLines(transaction, context.member, repricedLines);
}

export async function setCartAddress(context: MemberContext, addressId: string): Promise<Cart> {
  await runTransaction(context.database, transaction => storeCartAddress(transaction, context, addressId));
  return readCart(context);
}

/** Accepts the prices that the buyer saw. A line whose price has changed again stays flagged. */
export async function confirmCartPrices(
  context: MemberContext,
  seenPrices: { productId: string; unitPriceCents: number }[],
): Promise<Cart> {
  const seenPricesById = new Map(seenPrices.map(price => [price.productId, price.unitPriceCents]));
  await runTransaction(context.database, async transaction => {
    await lockCart(transaction, context.member);
    const { lines } = await priceCart(transaction, context);
    const confirmedLines = lines.filter(
      line => hasPriceChanged(line) && seenPricesById.get(line.productId) === line.unitPriceCents,
    );
    await saveLines(transaction, context.member, confirmedLines);
  });
  return readCart(context);
}

export async function dismissCartNotices(context: MemberContext): Promise<Cart> {
  await context.database.update(carts).set({ notices: [] }).where(eq(carts.memberId, context.member.id));
  return readCart(context);
}
