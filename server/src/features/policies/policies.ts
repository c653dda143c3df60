import { and, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { getOnlyRow, runTransaction, type Transaction } from '../../database/database.js';
import { ApiError, createFieldError, getRowOrNotFound } from '../../http/apiError.js';
import { lockBusiness } from '../accounts/businesses.js';
import { categories, products } from '../catalog/catalog.tables.js';
import { listProductSummaries } from '../catalog/productSummaries.js';
import type { PolicyInput, PolicyView } from './policies.schemas.js';
import { policies } from './policies.tables.js';

function matchPolicies(businessId: string, policyId?: string): SQL | undefined {
  return and(eq(policies.businessId, businessId), policyId ? eq(policies.id, policyId) : undefined);
}

export async function listPolicies(context: MemberContext, policyId?: string): Promise<PolicyView[]> {
  const rows = await context.database
    .select({ ...getTableColumns(policies), category: categories.name })
    .from(policies)
    .innerJoin(categories, eq(categories.id, policies.categoryId))
    .where(matchPolicies(context.business.id, policyId))
    .orderBy(categories.name);
  const productIds = rows.flatMap(row => row.preferredProductIds);
  const summaries = await listProductSummaries(context.database, context, productIds);
  const summariesById = new Map(summaries.map(summary => [summary.id, summary]));
  return rows.map(row => ({
    ...row,
    preferredProducts: row.preferredProductIds.flatMap(id => summariesById.get(id) ?? []),
  }));
}

async function assertValidPolicy(
  transaction: Transaction,
  businessId: string,
  input: PolicyInput,
  policyId?: string,
): Promise<void> {
  if (policyId)
    getRowOrNotFound(await transaction.select().from(policies).where(matchPolicies(businessId, policyId)), 'policy');
  const [category] = await transaction
    .select({ name: categories.name, policyId: policies.id })
    .from(categories)
    .leftJoin(policies, and(eq(policies.categoryId, categories.id), matchPolicies(businessId)))
    .where(eq(categories.id, input.categoryId));
  if (!category) throw createFieldError('categoryId', 'Choose a category.');
  if (category.policyId && category.policyId !== policyId) {
    const message = `${category.name} already has a policy. Edit that one instead.`;
    throw new ApiError(409, 'duplicate_policy', message, { fields: { categoryId: message } });
  }
  const productCount = await transaction.$count(
    products,
    and(inArray(products.id, input.preferredProductIds), eq(products.categoryId, input.categoryId)),
  );
  if (productCount < input.preferredProductIds.length) {
    throw createFieldError('preferredProductIds', `Choose products from ${category.name} only.`);
  }
}

/** Creates a policy or, given `policyId`, replaces one. */
export async function savePolicy(context: MemberContext, input: PolicyInput, policyId?: string): Promise<PolicyView> {
  const businessId = context.business.id;
  const values = {
    ...input,
    businessId,
    preferredProductIds: input.kind === 'prefer' ? input.preferredProductIds : [],
  };
  const rows = await runTransaction(context.database, async transaction => {
    await lockBusiness(transaction, businessId);
    await assertValidPolicy(transaction, businessId, values, policyId);
    return policyId
      ? transaction.update(policies).set(values).where(matchPolicies(businessId, policyId)).returning()
      : transaction.insert(policies).values(values).returning();
  });
  return getRowOrNotFound(await listPolicies(context, getOnlyRow(rows).id), 'policy');
}

export function deletePolicy({ database, business }: MemberContext, policyId: string): Promise<void> {
  return runTransaction(database, async transaction => {
    await lockBusiness(transaction, business.id);
    getRowOrNotFound(
      await transaction.delete(policies).where(matchPolicies(business.id, policyId)).returning(),
      'policy',
    );
  });
}
