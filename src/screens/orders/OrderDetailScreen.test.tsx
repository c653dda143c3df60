import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCart } from '../../../test/factories/cart';
import { buildSession } from '../../../test/factories/member';
import { buildOrder } from '../../../test/factories/order';
import { buildFulfilment, buildMatchLine, buildShipment } from '../../../test/factories/shipment';
import { type ApiRequest, type ApiRoutes, buildErrorReply } from '../../../test/support/loopbackApi';
import { renderScreen } from '../../../test/support/renderScreen';
import { CART_QUERY_KEY } from '../../hooks/cart/useCartQuery';
import { useSessionStore } from '../../store/session.store';
import type { Order, OrderFulfilment } from '../../types/orders';
import { OrderDetailScreen } from './OrderDetailScreen';

interface DetailOptions {
  order?: Partial<Order>;
  fulfilment?: Partial<OrderFulfilment>;
  routes?: ApiRoutes;
}

async function renderDetail({ order, fulfilment, routes }: DetailOptions = {}) {
  const result = await renderScreen(OrderDetailScreen, {
    params: { orderId: 'order-1' },
    routes: {
      'GET /orders/order-1': buildOrder({ id: 'order-1', ...order }),
      'GET /orders/order-1/fulfilment': buildFulfilment('order-1', fulfilment),
      ...routes,
    },
  });
  await screen.findByText('Order TC-1042');
  return result;
}

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

test('a shipment shows its carrier and tracking code', async () => {
  await renderDetail({ order: { status: 'shipped' }, fulfilment: { shipments: [buildShipment()] } });

  expect(screen.getByText('Parcel Express')).toBeOnTheScreen();
  expect(screen.getByText('PX48151623')).toBeOnTheScreen();
});

test('the three-way match names the cause of a mismatch', async () => {
  const matchLines = [buildMatchLine({ status: 'mismatch', receivedQty: 8, missingQty: 2 })];
  await renderDetail({
    order: { status: 'partially_received' },
    fulfilment: { shipments: [buildShipment()], matchLines },
  });

  const expectedLabel = 'Nitrile Gloves: Mismatch. Ordered 10, received 8, invoiced 10. 2 missing';
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test("a rejected order shows the approver's note", async () => {
  const order = { status: 'rejected', approverName: 'Ada', approvalNote: 'Use the storeroom first.' } as const;
  await renderDetail({ order, fulfilment: { invoice: null } });

  expect(screen.getByText('Use the storeroom first.')).toBeOnTheScreen();
});

test('an admin can invite an approver for an order that nobody can approve', async () => {
  const { navigationActions } = await renderDetail({
    order: {
      status: 'pending_approval',
      approvalReasons: [{ code: 'over_limit', message: 'Over the limit' }],
      waitingForNames: [],
    },
  });

  pressButton('Invite an approver');

  expect(navigationActions).toMatchObject([{ payload: { name: 'InviteMember', params: { role: 'approver' } } }]);
});

test.each(['rejected', 'cancelled'] as const)('a %s order goes back in the cart', async status => {
  const { navigationActions } = await renderDetail({
    order: { status },
    routes: { 'POST /orders/order-1/reorder': { cart: buildCart([]), addedCount: 1, skippedItems: [] } },
  });

  pressButton('Put back in cart');

  await waitFor(() => expect(navigationActions).toMatchObject([{ payload: { name: 'Cart' } }]));
});

test('a failed reorder invalidates the cached cart', async () => {
  const { queryClient } = await renderDetail({
    routes: { 'POST /orders/order-1/reorder': buildErrorReply(504, 'gateway_timeout', 'Try again.') },
  });
  queryClient.setQueryData(CART_QUERY_KEY, buildCart([]));

  pressButton('Reorder');

  await waitFor(() => expect(queryClient.getQueryState(CART_QUERY_KEY)?.isInvalidated).toBe(true));
});

test('Reorder lists each skipped product with its reason', async () => {
  const skippedItems = [{ productId: 'chair', title: 'Task Chair', reason: 'Out of stock.' }];
  await renderDetail({
    routes: { 'POST /orders/order-1/reorder': { cart: buildCart([]), addedCount: 1, skippedItems } },
  });

  pressButton('Reorder');

  expect(await screen.findByText('Out of stock.')).toBeOnTheScreen();
});

test("a refused cancellation shows the server's message", async () => {
  const refusal = buildErrorReply(409, 'invalid_order_status', 'This order has already shipped.');
  await renderDetail({ routes: { 'POST /orders/order-1/cancel': refusal } });

  pressButton('Cancel order');
  fireEvent.press(await screen.findByRole('button', { name: 'Yes, cancel order' }));

  expect(await screen.findByText('This order has already shipped.')).toBeOnTheScreen();
});

test.each(['Reorder', 'Cancel order'])('%s is disabled offline', async name => {
  const { device } = await renderDetail();

  act(() => device.network.setConnected(false));

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('an invoice download renews an expired access token', async () => {
  const { device } = await renderDetail({
    routes: {
      'POST /auth/refresh': () =>
        buildSession({ ...useSessionStore.getState().session, accessToken: 'access-2', refreshToken: 'refresh-2' }),
      'GET /orders/order-1/invoice': ({ headers }: ApiRequest) =>
        headers.authorization === 'Bearer access-2' ? {} : buildErrorReply(401, 'unauthorized', 'Sign in again.'),
    },
  });

  pressButton('Download invoice');

  await waitFor(() => expect(device.shareSheet.sharedFiles).toMatchObject([{ name: 'INV-2027-000001.pdf' }]));
});
