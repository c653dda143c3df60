import { screen, waitFor } from '@testing-library/react-native';
import { buildCart, buildCartLine } from '../../../test/factories/cart';
import { buildProductSummary } from '../../../test/factories/catalog';
import { buildMember } from '../../../test/factories/member';
import { buildErrorReply, type ApiRoutes } from '../../../test/support/loopbackApi';
import { renderScreen } from '../../../test/support/renderScreen';
import { pressButton } from '../../../test/support/userActions';
import { CART_QUERY_KEY } from '../../hooks/cart/useCartQuery';
import type { Cart } from '../../types/cart';
import { CartScreen } from './CartScreen';

const paper = buildProductSummary();
const LINE_PATH = `/cart/lines/${paper.id}`;

function renderCart(cart: Cart, routes: ApiRoutes = {}) {
  return renderScreen(CartScreen, { routes: { 'GET /cart': cart, ...routes } });
}

test('a line shows its tier price and savings', async () => {
  await renderCart(buildCart([buildCartLine(paper, 50)]));

  expect(await screen.findByText('$8.00 each')).toBeOnTheScreen();
  expect(screen.getByText('you save $100.00')).toBeOnTheScreen();
});

test('a line below a tier says how to reach it', async () => {
  await renderCart(buildCart([buildCartLine(paper, 42)]));

  expect(await screen.findByText('Add 8 more to pay $8.00 each')).toBeOnTheScreen();
});

test('the cart says why the order will need approval', async () => {
  const approvalReasons = [{ code: 'over_limit' as const, message: 'Over the $500.00 limit per order' }];
  await renderCart(buildCart([buildCartLine(paper, 90)], { approvalReasons }));

  expect(await screen.findByText('Over the $500.00 limit per order.')).toBeOnTheScreen();
});

test('one tap swaps a non-preferred line for the preferred product', async () => {
  const preferredAlternative = buildProductSummary({ title: 'Recycled Paper' });
  const { api } = await renderCart(buildCart([buildCartLine(paper, 5, { preferredAlternative })]), {
    [`POST ${LINE_PATH}/swap`]: buildCart([buildCartLine(preferredAlternative, 5)]),
  });

  await pressButton('Swap for Recycled Paper');

  expect(await screen.findByLabelText('Quantity of Recycled Paper')).toHaveDisplayValue('5');
  expect(api.getRequests(`POST ${LINE_PATH}/swap`)[0].body).toEqual({ replacementProductId: preferredAlternative.id });
});

test('a changed price is confirmed before checkout opens', async () => {
  const { api, navigationActions } = await renderCart(
    buildCart([buildCartLine(paper, 1, { previousUnitPriceCents: 900 })]),
    {
      'POST /cart/confirm-prices': buildCart([buildCartLine(paper, 1)]),
    },
  );

  await pressButton(/^Review prices/);
  await pressButton('Accept and continue');

  await waitFor(() => expect(navigationActions).toMatchObject([{ payload: { name: 'Checkout' } }]));
  expect(api.getRequests('POST /cart/confirm-prices')[0].body).toEqual({
    lines: [{ productId: paper.id, unitPriceCents: 1000 }],
  });
});

test('a line that cannot be ordered disables checkout', async () => {
  const problem = { code: 'insufficient_stock' as const, message: 'Only 2 left in stock.' };
  await renderCart(buildCart([buildCartLine({ ...paper, stock: 2 }, 3, { problem })]));

  expect(await screen.findByRole('button', { name: /^Go to checkout/ })).toBeDisabled();
});

test('Undo restores a removed line with its quantity', async () => {
  const cart = buildCart([buildCartLine(paper, 50)]);
  const { api } = await renderCart(cart, { [`DELETE ${LINE_PATH}`]: buildCart(), [`PUT ${LINE_PATH}`]: cart });
  await pressButton('Remove Copy Paper from cart');

  await pressButton('Undo');

  await waitFor(() => expect(api.getRequests(`PUT ${LINE_PATH}`)).toMatchObject([{ body: { quantity: 50 } }]));
  expect(await screen.findByLabelText('Quantity of Copy Paper')).toHaveDisplayValue('50');
});

test('an emptied cart still shows why its last line was removed', async () => {
  await renderCart(buildCart([], { notices: ['Office Chair was removed.'] }));

  expect(await screen.findByText('Office Chair was removed.')).toBeOnTheScreen();
});

test('a failed load offers Retry instead of an empty cart', async () => {
  await renderScreen(CartScreen, { routes: { 'GET /cart': buildErrorReply(500, 'internal_error', 'Try again.') } });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('offline, the cached cart is shown and checkout is disabled', async () => {
  await renderScreen(CartScreen, { isOffline: true, queryData: [[CART_QUERY_KEY, buildCart([buildCartLine(paper)])]] });

  expect(await screen.findByRole('button', { name: 'Go to checkout, $10.00' })).toBeDisabled();
});

test('a member who is not a buyer is told that they have no cart', async () => {
  await renderScreen(CartScreen, { member: buildMember({ roles: ['approver'] }) });

  expect(screen.getByText('Only buyers have a cart')).toBeOnTheScreen();
});
