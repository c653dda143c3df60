import { sql } from 'drizzle-orm';
import type { Transaction } from '../../database/database.js';
import { createNotFoundError } from '../../http/apiError.js';
import { lockProducts } from '../orders/stock.js';

/**
 * Runs `changeReviews` with the products locked, then recomputes their ratings. Every change to a review's stars or
 * visibility goes through here: the lock is what lets the recount see all committed reviews.
 */
export async function changeRatedReviews<Result>(
  transaction: Transaction,
  productIds: string[],
  changeReviews: () => Promise<Result>,
): Promise<Result> {
  if ((await lockProducts(transaction, productIds)) < new Set(productIds).size) {
    throw createNotFoundError('product');
  }
  const result = await changeReviews();
  await transaction.execute(sql`
    update products set (rating_count, rating_star_sum) = (
      select count(*), coalesce(sum(stars), 0) from reviews where product_id = products.id and hidden_at is null
    )
    where id = any(${sql.param(productIds)})`);
  return result;
}
