import { describe, expect, test } from 'vitest';
import { createProduct } from '../../../test/factories/catalog.js';
import { createOrder } from '../../../test/factories/orders.js';
import { createShopper } from '../../../test/shopper.js';
import { setUpTestServer } from '../../../test/testServer.js';

const server = setUpTestServer();
const { database } = server;

/** A buyer with an order and a list, each of 2 units of one product. */
async function createSources(stock = 100) {
  const { member, client } = await createShopper(server);
  const { id: productId } = await createProduct(database, { stock: stock + 2 });
  const order = await createOrder(database, member, { lines: [{ productId, quantity: 2 }] });
  const { body: list } = await client.post('/lists').send({ name: 'Weekly' }).expect(201);
  await client.put(`/lists/${list.id}/items/${productId}`).send({ quantity: 2 }).expect(200);
  const paths = { order: `/orders/${order.id}/reorder`, list: `/lists/${list.id}/add-to-cart` };
  return {
    client,
    productId,
    paths,
    addItems: (source: keyof typeof paths, key: string) => client.post(paths[source]).set('Idempotency-Key', key),
    getQuantity: async () => (await client.get('/cart')).body.lines[0]?.quantity,
  };
}

describe.each(['order', 'list'] as const)("adding all of the %s's items", source => {
  test('a retry with the same key returns the first reply', async () => {
    const { addItems } = await createSources();
    const first = await addItems(source, 'key-1').expect(200);

    const retry = await addItems(source, 'key-1');

    expect(retry.body).toEqual(first.body);
  });

  test('concurrent requests with one key add the items once', async () => {
    const { addItems, getQuantity } = await createSources();

    await Promise.all([1, 2, 3].map(() => addItems(source, 'key-1').expect(200)));

    expect(await getQuantity()).toBe(2);
  });

  test('a new key adds the items again', async () => {
    const { addItems, getQuantity } = await createSources();
    await addItems(source, 'key-1');

    await addItems(source, 'key-2');

    expect(await getQuantity()).toBe(4);
  });

  test('each request without a key adds the items', async () => {
    const { client, paths, getQuantity } = await createSources();
    await client.post(paths[source]);

    await client.post(paths[source]);

    expect(await getQuantity()).toBe(4);
  });
});

test('a retry adds nothing after another request has added the same product', async () => {
  const { addItems, getQuantity } = await createSources();
  await addItems('order', 'key-1');
  await addItems('list', 'key-2');

  await addItems('order', 'key-1').expect(200);

  expect(await getQuantity()).toBe(4);
});

test('a retry does not report a product as skipped when the first attempt added all of its stock', async () => {
  const { addItems } = await createSources(2);
  await addItems('order', 'key-1');

  expect((await addItems('order', 'key-1')).body).toMatchObject({ addedCount: 1, skippedItems: [] });
});

test('a used key adds a product that has since left the cart', async () => {
  const { client, productId, addItems, getQuantity } = await createSources();
  await addItems('order', 'key-1');
  await client.delete(`/cart/lines/${productId}`).expect(200);

  await addItems('order', 'key-1');

  expect(await getQuantity()).toBe(2);
});

test("an order's key is refused for a list", async () => {
  const { addItems } = await createSources();
  await addItems('order', 'key-1');

  expect(await addItems('list', 'key-1')).toMatchObject({ status: 409, body: { code: 'idempotency_key_reused' } });
});
