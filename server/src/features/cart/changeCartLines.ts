import type { MemberContext } from '../../context.js';
import { runTransaction, type Transaction } from '../../database/database.js';
import { ApiError, createNotFoundError, getRowOrNotFound } from '../../http/apiError.js';
import { getUnitPriceCents } from '../catalog/pricing.js';
import { listProductSummaries } from '../catalog/productSummaries.js';
import type { ProductSummary } from '../catalog/productSummary.schemas.js';
import { MAX_CART_LINE_COUNT, type AddedItems, type Cart, type PurchaseProblem } from './cart.schemas.js';
import { findEarlierAdditions, recordAdditions, type AdditionRequest } from './cartAdditions.js';
import { deleteLines, listStoredLines, lockCart, saveLines, type StoredLine } from './cartRows.js';
import { findPurchaseProblem } from './purchaseProblems.js';
import { readCart } from './readCart.js';

export interface CartItem {
  productId: string;
  quantity: number;
}

/** The cart's quantities by product id. */
type Quantities = Map<string, number>;

function editCart<Result>(
  context: MemberContext,
  edit: (transaction: Transaction, quantities: Quantities) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context.database, async transaction => {
    await lockCart(transaction, context.member);
    const lines = await listStoredLines(transaction, context.member);
    return edit(transaction, new Map(lines.map(line => [line.productId, line.quantity])));
  });
}

function findLineProblem(quantities: Quantities, product: ProductSummary, quantity: number): PurchaseProblem | null {
  if (!quantities.has(product.id) && quantities.size >= MAX_CART_LINE_COUNT) {
    return { code: 'cart_full', message: `A cart holds at most ${MAX_CART_LINE_COUNT} products.` };
  }
  return findPurchaseProblem(product, quantity);
}

function createLine(product: ProductSummary, quantity: number): StoredLine {
  return { productId: product.id, quantity, unitPriceCents: getUnitPriceCents(product.priceTiers, quantity) };
}

async function writeLine(
  transaction: Transaction,
  context: MemberContext,
  quantities: Quantities,
  { productId, quantity }: CartItem,
): Promise<void> {
  const product = getRowOrNotFound(await listProductSummaries(transaction, context, [productId]), 'product');
  const problem = findLineProblem(quantities, product, quantity);
  if (problem) {
    const status = problem.code === 'quantity_too_large' ? 422 : 409;
    throw new ApiError(status, problem.code, problem.message, { productId, stock: product.stock });
  }
  await saveLines(transaction, context.member, [createLine(product, quantity)]);
}

export async function addCartLine(context: MemberContext, { productId, quantity }: CartItem): Promise<Cart> {
  await editCart(context, (transaction, quantities) =>
    writeLine(transaction, context, quantities, { productId, quantity: quantity + (quantities.get(productId) ?? 0) }),
  );
  return readCart(context);
}

export async function setCartLineQuantity(context: MemberContext, item: CartItem): Promise<Cart> {
  await editCart(context, (transaction, quantities) => writeLine(transaction, context, quantities, item));
  return readCart(context);
}

export async function removeCartLine(context: MemberContext, productId: string): Promise<Cart> {
  await editCart(context, transaction => deleteLines(transaction, context.member, [productId]));
  return readCart(context);
}

export async function clearCart(context: MemberContext): Promise<Cart> {
  await editCart(context, (transaction, quantities) =>
    deleteLines(transaction, context.member, [...quantities.keys()]),
  );
  return readCart(context);
}

/** Moves a line's quantity to another product. */
export async function swapCartLine(context: MemberContext, productId: string, replacementId: string): Promise<Cart> {
  await editCart(context, async (transaction, quantities) => {
    const movedQuantity = quantities.get(productId);
    if (!movedQuantity) throw createNotFoundError('product in your cart');
    await deleteLines(transaction, context.member, [productId]);
    quantities.delete(productId);
    const quantity = movedQuantity + (quantities.get(replacementId) ?? 0);
    await writeLine(transaction, context, quantities, { productId: replacementId, quantity });
  });
  return readCart(context);
}

/** Adds what is allowed at today's prices, and reports the rest. Each product appears in `items` once. */
export async function addItemsToCart(
  context: MemberContext,
  items: CartItem[],
  request?: AdditionRequest,
): Promise<AddedItems> {
  const outcome = await editCart(context, async (transaction, quantities) => {
    const earlierProductIds = await findEarlierAdditions(transaction, context.member, request);
    const addedQuantities = new Map(items.map(item => [item.productId, item.quantity]));
    const lines: StoredLine[] = [];
    const skippedItems: AddedItems['skippedItems'] = [];
    for (const product of await listProductSummaries(transaction, context, [...addedQuantities.keys()])) {
      if (earlierProductIds.has(product.id)) continue;
      const quantity = (quantities.get(product.id) ?? 0) + (addedQuantities.get(product.id) ?? 0);
      const problem = findLineProblem(quantities, product, quantity);
      if (problem) {
        skippedItems.push({ productId: product.id, title: product.title, reason: problem.message });
      } else {
        quantities.set(product.id, quantity);
        lines.push(createLine(product, quantity));
      }
    }
    await saveLines(transaction, context.member, lines);
    await recordAdditions(transaction, context.member, lines, request);
    return { addedCount: earlierProductIds.size + lines.length, skippedItems };
  });
  return { ...outcome, cart: await readCart(context) };
}
