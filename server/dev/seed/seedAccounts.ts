import { addYears } from 'date-fns';
import { and, eq } from 'drizzle-orm';
import type { MemberContext, ServerContext } from '../../src/context.js';
import { getOnlyRow, runTransaction } from '../../src/database/database.js';
import { ALL_ROLES, members, users, type Business, type Role } from '../../src/features/accounts/accounts.tables.js';
import { insertBusiness } from '../../src/features/accounts/businesses.js';
import { addresses } from '../../src/features/addresses/addresses.tables.js';
import { hashPassword } from '../../src/features/auth/passwords.js';
import { paymentMethods } from '../../src/features/payments/payments.tables.js';
import { DEV_PASSWORD } from '../devConfig.js';

export type DemoTeam = Record<'admin' | 'approver' | 'buyer' | 'frontDesk' | 'studioLead', MemberContext>;

const NORTHGATE_ADDRESSES = [
  {
    label: 'Head office',
    lines: '410 Pier Road, Suite 200',
    city: 'Oakland',
    postalCode: '94607',
    regionCode: 'US-CA',
    contactName: 'Front Desk',
    contactPhone: '+1 510 555 0142',
    deliveryInstructions: 'Use the loading dock on the north side.',
    lat: 37.7955,
    lng: -122.2786,
  },
  {
    label: 'Austin workshop',
    lines: '88 Foundry Lane',
    city: 'Austin',
    postalCode: '78702',
    regionCode: 'US-TX',
    contactName: 'Studio Lead',
    lat: 30.2621,
    lng: -97.7226,
  },
];

/** Creates the test logins and their businesses, and returns the premium business's team. */
export async function seedAccounts(context: ServerContext, foundedAt: Date): Promise<DemoTeam> {
  const { database } = context;
  const passwordHash = await hashPassword(DEV_PASSWORD);

  async function addMember(
    business: Business,
    email: string,
    displayName: string,
    roles: readonly Role[],
    approvalLimitCents: number | null,
  ): Promise<MemberContext> {
    const user = getOnlyRow(await database.insert(users).values({ email, passwordHash }).returning());
    const values = { businessId: business.id, userId: user.id, email, displayName, approvalLimitCents };
    const member = getOnlyRow(
      await database
        .insert(members)
        .values({ ...values, roles: [...roles], status: 'active', createdAt: business.createdAt })
        .returning(),
    );
    return { ...context, member, business, sessionId: '' };
  }

  const timeZone = 'America/Los_Angeles';
  const premiumUntil = addYears(new Date(), 5);
  const [northgate, soloBusiness] = await runTransaction(
    database,
    async transaction =>
      [
        await insertBusiness(transaction, context, {
          name: 'Northgate Studio',
          type: 'company',
          timeZone,
          premiumUntil,
          createdAt: foundedAt,
        }),
        await insertBusiness(transaction, context, { name: 'Juniper Bookkeeping', type: 'solo', timeZone }),
      ] as const,
  );
  await database
    .update(paymentMethods)
    .set({ creditLimitCents: 25_000_000 })
    .where(and(eq(paymentMethods.businessId, northgate.id), eq(paymentMethods.kind, 'invoice')));
  for (const address of NORTHGATE_ADDRESSES) {
    await database.insert(addresses).values({ ...address, businessId: northgate.id });
  }

  await database.insert(users).values({ email: 'nobusiness@example.com', passwordHash });
  await addMember(soloBusiness, 'solo@example.com', 'Demo Owner', ALL_ROLES, null);
  return {
    admin: await addMember(northgate, 'admin@example.com', 'Demo Admin', ALL_ROLES, null),
    approver: await addMember(northgate, 'approver@example.com', 'Demo Approver', ['buyer', 'approver'], 200_000),
    buyer: await addMember(northgate, 'buyer@example.com', 'Demo Buyer', ['buyer'], 50_000),
    frontDesk: await addMember(northgate, 'frontdesk@example.com', 'Front Desk', ['buyer'], 75_000),
    studioLead: await addMember(northgate, 'studio@example.com', 'Studio Lead', ['buyer'], 150_000),
  };
}
