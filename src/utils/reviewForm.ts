import { z } from 'zod';
import type { LocalFile } from '../services/device/fileStore';
import type { ReviewPhoto } from '../types/reviews';
import { formatNumber } from './text';

export const MAX_REVIEW_LENGTH = 5000;
export const MAX_REVIEW_PHOTO_COUNT = 5;

/** A photo that the review already has, or one that is still to be uploaded. */
export type EditorPhoto = ReviewPhoto | LocalFile;

/** Counts as the server does: in code points, without surrounding white space. */
export function countReviewLength(text: string): number {
  return Array.from(text.trim()).length;
}

export const reviewFormSchema = z.object({
  stars: z.number().min(1, 'Choose 1 to 5 stars.'),
  text: z
    .string()
    .refine(
      text => countReviewLength(text) <= MAX_REVIEW_LENGTH,
      `Use at most ${formatNumber(MAX_REVIEW_LENGTH)} characters.`,
    ),
  photos: z.array(z.custom<EditorPhoto>()),
});

export type ReviewValues = z.infer<typeof reviewFormSchema>;
