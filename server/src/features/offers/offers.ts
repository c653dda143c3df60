import { and, eq, gt, isNotNull, sql } from 'drizzle-orm';
import type { MemberContext, ServerContext } from '../../context.js';
import { getOnlyRow, runTransaction } from '../../database/database.js';
import { createFieldError, getRowOrNotFound } from '../../http/apiError.js';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.js';
import { timeCursorSchema } from '../../http/timeCursor.js';
import { matchActiveAddresses } from '../addresses/addresses.js';
import { addresses } from '../addresses/addresses.tables.js';
import { products, type Product } from '../catalog/catalog.tables.js';
import { getEffectiveTiers } from '../catalog/pricing.js';
import { listProductSummaries } from '../catalog/productSummaries.js';
import type { ProductSummary } from '../catalog/productSummary.schemas.js';
import type { LocalOffer, NewOffer, OperatorOffer } from './offers.schemas.js';
import { offers } from './offers.tables.js';

type OfferTerms = Pick<OperatorOffer, 'productId' | 'discountPct'> & Pick<Product, 'basePriceCents' | 'priceTiers'>;
type RunningOffer = OperatorOffer & OfferTerms;

const isActiveOfferProduct = and(eq(products.id, offers.productId), eq(products.isActive, true));

/** Lists the running offers on active products, the one that ends soonest first. */
export async function listRunningOffers(
  { database, clock }: ServerContext,
  { region, limit, cursor }: PageQuery & { region?: string },
): Promise<Page<RunningOffer>> {
  const lastKey = decodeCursor(cursor, timeCursorSchema);
  const rows = await database
    .select({
      offer: offers,
      product: { sku: products.sku, basePriceCents: products.basePriceCents, priceTiers: products.priceTiers },
    })
    .from(offers)
    .innerJoin(products, isActiveOfferProduct)
    .where(
      and(
        gt(offers.endsAt, clock.now()),
        region === undefined ? undefined : eq(offers.regionCode, region),
        lastKey && sql`(${offers.endsAt}, ${offers.id}) > (${lastKey[0]}, ${lastKey[1]})`,
      ),
    )
    .orderBy(offers.endsAt, offers.id)
    .limit(limit + 1);
  const items = rows.map(({ offer, product }) => ({ ...offer, ...product, endsAt: offer.endsAt.toISOString() }));
  return createPage(items, limit, offer => [offer.endsAt, offer.id]);
}

/** Adds each offer's product at the offer's price, whichever region the cart's address is in. */
async function attachProducts<Offer extends OfferTerms>(
  context: MemberContext,
  runningOffers: Offer[],
): Promise<(Offer & { product: ProductSummary })[]> {
  const summaries = await listProductSummaries(
    context.database,
    context,
    runningOffers.map(offer => offer.productId),
  );
  const summariesById = new Map(summaries.map(summary => [summary.id, summary]));
  return runningOffers.flatMap(offer => {
    const product = summariesById.get(offer.productId);
    const prices = { discountPct: offer.discountPct, priceTiers: getEffectiveTiers(offer, offer.discountPct) };
    return product ? [{ ...offer, product: { ...product, ...prices } }] : [];
  });
}

export async function listLocalOffers(
  context: MemberContext,
  query: PageQuery & { region: string },
): Promise<Page<LocalOffer>> {
  const page = await listRunningOffers(context, query);
  return { ...page, items: await attachProducts(context, page.items) };
}

/** Lists the first `limitPerRegion` offers of each region in which the business has an address with coordinates. */
export async function listAddressRegionOffers(
  context: MemberContext,
  limitPerRegion: number,
): Promise<{ regionCode: string; product: ProductSummary }[]> {
  const { database, business, clock } = context;
  const regions = database
    .selectDistinct({ regionCode: addresses.regionCode })
    .from(addresses)
    .where(and(matchActiveAddresses(business.id), isNotNull(addresses.lat)))
    .as('regions');
  const regionOffers = database
    .select({
      id: offers.id,
      endsAt: offers.endsAt,
      productId: offers.productId,
      discountPct: offers.discountPct,
      basePriceCents: products.basePriceCents,
      priceTiers: products.priceTiers,
    })
    .from(offers)
    .innerJoin(products, isActiveOfferProduct)
    .where(and(gt(offers.endsAt, clock.now()), eq(offers.regionCode, regions.regionCode)))
    .orderBy(offers.endsAt, offers.id)
    .limit(limitPerRegion)
    .as('region_offers');
  const rows = await database
    .select()
    .from(regions)
    .crossJoinLateral(regionOffers)
    .orderBy(regionOffers.endsAt, regionOffers.id);
  return attachProducts(
    context,
    rows.map(row => ({ ...row.regions, ...row.region_offers })),
  );
}

/** A product has one running offer per region, so a new one replaces its predecessor. */
export async function createOffer(
  { database, clock }: ServerContext,
  { sku, ...values }: NewOffer,
): Promise<OperatorOffer> {
  const now = clock.now();
  if (values.endsAt <= now) {
    throw createFieldError('endsAt', 'The offer must end in the future.');
  }
  return runTransaction(database, async transaction => {
    const [product] = await transaction
      .select({ id: products.id })
      .from(products)
      .where(and(eq(products.sku, sku), eq(products.isActive, true)))
      .for('no key update');
    if (!product) {
      throw createFieldError('sku', 'No active product has this SKU.');
    }
    await transaction
      .delete(offers)
      .where(and(eq(offers.productId, product.id), eq(offers.regionCode, values.regionCode)));
    const offer = getOnlyRow(
      await transaction
        .insert(offers)
        .values({ ...values, productId: product.id })
        .returning(),
    );
    return { ...offer, sku, endsAt: offer.endsAt.toISOString() };
  });
}

/** Orders keep the prices that they were placed at, so an ended offer needs no row. */
export async function endOffer({ database }: ServerContext, offerId: string): Promise<void> {
  getRowOrNotFound(await database.delete(offers).where(eq(offers.id, offerId)).returning(), 'offer');
}
