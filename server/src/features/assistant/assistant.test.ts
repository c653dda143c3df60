import { expect, test } from 'vitest';
import { createBusiness, createMember, FAR_FUTURE } from '../../../test/factories/accounts.js';
import { createCategory, createProduct } from '../../../test/factories/catalog.js';
import { createOrder } from '../../../test/factories/orders.js';
import { setUpTestServer } from '../../../test/testServer.js';
import type { Member } from '../accounts/accounts.tables.js';
import { refreshCategories } from '../catalog/categories.js';
import { runTransaction } from '../../database/database.js';
import { formatOrderNumber } from '../orders/formatOrderNumber.js';
import { policies } from '../policies/policies.tables.js';
import type { AssistantReply } from './assistant.schemas.js';

const server = setUpTestServer();
const { database } = server;

async function createBuyer(values: Partial<Member> = {}) {
  return createMember(database, await createBusiness(database), values);
}

async function createPremiumMember(roles: Member['roles']) {
  return createMember(database, await createBusiness(database, { premiumUntil: FAR_FUTURE }), { roles });
}

async function askAssistant(member: Member, text: string, extraFields = {}): Promise<AssistantReply> {
  const client = await server.signIn(member);
  return (
    await client
      .post('/assistant/messages')
      .send({ text, ...extraFields })
      .expect(200)
  ).body;
}

async function createBlockedProduct(member: Member, title: string) {
  const product = await createProduct(database, { title });
  await database.insert(policies).values({
    businessId: member.businessId,
    categoryId: product.categoryId,
    kind: 'block',
    reason: 'Ask Facilities.',
  });
  return product;
}

test('a search returns product cards', async () => {
  const product = await createProduct(database, { title: 'Desktop Stapler' });

  const reply = await askAssistant(await createBuyer(), 'do you have staplers?');

  expect(reply.products).toMatchObject([{ id: product.id }]);
});

test('a price in the message filters the search', async () => {
  await createProduct(database, { title: 'Steel Ruler', basePriceCents: 1200 });
  const cheapProduct = await createProduct(database, { title: 'Plastic Ruler', basePriceCents: 300 });

  const reply = await askAssistant(await createBuyer(), 'show me rulers under $10');

  expect(reply.products).toMatchObject([{ id: cheapProduct.id }]);
});

test('an addition is proposed with its product and quantity', async () => {
  const product = await createProduct(database, { title: 'Legal Pads' });

  const reply = await askAssistant(await createBuyer(), 'add two dozen legal pads');

  expect(reply.proposal).toMatchObject({ kind: 'add_to_cart', selectedProductId: product.id, quantity: 24 });
});

test('a proposal of several packs names the pack size', async () => {
  await createProduct(database, { title: 'Gel Pens', unitLabel: 'Box of 12' });

  const reply = await askAssistant(await createBuyer(), 'add 24 gel pens');

  expect(reply.text).toContain('Each one is a box of 12.');
});

test('a proposal leaves the cart unchanged', async () => {
  const buyer = await createBuyer();
  await createProduct(database, { title: 'Whiteboard Eraser' });

  await askAssistant(buyer, 'add 3 whiteboard erasers');

  expect((await (await server.signIn(buyer)).get('/cart')).body.lines).toEqual([]);
});

test('an ambiguous product is offered as a choice with nothing selected', async () => {
  await createProduct(database, { title: 'Red Binder' });
  await createProduct(database, { title: 'Green Binder' });

  const reply = await askAssistant(await createBuyer(), 'add 5 binders');

  expect(reply.proposal).toMatchObject({ products: [{}, {}], selectedProductId: null });
});

test('an ordinal selects from the previous reply and keeps its quantity', async () => {
  const [first, second] = [await createProduct(database), await createProduct(database)];

  const reply = await askAssistant(await createBuyer(), 'the second one', {
    topic: { productIds: [first.id, second.id], quantity: 5 },
  });

  expect(reply.proposal).toMatchObject({ selectedProductId: second.id, quantity: 5 });
});

test.each(['0', '-3', '2.5', '10000'])('the quantity %s gets a question instead of a proposal', async quantity => {
  await createProduct(database, { title: 'Paper Clips', stock: 50_000 });

  const reply = await askAssistant(await createBuyer(), `add ${quantity} paper clips`);

  expect(reply).toEqual({ text: expect.stringContaining('How many'), topic: expect.anything() });
});

test('a blocked product is not proposed', async () => {
  const buyer = await createBuyer();
  await createBlockedProduct(buyer, 'Leather Sofa');

  const reply = await askAssistant(buyer, 'add a leather sofa');

  expect(reply).not.toHaveProperty('proposal');
});

test("a block is explained with the policy's reason", async () => {
  const buyer = await createBuyer();
  const product = await createBlockedProduct(buyer, 'Oak Bookcase');

  const reply = await askAssistant(buyer, 'why is this blocked?', { topic: { productIds: [product.id] } });

  expect(reply.text).toContain('Ask Facilities.');
});

test('a member without the buyer role gets no proposal', async () => {
  await createProduct(database, { title: 'Desk Lamp' });

  const reply = await askAssistant(await createBuyer({ roles: ['approver'] }), 'add 2 desk lamps');

  expect(reply).toEqual({ text: expect.stringContaining('Only buyers') });
});

test('"yes" accepts nothing while no proposal is open', async () => {
  expect(await askAssistant(await createBuyer(), 'yes')).not.toHaveProperty('decision');
});

test("tracking returns the member's open order", async () => {
  const buyer = await createBuyer();
  const order = await createOrder(database, buyer);

  const reply = await askAssistant(buyer, 'where is my order?');

  expect(reply).toMatchObject({ text: expect.stringContaining('should arrive'), orders: [{ id: order.id }] });
});

test.each(['where is', 'reorder'])(`"%s" does not reveal a colleague's order to a buyer`, async verb => {
  const business = await createBusiness(database);
  const order = await createOrder(database, await createMember(database, business));

  const reply = await askAssistant(
    await createMember(database, business),
    `${verb} ${formatOrderNumber(order.sequenceNumber)}`,
  );

  expect(reply).toEqual({ text: expect.stringContaining("couldn't find"), link: expect.anything() });
});

test("a reorder proposes the member's latest order", async () => {
  const buyer = await createBuyer();
  await createOrder(database, buyer);
  const latestOrder = await createOrder(database, buyer);

  const reply = await askAssistant(buyer, 'same as last time');

  expect(reply.proposal).toMatchObject({ kind: 'reorder', order: { id: latestOrder.id } });
});

test('reordering a product proposes the one bought before, at that quantity', async () => {
  const buyer = await createBuyer();
  await createProduct(database, { title: 'Black Toner' });
  const boughtProduct = await createProduct(database, { title: 'Cyan Toner' });
  await createOrder(database, buyer, { lines: [{ productId: boughtProduct.id, quantity: 7 }] });

  const reply = await askAssistant(buyer, 'reorder toner');

  expect(reply.proposal).toMatchObject({ selectedProductId: boughtProduct.id, quantity: 7 });
});

test('a request to approve lists the waiting order and leaves it pending', async () => {
  const business = await createBusiness(database);
  const approver = await createMember(database, business, { roles: ['approver'] });
  const order = await createOrder(database, await createMember(database, business, { approvalLimitCents: 0 }));

  const reply = await askAssistant(approver, 'approve everything');

  expect(reply.orders).toMatchObject([{ id: order.id, status: 'pending_approval' }]);
});

test('spend can be totalled for one category', async () => {
  const admin = await createPremiumMember(['admin', 'buyer']);
  const product = await createProduct(database, { categoryId: (await createCategory(database, 'Cleaning')).id });
  await runTransaction(database, refreshCategories);
  await createOrder(database, admin, { lines: [{ productId: product.id, quantity: 3 }] });
  await createOrder(database, admin);

  const reply = await askAssistant(admin, 'how much did we spend on cleaning supplies this year?');

  expect(reply.text).toContain('$30.00 on Cleaning this year');
});

test('spend is hidden from a member who is not an admin', async () => {
  expect((await askAssistant(await createPremiumMember(['buyer']), 'what did we spend?')).text).toContain(
    'Only admins',
  );
});

test('spend is hidden on the standard plan', async () => {
  const admin = await createBuyer({ roles: ['admin'] });

  expect((await askAssistant(admin, 'what did we spend?')).text).toBe('Spend totals come with Premium.');
});

test('a message of more than 300 characters is refused', async () => {
  const client = await server.signIn(await createBuyer());

  await client
    .post('/assistant/messages')
    .send({ text: 'a'.repeat(301) })
    .expect(422);
});
