import { and, eq, sql } from 'drizzle-orm';
import { definePreparedQuery, type Executor } from '../../database/database.js';
import { policies } from '../policies/policies.tables.js';

/** What a business's prefer policies cover: whole categories, and products that a policy lists. */
export interface Preferences {
  categoryIds: Set<string>;
  productIds: Set<string>;
}

export interface SearchFilters {
  categoryId?: string;
  minPriceCents?: number;
  maxPriceCents?: number;
  preferredOnly?: boolean;
  preferences: Preferences;
}

const getPreferPoliciesQuery = definePreparedQuery(executor =>
  executor
    .select({
      categoryId: policies.categoryId,
      isWholeCategory: sql<boolean>`${policies.preferredProductIds} = '{}'`,
      // An import can move a listed product to a category that the policy does not govern.
      productIds: sql<string[]>`array(
        select id::text from products
        where id = any(policies.preferred_product_ids) and products.category_id = policies.category_id)`,
    })
    .from(policies)
    .where(and(eq(policies.businessId, sql.placeholder('businessId')), eq(policies.kind, 'prefer')))
    .prepare('list_prefer_policies'),
);

export async function getPreferences(executor: Executor, businessId: string): Promise<Preferences> {
  const rows = await getPreferPoliciesQuery(executor).execute({ businessId });
  return {
    categoryIds: new Set(rows.filter(row => row.isWholeCategory).map(row => row.categoryId)),
    productIds: new Set(rows.flatMap(row => row.productIds)),
  };
}
