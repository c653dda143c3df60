import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { DEV_PASSWORD } from '../../../dev/devConfig.js';
import { createMember } from '../../../test/factories/accounts.js';
import { createCategory, createProduct } from '../../../test/factories/catalog.js';
import { createItemList } from '../../../test/factories/lists.js';
import { createPolicy } from '../../../test/factories/policies.js';
import { createSoleAdmin } from '../../../test/factories/team.js';
import { listAllPages } from '../../../test/listAllPages.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { products } from '../catalog/catalog.tables.js';
import { MAX_LIST_ITEM_COUNT } from './lists.schemas.js';
import { itemLists } from './lists.tables.js';

const server = setUpTestServer();
const { database } = server;

/** A list of 2 units of one product, and a client for each kind of caller. */
async function createOwnedList(values: { shared?: boolean } = {}) {
  const { business, admin, client: adminClient } = await createSoleAdmin(server);
  const owner = await createMember(database, business);
  const product = await createProduct(database);
  const list = await createItemList(database, owner, { ...values, items: [{ productId: product.id, quantity: 2 }] });
  const clients = {
    owner: await server.signIn(owner),
    admin: adminClient,
    colleague: await server.signIn(await createMember(database, business)),
    outsider: (await createSoleAdmin(server)).client,
  };
  return { business, admin, owner, product, list, clients, path: `/lists/${list.id}` };
}

describe('creating', () => {
  test('keeps the order and quantities of the initial items', async () => {
    const { client } = await createSoleAdmin(server);
    const [paper, pens] = [await createProduct(database), await createProduct(database)];
    const items = [
      { productId: pens.id, quantity: 3 },
      { productId: paper.id, quantity: 50 },
    ];

    const { body } = await client.post('/lists').send({ name: 'Restock', items }).expect(201);

    expect(body).toMatchObject({
      kind: 'personal',
      itemCount: 2,
      items: [
        { product: { id: pens.id }, quantity: 3 },
        { product: { id: paper.id }, quantity: 50 },
      ],
    });
  });

  test('stores no list when an item names an unknown product', async () => {
    const { client } = await createSoleAdmin(server);

    await client
      .post('/lists')
      .send({ name: 'Restock', items: [{ productId: randomUUID(), quantity: 1 }] })
      .expect(404);

    expect((await client.get('/lists')).body.items).toEqual([]);
  });

  const item = { productId: randomUUID(), quantity: 1 };
  test.each([
    ['a blank name', { name: ' ' }],
    ['a repeated product', { name: 'Restock', items: [item, item] }],
    ['a quantity of 0', { name: 'Restock', items: [{ ...item, quantity: 0 }] }],
  ])('refuses %s', async (_description, body) => {
    const { client } = await createSoleAdmin(server);

    expect((await client.post('/lists').send(body)).status).toBe(422);
  });
});

describe('access', () => {
  test.each([
    ['colleague', false, 404],
    ['admin', false, 404],
    ['colleague', true, 200],
    ['outsider', true, 404],
  ] as const)('answers a read by the %s of a list with shared=%s with %i', async (caller, shared, expectedStatus) => {
    const { clients, path } = await createOwnedList({ shared });

    expect((await clients[caller].get(path)).status).toBe(expectedStatus);
  });

  test.each([
    ['owner', { name: 'Weekly' }, 200],
    ['admin', { name: 'Weekly' }, 200],
    ['colleague', { name: 'Weekly' }, 403],
    ['outsider', { name: 'Weekly' }, 404],
    ['admin', { shared: false }, 403],
  ] as const)('answers the %s who sends %o for a shared list with %i', async (caller, changes, expectedStatus) => {
    const { clients, path } = await createOwnedList({ shared: true });

    expect((await clients[caller].patch(path).send(changes)).status).toBe(expectedStatus);
  });

  test.each([
    ['owner', 0],
    ['admin', 0],
    ['colleague', 1],
    ['outsider', 1],
  ] as const)('after the %s deletes a shared list, %i remain', async (caller, expectedCount) => {
    const { clients, path, list } = await createOwnedList({ shared: true });

    await clients[caller].delete(path);

    expect(await database.$count(itemLists, eq(itemLists.id, list.id))).toBe(expectedCount);
  });

  test('hides a list from colleagues once its owner stops sharing it', async () => {
    const { clients, path } = await createOwnedList({ shared: true });

    await clients.owner.patch(path).send({ shared: false }).expect(200);

    expect((await clients.colleague.get('/lists')).body.items).toEqual([]);
  });
});

describe('listing', () => {
  test('pages through lists with one creation time without repeats or gaps', async () => {
    const { admin, client } = await createSoleAdmin(server);
    const createdAt = new Date();
    const lists = await Promise.all([1, 2, 3].map(() => createItemList(database, admin, { createdAt })));

    const items = await listAllPages(client, '/lists', { limit: 2 });

    expect(items.map(list => list.id).sort()).toEqual(lists.map(list => list.id).sort());
  });

  test("reports each list's quantity of a given product", async () => {
    const { clients, product } = await createOwnedList();

    const { body } = await clients.owner.get('/lists').query({ productId: product.id });

    expect(body.items).toMatchObject([{ productQuantity: 2 }]);
  });
});

describe('items', () => {
  test('lets a colleague add to a shared list', async () => {
    const { clients, path } = await createOwnedList({ shared: true });
    const pens = await createProduct(database);

    const { body } = await clients.colleague.put(`${path}/items/${pens.id}`).send({ quantity: 4 });

    expect(body.items).toMatchObject([{ quantity: 2 }, { product: { id: pens.id }, quantity: 4 }]);
  });

  test('replaces the quantity of a product that is already listed', async () => {
    const { clients, path, product } = await createOwnedList();

    const { body } = await clients.owner.put(`${path}/items/${product.id}`).send({ quantity: 7 });

    expect(body.items).toMatchObject([{ quantity: 7 }]);
  });

  test('removes a product', async () => {
    const { clients, path, product } = await createOwnedList();

    expect((await clients.owner.delete(`${path}/items/${product.id}`)).body.items).toEqual([]);
  });

  test('gives the last free position to one of two concurrent additions', async () => {
    const { admin, client } = await createSoleAdmin(server);
    const { id: categoryId } = await createCategory(database);
    const buildProduct = () => ({ sku: randomUUID(), title: 'Pen', categoryId, basePriceCents: 100 });
    const rows = await database
      .insert(products)
      .values(Array.from({ length: MAX_LIST_ITEM_COUNT + 1 }, buildProduct))
      .returning();
    const list = await createItemList(database, admin, {
      items: rows.slice(2).map(({ id }) => ({ productId: id, quantity: 1 })),
    });

    const replies = await Promise.all(
      rows.slice(0, 2).map(({ id }) => client.put(`/lists/${list.id}/items/${id}`).send({ quantity: 1 })),
    );

    expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
  });
});

describe('adding all to the cart', () => {
  test("adds the list's quantities", async () => {
    const { clients, path, product } = await createOwnedList();

    const { body } = await clients.owner.post(`${path}/add-to-cart`);

    expect(body.cart.lines).toMatchObject([{ productId: product.id, quantity: 2, unitPriceCents: 1000 }]);
  });

  test('skips a blocked product and gives the reason', async () => {
    const { business, clients, path, product } = await createOwnedList();
    await createPolicy(database, business, { categoryId: product.categoryId });

    const { body } = await clients.owner.post(`${path}/add-to-cart`);

    expect(body.skippedItems).toMatchObject([{ reason: expect.stringContaining('Ask Facilities') }]);
  });
});

describe('when the owner leaves', () => {
  test('a shared list passes to the admin who removes them', async () => {
    const { admin, owner, clients, path } = await createOwnedList({ shared: true });

    await clients.admin.delete(`/team/members/${owner.id}`).expect(204);

    expect((await clients.admin.get(path)).body.ownerId).toBe(admin.id);
  });

  test('a shared list passes to an admin when they delete their account', async () => {
    const { admin, clients, path } = await createOwnedList({ shared: true });

    await clients.owner.post('/me/delete').send({ currentPassword: DEV_PASSWORD }).expect(204);

    expect((await clients.admin.get(path)).body.ownerId).toBe(admin.id);
  });

  test('a personal list is deleted with their account', async () => {
    const { clients, list } = await createOwnedList();

    await clients.owner.post('/me/delete').send({ currentPassword: DEV_PASSWORD }).expect(204);

    expect(await database.$count(itemLists, eq(itemLists.id, list.id))).toBe(0);
  });
});
