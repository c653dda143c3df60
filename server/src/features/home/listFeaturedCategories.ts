import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import type { CategorySummary } from '../catalog/catalog.schemas.js';
import { listCategories } from '../catalog/categories.js';
import { policies } from '../policies/policies.tables.js';

/** Lists the largest categories that the business may buy from. Blocked ones stay in GET /categories. */
export async function listFeaturedCategories(
  { database, business }: MemberContext,
  limit: number,
): Promise<CategorySummary[]> {
  const blocks = await database
    .select({ categoryId: policies.categoryId })
    .from(policies)
    .where(and(eq(policies.businessId, business.id), eq(policies.kind, 'block')));
  const blockedIds = new Set(blocks.map(block => block.categoryId));
  const { items } = await listCategories(database, { sort: 'size', limit: limit + blockedIds.size });
  return items.filter(category => !blockedIds.has(category.id)).slice(0, limit);
}
