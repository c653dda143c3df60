import type { ApiBody, ApiQuery, ApiSchema } from './api';

export type Review = ApiSchema<'Review'>;
export type ReviewPage = ApiSchema<'ReviewPage'>;
export type ReviewPhoto = Review['photos'][number];
export type ReviewFilters = Pick<ApiQuery<'listReviews'>, 'stars'> & { withPhotos?: boolean };
export type ReportReason = ApiBody<'reportReview'>['reason'];
