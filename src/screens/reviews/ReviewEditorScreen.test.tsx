import { screen } from '@testing-library/react-native';
import { buildReview, buildReviewPage } from '../../../test/factories/review';
import { renderScreen } from '../../../test/support/renderScreen';
import { fillField, pressButton } from '../../../test/support/userActions';
import type { Review } from '../../types/reviews';
import { ReviewEditorScreen } from './ReviewEditorScreen';

const TEXT_LABEL = 'Your review (optional)';

function renderEditor(reviews: Review[] = []) {
  return renderScreen(ReviewEditorScreen, {
    params: { productId: 'paper' },
    routes: { 'GET /products/paper/reviews': buildReviewPage(reviews) },
  });
}

test('requires a rating', async () => {
  await renderEditor();

  await pressButton('Post review');

  expect(await screen.findByText('Choose 1 to 5 stars.')).toBeOnTheScreen();
});

test('counts text in code points', async () => {
  await renderEditor();

  await fillField(TEXT_LABEL, '👍👍');

  expect(await screen.findByText('2 / 5,000')).toBeOnTheScreen();
});

test('refuses text over the limit', async () => {
  await renderEditor([buildReview({ isOwn: true })]);
  await fillField(TEXT_LABEL, 'a'.repeat(5001));

  await pressButton('Save changes');

  expect(await screen.findByText('Use at most 5,000 characters.')).toBeOnTheScreen();
});

test("starts from the member's own review", async () => {
  await renderEditor([buildReview({ isOwn: true })]);

  expect(await screen.findByLabelText(TEXT_LABEL)).toHaveDisplayValue('Never jams.');
});

test('takes no more than five photos', async () => {
  const { device } = await renderEditor();
  for (const index of [1, 2, 3, 4, 5, 6]) {
    device.photoPicker.supplyPhoto({
      uri: `file:///${index}.jpg`,
      name: `${index}.jpg`,
      mimeType: 'image/jpeg',
      sizeBytes: 1,
    });
  }

  await pressButton('Library');

  expect(await screen.findByText('5 of 5')).toBeOnTheScreen();
});

test('offers Settings when the camera is denied', async () => {
  const { device } = await renderEditor();
  device.permissions.setPromptAnswer('denied');

  await pressButton('Camera');

  expect(await screen.findByText('Open Settings')).toBeOnTheScreen();
});
