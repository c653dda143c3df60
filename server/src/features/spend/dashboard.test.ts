import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createBusiness, createMember, FAR_FUTURE } from '../../../test/factories/accounts.js';
import { createAddress } from '../../../test/factories/addresses.js';
import { createProduct } from '../../../test/factories/catalog.js';
import { createMemberContext, createOrder } from '../../../test/factories/orders.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { getOnlyRow, runTransaction } from '../../database/database.js';
import { sumBy } from '../../utils/money.js';
import type { Business, Member } from '../accounts/accounts.tables.js';
import { approveOrder } from '../approvals/decideOrder.js';
import { costCentres } from '../costCentres/costCentres.tables.js';
import { issueCreditNote } from '../invoices/issueCreditNote.js';
import { orderLines, orders } from '../orders/orders.tables.js';
import { rebuildDailySpend } from './recordSpend.js';
import { dashboardSchema } from './spend.schemas.js';

const server = setUpTestServer();
const { database, clock } = server;

const PARIS_PROFILE = { businessName: 'Northgate', businessType: 'company', timeZone: 'Europe/Paris' };

async function createPremiumBusiness(values: Partial<Business> = {}) {
  const business = await createBusiness(database, {
    premiumUntil: FAR_FUTURE,
    timeZone: 'America/New_York',
    ...values,
  });
  const admin = await createMember(database, business, { roles: ['admin', 'buyer'] });
  const client = await server.signIn(admin);
  const getDashboard = async (from = '2027-03-01', to = '2027-04-30') =>
    dashboardSchema.parse((await client.get('/dashboard').query({ from, to }).expect(200)).body);
  return { business, admin, client, getDashboard };
}

async function orderProduct(buyer: Member, basePriceCents: number, placedAt = '2027-03-15T12:00Z') {
  const product = await createProduct(database, { basePriceCents });
  clock.setTime(placedAt);
  return createOrder(database, buyer, { clock, lines: [{ productId: product.id, quantity: 1 }] });
}

async function creditOneUnitOfEachLine(buyer: Member, orderId: string) {
  const order = getOnlyRow(await database.select().from(orders).where(eq(orders.id, orderId)));
  const lines = await database.select().from(orderLines).where(eq(orderLines.orderId, orderId));
  const context = await createMemberContext(database, buyer, clock);
  const request = { reason: 'Missing', quantities: new Map(lines.map(line => [line.id, 1])) };
  await runTransaction(database, transaction => issueCreditNote(transaction, context, order, request));
}

test('refuses the standard plan', async () => {
  const { client } = await createPremiumBusiness({ premiumUntil: null });

  const { body } = await client.get('/dashboard').expect(403);

  expect(body.code).toBe('premium_required');
});

test('refuses a member who is not an admin', async () => {
  const { business } = await createPremiumBusiness();
  const client = await server.signIn(await createMember(database, business, { roles: ['buyer', 'approver'] }));

  expect((await client.get('/dashboard')).status).toBe(403);
});

test('refuses a period that ends before it starts', async () => {
  const { client } = await createPremiumBusiness();

  expect((await client.get('/dashboard?from=2027-03-02&to=2027-03-01')).status).toBe(422);
});

test("assigns an order to its month in the business's time zone", async () => {
  const { admin, getDashboard } = await createPremiumBusiness();
  await orderProduct(admin, 10_000, '2027-04-01T01:30Z');
  await orderProduct(admin, 5000, '2027-04-01T04:00Z');

  expect((await getDashboard()).byMonth).toEqual([
    { month: '2027-03', totalCents: 10_000 },
    { month: '2027-04', totalCents: 5000 },
  ]);
});

test('reassigns orders to months when the time zone changes', async () => {
  const { admin, client, getDashboard } = await createPremiumBusiness();
  await orderProduct(admin, 10_000, '2027-04-01T01:30Z');

  await client.put('/business').send(PARIS_PROFILE).expect(200);

  expect((await getDashboard()).byMonth.map(month => month.totalCents)).toEqual([0, 10_000]);
});

test('counts an approval in the new time zone when the zone changed during its request', async () => {
  const { business, admin, client, getDashboard } = await createPremiumBusiness();
  const buyer = await createMember(database, business, { approvalLimitCents: 0 });
  const order = await orderProduct(buyer, 10_000, '2027-04-01T01:30Z');
  const earlierContext = await createMemberContext(database, admin, clock);
  await client.put('/business').send(PARIS_PROFILE).expect(200);

  await approveOrder(earlierContext, order.id, null);

  expect((await getDashboard()).byMonth.map(month => month.totalCents)).toEqual([0, 10_000]);
});

test('shows pending orders apart from spend', async () => {
  const { business, getDashboard } = await createPremiumBusiness();
  await orderProduct(await createMember(database, business, { approvalLimitCents: 0 }), 7200);

  expect(await getDashboard()).toMatchObject({ totalCents: 0, pending: { orderCount: 1, totalCents: 7200 } });
});

test('counts an approved order in the month of its approval', async () => {
  const { business, client, getDashboard } = await createPremiumBusiness();
  const buyer = await createMember(database, business, { approvalLimitCents: 0 });
  const order = await orderProduct(buyer, 7200, '2027-03-31T12:00Z');
  clock.advanceTime({ days: 2 });

  await client.post(`/orders/${order.id}/approve`).send({}).expect(200);

  expect((await getDashboard()).byMonth.map(month => month.totalCents)).toEqual([0, 7200]);
});

test('subtracts a credit note from the month of its order', async () => {
  const { admin, client, getDashboard } = await createPremiumBusiness();
  const order = await orderProduct(admin, 10_000);
  clock.setTime('2027-04-15T12:00Z');

  await client.post(`/orders/${order.id}/cancel`).send({}).expect(200);

  expect((await getDashboard()).byMonth.map(month => month.totalCents)).toEqual([0, 0]);
});

test('measures savings against the base price', async () => {
  const { admin, getDashboard } = await createPremiumBusiness();
  const product = await createProduct(database, { priceTiers: [{ minQty: 50, unitPriceCents: 800 }] });
  clock.setTime('2027-03-15T12:00Z');
  await createOrder(database, admin, { clock, lines: [{ productId: product.id, quantity: 50 }] });

  expect((await getDashboard()).savingsCents).toBe(10_000);
});

test('counts no negative savings for a tier above the base price', async () => {
  const { admin, getDashboard } = await createPremiumBusiness();
  const product = await createProduct(database, { priceTiers: [{ minQty: 50, unitPriceCents: 1200 }] });
  clock.setTime('2027-03-15T12:00Z');
  await createOrder(database, admin, { clock, lines: [{ productId: product.id, quantity: 50 }] });

  expect((await getDashboard()).savingsCents).toBe(0);
});

test("returns the previous period's total", async () => {
  const { admin, getDashboard } = await createPremiumBusiness();
  await orderProduct(admin, 3000, '2027-02-15T12:00Z');

  expect((await getDashboard()).previousPeriod).toEqual({ from: '2027-01-01', to: '2027-02-28', totalCents: 3000 });
});

test("excludes other businesses' orders", async () => {
  const { getDashboard } = await createPremiumBusiness();
  await orderProduct((await createPremiumBusiness()).admin, 3000);

  expect((await getDashboard()).totalCents).toBe(0);
});

interface HistoryEntry {
  placedAt: Date;
  lines: { basePriceCents: number; quantity: number }[];
  hasNewBuyer: boolean;
  hasNewCostCentre: boolean;
  isCredited: boolean;
}

const historyArbitrary = fc.array<HistoryEntry>(
  fc.record({
    placedAt: fc.date({ min: new Date('2027-03-01T05:00Z'), max: new Date('2027-05-01T03:59Z'), noInvalidDate: true }),
    lines: fc.array(
      fc.record({ basePriceCents: fc.integer({ min: 1, max: 99_999 }), quantity: fc.integer({ min: 1, max: 9 }) }),
      { minLength: 1, maxLength: 3 },
    ),
    hasNewBuyer: fc.boolean(),
    hasNewCostCentre: fc.boolean(),
    isCredited: fc.boolean(),
  }),
  { minLength: 1, maxLength: 5 },
);

async function createHistory(history: HistoryEntry[]) {
  const { business, admin, getDashboard } = await createPremiumBusiness();
  await createAddress(database, business, { regionCode: 'US-CA' });
  let buyer = admin;
  let costCentreId: string | undefined;
  for (const [index, entry] of history.entries()) {
    if (entry.hasNewBuyer) buyer = await createMember(database, business);
    if (entry.hasNewCostCentre) {
      const values = { businessId: business.id, name: `Cost centre ${index}` };
      costCentreId = getOnlyRow(await database.insert(costCentres).values(values).returning()).id;
    }
    const lines = await Promise.all(
      entry.lines.map(async ({ basePriceCents, quantity }) => ({
        productId: (await createProduct(database, { basePriceCents })).id,
        quantity,
      })),
    );
    clock.setTime(entry.placedAt);
    const order = await createOrder(database, buyer, { clock, lines, costCentreId });
    if (entry.isCredited) await creditOneUnitOfEachLine(buyer, order.id);
  }
  return { business, getDashboard };
}

test('sums every breakdown to the order totals less credit notes', { timeout: 120_000 }, async () => {
  const property = fc.asyncProperty(historyArbitrary, async history => {
    const { business, getDashboard } = await createHistory(history);

    const { totalCents, byMonth, byCategory, byMember, byCostCentre } = await getDashboard();

    const placedOrders = await database.select().from(orders).where(eq(orders.businessId, business.id));
    const expectedCents = sumBy(placedOrders, order => order.totalCents - order.refundedCents);
    const breakdowns: { totalCents: number }[][] = [byMonth, byCategory, byMember, byCostCentre];
    const sums = breakdowns.map(groups => sumBy(groups, group => group.totalCents));
    expect([totalCents, ...sums]).toEqual(Array(5).fill(expectedCents));
  });

  await fc.assert(property, { seed: 5, numRuns: 15 });
});

test('rebuilds the same figures that were recorded order by order', { timeout: 120_000 }, async () => {
  const property = fc.asyncProperty(historyArbitrary, async history => {
    const { business, getDashboard } = await createHistory(history);
    const recorded = await getDashboard();

    await rebuildDailySpend(database, business);

    expect(await getDashboard()).toEqual(recorded);
  });

  await fc.assert(property, { seed: 5, numRuns: 5 });
});
