import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { getOnlyRow } from '../../../src/database/database.js';
import type { Member } from '../../../src/features/accounts/accounts.tables.js';
import { images } from '../../../src/features/catalog/catalog.tables.js';
import { offers } from '../../../src/features/offers/offers.tables.js';
import type { Review } from '../../../src/features/reviews/reviews.schemas.js';
import { saveReview } from '../../../src/features/reviews/saveReview.js';
import { createMember, FAR_FUTURE } from '../../factories/accounts.js';
import { createMemberContext } from '../../factories/orders.js';
import { buildEmptyRequest, withPathId, type RequestTable, type Tenant, type ValidRequest } from '../tenant.js';

export const PHOTO_CONTENT = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } })
  .png()
  .toBuffer();

const OFFER = { regionCode: 'US-AK', discountPct: 10 };

const buildProductRequest = ({ product }: Tenant): ValidRequest => ({ params: { id: product.id } });
const buildSearchRequest = ({ product }: Tenant): ValidRequest => ({ query: { query: product.title } });

async function createReview({ database, product }: Tenant, author: Member, photos: Buffer[] = []): Promise<Review> {
  const context = await createMemberContext(database, author);
  return saveReview(context, product.id, { stars: 4, text: 'Good', keptPhotoIds: [] }, photos);
}

async function createPhotoId(tenant: Tenant): Promise<string> {
  return getOnlyRow((await createReview(tenant, tenant.admin, [PHOTO_CONTENT])).photos).id;
}

async function createColleagueReview(tenant: Tenant): Promise<Review> {
  return createReview(tenant, await createMember(tenant.database, tenant.business));
}

export const CATALOG_REQUESTS: RequestTable = {
  getHome: buildEmptyRequest,
  listCategories: buildEmptyRequest,
  listProducts: buildSearchRequest,
  listSearchCategories: buildSearchRequest,
  getSearchSuggestions: ({ product }) => ({ query: { query: product.title.slice(0, 3) } }),
  searchByCover: () => ({ body: { photo: PHOTO_CONTENT } }),
  askAssistant: ({ product }) => ({ body: { text: `find ${product.title}`, topic: { productIds: [product.id] } } }),
  getProduct: buildProductRequest,
  listRelatedProducts: buildProductRequest,
  getProductByCode: ({ product }) => ({ params: { code: product.gtin } }),
  async getProductImage({ database }) {
    const id = randomBytes(16).toString('hex');
    await database.insert(images).values({ id, tile: PHOTO_CONTENT, detail: PHOTO_CONTENT });
    return { params: { id, size: 'tile' } };
  },
  getProductBySku: ({ product }) => ({ params: { sku: product.sku } }),
  updateProduct: ({ product: { sku, basePriceCents } }) => ({
    params: { sku },
    body: { basePriceCents, priceTiers: [{ minQty: 10, unitPriceCents: basePriceCents - 1 }] },
  }),

  listOffers: () => ({ query: { region: 'US-OR' } }),
  listOperatorOffers: buildEmptyRequest,
  createOffer: ({ product }) => ({ body: { ...OFFER, sku: product.sku, endsAt: FAR_FUTURE.toISOString() } }),
  endOffer: withPathId(async ({ database, product }) => {
    const values = { ...OFFER, productId: product.id, endsAt: FAR_FUTURE };
    return getOnlyRow(await database.insert(offers).values(values).returning());
  }),

  listReviews: buildProductRequest,
  saveReview: async tenant => ({
    ...buildProductRequest(tenant),
    body: { stars: 5, text: 'Better', keptPhotoIds: [await createPhotoId(tenant)], photos: [PHOTO_CONTENT] },
  }),
  async deleteReview(tenant) {
    await createReview(tenant, tenant.admin);
    return buildProductRequest(tenant);
  },
  getReviewPhoto: async tenant => ({ params: { id: await createPhotoId(tenant), size: 'tile' } }),
  reportReview: withPathId(createColleagueReview, { body: { reason: 'spam' } }),
  listReportedReviews: buildEmptyRequest,
  hideReview: withPathId(createColleagueReview),
  showReview: withPathId(createColleagueReview),
};
