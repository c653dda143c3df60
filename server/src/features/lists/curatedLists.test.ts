import { expect, test } from 'vitest';
import { createProduct } from '../../../test/factories/catalog.js';
import { createItemList } from '../../../test/factories/lists.js';
import { createSoleAdmin } from '../../../test/factories/team.js';
import { setUpTestServer } from '../../../test/testServer.js';

const server = setUpTestServer();
const { database } = server;

async function publishList() {
  const product = await createProduct(database, { imageIds: ['abc'] });
  const input = { name: 'Office starter', items: [{ sku: product.sku, quantity: 5 }] };
  const { body: list } = await server.operator.post('/operator/lists').send(input).expect(201);
  return { list, product, ...(await createSoleAdmin(server)) };
}

test('shows a published list to any business, with its pictures', async () => {
  const { list, client } = await publishList();

  expect((await client.get('/curated-lists')).body.items).toContainEqual(
    expect.objectContaining({ id: list.id, kind: 'curated', itemCount: 1, imageUrls: ['/images/abc/tile'] }),
  );
});

test('shows a published list on Home', async () => {
  const { list, client } = await publishList();

  expect((await client.get('/home')).body.curatedLists).toContainEqual(expect.objectContaining({ id: list.id }));
});

test("refuses an admin's change to a curated list", async () => {
  const { list, product, client } = await publishList();

  expect((await client.delete(`/lists/${list.id}/items/${product.id}`)).status).toBe(403);
});

test('replaces the items of a list', async () => {
  const { list, client } = await publishList();
  const { sku } = await createProduct(database);

  await server.operator.put(`/operator/lists/${list.id}`).send({ name: 'Office', items: [{ sku, quantity: 1 }] });

  expect((await client.get(`/lists/${list.id}`)).body.items).toMatchObject([{ product: { sku }, quantity: 1 }]);
});

test('keeps a list unchanged when its replacement names an unknown SKU', async () => {
  const { list } = await publishList();
  const input = { name: 'Office', items: [{ sku: 'UNKNOWN', quantity: 1 }] };

  await server.operator.put(`/operator/lists/${list.id}`).send(input).expect(422);

  expect((await server.operator.get('/operator/lists')).body.items).toContainEqual(list);
});

test('deletes a list', async () => {
  const { list, client } = await publishList();

  await server.operator.delete(`/operator/lists/${list.id}`).expect(204);

  expect((await client.get(`/lists/${list.id}`)).status).toBe(404);
});

test("does not let the operator delete a member's list", async () => {
  const list = await createItemList(database, (await createSoleAdmin(server)).admin);

  expect((await server.operator.delete(`/operator/lists/${list.id}`)).status).toBe(404);
});
