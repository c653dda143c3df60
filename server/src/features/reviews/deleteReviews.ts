import { and, eq, inArray } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { runTransaction, type Transaction } from '../../database/database.js';
import { changeRatedReviews } from './productRatings.js';
import { deletedHiddenReviews, reviewReports, reviews } from './reviews.tables.js';

/** Succeeds when the member has no review of the product, so that a retry is not an error. */
export async function deleteReview({ database, member }: MemberContext, productId: string): Promise<void> {
  const isOwnReview = and(eq(reviews.memberId, member.id), eq(reviews.productId, productId));
  await runTransaction(database, transaction =>
    changeRatedReviews(transaction, [productId], async () => {
      const [review] = await transaction.delete(reviews).where(isOwnReview).returning();
      if (review?.hiddenAt) {
        await transaction
          .insert(deletedHiddenReviews)
          .values({ id: review.id, productId, memberId: member.id, hiddenAt: review.hiddenAt });
      }
    }),
  );
}

/** Deletes a member's reviews, photos and reports. It locks products, so call it after locking any order. */
export async function deleteMemberReviews(transaction: Transaction, memberId: string): Promise<void> {
  const isByMember = eq(reviews.memberId, memberId);
  const rows = await transaction.select({ productId: reviews.productId }).from(reviews).where(isByMember);
  const productIds = rows.map(row => row.productId);
  await changeRatedReviews(transaction, productIds, () =>
    transaction.delete(reviews).where(and(isByMember, inArray(reviews.productId, productIds))),
  );
  await transaction.delete(reviewReports).where(eq(reviewReports.memberId, memberId));
  await transaction.delete(deletedHiddenReviews).where(eq(deletedHiddenReviews.memberId, memberId));
}
