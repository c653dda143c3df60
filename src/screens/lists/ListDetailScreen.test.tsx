import { screen, waitFor } from '@testing-library/react-native';
import { buildCart } from '../../../test/factories/cart';
import { buildProductSummary } from '../../../test/factories/catalog';
import { buildList } from '../../../test/factories/list';
import { buildErrorReply, type ApiRoutes } from '../../../test/support/loopbackApi';
import { renderScreen } from '../../../test/support/renderScreen';
import { pressButton } from '../../../test/support/userActions';
import { getListKey } from '../../hooks/lists/useListQueries';
import type { ItemList } from '../../types/lists';
import { ListDetailScreen } from './ListDetailScreen';

const paper = buildProductSummary({ title: 'Copy Paper' });
const paperList = buildList([{ product: paper, quantity: 49 }]);
const SET_PAPER_ROUTE = `PUT /lists/${paperList.id}/items/${paper.id}`;

function renderList(list: ItemList, routes: ApiRoutes = {}) {
  return renderScreen(ListDetailScreen, {
    params: { listId: list.id },
    routes: { [`GET /lists/${list.id}`]: list, ...routes },
  });
}

test('reprices a changed quantity before the server replies', async () => {
  await renderList(paperList, { [SET_PAPER_ROUTE]: () => new Promise(() => {}) });

  await pressButton('Increase quantity of Copy Paper');

  expect(await screen.findByRole('button', { name: 'Add all to cart, $400.00' })).toBeOnTheScreen();
});

test('restores a quantity that the server refuses', async () => {
  await renderList(paperList, { [SET_PAPER_ROUTE]: buildErrorReply(500, 'internal', 'Please try again.') });

  await pressButton('Increase quantity of Copy Paper');

  await screen.findByText('Please try again.');
  await waitFor(() => expect(screen.getByLabelText('Quantity of Copy Paper')).toHaveDisplayValue('49'));
});

test('leaves an unavailable product out of the total', async () => {
  const cups = buildProductSummary({ id: 'cups', title: 'Cups', stock: 0 });

  await renderList(buildList([...paperList.items, { product: cups, quantity: 1 }]));

  expect(await screen.findByRole('button', { name: 'Add all to cart, $490.00' })).toBeOnTheScreen();
});

test('gives the reason for each item that Add all skips', async () => {
  const skippedItems = [{ productId: paper.id, title: paper.title, reason: 'Only 3 left in stock.' }];
  await renderList(paperList, {
    [`POST /lists/${paperList.id}/add-to-cart`]: { cart: buildCart(), addedCount: 0, skippedItems },
  });

  await pressButton(/^Add all to cart/);

  expect(await screen.findByText('Only 3 left in stock.')).toBeOnTheScreen();
});

test('does not offer to edit a curated list', async () => {
  await renderList({ ...paperList, kind: 'curated', canManage: false });

  await screen.findByText('49 × $10.00');
  expect(screen.queryByLabelText('Quantity of Copy Paper')).toBeNull();
});

test("does not offer to delete a colleague's shared list", async () => {
  await renderList({ ...paperList, kind: 'shared', canManage: false });

  await pressButton('List options');

  await screen.findByRole('button', { name: 'Save a copy' });
  expect(screen.queryByRole('button', { name: 'Delete list' })).toBeNull();
});

test('drops the cached copy of a list that no longer exists', async () => {
  await renderScreen(ListDetailScreen, {
    params: { listId: paperList.id },
    queryData: [[getListKey(paperList.id), paperList]],
    routes: { [`GET /lists/${paperList.id}`]: buildErrorReply(404, 'not_found', "We couldn't find that list.") },
  });

  expect(await screen.findByText("We couldn't find that list.")).toBeOnTheScreen();
});
