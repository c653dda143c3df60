import { randomUUID } from 'node:crypto';
import type { DeliveryResult } from '../src/adapters/accounting/accountingConnector.js';
import { createBusiness, createMember } from './factories/accounts.js';
import { createOrder } from './factories/orders.js';
import type { TestServer } from './testServer.js';

/** A signed-in admin with shortcuts for the accounting connection and its fake partner. */
export async function createCustomer(server: TestServer) {
  const { database, clock, context } = server;
  const business = await createBusiness(database);
  const admin = await createMember(database, business, { roles: ['admin', 'buyer'] });
  const client = await server.signIn(admin);
  const url = `https://books.example.com/${randomUUID()}`;
  return {
    business,
    admin,
    client,
    connect: (body = {}) => client.put('/accounting/connection').send({ url, startDate: '2020-01-01', ...body }),
    placeOrder: (options = {}) => createOrder(database, admin, { clock, ...options }),
    getStatus: async () => (await client.get('/accounting')).body,
    setPartnerResult: (result: DeliveryResult) => context.accountingConnector.setResult(url, result),
    listEvents: () =>
      context.accountingConnector.deliveries
        .filter(delivery => delivery.url === url)
        .map(({ idempotencyKey, body }) => ({ idempotencyKey, ...JSON.parse(body) }))
        .filter(event => event.type !== 'connection.test'),
  };
}

export async function createConnectedCustomer(server: TestServer) {
  const customer = await createCustomer(server);
  await customer.connect().expect(200);
  return customer;
}
