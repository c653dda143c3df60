import { and, desc, eq, lt, ne } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { ApiError, createFieldError, getRowOrNotFound } from '../../http/apiError.js';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.js';
import { consumeRateLimit } from '../../http/rateLimits.js';
import type { UploadedFile } from '../../http/readUploads.js';
import type { FileReply } from '../../http/sendFile.js';
import { DOCUMENT_RATE_LIMIT, insertDocument, readDocument } from '../documents/documents.js';
import { applyExpiry, assertNotExpired } from '../documents/submissions.js';
import { taxRates } from '../tax/tax.tables.js';
import type { ExemptionBody, ExemptionReply } from './exemptions.schemas.js';
import { taxExemptions } from './exemptions.tables.js';

export async function listExemptions(context: MemberContext, query: PageQuery): Promise<Page<ExemptionReply>> {
  const cursor = decodeCursor(query.cursor, z.int());
  const rows = await context.database
    .select()
    .from(taxExemptions)
    .where(
      and(
        eq(taxExemptions.businessId, context.business.id),
        ne(taxExemptions.status, 'withdrawn'),
        cursor === undefined ? undefined : lt(taxExemptions.sequenceNumber, cursor),
      ),
    )
    .orderBy(desc(taxExemptions.sequenceNumber))
    .limit(query.limit + 1);
  const exemptions = rows.map(row => applyExpiry(context, row));
  return createPage(exemptions, query.limit, exemption => exemption.sequenceNumber);
}

export async function submitExemption(
  context: MemberContext,
  body: ExemptionBody,
  file: UploadedFile,
): Promise<ExemptionReply> {
  assertNotExpired(context, body.expiresAt);
  if ((await context.database.$count(taxRates, eq(taxRates.regionCode, body.regionCode))) === 0) {
    throw createFieldError('regionCode', "We don't deliver to that region yet.");
  }
  await consumeRateLimit(context, DOCUMENT_RATE_LIMIT, context.member.id);

  return runTransaction(context.database, async transaction => {
    const document = await insertDocument(transaction, file);
    const [exemption] = await transaction
      .insert(taxExemptions)
      .values({
        ...body,
        ...document,
        businessId: context.business.id,
        status: 'pending',
        createdAt: context.clock.now(),
      })
      .onConflictDoNothing()
      .returning();
    if (!exemption) {
      const message = 'A certificate for this region is already in review. Withdraw it to upload another.';
      throw new ApiError(409, 'already_pending', message);
    }
    return exemption;
  });
}

/** The row and its certificate stay, as the evidence for orders that were exempt. */
export async function withdrawExemption(context: MemberContext, exemptionId: string): Promise<void> {
  const rows = await context.database
    .update(taxExemptions)
    .set({ status: 'withdrawn' })
    .where(and(eq(taxExemptions.businessId, context.business.id), eq(taxExemptions.id, exemptionId)))
    .returning({ id: taxExemptions.id });
  getRowOrNotFound(rows, 'tax exemption');
}

export async function getExemptionDocument(context: MemberContext, exemptionId: string): Promise<FileReply> {
  const rows = await context.database
    .select()
    .from(taxExemptions)
    .where(and(eq(taxExemptions.businessId, context.business.id), eq(taxExemptions.id, exemptionId)));
  return readDocument(context.database, getRowOrNotFound(rows, 'tax exemption'));
}
