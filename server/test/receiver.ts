import { randomUUID } from 'node:crypto';
import type { Business, Member } from '../src/features/accounts/accounts.tables.js';
import { createBusiness, createMember } from './factories/accounts.js';
import type { TestServer } from './testServer.js';

/** A signed-in member with shortcuts for the requests of receiving. */
export async function createReceiver(server: TestServer, business?: Business, values: Partial<Member> = {}) {
  const memberBusiness = business ?? (await createBusiness(server.database));
  const member = await createMember(server.database, memberBusiness, values);
  const client = await server.signIn(member);
  return {
    business: memberBusiness,
    member,
    matchCode: (code: string) => client.get('/shipments/by-code').query({ code }),
    postReceipt: (body: object, key: string = randomUUID()) =>
      client.post('/receipts').set('Idempotency-Key', key).send(body),
    getFulfilment: async (orderId: string) => (await client.get(`/orders/${orderId}/fulfilment`)).body,
  };
}
