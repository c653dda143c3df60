import { asc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/database.js';
import { businesses, members } from '../accounts/accounts.tables.js';
import { credentials, type Credential } from './credentials.tables.js';
import { formatCredentialType } from './credentialTypes.js';

export interface NamedCredential extends Credential {
  typeLabel: string;
  memberName: string;
  businessName: string;
}

export async function selectCredentials(
  executor: Executor,
  condition: SQL | undefined,
  { orderBy, limit }: { orderBy: SQL; limit: number } = { orderBy: asc(credentials.sequenceNumber), limit: 1 },
): Promise<NamedCredential[]> {
  const rows = await executor
    .select({ ...getTableColumns(credentials), memberName: members.displayName, businessName: businesses.name })
    .from(credentials)
    .innerJoin(members, eq(members.id, credentials.memberId))
    .innerJoin(businesses, eq(businesses.id, credentials.businessId))
    .where(condition)
    .orderBy(orderBy)
    .limit(limit);
  return rows.map(row => ({ ...row, typeLabel: formatCredentialType(row.type) }));
}
