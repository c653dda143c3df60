import { sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../database/database.js';
import { createRowError } from './importErrors.js';

const COPIED_COLUMNS = [
  'title',
  'category_id',
  'base_price_cents',
  'brand',
  'description',
  'unit_label',
  'gtin',
  'requires_credential',
  'price_tiers',
  'image_ids',
  'tax_exempt_eligible',
  'is_active',
];

function listColumns(qualifier = ''): SQL {
  return sql.raw(COPIED_COLUMNS.map(column => qualifier + column).join(', '));
}

async function checkGtinsAreUnique(transaction: Transaction): Promise<void> {
  const { rows } = await transaction.execute<{ row_number: number; sku: string }>(sql`
    select staged.row_number, other.sku
    from staged_products as staged
    cross join lateral (
      select sku from products where gtin = staged.gtin and id <> staged.id and is_active limit 1
    ) as other
    where staged.gtin is not null and staged.is_active
    order by staged.row_number desc limit 1`);
  const [conflict] = rows;
  if (conflict) {
    throw createRowError(conflict.row_number, 'gtin', `is also the GTIN of the active product "${conflict.sku}".`);
  }
}

/** Stored products are updated last and locked in id order, as checkout locks them, so orders wait only briefly. */
export async function applyStagedRows(
  transaction: Transaction,
): Promise<{ createdCount: number; updatedCount: number }> {
  await transaction.execute(sql`analyze staged_products (id, is_new, gtin)`);
  const created = await transaction.execute(sql`
    insert into products (id, sku, ${listColumns()}, stock)
    select id, sku, ${listColumns()}, coalesce(stock, 0) from staged_products where is_new`);

  const newValues = sql`(${listColumns('staged.')}, coalesce(staged.stock, products.stock))`;
  const updated = await transaction.execute(sql`
    with changed as materialized (
      select id from products join staged_products as staged using (id)
      where not staged.is_new and ${newValues} is distinct from (${listColumns('products.')}, products.stock)
      order by id for no key update of products
    )
    update products set (${listColumns()}, stock) = ${newValues}
    from changed join staged_products as staged using (id)
    where products.id = changed.id`);

  await checkGtinsAreUnique(transaction);
  return { createdCount: created.rowCount ?? 0, updatedCount: updated.rowCount ?? 0 };
}
