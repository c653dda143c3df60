import { and, eq, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { definePreparedQuery, type Executor } from '../../database/database.js';
import { selectJsonObject } from '../../database/jsonSelections.js';
import { getLocalDate } from '../../utils/dates.js';
import { addresses } from '../addresses/addresses.tables.js';
import { cartAddressId } from '../cart/cartAddress.js';
import { credentials } from '../credentials/credentials.tables.js';
import { offers } from '../offers/offers.tables.js';
import { policies } from '../policies/policies.tables.js';
import { categories, products } from './catalog.tables.js';
import { getRatingAverage } from './getRatingAverage.js';
import { getImageUrl } from './imageUrls.js';
import { getEffectiveTiers } from './pricing.js';
import type { ProductSummary } from './productSummary.schemas.js';

/** The member whose policies, credentials and delivery region apply. */
export type BuyerContext = Pick<MemberContext, 'member' | 'business' | 'clock'>;

const policyStatus = sql<ProductSummary['policyStatus']>`case
  when ${policies.kind} is null then 'none'
  when ${policies.kind} = 'block' then 'blocked'
  when ${policies.preferredProductIds} = '{}' or ${products.id} = any(${policies.preferredProductIds}) then 'preferred'
  else 'non_preferred' end`;

const discountPct = sql<number | null>`(
  select max(${offers.discountPct}) from ${offers}
  where ${offers.productId} = ${products.id} and ${offers.endsAt} > ${sql.placeholder('now')}
    and ${offers.regionCode} = (select ${addresses.regionCode} from ${addresses} where ${addresses.id} = ${cartAddressId}))`;

const isCredentialMissing = sql<boolean>`${products.requiresCredential} is not null and not exists (
  select from ${credentials}
  where ${credentials.memberId} = ${sql.placeholder('memberId')} and ${credentials.type} = ${products.requiresCredential}
    and ${credentials.status} = 'approved' and coalesce(${credentials.expiresAt} >= ${sql.placeholder('today')}, true))`;

const getSummaryQuery = definePreparedQuery(executor =>
  executor
    .select({
      product: selectJsonObject({
        id: products.id,
        sku: products.sku,
        title: products.title,
        brand: products.brand,
        categoryId: products.categoryId,
        category: categories.name,
        unitLabel: products.unitLabel,
        imageId: sql<string | null>`${products.imageIds}[1]`,
        basePriceCents: products.basePriceCents,
        priceTiers: products.priceTiers,
        stock: products.stock,
        isActive: products.isActive,
        taxExemptEligible: products.taxExemptEligible,
        ratingCount: products.ratingCount,
        ratingStarSum: products.ratingStarSum,
        requiresCredential: products.requiresCredential,
        policyReason: policies.reason,
        policyStatus,
        discountPct,
        isCredentialMissing,
      }),
    })
    .from(products)
    .innerJoin(categories, eq(categories.id, products.categoryId))
    .leftJoin(
      policies,
      and(eq(policies.businessId, sql.placeholder('businessId')), eq(policies.categoryId, products.categoryId)),
    )
    .where(sql`${products.id} = any(${sql.placeholder('productIds')})`)
    .prepare('list_product_summaries'),
);

/** Returns the products as the buyer sees them, in the order of `productIds`. Unknown ids are left out. */
export async function listProductSummaries(
  executor: Executor,
  { member, business, clock }: BuyerContext,
  productIds: string[],
): Promise<ProductSummary[]> {
  if (productIds.length === 0) return [];
  const now = clock.now();
  const rows = await getSummaryQuery(executor).execute({
    productIds,
    memberId: member.id,
    businessId: business.id,
    now,
    today: getLocalDate(now, business.timeZone),
  });
  const summariesById = new Map(
    rows.map(({ product }) => [
      product.id,
      // Extended in place: copying 20 fields of every product is a measurable share of a search.
      Object.assign(product, {
        imageUrl: product.imageId && getImageUrl(product.imageId, 'tile'),
        priceTiers: getEffectiveTiers(product, product.discountPct ?? 0),
        ratingAverage: getRatingAverage(product.ratingStarSum, product.ratingCount),
      }),
    ]),
  );
  return productIds.map(productId => summariesById.get(productId)).filter(summary => summary !== undefined);
}
