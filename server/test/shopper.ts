import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Business, Member } from '../src/features/accounts/accounts.tables.js';
import { products } from '../src/features/catalog/catalog.tables.js';
import { createBusiness, createMember } from './factories/accounts.js';
import { buildCheckoutInput } from './factories/orders.js';
import type { TestServer } from './testServer.js';

/** A signed-in buyer with shortcuts for the requests of the buying path. */
export async function createShopper(server: TestServer, values: Partial<Member> = {}, existingBusiness?: Business) {
  const business = existingBusiness ?? (await createBusiness(server.database));
  const member = await createMember(server.database, business, values);
  const client = await server.signIn(member);
  const checkoutInput = await buildCheckoutInput(server.database, member);
  return {
    business,
    member,
    client,
    addToCart: (product: { id: string }, quantity: number) =>
      client.post('/cart/lines').send({ productId: product.id, quantity }),
    getCart: async () => (await client.get('/cart')).body,
    requestQuote: (overrides = {}) => client.post('/checkout/quote').send({ ...checkoutInput, ...overrides }),
    submitOrder: (expectedTotalCents: number, overrides = {}, idempotencyKey: string = randomUUID()) =>
      client
        .post('/orders')
        .set('Idempotency-Key', idempotencyKey)
        .send({ ...checkoutInput, expectedTotalCents, ...overrides }),
  };
}

export async function getStock(server: TestServer, product: { id: string }) {
  const [row] = await server.database.select().from(products).where(eq(products.id, product.id));
  return row.stock;
}

export async function listLedgerKinds(server: TestServer, business: Business) {
  const { rows } = await server.database.$client.query(
    'select kind from ledger_entries where business_id = $1 order by id',
    [business.id],
  );
  return rows.map(row => row.kind);
}
