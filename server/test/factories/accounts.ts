import { randomUUID } from 'node:crypto';
import { DEV_PASSWORD, readDevConfig } from '../../dev/devConfig.js';
import { systemClock } from '../../src/adapters/clock.js';
import { getOnlyRow, runTransaction, type Database } from '../../src/database/database.js';
import { businesses, members, users, type Business, type Member } from '../../src/features/accounts/accounts.tables.js';
import { insertBusiness } from '../../src/features/accounts/businesses.js';
import { sessions } from '../../src/features/auth/auth.tables.js';
import { hashPassword } from '../../src/features/auth/passwords.js';
import { issueTokens } from '../../src/features/auth/sessions.js';

export const FAR_FUTURE = new Date('2100-01-01');

const passwordHash = hashPassword(DEV_PASSWORD);

/** A standard-plan business. Pass `premiumUntil: FAR_FUTURE` for premium. */
export function createBusiness(
  database: Database,
  {
    creditLimitCents = 100_000_000,
    ...values
  }: Partial<typeof businesses.$inferInsert> & { creditLimitCents?: number } = {},
) {
  const config = readDevConfig({ STARTING_CREDIT_CENTS: String(creditLimitCents) });
  const defaults = { name: 'Northgate Studio', type: 'company', timeZone: 'America/Los_Angeles' } as const;
  return runTransaction(database, transaction =>
    insertBusiness(transaction, { config, clock: systemClock }, { ...defaults, ...values }),
  );
}

/** A user whose password is `DEV_PASSWORD`. */
export async function createUser(database: Database, email = `${randomUUID()}@example.com`) {
  return getOnlyRow(
    await database
      .insert(users)
      .values({ email, passwordHash: await passwordHash })
      .returning(),
  );
}

/** An active buyer without a limit. */
export async function createMember(database: Database, business: Pick<Business, 'id'>, values: Partial<Member> = {}) {
  const user = await createUser(database, values.email);
  const defaults = { businessId: business.id, userId: user.id, email: user.email, displayName: 'Test Member' };
  return getOnlyRow(
    await database
      .insert(members)
      .values({ ...defaults, roles: ['buyer'], status: 'active', ...values })
      .returning(),
  );
}

/** Tokens that stay valid however far a test moves the clock. */
export async function createSession(database: Database, member: Member) {
  const session = getOnlyRow(
    await database.insert(sessions).values({ memberId: member.id, expiresAt: FAR_FUTURE }).returning(),
  );
  return { sessionId: session.id, ...(await issueTokens(database, FAR_FUTURE, session.id)) };
}
