import { fireEvent, screen } from '@testing-library/react-native';
import { buildCategory } from '../../../test/factories/catalog';
import { buildPage } from '../../../test/factories/checkout';
import { renderScreen } from '../../../test/support/renderScreen';
import { PolicyFormScreen } from './PolicyFormScreen';

test('a policy needs a category', async () => {
  await renderScreen(PolicyFormScreen, { routes: { 'GET /categories': buildPage([buildCategory()]) } });
  await screen.findByText('Choose a category');

  fireEvent.press(screen.getByRole('button', { name: 'Save policy' }));

  expect(await screen.findByText('Choose a category.')).toBeOnTheScreen();
});
