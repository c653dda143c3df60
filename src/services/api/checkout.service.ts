import { z } from 'zod';
import type { OrderInput, Quote, QuoteInput } from '../../types/checkout';
import type { Order } from '../../types/orders';
import { apiClient } from '../core/apiClient';
import { ApiError } from '../core/apiError';

const conflictDetailsSchema = z.object({ quote: z.custom<Quote>(Boolean) });

export async function quoteCheckout(input: QuoteInput, signal: AbortSignal): Promise<Quote> {
  const { data } = await apiClient.post<Quote>('/checkout/quote', input, { signal });
  return data;
}

export async function submitOrder(input: OrderInput, idempotencyKey: string): Promise<Order> {
  const { data } = await apiClient.post<Order>('/orders', input, { headers: { 'Idempotency-Key': idempotencyKey } });
  return data;
}

/** Returns the current quote that a 409 from `submitOrder` carries. */
export function findConflictQuote(error: unknown): Quote | undefined {
  return error instanceof ApiError ? conflictDetailsSchema.safeParse(error.details).data?.quote : undefined;
}
