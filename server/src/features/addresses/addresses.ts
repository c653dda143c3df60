import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { getOnlyRow, type Executor } from '../../database/database.js';
import { assertBelowLimit, getRowOrNotFound } from '../../http/apiError.js';
import type { AddressInput } from './addresses.schemas.js';
import { addresses, type Address } from './addresses.tables.js';

const MAX_ADDRESS_COUNT = 200;

export function matchActiveAddresses(businessId: string, addressId?: string): SQL | undefined {
  return and(
    eq(addresses.businessId, businessId),
    isNull(addresses.archivedAt),
    addressId ? eq(addresses.id, addressId) : undefined,
  );
}

export function listAddresses({ database, business }: MemberContext): Promise<Address[]> {
  return database
    .select()
    .from(addresses)
    .where(matchActiveAddresses(business.id))
    .orderBy(addresses.createdAt, addresses.id);
}

export async function getAddress(executor: Executor, businessId: string, addressId: string): Promise<Address> {
  return getRowOrNotFound(
    await executor.select().from(addresses).where(matchActiveAddresses(businessId, addressId)),
    'address',
  );
}

export async function createAddress(
  { database, business, clock }: MemberContext,
  input: AddressInput,
): Promise<Address> {
  assertBelowLimit(await database.$count(addresses, matchActiveAddresses(business.id)), MAX_ADDRESS_COUNT, 'addresses');
  const values = { ...input, businessId: business.id, createdAt: clock.now() };
  return getOnlyRow(await database.insert(addresses).values(values).returning());
}

export async function updateAddress(
  { database, business }: MemberContext,
  addressId: string,
  changes: AddressInput | { archivedAt: Date },
): Promise<Address> {
  const rows = await database
    .update(addresses)
    .set(changes)
    .where(matchActiveAddresses(business.id, addressId))
    .returning();
  return getRowOrNotFound(rows, 'address');
}

export async function archiveAddress(context: MemberContext, addressId: string): Promise<void> {
  await updateAddress(context, addressId, { archivedAt: context.clock.now() });
}
