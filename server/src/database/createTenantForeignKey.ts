import { getTableName } from 'drizzle-orm';
import { foreignKey, type AnyPgColumn, type ForeignKeyBuilder } from 'drizzle-orm/pg-core';
import { toSnakeCase } from 'drizzle-orm/casing';

/** A foreign key from `column` to `target.id` that also requires both rows to belong to one business. */
export function createTenantForeignKey(
  businessId: AnyPgColumn,
  column: AnyPgColumn,
  target: { businessId: AnyPgColumn; id: AnyPgColumn },
): ForeignKeyBuilder {
  return foreignKey({
    name: `${getTableName(column.table)}_${toSnakeCase(column.name)}_fk`,
    columns: [businessId, column],
    foreignColumns: [target.businessId, target.id],
  });
}
