import { and, eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../../database/database.js';
import { privateDocuments } from '../documents/documents.tables.js';
import { credentials } from './credentials.tables.js';

/** Deletes the member's credentials, or the one with `credentialId`, with their files. Returns how many. */
export async function deleteMemberDocuments(
  transaction: Transaction,
  memberId: string,
  credentialId?: string,
): Promise<number> {
  const idFilter = credentialId === undefined ? undefined : eq(credentials.id, credentialId);
  const rows = await transaction
    .delete(credentials)
    .where(and(eq(credentials.memberId, memberId), idFilter))
    .returning({ documentId: credentials.documentId });
  const documentIds = rows.map(row => row.documentId);
  await transaction.delete(privateDocuments).where(inArray(privateDocuments.id, documentIds));
  return rows.length;
}
