import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { MemberContext, ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { ApiError, getRowOrNotFound } from '../../http/apiError.js';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.js';
import { timeCursorSchema } from '../../http/timeCursor.js';
import { members } from '../accounts/accounts.tables.js';
import { products } from '../catalog/catalog.tables.js';
import { changeRatedReviews } from './productRatings.js';
import { REVIEW_CONTENT_COLUMNS, toReviewContent } from './reviewContent.js';
import type { ReportedReview, ReportReason } from './reviews.schemas.js';
import { reviewReports, reviews } from './reviews.tables.js';

/** A member reports a review once. Repeating it does not bring a decided review back to the operator. */
export function reportReview(
  { database, member, clock }: MemberContext,
  reviewId: string,
  reason: ReportReason,
): Promise<void> {
  return runTransaction(database, async transaction => {
    const isReview = and(eq(reviews.id, reviewId), isNull(reviews.hiddenAt));
    const review = getRowOrNotFound(await transaction.select().from(reviews).where(isReview).for('update'), 'review');
    if (review.memberId === member.id) {
      throw new ApiError(409, 'own_review', 'This is your own review. You can edit or delete it.');
    }
    const { rowCount } = await transaction
      .insert(reviewReports)
      .values({ reviewId, memberId: member.id, reason })
      .onConflictDoNothing();
    if (rowCount === 1 && review.reportedAt === null) {
      await transaction.update(reviews).set({ reportedAt: clock.now() }).where(isReview);
    }
  });
}

/** Lists the reviews that wait for the operator's decision, the longest waiting first. */
export async function listReportedReviews(
  { database }: ServerContext,
  { limit, cursor }: PageQuery,
): Promise<Page<ReportedReview>> {
  const lastKey = decodeCursor(cursor, timeCursorSchema);
  const rows = await database
    .select({
      ...REVIEW_CONTENT_COLUMNS,
      sku: products.sku,
      reportedAt: sql`${reviews.reportedAt}`.mapWith(reviews.createdAt),
      reasons: sql<ReportReason[]>`array(select reason from review_reports where review_id = ${reviews.id})`,
    })
    .from(reviews)
    .innerJoin(members, eq(members.id, reviews.memberId))
    .innerJoin(products, eq(products.id, reviews.productId))
    .where(
      and(
        isNotNull(reviews.reportedAt),
        lastKey && sql`(${reviews.reportedAt}, ${reviews.id}) > (${lastKey[0]}, ${lastKey[1]})`,
      ),
    )
    .orderBy(reviews.reportedAt, reviews.id)
    .limit(limit + 1);
  const items = rows.map(row => ({
    ...toReviewContent(row),
    sku: row.sku,
    reportedAt: row.reportedAt.toISOString(),
    reportCount: row.reasons.length,
    reasons: [...new Set(row.reasons)],
  }));
  return createPage(items, limit, review => [review.reportedAt, review.id]);
}

/** Either decision takes the review off the reported list. A hidden review does not count toward the rating. */
export function setReviewVisibility(
  { database, clock }: ServerContext,
  reviewId: string,
  isVisible: boolean,
): Promise<void> {
  return runTransaction(database, async transaction => {
    const isReview = eq(reviews.id, reviewId);
    const { productId } = getRowOrNotFound(await transaction.select().from(reviews).where(isReview), 'review');
    const decision = { hiddenAt: isVisible ? null : clock.now(), reportedAt: null };
    await changeRatedReviews(transaction, [productId], () => transaction.update(reviews).set(decision).where(isReview));
  });
}
