import { desc, eq, sql } from 'drizzle-orm';
import {
  PurchaseRefusedError,
  type StorePurchase,
  type StoreSubscription,
} from '../../adapters/purchases/purchaseVerifier.js';
import type { MemberContext } from '../../context.js';
import { ApiError } from '../../http/apiError.js';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimits.js';
import { getPlan } from '../accounts/businesses.js';
import { getLegalLinks } from '../accounts/legalLinks.js';
import type { Membership } from './membership.schemas.js';
import { subscriptions } from './membership.tables.js';
import { recordSubscription } from './recordSubscription.js';

const VERIFICATION_RATE_LIMIT: RateLimit = { name: 'purchase_verification', maxCount: 30, windowSeconds: 3600 };

const REFUSALS: Record<PurchaseRefusedError['reason'], { status: number; message: string }> = {
  store_not_configured: { status: 409, message: "Premium isn't on sale in this store yet." },
  invalid_purchase: { status: 422, message: "The store didn't confirm this purchase." },
  purchase_pending: {
    status: 409,
    message: 'The store is waiting for your payment. Restore the purchase once it has cleared.',
  },
};

export async function getMembership({ database, business, clock, config }: MemberContext): Promise<Membership> {
  const [subscription] = await database
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.businessId, business.id))
    .orderBy(sql`${subscriptions.entitledUntil} desc nulls last`, desc(subscriptions.expiresAt))
    .limit(1);
  return {
    plan: getPlan(business, clock.now()),
    subscription: subscription ?? null,
    ...getLegalLinks(config),
  };
}

async function verifyWithStore(context: MemberContext, purchase: StorePurchase): Promise<StoreSubscription> {
  try {
    return await context.purchaseVerifier.verifyPurchase(purchase);
  } catch (error) {
    context.logger.warn({ err: error, store: purchase.store }, 'Purchase verification failed');
    if (error instanceof PurchaseRefusedError) {
      const { status, message } = REFUSALS[error.reason];
      throw new ApiError(status, error.reason, message);
    }
    const message = "We couldn't reach the store. Your purchase is safe: restore it in a few minutes.";
    throw new ApiError(424, 'store_unavailable', message);
  }
}

/** Serves both a new purchase and a restore. */
export async function submitPurchase(context: MemberContext, purchase: StorePurchase): Promise<Membership> {
  await consumeRateLimit(context, VERIFICATION_RATE_LIMIT, context.business.id);
  const business = await recordSubscription(context, context.business.id, await verifyWithStore(context, purchase));
  if (!business) throw new ApiError(409, 'purchase_in_use', 'This subscription belongs to another business.');
  if (getPlan(business, context.clock.now()) !== 'premium') {
    throw new ApiError(409, 'subscription_ended', 'That subscription has ended. Subscribe again to get Premium.');
  }
  return getMembership({ ...context, business });
}
