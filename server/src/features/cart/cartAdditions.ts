import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../database/database.js';
import { ApiError } from '../../http/apiError.js';
import type { Member } from '../accounts/accounts.tables.js';
import { cartAdditions } from './cart.tables.js';

/** Identifies one request to add the items of the order or list `sourceId`. Without a key, no request is a retry. */
export interface AdditionRequest {
  sourceId: string;
  idempotencyKey?: string;
}

/** Returns the ids of the cart's products that an earlier attempt of `request` added. The caller has locked the cart. */
export async function findEarlierAdditions(
  transaction: Transaction,
  member: Member,
  request?: AdditionRequest,
): Promise<Set<string>> {
  if (!request?.idempotencyKey) return new Set();
  const rows = await transaction
    .select()
    .from(cartAdditions)
    .where(and(eq(cartAdditions.memberId, member.id), eq(cartAdditions.idempotencyKey, request.idempotencyKey)));
  if (rows.some(row => row.sourceId !== request.sourceId)) {
    throw new ApiError(409, 'idempotency_key_reused', 'This request was already used for another order or list.');
  }
  return new Set(rows.map(row => row.productId));
}

export async function recordAdditions(
  transaction: Transaction,
  member: Member,
  lines: { productId: string }[],
  request?: AdditionRequest,
): Promise<void> {
  if (!request?.idempotencyKey || lines.length === 0) return;
  const { sourceId, idempotencyKey } = request;
  await transaction
    .insert(cartAdditions)
    .values(lines.map(({ productId }) => ({ memberId: member.id, productId, idempotencyKey, sourceId })));
}
