import { randomUUID } from 'node:crypto';
import { ALL_ROLES } from '../../src/features/accounts/accounts.tables.js';
import type { TestServer } from '../testServer.js';
import { createBusiness, createMember } from './accounts.js';

export const createEmailAddress = () => `${randomUUID()}@example.com`;

/** A new business whose only member holds every role, and that member's client. */
export async function createSoleAdmin(server: TestServer) {
  const business = await createBusiness(server.database);
  const admin = await createMember(server.database, business, { roles: [...ALL_ROLES], displayName: 'Alex Admin' });
  return { business, admin, client: await server.signIn(admin) };
}

/** A new business whose only member is a buyer, and that member's client. */
export async function createSoleBuyer(server: TestServer, businessValues: Parameters<typeof createBusiness>[1] = {}) {
  const business = await createBusiness(server.database, businessValues);
  const buyer = await createMember(server.database, business);
  return { business, buyer, client: await server.signIn(buyer) };
}

/** A new business with an admin and a buyer, and their clients. */
export async function createAdminAndBuyer(server: TestServer) {
  const { business, admin, client: adminClient } = await createSoleAdmin(server);
  const buyer = await createMember(server.database, business);
  return { business, admin, adminClient, buyer, buyerClient: await server.signIn(buyer) };
}
