import type { MemberContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { storeCartAddress } from '../cart/changeCart.js';
import { priceCart } from '../cart/priceCart.js';
import { priceAllowedCart } from '../cart/readCart.js';
import type { CheckoutInput, Quote } from './checkout.schemas.js';
import { draftOrder } from './draftOrder.js';

/** Quoting for another address moves the cart there. */
export async function quoteCheckout(context: MemberContext, input: CheckoutInput): Promise<Quote> {
  const cart = await priceAllowedCart(context);
  if (cart.address?.id === input.addressId) return (await draftOrder(context.database, context, cart, input)).quote;

  return runTransaction(context.database, async transaction => {
    await storeCartAddress(transaction, context, input.addressId);
    return (await draftOrder(transaction, context, await priceCart(transaction, context), input)).quote;
  });
}
