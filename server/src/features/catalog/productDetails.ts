import { eq, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { definePreparedQuery } from '../../database/database.js';
import { ApiError, getRowOrNotFound } from '../../http/apiError.js';
import { parseBarcode } from '../barcodes/parseBarcode.js';
import { estimateStandardDate } from '../checkout/deliveryDates.js';
import type { ProductDetail } from './catalog.schemas.js';
import { products } from './catalog.tables.js';
import { getImageUrl } from './imageUrls.js';
import { findProductIdsByCode } from './productCodes.js';
import { listProductSummaries } from './productSummaries.js';

const getDetailQuery = definePreparedQuery(executor =>
  executor
    .select({ description: products.description, gtin: products.gtin, imageIds: products.imageIds })
    .from(products)
    .where(eq(products.id, sql.placeholder('productId')))
    .prepare('get_product_detail'),
);

/** An inactive product is returned too, because orders, lists and shared links lead to it. */
export async function getProduct(context: MemberContext, productId: string): Promise<ProductDetail> {
  const [summaries, details] = await Promise.all([
    listProductSummaries(context.database, context, [productId]),
    getDetailQuery(context.database).execute({ productId }),
  ]);
  const { imageIds, ...detail } = getRowOrNotFound(details, 'product');
  return {
    ...getRowOrNotFound(summaries, 'product'),
    ...detail,
    estimatedDeliveryDate: estimateStandardDate(context.clock.now(), context.business.timeZone),
    shareUrl: `${context.config.PUBLIC_BASE_URL}/app/products/${productId}`,
    images: imageIds.map(id => ({ tileUrl: getImageUrl(id, 'tile'), detailUrl: getImageUrl(id, 'detail') })),
  };
}

export async function getProductByCode(
  context: MemberContext,
  code: string,
  symbology?: string,
): Promise<ProductDetail> {
  const [productId] = await findProductIdsByCode(context.database, code, symbology);
  if (productId !== undefined) {
    return getProduct(context, productId);
  }
  switch (parseBarcode(code, symbology).kind) {
    case 'gtin':
      throw new ApiError(404, 'not_found', "We don't carry a product with that barcode.");
    case 'sscc':
      throw new ApiError(422, 'shipment_label', "That's a shipping label, not a product barcode.");
    case 'invalid':
      throw new ApiError(422, 'invalid_code', "That isn't a valid barcode or one of our SKUs. Check it and try again.");
  }
}
