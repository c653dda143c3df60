import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { createTextSchema, idSchema } from '../../http/schemas.js';
import { REPORT_REASONS } from './reviews.tables.js';

export const MAX_PHOTO_COUNT = 5;
export const MAX_PHOTO_BYTES = 1_000_000;
const MAX_TEXT_LENGTH = 5_000;

const STARS_MESSAGE = 'Choose 1 to 5 stars.';

// A multipart field carries the number as text.
const starsSchema = z
  .union([z.number(), z.string().max(1).transform(Number)], STARS_MESSAGE)
  .pipe(z.int(STARS_MESSAGE).min(1, STARS_MESSAGE).max(5, STARS_MESSAGE));

const reviewFields = {
  id: z.string(),
  stars: z.int(),
  text: z.string(),
  authorName: z.string(),
  photos: z.array(z.object({ id: z.string(), tileUrl: z.string(), detailUrl: z.string() })),
  createdAt: z.iso.datetime(),
  editedAt: z.iso.datetime().nullable(),
};

export const reviewSchema = z
  .object({
    ...reviewFields,
    isVerifiedPurchase: z.boolean(),
    isOwn: z.boolean(),
    isHidden: z.boolean().describe('The operator hid it, so only its author sees it'),
    isReported: z.boolean().describe('The caller has reported it'),
  })
  .meta({ id: 'Review' });

export const reviewPageSchema = createPageSchema(reviewSchema)
  .extend({
    ratingAverage: z.number().nullable(),
    ratingCount: z.int(),
    distribution: z.array(z.object({ stars: z.int(), count: z.int() })).describe('From 5 stars to 1'),
    ownReview: reviewSchema.nullable(),
  })
  .meta({ id: 'ReviewPage' });

export const reviewQuerySchema = pageQuerySchema.extend({
  stars: z.coerce.number().int().min(1).max(5).optional(),
  withPhotos: z.stringbool().optional(),
});

export const reviewInputSchema = z.object({
  stars: starsSchema,
  // Multipart encoding turns each line break into two characters.
  text: z
    .string()
    .overwrite(text => text.replaceAll('\r\n', '\n'))
    .pipe(createTextSchema(MAX_TEXT_LENGTH, 0))
    .meta({ maxLength: MAX_TEXT_LENGTH })
    .default(''),
  keptPhotoIds: z
    .union([z.array(idSchema).max(MAX_PHOTO_COUNT), idSchema.transform(id => [id])])
    .default([])
    .describe("The review's photos to keep. The others are deleted, and uploaded photos are appended."),
});

export const reportSchema = z.object({ reason: z.enum(REPORT_REASONS) });

export const reportedReviewSchema = z
  .object({
    ...reviewFields,
    sku: z.string(),
    reportedAt: z.iso.datetime(),
    reportCount: z.int(),
    reasons: z.array(z.enum(REPORT_REASONS)),
  })
  .meta({ id: 'ReportedReview' });

export type Review = z.input<typeof reviewSchema>;
export type ReviewPage = z.input<typeof reviewPageSchema>;
export type ReviewQuery = z.output<typeof reviewQuerySchema>;
export type ReviewInput = z.output<typeof reviewInputSchema>;
export type ReportReason = (typeof REPORT_REASONS)[number];
export type ReportedReview = z.input<typeof reportedReviewSchema>;
