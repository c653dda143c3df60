import { and, count, desc, eq, inArray, max } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { listProductSummaries } from '../catalog/productSummaries.js';
import type { ProductSummary } from '../catalog/productSummary.schemas.js';
import { orderLines, orders } from '../orders/orders.tables.js';

// Bounds the work for a buyer with a long history, and lets old habits fade.
const SAMPLED_ORDER_COUNT = 30;
// Some candidates can no longer be bought, so more are read than are returned.
const CANDIDATE_FACTOR = 2;

function isPurchasable(product: ProductSummary): boolean {
  return product.isActive && product.stock > 0 && product.policyStatus !== 'blocked' && !product.isCredentialMissing;
}

/** Lists the products of the member's own recent purchases, most often bought first, then most recently. */
export async function listBuyAgainProducts(context: MemberContext, limit: number): Promise<ProductSummary[]> {
  const { database, member } = context;
  const recentOrders = database
    .select({ id: orders.id, sequenceNumber: orders.sequenceNumber })
    .from(orders)
    .where(
      and(
        eq(orders.businessId, member.businessId),
        eq(orders.buyerId, member.id),
        inArray(orders.status, ['placed', 'shipped', 'partially_received', 'received']),
      ),
    )
    .orderBy(desc(orders.sequenceNumber))
    .limit(SAMPLED_ORDER_COUNT)
    .as('recent_orders');
  const candidates = await database
    .select({ productId: orderLines.productId })
    .from(recentOrders)
    .innerJoin(orderLines, eq(orderLines.orderId, recentOrders.id))
    .groupBy(orderLines.productId)
    .orderBy(desc(count()), desc(max(recentOrders.sequenceNumber)), orderLines.productId)
    .limit(CANDIDATE_FACTOR * limit);
  const products = await listProductSummaries(
    database,
    context,
    candidates.map(candidate => candidate.productId),
  );
  return products.filter(isPurchasable).slice(0, limit);
}
