import { ApiError, createFieldError } from '../../http/apiError.js';
import { formatMoney } from '../../utils/money.js';
import { quoteSchema, type OrderInput } from './checkout.schemas.js';
import type { OrderDraft } from './draftOrder.js';

/** Refuses a draft that cannot become an order. Each 409 carries the current quote. */
export function assertSubmittable(
  { quote, isCostCentreMissing }: OrderDraft,
  input: OrderInput,
  currency: string,
): void {
  const createConflict = (code: string, message: string): ApiError =>
    new ApiError(409, code, message, { quote: quoteSchema.parse(quote) });

  if (quote.lines.length === 0) throw createConflict('cart_empty', 'Your cart is empty.');
  if (isCostCentreMissing) throw createFieldError('costCentreId', 'Choose a cost centre.');
  for (const { product, problem } of quote.lines) {
    if (problem) throw createConflict(problem.code, `${product.title}: ${problem.message}`);
  }
  if (quote.lines.some(line => line.previousUnitPriceCents !== null)) {
    throw createConflict('price_changed', 'Some prices have changed. Confirm them to continue.');
  }
  if (quote.totalCents !== input.expectedTotalCents) {
    const total = formatMoney(quote.totalCents, currency);
    throw createConflict('total_changed', `Your total is now ${total}. Check it and try again.`);
  }
  if (quote.paymentDeclineReason) throw createConflict('payment_declined', quote.paymentDeclineReason);
}
