import { sql } from 'drizzle-orm';
import { toCategorySummary } from '../catalog/categories.js';
import type { CategorySummary } from '../catalog/catalog.schemas.js';
import { categories } from '../catalog/catalog.tables.js';
import { analyzeQuery } from './analyzeQuery.js';
import { findMatches, MIN_FULL_MATCH_COUNT } from './findMatches.js';
import { getPreferences } from './searchFilters.js';
import type { SearchContext } from './searchProducts.js';

const MAX_CATEGORY_COUNT = 30;

/** Lists the categories of the first window of matches, by their best match. Counts cover that window only. */
export async function listSearchCategories(
  { database, business }: SearchContext,
  query: string,
): Promise<CategorySummary[]> {
  const [{ terms }, preferences] = await Promise.all([
    analyzeQuery(database, query),
    getPreferences(database, business.id),
  ]);
  const { ranking } = await findMatches(database, terms, { preferences }, { minFullMatchCount: MIN_FULL_MATCH_COUNT });
  const matchCounts = new Map<string, number>();
  for (const { categoryId } of ranking) {
    matchCounts.set(categoryId, (matchCounts.get(categoryId) ?? 0) + 1);
  }
  const categoryIds = sql.param([...matchCounts.keys()].slice(0, MAX_CATEGORY_COUNT));
  const rows = await database
    .select()
    .from(categories)
    .where(sql`${categories.id} = any(${categoryIds})`)
    .orderBy(sql`array_position(${categoryIds}::uuid[], ${categories.id})`);
  return rows.map(row => toCategorySummary({ ...row, productCount: matchCounts.get(row.id) ?? 0 }));
}
