import { randomUUID } from 'node:crypto';
import type { Database } from '../../src/database/database.js';
import { ALL_ROLES, type Business, type Member } from '../../src/features/accounts/accounts.tables.js';
import type { Product } from '../../src/features/catalog/catalog.tables.js';
import { createBusiness, createMember, FAR_FUTURE } from '../factories/accounts.js';
import { createAddress } from '../factories/addresses.js';
import { createCostCentre } from '../factories/policies.js';
import type { RequestInput } from './requestInput.js';

export const SAMPLE_GTIN = '04006381333931';

/** A premium business, and the catalog products that its requests use. */
export interface Tenant {
  database: Database;
  business: Business;
  /** Holds every role. */
  admin: Member;
  addressId: string;
  costCentreId: string;
  product: Product;
  /** The lines of each cart. */
  cartProducts: Product[];
  /** The lines of each order and list. */
  orderProducts: Product[];
}

export interface ValidRequest extends RequestInput {
  /** Defaults to the tenant's admin. */
  caller?: Member;
}

/** By operation id. Each function creates the rows that its request needs, and can run again for the same tenant. */
export type RequestTable = Record<string, (tenant: Tenant) => ValidRequest | Promise<ValidRequest>>;

export async function createTenant(database: Database, product: Product): Promise<Tenant> {
  const business = await createBusiness(database, { premiumUntil: FAR_FUTURE });
  return {
    database,
    business,
    admin: await createMember(database, business, { roles: [...ALL_ROLES] }),
    addressId: (await createAddress(database, business)).id,
    costCentreId: (await createCostCentre(database, business)).id,
    product,
    cartProducts: [product],
    orderProducts: [product],
  };
}

export const createUniqueName = (): string => `Name ${randomUUID().slice(0, 8)}`;
export const createIdempotencyHeaders = (): RequestInput['headers'] => ({ 'idempotency-key': randomUUID() });
export const buildEmptyRequest = (): ValidRequest => ({});

export function toItems(products: Product[]): { productId: string; quantity: number }[] {
  return products.map(product => ({ productId: product.id, quantity: 1 }));
}

/** Returns a function that builds a request whose path id is that of a new row. */
export function withPathId(
  createRow: (tenant: Tenant) => Promise<{ id: string }>,
  input: RequestInput = {},
): RequestTable[string] {
  return async tenant => ({ ...input, params: { id: (await createRow(tenant)).id } });
}
