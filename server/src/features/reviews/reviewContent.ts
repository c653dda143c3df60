import { sql } from 'drizzle-orm';
import { members } from '../accounts/accounts.tables.js';
import type { Review } from './reviews.schemas.js';
import { reviews } from './reviews.tables.js';

type ReviewContent = Pick<Review, 'id' | 'stars' | 'text' | 'authorName' | 'photos' | 'createdAt' | 'editedAt'>;

/** For a query that joins `reviews` to its author in `members`. */
export const REVIEW_CONTENT_COLUMNS = {
  review: reviews,
  authorName: members.displayName,
  photoIds: sql<string[]>`array(select id::text from review_photos where review_id = ${reviews.id} order by position)`,
};

export function toReviewContent(row: {
  review: typeof reviews.$inferSelect;
  authorName: string;
  photoIds: string[];
}): ReviewContent {
  const { id, stars, text, createdAt, editedAt } = row.review;
  return {
    id,
    stars,
    text,
    authorName: row.authorName,
    photos: row.photoIds.map(photoId => ({
      id: photoId,
      tileUrl: `/review-photos/${photoId}/tile`,
      detailUrl: `/review-photos/${photoId}/detail`,
    })),
    createdAt: createdAt.toISOString(),
    editedAt: editedAt?.toISOString() ?? null,
  };
}
