import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../context.js';
import { definePreparedQuery, type Executor } from '../../database/database.js';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.js';
import { formatMoney } from '../../utils/money.js';
import type { PaymentMethodView } from './payments.schemas.js';
import { ledgerEntries, paymentMethods, type LedgerEntry } from './payments.tables.js';

const getMethodsQuery = definePreparedQuery(executor =>
  executor
    .select()
    .from(paymentMethods)
    .where(eq(paymentMethods.businessId, sql.placeholder('businessId')))
    .orderBy(paymentMethods.kind)
    .prepare('list_payment_methods'),
);

export async function listPaymentMethods(executor: Executor, context: MemberContext): Promise<PaymentMethodView[]> {
  const methods = await getMethodsQuery(executor).execute({ businessId: context.business.id });
  return methods.map(method => ({
    ...method,
    availableCents: Math.max(0, method.creditLimitCents + method.balanceCents - method.heldCents),
    isUnderReview: method.kind === 'invoice' && method.creditLimitCents === 0,
    instructions: context.config.PAYMENT_INSTRUCTIONS,
  }));
}

/** Returns the reason that the method cannot cover the amount, or null if it can. */
export function getDeclineReason(method: PaymentMethodView, amountCents: number, currency: string): string | null {
  if (amountCents <= method.availableCents) return null;
  if (method.isUnderReview) {
    return `Your credit is under review. To order now, add to your prepaid balance. ${method.instructions}`;
  }
  const available = formatMoney(method.availableCents, currency);
  return method.kind === 'invoice'
    ? `This order is more than the ${available} of credit that your business has left.`
    : `This order is more than your prepaid balance of ${available}. ${method.instructions}`;
}

export async function listLedgerEntries(
  { database, business }: MemberContext,
  query: PageQuery,
): Promise<Page<LedgerEntry>> {
  const lastId = decodeCursor(query.cursor, z.int().min(1));
  const rows = await database
    .select()
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.businessId, business.id), lastId ? lt(ledgerEntries.id, lastId) : undefined))
    .orderBy(desc(ledgerEntries.id))
    .limit(query.limit + 1);
  return createPage(rows, query.limit, entry => entry.id);
}
