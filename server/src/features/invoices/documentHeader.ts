import { sql, type SQL, type SQLWrapper, type WithSubquery } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import type { Executor } from '../../database/database.js';
import { getLocalDate } from '../../utils/dates.js';
import { documentCounters, type SellerSnapshot } from './invoices.tables.js';

export type IssueContext = Pick<MemberContext, 'config' | 'clock' | 'business'>;

interface DocumentHeader {
  seller: SellerSnapshot;
  issueDate: string;
  issuedAt: Date;
}

/** The values that an invoice and a credit note both record at the time of issue. */
export function createDocumentHeader({ config, clock, business }: IssueContext): DocumentHeader {
  const issuedAt = clock.now();
  return {
    seller: {
      name: config.SELLER_NAME,
      address: config.SELLER_ADDRESS,
      paymentInstructions: config.PAYMENT_INSTRUCTIONS,
    },
    issueDate: getLocalDate(issuedAt, business.timeZone),
    issuedAt,
  };
}

/**
 * Returns a CTE that advances the counter of `series`, and the expression for the resulting number, such as
 * INV-2027-000001. The counter row stays locked until commit and is shared by all businesses.
 */
export function buildNextNumber(
  executor: Executor,
  series: typeof documentCounters.$inferSelect.series,
  issueDate: string | SQLWrapper,
): { counter: WithSubquery; number: SQL } {
  const counter = executor.$with('counter').as(
    executor
      .insert(documentCounters)
      .values({ series, lastNumber: 1 })
      .onConflictDoUpdate({
        target: documentCounters.series,
        set: { lastNumber: sql`${documentCounters.lastNumber} + 1` },
      })
      .returning(),
  );
  const year = sql`to_char(${issueDate}::date, 'YYYY')`;
  const number = sql`(select concat_ws('-', series, ${year}, to_char(last_number, 'FM9999000000')) from ${counter})`;
  return { counter, number };
}
