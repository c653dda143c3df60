import { and, count, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import type { Executor } from '../../database/database.js';
import { createNotFoundError } from '../../http/apiError.js';
import { createPage, decodeCursor } from '../../http/pagination.js';
import { timeCursorSchema } from '../../http/timeCursor.js';
import { sumBy } from '../../utils/money.js';
import { members } from '../accounts/accounts.tables.js';
import { products } from '../catalog/catalog.tables.js';
import { getRatingAverage } from '../catalog/getRatingAverage.js';
import { REVIEW_CONTENT_COLUMNS, toReviewContent } from './reviewContent.js';
import type { Review, ReviewPage, ReviewQuery } from './reviews.schemas.js';
import { reviews } from './reviews.tables.js';

const STAR_VALUES = [5, 4, 3, 2, 1];

// Computed when read, so that it follows an order that is placed or cancelled after the review.
const isVerifiedPurchase = sql<boolean>`exists (
  select from order_lines join orders on orders.id = order_lines.order_id
  where order_lines.business_id = ${members.businessId} and order_lines.product_id = ${reviews.productId}
    and orders.buyer_id = ${reviews.memberId} and orders.placed_at is not null and orders.status <> 'cancelled')`;

async function selectReviews(
  executor: Executor,
  readerId: string,
  condition: SQL | undefined,
  limit: number,
): Promise<Review[]> {
  const isReported = sql<boolean>`exists (
    select from review_reports where review_id = ${reviews.id} and member_id = ${readerId})`;
  const rows = await executor
    .select({ ...REVIEW_CONTENT_COLUMNS, isVerifiedPurchase, isReported })
    .from(reviews)
    .innerJoin(members, eq(members.id, reviews.memberId))
    .where(condition)
    .orderBy(desc(reviews.createdAt), desc(reviews.id))
    .limit(limit);
  return rows.map(row => ({
    ...toReviewContent(row),
    isVerifiedPurchase: row.isVerifiedPurchase,
    isReported: row.isReported,
    isOwn: row.review.memberId === readerId,
    isHidden: row.review.hiddenAt !== null,
  }));
}

/** Returns the member's review of the product in a list of at most one. */
export function selectOwnReviews(executor: Executor, memberId: string, productId: string): Promise<Review[]> {
  return selectReviews(executor, memberId, and(eq(reviews.memberId, memberId), eq(reviews.productId, productId)), 1);
}

async function getRating(
  executor: Executor,
  productId: string,
): Promise<Pick<ReviewPage, 'ratingAverage' | 'ratingCount' | 'distribution'>> {
  const rows = await executor
    .select({ stars: reviews.stars, count: count(reviews.id) })
    .from(products)
    .leftJoin(reviews, and(eq(reviews.productId, products.id), isNull(reviews.hiddenAt)))
    .where(eq(products.id, productId))
    .groupBy(reviews.stars);
  if (rows.length === 0) {
    throw createNotFoundError('product');
  }
  const distribution = STAR_VALUES.map(stars => ({ stars, count: rows.find(row => row.stars === stars)?.count ?? 0 }));
  const ratingCount = sumBy(distribution, bar => bar.count);
  const starSum = sumBy(distribution, bar => bar.stars * bar.count);
  return { ratingAverage: getRatingAverage(starSum, ratingCount), ratingCount, distribution };
}

/** Lists a product's visible reviews, newest first. The filters do not affect the rating or `ownReview`. */
export async function listReviews(
  { database, member }: MemberContext,
  productId: string,
  { stars, withPhotos, limit, cursor }: ReviewQuery,
): Promise<ReviewPage> {
  const lastKey = decodeCursor(cursor, timeCursorSchema);
  const condition = and(
    eq(reviews.productId, productId),
    isNull(reviews.hiddenAt),
    stars === undefined ? undefined : eq(reviews.stars, stars),
    withPhotos ? sql`exists (select from review_photos where review_id = ${reviews.id})` : undefined,
    lastKey && sql`(${reviews.createdAt}, ${reviews.id}) < (${lastKey[0]}, ${lastKey[1]})`,
  );
  const [rating, items, [ownReview = null]] = await Promise.all([
    getRating(database, productId),
    selectReviews(database, member.id, condition, limit + 1),
    selectOwnReviews(database, member.id, productId),
  ]);
  return { ...createPage(items, limit, review => [review.createdAt, review.id]), ...rating, ownReview };
}
