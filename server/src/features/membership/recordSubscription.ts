import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';
import { eq, max, sql } from 'drizzle-orm';
import type { StoreSubscription } from '../../adapters/purchases/purchaseVerifier.js';
import type { ServerContext } from '../../context.js';
import { getOnlyRow, runTransaction } from '../../database/database.js';
import { businesses, type Business } from '../accounts/accounts.tables.js';
import { lockBusiness } from '../accounts/businesses.js';
import { subscriptions, type Subscription } from './membership.tables.js';

/** Access continues this long past a renewal date, so that it has no gap while the renewal is being confirmed. */
const RENEWAL_LEEWAY_HOURS = 24;
/** The longest that a refund goes unnoticed. */
const CHECK_INTERVAL_HOURS = 6;
/** Both stores retry a failed payment for up to 60 days. */
const RECOVERY_DAYS = 60;

function computeSchedule(
  subscription: StoreSubscription,
  now: Date,
): Pick<Subscription, 'entitledUntil' | 'nextCheckAt'> {
  const { state, expiresAt, isAutoRenewing } = subscription;
  const regularCheckAt = addHours(now, CHECK_INTERVAL_HOURS);
  const nextCheckAt = now < addDays(expiresAt, RECOVERY_DAYS) ? regularCheckAt : null;
  if (state === 'expired' || state === 'refunded') return { entitledUntil: null, nextCheckAt };
  return {
    entitledUntil: state === 'active' && isAutoRenewing ? addHours(expiresAt, RENEWAL_LEEWAY_HOURS) : expiresAt,
    nextCheckAt: expiresAt > now ? min([expiresAt, regularCheckAt]) : nextCheckAt,
  };
}

/** Stores the store's answer and updates the plan. Returns undefined if the subscription is another business's. */
export async function recordSubscription(
  { database, clock, purchaseVerifier, logger }: ServerContext,
  businessId: string,
  subscription: StoreSubscription,
): Promise<Business | undefined> {
  const { accountToken, needsAcknowledgement, ...storeFields } = subscription;
  if (accountToken !== null && accountToken !== businessId) return undefined;
  const values = { ...storeFields, ...computeSchedule(subscription, clock.now()), businessId };

  const business = await runTransaction(database, async transaction => {
    await lockBusiness(transaction, businessId);
    const { rowCount } = await transaction
      .insert(subscriptions)
      .values(values)
      .onConflictDoUpdate({
        target: [subscriptions.store, subscriptions.subscriptionId],
        set: values,
        // The App Store reuses the id when a lapsed subscriber buys again, which can be for another business.
        // Without an account token, the first business to present the purchase keeps it.
        setWhere: accountToken === null ? eq(subscriptions.businessId, businessId) : undefined,
      });
    if (rowCount === 0) return undefined;

    const latestEntitlement = transaction
      .select({ entitledUntil: max(subscriptions.entitledUntil) })
      .from(subscriptions)
      .where(eq(subscriptions.businessId, businessId));
    return getOnlyRow(
      await transaction
        .update(businesses)
        .set({ premiumUntil: sql`${latestEntitlement}` })
        .where(eq(businesses.id, businessId))
        .returning(),
    );
  });

  if (business && values.entitledUntil && needsAcknowledgement) {
    // The grant stands after a failure, and the next check acknowledges again.
    await purchaseVerifier
      .acknowledgeSubscription(subscription)
      .catch((error: unknown) => logger.warn({ err: error, businessId }, 'Purchase acknowledgement failed'));
  }
  return business;
}
