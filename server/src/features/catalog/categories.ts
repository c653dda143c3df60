import { and, gt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor, Transaction } from '../../database/database.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import { createTextSchema } from '../../http/schemas.js';
import type { CategoryQuery, CategorySummary } from './catalog.schemas.js';
import { categories, type Category } from './catalog.tables.js';
import { getImageUrl } from './imageUrls.js';

const cursorSchema = z.tuple([z.int32(), createTextSchema(200)]);

export function toCategorySummary(category: Category): CategorySummary {
  return { ...category, imageUrl: category.imageId && getImageUrl(category.imageId, 'tile') };
}

/** Lists the categories that have an active product. */
export async function listCategories(
  executor: Executor,
  { query, sort, limit, cursor }: CategoryQuery,
): Promise<Page<CategorySummary>> {
  const sizeKey = sort === 'size' ? sql<number>`-${categories.productCount}` : sql<number>`0::integer`;
  const nameKey = sql`lower(${categories.name})`;
  const lastKey = decodeCursor(cursor, cursorSchema);
  const rows = await executor
    .select({ category: categories, sizeKey })
    .from(categories)
    .where(
      and(
        gt(categories.productCount, 0),
        query ? sql`strpos(' ' || ${nameKey}, ' ' || lower(${query})) > 0` : undefined,
        lastKey && sql`(${sizeKey}, ${nameKey}) > (${lastKey[0]}, lower(${lastKey[1]}))`,
      ),
    )
    .orderBy(sizeKey, nameKey)
    .limit(limit + 1);
  const page = createPage(rows, limit, row => [row.sizeKey, row.category.name]);
  return { ...page, items: page.items.map(row => toCategorySummary(row.category)) };
}

/** Recomputes the product count and the picture, which is that of the first SKU, of one category or of all. */
export async function refreshCategories(transaction: Transaction, categoryId?: string): Promise<void> {
  await transaction.execute(sql`
    update categories set product_count = totals.product_count, image_id = totals.image_id
    from (
      select categories.id, count(products.id) as product_count,
        (min(array[sku, image_ids[1]]) filter (where image_ids <> '{}'))[2] as image_id
      from categories left join products on products.category_id = categories.id and products.is_active
      where ${categoryId === undefined ? sql`true` : sql`categories.id = ${categoryId}`}
      group by categories.id
    ) as totals
    where categories.id = totals.id`);
}
