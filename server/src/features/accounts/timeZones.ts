import { sql } from 'drizzle-orm';
import type { Executor } from '../../database/database.js';
import { createFieldError } from '../../http/apiError.js';

let cachedTimeZones: string[] | undefined;

function isSupportedByIntl(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** The IANA names that both PostgreSQL and Node know, since both compute a business's local dates. */
export async function listTimeZones(executor: Executor): Promise<string[]> {
  if (cachedTimeZones) return cachedTimeZones;
  // PostgreSQL reads the other names without a slash, such as CET, as fixed offsets.
  const { rows } = await executor.execute<{ name: string }>(
    sql`select name from pg_timezone_names where name = 'UTC' or name ~ '^[A-Z].*/' order by name`,
  );
  cachedTimeZones = rows.map(row => row.name).filter(isSupportedByIntl);
  return cachedTimeZones;
}

export async function assertTimeZone(executor: Executor, timeZone: string): Promise<void> {
  const timeZones = await listTimeZones(executor);
  if (!timeZones.includes(timeZone)) throw createFieldError('timeZone', 'Choose a time zone from the list.');
}
