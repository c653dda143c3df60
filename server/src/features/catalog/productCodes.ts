import { and, desc, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/database.js';
import { parseBarcode } from '../barcodes/parseBarcode.js';
import { products, toSkuKey } from './catalog.tables.js';

const MAX_CODE_MATCH_COUNT = 20;

// The expression of `products_sku_key_index`. The C collation lets that index serve prefixes too.
const storedSkuKey = sql`(${toSkuKey(products.sku)}) collate "C"`;

function toSearchKey(text: string): SQL {
  return sql`nullif(${toSkuKey(sql`${text}::text`)}, '')`;
}

/** Finds the active products whose GTIN or SKU is `code` in any form. */
export async function findProductIdsByCode(executor: Executor, code: string, symbology?: string): Promise<string[]> {
  const barcode = parseBarcode(code, symbology);
  const rows = await executor
    .select({ id: products.id })
    .from(products)
    .where(
      and(
        eq(products.isActive, true),
        or(
          eq(storedSkuKey, toSearchKey(code)),
          barcode.kind === 'gtin' ? inArray(products.gtin, barcode.candidates) : undefined,
        ),
      ),
    )
    // A valid barcode's owner precedes a product that merely has the same digits for its SKU.
    .orderBy(eq(storedSkuKey, toSearchKey(code)), desc(eq(products.sku, code)), products.sku)
    .limit(MAX_CODE_MATCH_COUNT);
  return rows.map(row => row.id);
}

export async function findProductIdsBySkuPrefix(executor: Executor, prefix: string, limit: number): Promise<string[]> {
  const rows = await executor
    .select({ id: products.id })
    .from(products)
    .where(and(eq(products.isActive, true), sql`${storedSkuKey} like ${toSearchKey(prefix)} || '%'`))
    .orderBy(storedSkuKey)
    .limit(limit);
  return rows.map(row => row.id);
}
