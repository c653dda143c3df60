import { expect, test } from 'vitest';
import { createProduct } from '../../../test/factories/catalog.js';
import { createOrder } from '../../../test/factories/orders.js';
import { createCostCentre } from '../../../test/factories/policies.js';
import { createShopper } from '../../../test/shopper.js';
import { setUpTestServer } from '../../../test/testServer.js';

const server = setUpTestServer();
const { database } = server;

/** A standard-plan business whose budget of 15.00 dates from a premium period. */
async function createBudgetedBusiness() {
  const admin = await createShopper(server, { roles: ['buyer', 'admin'] });
  const centre = await createCostCentre(database, admin.business, { monthlyBudgetCents: 1500 });
  const orderOneUnit = () => createOrder(database, admin.member, { costCentreId: centre.id, clock: server.clock });
  return { admin, centre, orderOneUnit };
}

test('sends the second half of a split order to approval', async () => {
  const { orderOneUnit } = await createBudgetedBusiness();
  await orderOneUnit();

  expect((await orderOneUnit()).approvalReasons).toMatchObject([{ code: 'over_budget' }]);
});

test('counts pending orders toward the budget', async () => {
  const { admin, centre } = await createBudgetedBusiness();
  const product = await createProduct(database);
  await createOrder(database, admin.member, {
    costCentreId: centre.id,
    lines: [{ productId: product.id, quantity: 2 }],
  });

  expect((await admin.client.get('/cost-centres')).body.items[0].budget.remainingCents).toBe(-500);
});

test("starts a new budget with the month in the business's time zone", async () => {
  const { orderOneUnit } = await createBudgetedBusiness();
  server.clock.setTime('2027-04-01T06:59Z');
  await orderOneUnit();
  server.clock.setTime('2027-04-01T07:00Z');

  expect((await orderOneUnit()).status).toBe('placed');
});

test.each([
  [2000, 403],
  [1500, 200],
  [null, 200],
])('on the standard plan, answers a budget of %s with %i', async (monthlyBudgetCents, expectedStatus) => {
  const { admin, centre } = await createBudgetedBusiness();

  const response = await admin.client.put(`/cost-centres/${centre.id}`).send({ name: 'Renamed', monthlyBudgetCents });

  expect(response.status).toBe(expectedStatus);
});

test('refuses a name that differs from another only by case', async () => {
  const { admin } = await createBudgetedBusiness();

  expect((await admin.client.post('/cost-centres').send({ name: 'OPERATIONS' })).status).toBe(409);
});
