import { sql } from 'drizzle-orm';
import type { Transaction } from '../../database/database.js';
import type { IndexableProduct } from '../search/indexProducts.js';
import { createRowError } from './importErrors.js';
import type { CatalogRow } from './readCatalogRows.js';

/** Holds each product as it will be stored, except that a null `stock` means "keep": orders change it meanwhile. */
export async function createStagingTable(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`
    create temporary table staged_products (
      row_number integer, is_new boolean, needs_indexing boolean, id uuid, sku text primary key, title text,
      category_id uuid, base_price_cents bigint, brand text, description text, unit_label text, gtin text,
      requires_credential text, price_tiers jsonb, image_ids text[], tax_exempt_eligible boolean, is_active boolean,
      stock integer
    ) on commit drop`);
}

async function insertCategories(transaction: Transaction, rows: CatalogRow[]): Promise<void> {
  const names = [...new Set(rows.map(row => row.category))];
  await transaction.execute(sql`
    insert into categories (name) select unnest(${sql.param(names)}::text[]) on conflict do nothing`);
}

async function checkSkusAreUnique(transaction: Transaction, rows: CatalogRow[]): Promise<void> {
  const staged = await transaction.execute<{ sku: string; row_number: number }>(sql`
    select staged.* from unnest(${sql.param(rows.map(row => row.sku))}::text[]) as batch(sku)
    cross join lateral (select sku, row_number from staged_products where sku = batch.sku limit 1) as staged`);
  const rowNumbersBySku = new Map(staged.rows.map(row => [row.sku, row.row_number]));
  for (const { sku, rowNumber } of rows) {
    const firstRowNumber = rowNumbersBySku.get(sku);
    if (firstRowNumber !== undefined) {
      throw createRowError(rowNumber, 'sku', `"${sku}" is also in row ${firstRowNumber}.`);
    }
    rowNumbersBySku.set(sku, rowNumber);
  }
}

/** Merges `rows` with the stored products into the staging table. Returns those that search must index again. */
export async function stageRows(
  transaction: Transaction,
  rows: CatalogRow[],
  imageIdsBySource: Map<string, string>,
): Promise<IndexableProduct[]> {
  await checkSkusAreUnique(transaction, rows);
  await insertCategories(transaction, rows);
  const fileRows = rows.map(({ imageSources, ...row }) => ({
    ...row,
    imageIds: imageSources && [...new Set(imageSources.map(source => imageIdsBySource.get(source)))],
  }));
  // `limit 1` makes the lookup an index scan per row, whatever the table's statistics say.
  const staged = await transaction.execute<IndexableProduct>(sql`
    with staged as (
      insert into staged_products
      select file."rowNumber", stored.id is null,
        (file.title, categories.id, file."basePriceCents", merged.brand, merged.description, merged.is_active)
          is distinct from
          (stored.title, stored.category_id, stored.base_price_cents, stored.brand, stored.description, stored.is_active),
        coalesce(stored.id, gen_random_uuid()), file.sku, file.title, categories.id, file."basePriceCents",
        merged.*, file.stock
      from json_to_recordset(${JSON.stringify(fileRows)}) as file(
        "rowNumber" integer, sku text, title text, category text, "basePriceCents" bigint, brand text,
        description text, "unitLabel" text, gtin text, "requiresCredential" text, "priceTiers" jsonb,
        "imageIds" text[], "taxExemptEligible" boolean, "isActive" boolean, stock integer
      )
      join categories on lower(categories.name) = lower(file.category)
      left join lateral (select * from products where sku = file.sku limit 1) as stored on true
      cross join lateral (
        select
          nullif(coalesce(file.brand, stored.brand), '') as brand,
          nullif(coalesce(file.description, stored.description), '') as description,
          nullif(coalesce(file."unitLabel", stored.unit_label), '') as unit_label,
          nullif(coalesce(file.gtin, stored.gtin), '') as gtin,
          nullif(coalesce(file."requiresCredential", stored.requires_credential), '') as requires_credential,
          coalesce(file."priceTiers", stored.price_tiers, '[]') as price_tiers,
          coalesce(file."imageIds", stored.image_ids, '{}') as image_ids,
          coalesce(file."taxExemptEligible", stored.tax_exempt_eligible, false) as tax_exempt_eligible,
          coalesce(file."isActive", stored.is_active, true) as is_active
      ) as merged
      returning *
    )
    select staged.id, title, brand, description, is_active as "isActive", category_id as "categoryId",
      categories.name as "categoryName", base_price_cents::integer as "basePriceCents"
    from staged join categories on categories.id = staged.category_id
    where needs_indexing
    order by row_number`);
  return staged.rows;
}
