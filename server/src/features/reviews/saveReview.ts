import { and, eq, notInArray } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { getOnlyRow, runTransaction, type Transaction } from '../../database/database.js';
import { createFieldError } from '../../http/apiError.js';
import { assertPhotoType } from '../catalog/assertPhotoType.js';
import type { ImageSize } from '../catalog/imageUrls.js';
import { renderImageSizes } from '../catalog/renderImageSizes.js';
import { selectOwnReviews } from './listReviews.js';
import { changeRatedReviews } from './productRatings.js';
import { MAX_PHOTO_COUNT, type Review, type ReviewInput } from './reviews.schemas.js';
import { deletedHiddenReviews, reviewPhotos, reviews } from './reviews.tables.js';

type RenderedPhoto = Record<ImageSize, Buffer>;

async function renderPhoto(content: Buffer): Promise<RenderedPhoto> {
  await assertPhotoType(content, 'photos');
  return renderImageSizes(content).catch(() => {
    throw createFieldError('photos', 'That photo is damaged or has too many pixels. Choose another.');
  });
}

async function replacePhotos(
  transaction: Transaction,
  reviewId: string,
  keptPhotoIds: string[],
  newPhotos: RenderedPhoto[],
): Promise<void> {
  const isOfReview = eq(reviewPhotos.reviewId, reviewId);
  await transaction.delete(reviewPhotos).where(and(isOfReview, notInArray(reviewPhotos.id, keptPhotoIds)));
  const keptPhotos = await transaction.select({ position: reviewPhotos.position }).from(reviewPhotos).where(isOfReview);
  if (keptPhotos.length < new Set(keptPhotoIds).size) {
    throw createFieldError('photos', 'One of these photos is no longer part of your review. Open it again.');
  }
  if (keptPhotos.length + newPhotos.length > MAX_PHOTO_COUNT) {
    throw createFieldError('photos', `A review can have up to ${MAX_PHOTO_COUNT} photos.`);
  }
  const firstPosition = Math.max(0, ...keptPhotos.map(photo => photo.position + 1));
  if (newPhotos.length > 0) {
    await transaction
      .insert(reviewPhotos)
      .values(newPhotos.map((photo, index) => ({ ...photo, reviewId, position: firstPosition + index })));
  }
}

/** Writes or replaces the member's review. The request states the whole review, so a retry changes nothing more. */
export async function saveReview(
  { database, member, clock }: MemberContext,
  productId: string,
  { stars, text, keptPhotoIds }: ReviewInput,
  photoContents: Buffer[],
): Promise<Review> {
  const newPhotos = await Promise.all(photoContents.map(renderPhoto));
  return runTransaction(database, transaction =>
    changeRatedReviews(transaction, [productId], async () => {
      const now = clock.now();
      // The id is restored with `hiddenAt`, so that the operator can still show the review.
      const [hiddenReview] = await transaction
        .delete(deletedHiddenReviews)
        .where(and(eq(deletedHiddenReviews.memberId, member.id), eq(deletedHiddenReviews.productId, productId)))
        .returning();
      const review = getOnlyRow(
        await transaction
          .insert(reviews)
          .values({ ...hiddenReview, productId, memberId: member.id, stars, text, createdAt: now })
          .onConflictDoUpdate({ target: [reviews.memberId, reviews.productId], set: { stars, text, editedAt: now } })
          .returning({ id: reviews.id }),
      );
      await replacePhotos(transaction, review.id, keptPhotoIds, newPhotos);
      return getOnlyRow(await selectOwnReviews(transaction, member.id, productId));
    }),
  );
}
