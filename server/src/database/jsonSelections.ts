import { sql, type GetColumnData, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

/**
 * A subquery that yields rows as one JSON array, which saves a round trip for each small list that a request needs.
 * The columns must be of types that JSON keeps, so no timestamps.
 */
export function selectJsonRows<Columns extends Record<string, PgColumn>>(
  columns: Columns,
  { from, where, orderBy }: { from: PgTable; where: SQL; orderBy: PgColumn },
): SQL<{ [Key in keyof Columns]: GetColumnData<Columns[Key]> }[]> {
  const entries = Object.entries(columns).map(([key, column]) => sql`${sql.raw(`'${key}'`)}, ${column}`);
  return sql`(select coalesce(json_agg(json_build_object(${sql.join(entries, sql`, `)}) order by ${orderBy}), '[]')
    from ${from} where ${where})`;
}
