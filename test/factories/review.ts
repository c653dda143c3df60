import type { Review, ReviewPage } from '../../src/types/reviews';

export function buildReview(overrides: Partial<Review> = {}): Review {
  return {
    id: 'review-1',
    stars: 5,
    text: 'Never jams.',
    authorName: 'Front Desk',
    photos: [],
    createdAt: '2027-01-05T10:00:00.000Z',
    editedAt: null,
    isVerifiedPurchase: true,
    isOwn: false,
    isHidden: false,
    isReported: false,
    ...overrides,
  };
}

export function buildReviewPage(items: Review[] = []): ReviewPage {
  const starSum = items.reduce((sum, review) => sum + review.stars, 0);
  return {
    items,
    nextCursor: null,
    ratingAverage: items.length > 0 ? starSum / items.length : null,
    ratingCount: items.length,
    distribution: [5, 4, 3, 2, 1].map(stars => ({
      stars,
      count: items.filter(review => review.stars === stars).length,
    })),
    ownReview: items.find(review => review.isOwn) ?? null,
  };
}
