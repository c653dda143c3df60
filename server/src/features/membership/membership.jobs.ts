import { addHours } from 'date-fns/addHours';
import { eq, lte } from 'drizzle-orm';
import { z } from 'zod';
import { PurchaseRefusedError, type StoreSubscription } from '../../adapters/purchases/purchaseVerifier.js';
import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { defineJob, enqueueJobs } from '../../jobs/defineJob.js';
import { subscriptions, type Subscription } from './membership.tables.js';
import { recordSubscription } from './recordSubscription.js';

/** Returns undefined if the store gave no answer. The paid period then stands until the next check. */
async function fetchCurrentState(context: ServerContext, stored: Subscription): Promise<StoreSubscription | undefined> {
  const { store, subscriptionId, isTest, expiresAt } = stored;
  const reference = { store, subscriptionId, isTest };
  const ended = {
    ...reference,
    accountToken: null,
    state: 'expired',
    expiresAt,
    isAutoRenewing: false,
    needsAcknowledgement: false,
  } as const;
  try {
    const subscription = await context.purchaseVerifier.fetchSubscription(reference);
    return (subscription.accountToken ?? stored.businessId) === stored.businessId ? subscription : ended;
  } catch (error) {
    if (error instanceof PurchaseRefusedError && error.reason === 'invalid_purchase') return ended;
    context.logger.warn({ err: error, store, businessId: stored.businessId }, 'Subscription check failed');
    return undefined;
  }
}

const checkSubscription = defineJob({
  name: 'check_subscription',
  payloadSchema: z.object({ id: z.uuid() }),
  async run(context, { id }) {
    const [stored] = await context.database.select().from(subscriptions).where(eq(subscriptions.id, id));
    if (!stored) return;
    const subscription = await fetchCurrentState(context, stored);
    if (subscription) await recordSubscription(context, stored.businessId, subscription);
  },
});

/** Finds renewals, expiries and refunds by asking the stores. A check without an answer is repeated in an hour. */
export const checkDueSubscriptions = defineJob({
  name: 'check_due_subscriptions',
  payloadSchema: z.object({}),
  schedule: '*/5 * * * *',
  run: ({ database, clock }) =>
    runTransaction(database, async transaction => {
      const payloads = await transaction
        .update(subscriptions)
        .set({ nextCheckAt: addHours(clock.now(), 1) })
        .where(lte(subscriptions.nextCheckAt, clock.now()))
        .returning({ id: subscriptions.id });
      await enqueueJobs(transaction, checkSubscription, payloads);
    }),
});

export const membershipJobs = [checkSubscription, checkDueSubscriptions];
