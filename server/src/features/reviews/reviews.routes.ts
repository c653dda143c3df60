import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { getRowOrNotFound } from '../../http/apiError.js';
import { defineMemberRoute, defineOperatorRoute, definePublicRoute } from '../../http/defineRoute.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { ALL_ROLES } from '../accounts/accounts.tables.js';
import { IMAGE_SIZES } from '../catalog/imageUrls.js';
import { deleteReview } from './deleteReviews.js';
import { listReviews } from './listReviews.js';
import { listReportedReviews, reportReview, setReviewVisibility } from './moderateReviews.js';
import {
  MAX_PHOTO_BYTES,
  MAX_PHOTO_COUNT,
  reportedReviewSchema,
  reportSchema,
  reviewInputSchema,
  reviewPageSchema,
  reviewQuerySchema,
  reviewSchema,
} from './reviews.schemas.js';
import { reviewPhotos } from './reviews.tables.js';
import { saveReview } from './saveReview.js';

export const reviewRoutes = [
  defineMemberRoute({
    operationId: 'listReviews',
    method: 'get',
    path: '/products/{id}/reviews',
    summary: "Lists a product's reviews, newest first, with its rating and the caller's own review",
    roles: ALL_ROLES,
    params: idParamsSchema,
    query: reviewQuerySchema,
    response: reviewPageSchema,
    handle: (context, { params, query }) => listReviews(context, params.id, query),
  }),
  defineMemberRoute({
    operationId: 'saveReview',
    method: 'put',
    path: '/products/{id}/review',
    summary: "Writes or replaces the caller's review. Without new photos, the body may also be JSON.",
    roles: ALL_ROLES,
    params: idParamsSchema,
    upload: { field: 'photos', maxBytes: MAX_PHOTO_BYTES, minCount: 0, maxCount: MAX_PHOTO_COUNT },
    body: reviewInputSchema,
    response: reviewSchema,
    handle: (context, { params, body, files }) =>
      saveReview(
        context,
        params.id,
        body,
        files.map(file => file.content),
      ),
  }),
  defineMemberRoute({
    operationId: 'deleteReview',
    method: 'delete',
    path: '/products/{id}/review',
    summary: "Deletes the caller's review",
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: null,
    handle: (context, { params }) => deleteReview(context, params.id),
  }),
  defineMemberRoute({
    operationId: 'reportReview',
    method: 'post',
    path: '/reviews/{id}/report',
    summary: 'Reports a review to the operator. Reviews are shared by all businesses.',
    roles: ALL_ROLES,
    params: idParamsSchema,
    body: reportSchema,
    response: null,
    handle: (context, { params, body }) => reportReview(context, params.id, body.reason),
  }),
  definePublicRoute({
    operationId: 'getReviewPhoto',
    method: 'get',
    path: '/review-photos/{id}/{size}',
    summary: "Returns a review's photo. Its random id is known only to those who can read the review.",
    params: idParamsSchema.extend({ size: z.enum(IMAGE_SIZES) }),
    response: { contentTypes: ['image/jpeg'] },
    async handle(context, { params }) {
      const rows = await context.database
        .select({ content: reviewPhotos[params.size] })
        .from(reviewPhotos)
        .where(eq(reviewPhotos.id, params.id));
      // Private, so that no shared cache keeps serving a photo that its author deleted.
      return { ...getRowOrNotFound(rows, 'photo'), cacheControl: 'private, max-age=604800, immutable' };
    },
  }),
  defineOperatorRoute({
    operationId: 'listReportedReviews',
    method: 'get',
    path: '/operator/reviews/reported',
    summary: 'Lists the reported reviews that wait for a decision',
    query: pageQuerySchema,
    response: createPageSchema(reportedReviewSchema),
    handle: (context, { query }) => listReportedReviews(context, query),
  }),
  defineOperatorRoute({
    operationId: 'hideReview',
    method: 'post',
    path: '/operator/reviews/{id}/hide',
    summary: 'Hides a review from everyone but its author, and takes it out of the rating',
    params: idParamsSchema,
    response: null,
    handle: (context, { params }) => setReviewVisibility(context, params.id, false),
  }),
  defineOperatorRoute({
    operationId: 'showReview',
    method: 'post',
    path: '/operator/reviews/{id}/show',
    summary: "Dismisses a review's reports, and shows it again if it was hidden",
    params: idParamsSchema,
    response: null,
    handle: (context, { params }) => setReviewVisibility(context, params.id, true),
  }),
];
