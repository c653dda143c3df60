import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { definePreparedQuery, getOnlyRow, type Transaction } from '../../database/database.js';
import { getRowOrNotFound } from '../../http/apiError.js';
import { paymentMethods } from '../payments/payments.tables.js';
import { businesses, type Business } from './accounts.tables.js';

export function getPlan(business: Business, now: Date): 'standard' | 'premium' {
  return business.premiumUntil && business.premiumUntil > now ? 'premium' : 'standard';
}

const getLockQuery = definePreparedQuery(executor =>
  executor
    .select()
    .from(businesses)
    .where(eq(businesses.id, sql.placeholder('businessId')))
    .for('no key update')
    .prepare('lock_business'),
);

/** The first lock of every transaction that changes a business's orders, payments, policies or team. */
export async function lockBusiness(transaction: Transaction, businessId: string): Promise<Business> {
  return getRowOrNotFound(await getLockQuery(transaction).execute({ businessId }), 'business');
}

/** Creates a business with its two payment methods. */
export async function insertBusiness(
  transaction: Transaction,
  context: Pick<ServerContext, 'config' | 'clock'>,
  values: typeof businesses.$inferInsert,
): Promise<Business> {
  const business = getOnlyRow(
    await transaction
      .insert(businesses)
      .values({ createdAt: context.clock.now(), ...values })
      .returning(),
  );
  await transaction.insert(paymentMethods).values([
    { businessId: business.id, kind: 'invoice', creditLimitCents: context.config.STARTING_CREDIT_CENTS },
    { businessId: business.id, kind: 'prepaid' },
  ]);
  return business;
}
