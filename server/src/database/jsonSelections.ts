import { sql, type GetColumnData, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

/** The values must be of types that JSON keeps, so no timestamps. */
type JsonFields = Record<string, PgColumn | SQL>;

type JsonRow<Fields> = {
  [Key in keyof Fields]: Fields[Key] extends SQL<infer Value>
    ? Value
    : Fields[Key] extends PgColumn
      ? GetColumnData<Fields[Key]>
      : never;
};

/** Selects a row as one JSON value. For a wide row, that costs less than decoding it column by column. */
export function selectJsonObject<Fields extends JsonFields>(fields: Fields): SQL<JsonRow<Fields>> {
  const entries = Object.entries(fields).map(([key, field]) => sql`${sql.raw(`'${key}'`)}, ${field}`);
  return sql`json_build_object(${sql.join(entries, sql`, `)})`;
}

/** A subquery that yields rows as one JSON array, which saves a round trip for each small list that a request needs. */
export function selectJsonRows<Fields extends JsonFields>(
  fields: Fields,
  { from, where, orderBy }: { from: PgTable; where: SQL; orderBy: PgColumn },
): SQL<JsonRow<Fields>[]> {
  return sql`(select coalesce(json_agg(${selectJsonObject(fields)} order by ${orderBy}), '[]') from ${from} where ${where})`;
}
