import { fireEvent, screen } from '@testing-library/react-native';
import { buildOrderSummary } from '../../../test/factories/order';
import { type ApiRequest, buildErrorReply } from '../../../test/support/loopbackApi';
import { renderScreen } from '../../../test/support/renderScreen';
import { getOrderListKey } from '../../hooks/orders/orderKeys';
import { FilteredOrdersScreen } from './FilteredOrdersScreen';
import { OrdersScreen } from './OrdersScreen';

const placedOrder = buildOrderSummary({ number: 'TC-1', status: 'placed' });
const shippedOrder = buildOrderSummary({ number: 'TC-2', status: 'shipped' });
const allOrders = { items: [shippedOrder, placedOrder], nextCursor: null };

test('a status chip lists only the orders of that status', async () => {
  const listOrders = ({ query }: ApiRequest) => ({
    ...allOrders,
    items: allOrders.items.filter(order => !query.status || order.status === query.status),
  });
  await renderScreen(OrdersScreen, { routes: { 'GET /orders': listOrders } });
  await screen.findByText('TC-1');

  fireEvent.press(screen.getByRole('radio', { name: 'Shipped' }));

  expect(await screen.findByText('TC-2')).toBeOnTheScreen();
  expect(screen.queryByText('TC-1')).toBeNull();
});

test('offline, a status chip filters the cached orders', async () => {
  const cachedList = { pages: [allOrders], pageParams: [undefined] };
  await renderScreen(OrdersScreen, { isOffline: true, queryData: [[getOrderListKey({}), cachedList]] });

  fireEvent.press(screen.getByRole('radio', { name: 'Shipped' }));

  expect(await screen.findByText('TC-2')).toBeOnTheScreen();
  expect(screen.queryByText('TC-1')).toBeNull();
});

test('a shipped order opens the scanner in one tap', async () => {
  const { navigationActions } = await renderScreen(OrdersScreen, { routes: { 'GET /orders': allOrders } });

  fireEvent.press(await screen.findByRole('button', { name: 'Scan package of TC-2' }));

  expect(navigationActions).toMatchObject([{ payload: { name: 'Receive', params: { orderId: shippedOrder.id } } }]);
});

test('the empty list links to search', async () => {
  const routes = { 'GET /orders': { items: [], nextCursor: null } };
  const { navigationActions } = await renderScreen(OrdersScreen, { routes });

  fireEvent.press(await screen.findByRole('button', { name: 'Find products' }));

  expect(navigationActions).toMatchObject([{ payload: { name: 'Search' } }]);
});

test('a failed load offers Retry', async () => {
  await renderScreen(OrdersScreen, { routes: { 'GET /orders': buildErrorReply(500, 'internal_error', 'Try again.') } });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('the filtered list sends its filters and not its title', async () => {
  const filters = { from: '2027-01-01', to: '2027-01-31', costCentreId: 'none' };
  const { api } = await renderScreen(FilteredOrdersScreen, {
    params: { title: 'January', ...filters },
    routes: { 'GET /orders': allOrders },
  });

  await screen.findByText('TC-1');

  expect(api.getRequests('GET /orders').map(request => request.query)).toEqual([filters]);
});
