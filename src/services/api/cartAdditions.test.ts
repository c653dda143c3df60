import { buildCart } from '../../../test/factories/cart';
import { LOST_REPLY } from '../../../test/support/loopbackApi';
import { startServices } from '../../../test/support/startServices';
import { addListToCart } from './list.service';
import { addOrderToCart } from './order.service';

test.each([
  ['POST /orders/id-1/reorder', addOrderToCart],
  ['POST /lists/id-1/add-to-cart', addListToCart],
])('a retry of %s after a lost reply carries the same idempotency key', async (route, addItems) => {
  const { api } = await startServices({ routes: { [route]: LOST_REPLY } });
  await expect(addItems('id-1')).rejects.toThrow();
  api.routes[route] = { cart: buildCart(), addedCount: 1, skippedItems: [] };

  await addItems('id-1');

  const keys = api.getRequests(route).map(request => request.headers['idempotency-key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});
