import { and, asc, desc, eq, gte, lt, ne, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import type { Executor } from '../../database/database.js';
import { getRowOrNotFound } from '../../http/apiError.js';
import { tokenizeText } from '../search/tokenize.js';
import { products, type Product } from './catalog.tables.js';
import { listProductSummaries } from './productSummaries.js';
import type { ProductSummary } from './productSummary.schemas.js';

const NEIGHBOR_COUNT = 40;
const RELATED_PRODUCT_COUNT = 10;

type Neighbor = Pick<Product, 'id' | 'title' | 'basePriceCents'>;

/** Reads the products of the category that are nearest in price, from its index, whatever the category's size. */
async function listPriceNeighbors(executor: Executor, product: Product): Promise<Neighbor[]> {
  const selectNeighbors = (isOnSide: SQL, orderBy: typeof asc): Promise<Neighbor[]> =>
    executor
      .select({ id: products.id, title: products.title, basePriceCents: products.basePriceCents })
      .from(products)
      .where(
        and(
          eq(products.categoryId, product.categoryId),
          ne(products.id, product.id),
          eq(products.isActive, true),
          isOnSide,
        ),
      )
      .orderBy(orderBy(products.basePriceCents), orderBy(products.sku))
      .limit(NEIGHBOR_COUNT);
  const sides = await Promise.all([
    selectNeighbors(lt(products.basePriceCents, product.basePriceCents), desc),
    selectNeighbors(gte(products.basePriceCents, product.basePriceCents), asc),
  ]);
  return sides.flat();
}

/** Lists products of the same category, by the title words that they share and then by nearness in price. */
export async function listRelatedProducts(context: MemberContext, productId: string): Promise<ProductSummary[]> {
  const { database } = context;
  const product = getRowOrNotFound(await database.select().from(products).where(eq(products.id, productId)), 'product');
  const titleTerms = new Set(tokenizeText(product.title).map(token => token.term));
  const relatedIds = (await listPriceNeighbors(database, product))
    .map(neighbor => ({
      id: neighbor.id,
      sharedTermCount: tokenizeText(neighbor.title).filter(token => titleTerms.has(token.term)).length,
      priceDistance: Math.abs(neighbor.basePriceCents - product.basePriceCents),
    }))
    .sort(
      (first, second) => second.sharedTermCount - first.sharedTermCount || first.priceDistance - second.priceDistance,
    )
    .slice(0, RELATED_PRODUCT_COUNT)
    .map(neighbor => neighbor.id);
  return listProductSummaries(database, context, relatedIds);
}
