import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCart } from '../../../test/factories/cart';
import { buildProductSummary } from '../../../test/factories/catalog';
import { buildMember } from '../../../test/factories/member';
import { buildOrderSummary } from '../../../test/factories/order';
import { buildErrorReply, LOST_REPLY } from '../../../test/support/loopbackApi';
import { renderScreen } from '../../../test/support/renderScreen';
import { fillField, pressButton } from '../../../test/support/userActions';
import type { AssistantReply } from '../../types/discovery';
import { AssistantScreen } from './AssistantScreen';

const legalPads = buildProductSummary({ title: 'Legal Pads' });
const proposal = { kind: 'add_to_cart' as const, products: [legalPads], selectedProductId: legalPads.id, quantity: 24 };

async function sendMessage(text: string) {
  await fillField('Message', text);
  await pressButton('Send');
}

async function renderWithReply(reply: Omit<AssistantReply, 'text'>, routes = {}) {
  const rendered = await renderScreen(AssistantScreen, {
    routes: {
      'GET /cart': buildCart([]),
      'POST /cart/lines': buildCart([]),
      'POST /assistant/messages': { text: 'First reply', ...reply },
      ...routes,
    },
  });
  await sendMessage('add two dozen legal pads');
  await screen.findByText('First reply');
  return rendered;
}

test('a proposal changes nothing until it is accepted', async () => {
  const { api } = await renderWithReply({ proposal });

  await pressButton('No, thanks');

  await screen.findByText("Okay, I've left your cart as it is.");
  expect(api.getRequests('POST /cart/lines')).toEqual([]);
});

test('accepting a proposal adds the quantity that the user set', async () => {
  const { api } = await renderWithReply({ proposal });

  await pressButton('Increase quantity of Legal Pads');
  await pressButton('Add to cart');

  await screen.findByText('Added 25 × Legal Pads to your cart.');
  expect(api.getRequests('POST /cart/lines')).toMatchObject([{ body: { productId: legalPads.id, quantity: 25 } }]);
});

test('a proposal without a selected product cannot be accepted', async () => {
  await renderWithReply({ proposal: { ...proposal, selectedProductId: null } });

  expect(screen.getByRole('button', { name: 'Add to cart' })).toBeDisabled();
});

test("a refused addition shows the server's message", async () => {
  await renderWithReply(
    { proposal },
    { 'POST /cart/lines': buildErrorReply(409, 'insufficient_stock', 'Only 5 left.') },
  );

  await pressButton('Add to cart');

  expect(await screen.findByText('Only 5 left.')).toBeOnTheScreen();
});

test('an addition whose reply is lost is not offered again', async () => {
  await renderWithReply({ proposal }, { 'POST /cart/lines': LOST_REPLY });

  await pressButton('Add to cart');

  await screen.findByText(/Check your cart/);
  expect(screen.queryByRole('button', { name: 'Add to cart' })).toBeNull();
});

test('a reorder whose reply is lost is offered again', async () => {
  const order = buildOrderSummary();
  await renderWithReply({ proposal: { kind: 'reorder', order } }, { [`POST /orders/${order.id}/reorder`]: LOST_REPLY });

  await pressButton('Add to cart');

  await screen.findByText(/We can't reach Tallycrate/);
  expect(screen.getByRole('button', { name: 'Add to cart' })).toBeOnTheScreen();
});

test('a reorder lists each skipped product with its reason', async () => {
  const order = buildOrderSummary();
  const skippedItems = [{ productId: 'chair', title: 'Chair', reason: 'This product is out of stock.' }];
  await renderWithReply(
    { proposal: { kind: 'reorder', order } },
    { [`POST /orders/${order.id}/reorder`]: { cart: buildCart([]), addedCount: 1, skippedItems } },
  );

  await pressButton('Add to cart');

  expect(await screen.findByText(/Skipped Chair. This product is out of stock./)).toBeOnTheScreen();
});

test("a follow-up carries the previous reply's topic", async () => {
  const topic = { productIds: [legalPads.id] };
  const { api } = await renderWithReply({ topic, suggestions: ['Why is this blocked?'] });

  await pressButton('Why is this blocked?');

  await waitFor(() => expect(screen.getAllByText('First reply')).toHaveLength(2));
  expect(api.getRequests('POST /assistant/messages')[1]?.body).toMatchObject({ topic });
});

test('a failed message can be retried', async () => {
  const replies = [buildErrorReply(500, 'internal_error', 'Something went wrong.'), { text: 'Second attempt' }];
  await renderScreen(AssistantScreen, {
    routes: { 'GET /cart': buildCart([]), 'POST /assistant/messages': () => replies.shift() },
  });
  await sendMessage('where is my order');

  fireEvent.press(await screen.findByText('Retry'));

  expect(await screen.findByText('Second attempt')).toBeOnTheScreen();
});

test('a denied microphone hides the Speak button', async () => {
  const { device } = await renderScreen(AssistantScreen, { routes: { 'GET /cart': buildCart([]) } });
  await screen.findByRole('button', { name: 'Speak' });

  await act(async () => device.permissions.setStatus('microphone', 'denied'));

  expect(screen.queryByRole('button', { name: 'Speak' })).toBeNull();
});

test('a member who cannot buy is not prompted to add products', async () => {
  await renderScreen(AssistantScreen, { member: buildMember({ roles: ['approver'] }) });

  expect(screen.queryByText('Add two dozen legal pads')).toBeNull();
});
