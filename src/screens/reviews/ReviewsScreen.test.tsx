import { fireEvent, screen } from '@testing-library/react-native';
import { buildReview, buildReviewPage } from '../../../test/factories/review';
import type { ApiRequest } from '../../../test/support/loopbackApi';
import { renderScreen } from '../../../test/support/renderScreen';
import { pressButton } from '../../../test/support/userActions';
import { ReviewsScreen } from './ReviewsScreen';

const REVIEWS = [
  buildReview(),
  buildReview({ id: 'review-2', stars: 2, text: 'Arrived damp.', authorName: 'Studio Lead' }),
];

function renderReviews() {
  return renderScreen(ReviewsScreen, {
    params: { productId: 'paper' },
    routes: {
      'GET /products/paper/reviews': ({ query }: ApiRequest) =>
        buildReviewPage(REVIEWS.filter(review => !query.stars || review.stars === Number(query.stars))),
      'POST /reviews/review-2/report': {},
    },
  });
}

test('shows the distribution of ratings', async () => {
  await renderReviews();

  expect(await screen.findByLabelText('2 stars: 1 rating')).toBeOnTheScreen();
});

test('filters by stars', async () => {
  await renderReviews();

  fireEvent.press(await screen.findByRole('checkbox', { name: '2 stars' }));

  await screen.findByText('Arrived damp.');
  expect(screen.queryByText('Never jams.')).toBeNull();
});

test('reports a review with the chosen reason', async () => {
  const { api } = await renderReviews();
  await pressButton('Report the review by Studio Lead');
  fireEvent.press(await screen.findByRole('radio', { name: 'Spam or advertising' }));

  await pressButton('Send report');

  await screen.findByText("Thanks. We'll look into it.");
  expect(api.getRequests('POST /reviews/review-2/report')).toMatchObject([{ body: { reason: 'spam' } }]);
});
