import { expect, test } from 'vitest';
import { createBusiness, createMember } from '../../../test/factories/accounts.js';
import { createProduct } from '../../../test/factories/catalog.js';
import { createOrder } from '../../../test/factories/orders.js';
import { createShopper } from '../../../test/shopper.js';
import { setUpTestServer } from '../../../test/testServer.js';

const server = setUpTestServer();
const { database } = server;

const recordFunds = (business, kind, amountCents) =>
  server.operator.post(`/operator/businesses/${business.id}/funds`).send({ kind, amountCents, reference: 'WIRE-1' });
const getMethod = async (shopper, kind) =>
  (await shopper.client.get('/payment-methods')).body.items.find(method => method.kind === kind);

test('lets a business without credit order from a deposit', async () => {
  const shopper = await createShopper(server, {}, await createBusiness(database, { creditLimitCents: 0 }));
  await recordFunds(shopper.business, 'deposit', 2500);
  await shopper.addToCart(await createProduct(database), 2);

  await shopper.submitOrder(2000, { paymentMethodId: (await getMethod(shopper, 'prepaid')).id }).expect(201);

  expect((await getMethod(shopper, 'prepaid')).availableCents).toBe(500);
});

test('frees credit when a payment is recorded', async () => {
  const shopper = await createShopper(server, {}, await createBusiness(database, { creditLimitCents: 5000 }));
  await createOrder(database, shopper.member);

  await recordFunds(shopper.business, 'payment', 600);

  expect((await getMethod(shopper, 'invoice')).availableCents).toBe(4600);
});

test('records a repeated reference once', async () => {
  const business = await createBusiness(database);
  await recordFunds(business, 'deposit', 2500);

  expect((await recordFunds(business, 'deposit', 2500)).body.prepaidCents).toBe(2500);
});

test('refuses a repeated reference with another amount', async () => {
  const business = await createBusiness(database);
  await recordFunds(business, 'deposit', 2500);

  expect((await recordFunds(business, 'deposit', 2600)).status).toBe(409);
});

test('lists only the businesses that wait for credit', async () => {
  const waiting = await createBusiness(database, { creditLimitCents: 0 });
  const approved = await createBusiness(database);

  const response = await server.operator.get('/operator/businesses').query({ isAwaitingCredit: true });

  const ids = response.body.items.map(account => account.id);
  expect([ids.includes(waiting.id), ids.includes(approved.id)]).toEqual([true, false]);
});

test('e-mails the admins when credit is granted', async () => {
  const business = await createBusiness(database, { creditLimitCents: 0 });
  const admin = await createMember(database, business, { roles: ['admin'] });

  await server.operator.put(`/operator/businesses/${business.id}/credit-limit`).send({ creditLimitCents: 500_000 });
  await server.runJobs();

  expect(server.context.mailer.sentMessages).toContainEqual(
    expect.objectContaining({ to: admin.email, subject: 'Your credit is approved' }),
  );
});
