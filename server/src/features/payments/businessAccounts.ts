import { and, eq, gt, isNull, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { ServerContext } from '../../context.js';
import { getOnlyRow, runTransaction, type Executor } from '../../database/database.js';
import { ApiError } from '../../http/apiError.js';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';
import { formatMoney } from '../../utils/money.js';
import { businesses, members } from '../accounts/accounts.tables.js';
import { lockBusiness } from '../accounts/businesses.js';
import { notifyAdmins } from '../notifications/notifyAdmins.js';
import { matchActiveAdmins } from '../team/admins.js';
import { postLedgerEntry } from './ledger.js';
import type { BusinessAccount } from './payments.schemas.js';
import { ledgerEntries, paymentMethods, type PaymentMethod } from './payments.tables.js';

const invoiceMethod = alias(paymentMethods, 'invoice_method');
const prepaidMethod = alias(paymentMethods, 'prepaid_method');

const matchMethod = (businessId: string, kind: PaymentMethod['kind']): SQL | undefined =>
  and(eq(paymentMethods.businessId, businessId), eq(paymentMethods.kind, kind));

function selectAccounts(executor: Executor, condition: SQL | undefined, limit: number): Promise<BusinessAccount[]> {
  return executor
    .select({
      id: businesses.id,
      name: businesses.name,
      type: businesses.type,
      createdAt: businesses.createdAt,
      adminEmails: sql<
        string[]
      >`array(select ${members.email} from ${members} where ${matchActiveAdmins(businesses.id)})`,
      creditLimitCents: invoiceMethod.creditLimitCents,
      owedCents: sql`-${invoiceMethod.balanceCents}`.mapWith(Number),
      prepaidCents: prepaidMethod.balanceCents,
    })
    .from(businesses)
    .innerJoin(invoiceMethod, and(eq(invoiceMethod.businessId, businesses.id), eq(invoiceMethod.kind, 'invoice')))
    .innerJoin(prepaidMethod, and(eq(prepaidMethod.businessId, businesses.id), eq(prepaidMethod.kind, 'prepaid')))
    .where(condition)
    .orderBy(businesses.id)
    .limit(limit);
}

async function getAccount(executor: Executor, businessId: string): Promise<BusinessAccount> {
  return getOnlyRow(await selectAccounts(executor, eq(businesses.id, businessId), 1));
}

export async function listBusinessAccounts(
  { database }: ServerContext,
  query: PageQuery & { isAwaitingCredit: boolean },
): Promise<Page<BusinessAccount>> {
  const lastId = decodeCursor(query.cursor, idSchema);
  const condition = and(
    query.isAwaitingCredit ? and(isNull(businesses.closedAt), eq(invoiceMethod.creditLimitCents, 0)) : undefined,
    lastId ? gt(businesses.id, lastId) : undefined,
  );
  return createPage(await selectAccounts(database, condition, query.limit + 1), query.limit, account => account.id);
}

/** Sets the limit, and tells the admins when it rises. */
export function setCreditLimit(
  context: ServerContext,
  businessId: string,
  creditLimitCents: number,
): Promise<BusinessAccount> {
  return runTransaction(context.database, async transaction => {
    await lockBusiness(transaction, businessId);
    const account = await getAccount(transaction, businessId);
    await transaction.update(paymentMethods).set({ creditLimitCents }).where(matchMethod(businessId, 'invoice'));
    if (creditLimitCents > account.creditLimitCents) {
      await notifyAdmins(transaction, businessId, {
        category: 'account',
        title: 'Your credit is approved',
        body: `${account.name} can now pay by invoice, up to ${formatMoney(creditLimitCents, context.config.CURRENCY)}.`,
        path: '/app/settings/payments',
        buttonLabel: 'View your credit',
      });
    }
    return { ...account, creditLimitCents };
  });
}

/** Records money received: a payment of invoices, or a prepaid deposit. Repeating a reference records nothing. */
export function recordFunds(
  context: ServerContext,
  businessId: string,
  { kind, amountCents, reference }: { kind: 'payment' | 'deposit'; amountCents: number; reference: string },
): Promise<BusinessAccount> {
  return runTransaction(context.database, async transaction => {
    await lockBusiness(transaction, businessId);
    const [recordedEntry] = await transaction
      .select()
      .from(ledgerEntries)
      .where(
        and(
          eq(ledgerEntries.businessId, businessId),
          eq(ledgerEntries.paymentRef, reference),
          eq(ledgerEntries.kind, kind),
        ),
      );
    if (recordedEntry && recordedEntry.amountCents !== amountCents) {
      const message = `reference=${reference} is already recorded with amountCents=${recordedEntry.amountCents}.`;
      throw new ApiError(409, 'duplicate_reference', message);
    }
    if (!recordedEntry) {
      const isTargetMethod = matchMethod(businessId, kind === 'payment' ? 'invoice' : 'prepaid');
      const method = getOnlyRow(await transaction.select().from(paymentMethods).where(isTargetMethod));
      const entry = { businessId, kind, amountCents, paymentMethodId: method.id, paymentRef: reference };
      await postLedgerEntry(transaction, { ...entry, createdAt: context.clock.now() });
    }
    return getAccount(transaction, businessId);
  });
}
