import { fireEvent, screen } from '@testing-library/react-native';
import { buildCategory } from '../../../test/factories/catalog';
import type { ApiRequest } from '../../../test/support/loopbackApi';
import { renderScreen } from '../../../test/support/renderScreen';
import { CategoryListScreen } from './CategoryListScreen';

test('a category opens its products', async () => {
  const category = buildCategory({ name: 'Cleaning' });
  const { navigationActions } = await renderScreen(CategoryListScreen, {
    routes: { 'GET /categories': { items: [category], nextCursor: null } },
  });

  fireEvent.press(await screen.findByRole('button', { name: /Cleaning/ }));

  expect(navigationActions).toMatchObject([{ payload: { name: 'Search', params: { categoryId: category.id } } }]);
});

test('a long list can be filtered by name', async () => {
  const categories = Array.from({ length: 30 }, (_, index) => buildCategory({ name: `Aisle ${index}` }));
  await renderScreen(CategoryListScreen, {
    routes: {
      'GET /categories': ({ query }: ApiRequest) => ({
        items: query.query === 'saf' ? [buildCategory({ name: 'Safety' })] : categories,
        nextCursor: null,
      }),
    },
  });

  fireEvent.changeText(await screen.findByLabelText('Find a category'), 'saf');

  expect(await screen.findByText('Safety')).toBeOnTheScreen();
});
