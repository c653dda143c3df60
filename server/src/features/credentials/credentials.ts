import { and, desc, eq, inArray, lt } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { ApiError, createFieldError, createNotFoundError, getRowOrNotFound } from '../../http/apiError.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import { consumeRateLimit } from '../../http/rateLimits.js';
import type { UploadedFile } from '../../http/readUploads.js';
import type { FileReply } from '../../http/sendFile.js';
import { members } from '../accounts/accounts.tables.js';
import { DOCUMENT_RATE_LIMIT, insertDocument, readDocument } from '../documents/documents.js';
import { applyExpiry, assertNotExpired } from '../documents/submissions.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import type { CredentialBody, CredentialQuery, CredentialReply } from './credentials.schemas.js';
import { credentials } from './credentials.tables.js';
import { formatCredentialType, listCredentialTypes } from './credentialTypes.js';
import { deleteMemberDocuments } from './deleteMemberDocuments.js';
import { selectCredentials, type NamedCredential } from './selectCredentials.js';

export async function listCredentials(context: MemberContext, query: CredentialQuery): Promise<Page<CredentialReply>> {
  const { member } = context;
  if (query.scope === 'team' && !member.roles.includes('admin')) {
    throw new ApiError(403, 'forbidden', "Only an admin can see the team's credentials.");
  }
  const cursor = decodeCursor(query.cursor, z.int());
  const rows = await selectCredentials(
    context.database,
    and(
      eq(credentials.businessId, member.businessId),
      query.scope === 'team' ? eq(members.status, 'active') : eq(credentials.memberId, member.id),
      cursor === undefined ? undefined : lt(credentials.sequenceNumber, cursor),
    ),
    { orderBy: desc(credentials.sequenceNumber), limit: query.limit + 1 },
  );
  const items = rows.map(row => applyExpiry(context, row));
  return createPage(items, query.limit, credential => credential.sequenceNumber);
}

export async function submitCredential(
  context: MemberContext,
  body: CredentialBody,
  file: UploadedFile,
): Promise<CredentialReply> {
  const { member, database, clock } = context;
  assertNotExpired(context, body.expiresAt);
  if (!(await listCredentialTypes(database)).some(({ type }) => type === body.type)) {
    throw createFieldError('type', 'Choose one of the listed credentials.');
  }
  await consumeRateLimit(context, DOCUMENT_RATE_LIMIT, member.id);

  return runTransaction(database, async transaction => {
    const document = await insertDocument(transaction, file);
    const owner = { businessId: member.businessId, memberId: member.id };
    const [credential] = await transaction
      .insert(credentials)
      .values({ ...body, ...document, ...owner, status: 'pending', createdAt: clock.now() })
      .onConflictDoNothing()
      .returning();
    if (!credential) {
      throw new ApiError(
        409,
        'already_pending',
        'This credential is already in review. Withdraw it to upload another.',
      );
    }
    return { ...credential, memberName: member.displayName, typeLabel: formatCredentialType(credential.type) };
  });
}

export async function withdrawCredential({ database, member }: MemberContext, credentialId: string): Promise<void> {
  const deletedCount = await runTransaction(database, transaction =>
    deleteMemberDocuments(transaction, member.id, credentialId),
  );
  if (deletedCount === 0) throw createNotFoundError('credential');
}

/** An admin can read every credential of the business, and anyone else only their own. */
async function getVisibleCredential({ database, member }: MemberContext, id: string): Promise<NamedCredential> {
  const ownerFilter = member.roles.includes('admin') ? undefined : eq(credentials.memberId, member.id);
  const condition = and(eq(credentials.businessId, member.businessId), eq(credentials.id, id), ownerFilter);
  return getRowOrNotFound(await selectCredentials(database, condition), 'credential');
}

export async function getCredentialDocument(context: MemberContext, credentialId: string): Promise<FileReply> {
  return readDocument(context.database, await getVisibleCredential(context, credentialId));
}

export async function revokeCredential(context: MemberContext, credentialId: string): Promise<CredentialReply> {
  const credential = await getVisibleCredential(context, credentialId);
  return runTransaction(context.database, async transaction => {
    const { rowCount } = await transaction
      .update(credentials)
      .set({ status: 'revoked' })
      .where(and(eq(credentials.id, credential.id), inArray(credentials.status, ['pending', 'approved'])));
    if (rowCount === 0) throw new ApiError(409, 'already_reviewed', 'This credential is no longer active.');
    await enqueueNotification(transaction, [credential.memberId], {
      category: 'account',
      title: `Credential revoked: ${credential.typeLabel}`,
      body: `${context.member.displayName} revoked it, so you can no longer buy the products that need it.`,
      path: '/app/settings/credentials',
      buttonLabel: 'View credentials',
    });
    return { ...credential, status: 'revoked' };
  });
}
