import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery, type Transaction } from '../../database/database.js';
import { formatOrderNumber } from '../orders/formatOrderNumber.js';
import type { Order } from '../orders/orders.tables.js';
import { ledgerEntries, paymentMethods, type LedgerEntry } from './payments.tables.js';

type EntryKind = LedgerEntry['kind'];

/** The sign with which each kind of entry changes a payment method's running totals. */
const EFFECTS: Record<EntryKind, { balance: number; held: number }> = {
  hold: { balance: 0, held: 1 },
  capture: { balance: -1, held: -1 },
  release: { balance: 0, held: -1 },
  refund: { balance: 1, held: 0 },
  payment: { balance: 1, held: 0 },
  deposit: { balance: 1, held: 0 },
};

const getPostQuery = definePreparedQuery(executor => {
  const updatedTotals = executor.$with('updated_totals').as(
    executor
      .update(paymentMethods)
      .set({
        balanceCents: sql`${paymentMethods.balanceCents} + ${sql.placeholder('balanceChangeCents')}`,
        heldCents: sql`${paymentMethods.heldCents} + ${sql.placeholder('heldChangeCents')}`,
      })
      .where(eq(paymentMethods.id, sql.placeholder('paymentMethodId'))),
  );
  return executor
    .with(updatedTotals)
    .insert(ledgerEntries)
    .values({
      businessId: sql.placeholder('businessId'),
      paymentMethodId: sql.placeholder('paymentMethodId'),
      kind: sql.placeholder('kind'),
      amountCents: sql.placeholder('amountCents'),
      paymentRef: sql.placeholder('paymentRef'),
      createdAt: sql.placeholder('createdAt'),
    })
    .prepare('post_ledger_entry');
});

/** The caller holds the business lock, which serializes every change of its balances. */
export async function postLedgerEntry(transaction: Transaction, entry: Omit<LedgerEntry, 'id'>): Promise<void> {
  await getPostQuery(transaction).execute({
    ...entry,
    balanceChangeCents: EFFECTS[entry.kind].balance * entry.amountCents,
    heldChangeCents: EFFECTS[entry.kind].held * entry.amountCents,
  });
}

function postOrderEntry(
  transaction: Transaction,
  order: Order,
  kind: EntryKind,
  amountCents: number,
  now: Date,
): Promise<void> {
  const { businessId, paymentMethodId } = order;
  const paymentRef = formatOrderNumber(order.sequenceNumber);
  return postLedgerEntry(transaction, { businessId, paymentMethodId, paymentRef, kind, amountCents, createdAt: now });
}

export function holdPayment(transaction: Transaction, order: Order, now: Date): Promise<void> {
  return postOrderEntry(transaction, order, 'hold', order.totalCents, now);
}

export function capturePayment(transaction: Transaction, order: Order, now: Date): Promise<void> {
  return postOrderEntry(transaction, order, 'capture', order.totalCents, now);
}

export function releasePayment(transaction: Transaction, order: Order, now: Date): Promise<void> {
  return postOrderEntry(transaction, order, 'release', order.totalCents, now);
}

export function refundPayment(transaction: Transaction, order: Order, amountCents: number, now: Date): Promise<void> {
  return postOrderEntry(transaction, order, 'refund', amountCents, now);
}
