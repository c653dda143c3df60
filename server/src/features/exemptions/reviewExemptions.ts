import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../context.js';
import { getOnlyRow, runTransaction } from '../../database/database.js';
import { getRowOrNotFound } from '../../http/apiError.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import type { FileReply } from '../../http/sendFile.js';
import { businesses } from '../accounts/accounts.tables.js';
import { readDocument } from '../documents/documents.js';
import type { ReviewQueueQuery } from '../documents/documents.schemas.js';
import { assertReviewable, type ReviewDecision } from '../documents/submissions.js';
import { notifyAdmins } from '../notifications/notifyAdmins.js';
import { taxRates } from '../tax/tax.tables.js';
import type { ExemptionReply, OperatorExemption } from './exemptions.schemas.js';
import { taxExemptions } from './exemptions.tables.js';

export async function listExemptionsForReview(
  { database }: ServerContext,
  query: ReviewQueueQuery,
): Promise<Page<OperatorExemption>> {
  const cursor = decodeCursor(query.cursor, z.int()) ?? 0;
  const rows = await database
    .select({ ...getTableColumns(taxExemptions), businessName: businesses.name })
    .from(taxExemptions)
    .innerJoin(businesses, eq(businesses.id, taxExemptions.businessId))
    .where(and(eq(taxExemptions.status, query.status), gt(taxExemptions.sequenceNumber, cursor)))
    .orderBy(taxExemptions.sequenceNumber)
    .limit(query.limit + 1);
  return createPage(rows, query.limit, row => row.sequenceNumber);
}

export async function getExemptionDocumentForReview({ database }: ServerContext, id: string): Promise<FileReply> {
  const rows = await database.select().from(taxExemptions).where(eq(taxExemptions.id, id));
  return readDocument(database, getRowOrNotFound(rows, 'tax exemption'));
}

export function reviewExemption(context: ServerContext, id: string, decision: ReviewDecision): Promise<ExemptionReply> {
  return runTransaction(context.database, async transaction => {
    const { status, businessId, regionCode } = getRowOrNotFound(
      await transaction.select().from(taxExemptions).where(eq(taxExemptions.id, id)).for('no key update'),
      'tax exemption',
    );
    assertReviewable(status, decision);
    const [region] = await transaction.select().from(taxRates).where(eq(taxRates.regionCode, regionCode));
    await notifyAdmins(transaction, businessId, {
      category: 'account',
      title: `Your tax exemption for ${region?.regionName ?? regionCode} was ${decision.status}`,
      body: decision.rejectionReason ?? 'Eligible products that we deliver to this region are now free of tax.',
      path: '/app/settings/exemptions',
      buttonLabel: 'View tax exemptions',
    });
    return getOnlyRow(
      await transaction
        .update(taxExemptions)
        .set({ ...decision, reviewedAt: context.clock.now() })
        .where(eq(taxExemptions.id, id))
        .returning(),
    );
  });
}
