import { sql } from 'drizzle-orm';
import type { Transaction } from '../../database/database.js';

/** Serializes imports and the operator's product changes. Take it before any row lock. */
export async function lockCatalog(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('tallycrate_catalog'))`);
}
