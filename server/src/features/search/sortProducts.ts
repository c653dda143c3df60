import { and, asc, desc, eq, gte, lte, not, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../database/database.js';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.js';
import { createTextSchema } from '../../http/schemas.js';
import { products } from '../catalog/catalog.tables.js';
import type { ProductSort } from './search.schemas.js';
import type { Preferences, SearchFilters } from './searchFilters.js';

// Without a query there is no relevance to compute: preferred products come first, then the best rated.
const SORT_ORDERS = {
  relevance: { column: products.ratingRank, isDescending: false },
  rating: { column: products.ratingRank, isDescending: false },
  price_asc: { column: products.basePriceCents, isDescending: false },
  price_desc: { column: products.basePriceCents, isDescending: true },
};

const cursorSchema = z.tuple([z.int().min(0).max(1), z.int32(), createTextSchema(200)]);

function matchPreferred({ categoryIds, productIds }: Preferences): SQL {
  return sql`(${products.categoryId} = any(${sql.param([...categoryIds])}) or ${matchProductIds([...productIds])})`;
}

/** The subquery hides the number of ids. For many, the planner would read a sort index until it has met a page of them. */
export function matchProductIds(productIds: string[]): SQL {
  return sql`${products.id} = any((select ${sql.param(productIds)}::uuid[])::uuid[])`;
}

function matchFilters(filters: SearchFilters, condition: SQL | undefined): SQL | undefined {
  const { categoryId, minPriceCents, maxPriceCents, preferredOnly, preferences } = filters;
  return and(
    sql`${products.isActive}`,
    condition,
    categoryId === undefined ? undefined : eq(products.categoryId, categoryId),
    minPriceCents === undefined ? undefined : gte(products.basePriceCents, minPriceCents),
    maxPriceCents === undefined ? undefined : lte(products.basePriceCents, maxPriceCents),
    preferredOnly ? matchPreferred(preferences) : undefined,
  );
}

/** Lists the conditions of the groups that are listed one after another. Each group is read in index order. */
function listGroups({ preferences, preferredOnly }: SearchFilters, sort: ProductSort): (SQL | undefined)[] {
  const hasPreferences = preferences.categoryIds.size + preferences.productIds.size > 0;
  return sort === 'relevance' && hasPreferences && !preferredOnly
    ? [matchPreferred(preferences), not(matchPreferred(preferences))]
    : [undefined];
}

/** Returns a page of the ids of the active products that meet `filters` and `condition`. */
export async function sortProducts(
  executor: Executor,
  filters: SearchFilters,
  { sort, limit, cursor }: PageQuery & { sort: ProductSort },
  condition?: SQL,
): Promise<Page<string>> {
  const { column, isDescending } = SORT_ORDERS[sort];
  const [firstGroupIndex = 0, lastValue, lastSku] = decodeCursor(cursor, cursorSchema) ?? [];
  const isAfterCursor = sql`(${column}, ${products.sku}) ${sql.raw(isDescending ? '<' : '>')} (${lastValue}, ${lastSku})`;

  const rows: { id: string; sku: string; value: number; groupIndex: number }[] = [];
  for (const [groupIndex, isInGroup] of listGroups(filters, sort).entries()) {
    if (groupIndex < firstGroupIndex || rows.length > limit) {
      continue;
    }
    const isResumed = lastSku !== undefined && groupIndex === firstGroupIndex;
    const groupRows = await executor
      .select({ id: products.id, sku: products.sku, value: column })
      .from(products)
      .where(and(matchFilters(filters, condition), isInGroup, isResumed ? isAfterCursor : undefined))
      .orderBy(...[column, products.sku].map(isDescending ? desc : asc))
      .limit(limit + 1 - rows.length);
    rows.push(...groupRows.map(row => ({ ...row, groupIndex })));
  }
  const page = createPage(rows, limit, row => [row.groupIndex, row.value, row.sku]);
  return { items: page.items.map(row => row.id), nextCursor: page.nextCursor };
}

/** Counts what `sortProducts` lists, up to `maxCount`. */
export function countProducts(
  executor: Executor,
  filters: SearchFilters,
  maxCount: number,
  condition?: SQL,
): Promise<number> {
  // The ORDER BY makes the planner read an index: a table scan is slow when the matches lie near its end.
  const matches = executor
    .select({ basePriceCents: products.basePriceCents })
    .from(products)
    .where(matchFilters(filters, condition))
    .orderBy(products.basePriceCents)
    .limit(maxCount);
  return executor.$count(matches.as('matches'));
}
