import { and, asc, eq, gt } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../context.js';
import { getOnlyRow, runTransaction } from '../../database/database.js';
import { getRowOrNotFound } from '../../http/apiError.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import type { FileReply } from '../../http/sendFile.js';
import { readDocument } from '../documents/documents.js';
import type { ReviewQueueQuery } from '../documents/documents.schemas.js';
import { assertReviewable, type ReviewDecision } from '../documents/submissions.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import type { OperatorCredential } from './credentials.schemas.js';
import { credentials } from './credentials.tables.js';
import { selectCredentials } from './selectCredentials.js';

export async function listCredentialsForReview(
  { database }: ServerContext,
  query: ReviewQueueQuery,
): Promise<Page<OperatorCredential>> {
  const cursor = decodeCursor(query.cursor, z.int()) ?? 0;
  const rows = await selectCredentials(
    database,
    and(eq(credentials.status, query.status), gt(credentials.sequenceNumber, cursor)),
    { orderBy: asc(credentials.sequenceNumber), limit: query.limit + 1 },
  );
  return createPage(rows, query.limit, row => row.sequenceNumber);
}

export async function getCredentialDocumentForReview({ database }: ServerContext, id: string): Promise<FileReply> {
  return readDocument(
    database,
    getRowOrNotFound(await selectCredentials(database, eq(credentials.id, id)), 'credential'),
  );
}

export function reviewCredential(
  context: ServerContext,
  id: string,
  decision: ReviewDecision,
): Promise<OperatorCredential> {
  return runTransaction(context.database, async transaction => {
    const idFilter = eq(credentials.id, id);
    const lockedRows = await transaction.select().from(credentials).where(idFilter).for('no key update');
    assertReviewable(getRowOrNotFound(lockedRows, 'credential').status, decision);
    await transaction
      .update(credentials)
      .set({ ...decision, reviewedAt: context.clock.now() })
      .where(idFilter);

    const credential = getOnlyRow(await selectCredentials(transaction, idFilter));
    await enqueueNotification(transaction, [credential.memberId], {
      category: 'account',
      title: `Credential ${decision.status}: ${credential.typeLabel}`,
      body: decision.rejectionReason ?? 'You can now buy the products that need it.',
      path: '/app/settings/credentials',
      buttonLabel: 'View credentials',
    });
    return credential;
  });
}
