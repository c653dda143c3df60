import { and, eq, inArray } from 'drizzle-orm';
import type { Executor } from '../../database/database.js';
import { listProductSummaries, type BuyerContext } from '../catalog/productSummaries.js';
import type { ProductSummary } from '../catalog/productSummary.schemas.js';
import { policies } from '../policies/policies.tables.js';
import type { PricedLine } from './priceCart.js';
import { findPurchaseProblem } from './purchaseProblems.js';

function getTitleWords(product: ProductSummary): string[] {
  return product.title.toLowerCase().match(/\p{L}{3,}/gu) ?? [];
}

/** Chooses the buyable product in the line's category that shares the most title words with it. */
function chooseAlternative(line: PricedLine, preferredProducts: ProductSummary[]): ProductSummary | null {
  if (line.product.policyStatus !== 'non_preferred') return null;
  const lineWords = new Set(getTitleWords(line.product));
  const [best] = preferredProducts
    .filter(product => product.categoryId === line.product.categoryId && !findPurchaseProblem(product, line.quantity))
    .map(product => ({ product, sharedWordCount: getTitleWords(product).filter(word => lineWords.has(word)).length }))
    .toSorted((left, right) => right.sharedWordCount - left.sharedWordCount);
  return best?.product ?? null;
}

async function listPreferredProducts(
  executor: Executor,
  context: BuyerContext,
  categoryIds: string[],
): Promise<ProductSummary[]> {
  if (categoryIds.length === 0) return [];
  const rows = await executor
    .select({ productIds: policies.preferredProductIds })
    .from(policies)
    .where(and(eq(policies.businessId, context.business.id), inArray(policies.categoryId, categoryIds)));
  const productIds = rows.flatMap(row => row.productIds);
  return listProductSummaries(executor, context, productIds);
}

export async function addPreferredAlternatives<Line extends PricedLine>(
  executor: Executor,
  context: BuyerContext,
  lines: Line[],
): Promise<(Line & { preferredAlternative: ProductSummary | null })[]> {
  const categoryIds = lines
    .filter(line => line.product.policyStatus === 'non_preferred')
    .map(line => line.product.categoryId);
  const preferredProducts = await listPreferredProducts(executor, context, categoryIds);
  return lines.map(line => ({ ...line, preferredAlternative: chooseAlternative(line, preferredProducts) }));
}
