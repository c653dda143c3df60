import { getTableColumns, is, sql, type GetColumnData, type Placeholder, type SQL } from 'drizzle-orm';
import { PgTimestamp, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';

type JsonFields = Record<string, PgColumn | SQL>;

type JsonRow<Fields> = {
  [Key in keyof Fields]: Fields[Key] extends SQL<infer Value>
    ? Value
    : Fields[Key] extends PgColumn
      ? GetColumnData<Fields[Key]>
      : never;
};

function buildJsonObject(fields: JsonFields): SQL {
  const entries = Object.entries(fields).map(([key, field]) => sql`${sql.raw(`'${key}'`)}, ${field}`);
  return sql`json_build_object(${sql.join(entries, sql`, `)})`;
}

/** JSON has no time type, so the returned function turns the text of each timestamp column back into a `Date`. */
function createRowDecoder<Fields extends JsonFields>(fields: Fields): (row: JsonRow<Fields>) => JsonRow<Fields> {
  const timeKeys = Object.keys(fields).filter(key => is(fields[key], PgTimestamp));
  return row => {
    const values: Record<string, unknown> = row;
    for (const key of timeKeys) {
      const time = values[key];
      if (typeof time === 'string') values[key] = new Date(time);
    }
    return row;
  };
}

/** Selects a row as one JSON value. For a wide row, that costs less than decoding it column by column. */
export function selectJsonObject<Fields extends JsonFields>(fields: Fields): SQL<JsonRow<Fields>> {
  return buildJsonObject(fields).mapWith(createRowDecoder(fields));
}

/** A subquery that yields rows as one JSON array, which saves a round trip for each small list that a request needs. */
export function selectJsonRows<Fields extends JsonFields>(
  fields: Fields,
  { from, where, orderBy }: { from: PgTable; where: SQL; orderBy: PgColumn },
): SQL<JsonRow<Fields>[]> {
  const decodeRow = createRowDecoder(fields);
  return sql`(
    select coalesce(json_agg(${buildJsonObject(fields)} order by ${orderBy}), '[]') from ${from} where ${where}
  )`.mapWith((rows: JsonRow<Fields>[]) => rows.map(decodeRow));
}

/** Selects whole rows of `table` from a JSON array, so that one prepared INSERT takes any number of them. */
export function selectFromJson(table: PgTable, json: Placeholder): SQL {
  const columns = Object.entries(getTableColumns(table)).map(([key, column]) => `"${key}" ${column.getSQLType()}`);
  return sql`select * from json_to_recordset(${json}) as json_row(${sql.raw(columns.join(', '))})`;
}
