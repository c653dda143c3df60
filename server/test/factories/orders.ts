import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { readDevConfig } from '../../dev/devConfig.js';
import { createFakeAdapters } from '../../dev/fakes/fakeAdapters.js';
import { systemClock, type Clock } from '../../src/adapters/clock.js';
import type { MemberContext } from '../../src/context.js';
import { getOnlyRow, type Database } from '../../src/database/database.js';
import { businesses, type Member } from '../../src/features/accounts/accounts.tables.js';
import { listAddresses } from '../../src/features/addresses/addresses.js';
import { addCartLine } from '../../src/features/cart/changeCartLines.js';
import type { OrderInput } from '../../src/features/checkout/checkout.schemas.js';
import { quoteCheckout } from '../../src/features/checkout/quoteCheckout.js';
import { submitOrder } from '../../src/features/checkout/submitOrder.js';
import { paymentMethods } from '../../src/features/payments/payments.tables.js';
import { createLogger } from '../../src/logger.js';
import { createAddress } from './addresses.js';
import { createProduct } from './catalog.js';

/** The context of a request from `member`, for calling an operation directly. */
export async function createMemberContext(
  database: Database,
  member: Member,
  clock: Clock = systemClock,
): Promise<MemberContext> {
  const business = getOnlyRow(await database.select().from(businesses).where(eq(businesses.id, member.businessId)));
  const config = readDevConfig({});
  return {
    ...createFakeAdapters(clock),
    config,
    logger: createLogger('silent'),
    database,
    member,
    business,
    sessionId: '',
  };
}

export async function getInvoiceMethod(database: Database, businessId: string) {
  const isInvoiceMethod = and(eq(paymentMethods.businessId, businessId), eq(paymentMethods.kind, 'invoice'));
  return getOnlyRow(await database.select().from(paymentMethods).where(isInvoiceMethod));
}

/** A checkout by invoice to the business's first address, which is created (at 0% tax) if there is none. */
export async function buildCheckoutInput(database: Database, buyer: Member) {
  const context = await createMemberContext(database, buyer);
  const address = (await listAddresses(context))[0] ?? (await createAddress(database, context.business));
  const paymentMethod = await getInvoiceMethod(database, buyer.businessId);
  return {
    addressId: address.id,
    deliveryPref: 'standard' as const,
    paymentMethodId: paymentMethod.id,
    isTaxExemptionApplied: false,
  };
}

interface OrderOptions extends Partial<OrderInput> {
  /** Defaults to one unit of a new product at 10.00. */
  lines?: { productId: string; quantity: number }[];
  clock?: Clock;
}

/** Submits an order through the real operations. A buyer with `approvalLimitCents: 0` gets a pending one. */
export async function createOrder(
  database: Database,
  buyer: Member,
  { lines, clock, ...overrides }: OrderOptions = {},
) {
  const context = await createMemberContext(database, buyer, clock);
  const input = { ...(await buildCheckoutInput(database, buyer)), purchaseOrderNumber: null, ...overrides };
  for (const line of lines ?? [{ productId: (await createProduct(database)).id, quantity: 1 }]) {
    await addCartLine(context, line);
  }
  const quote = await quoteCheckout(context, input);
  return submitOrder(context, { ...input, expectedTotalCents: quote.totalCents }, randomUUID());
}
