import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { getRowOrNotFound } from '../../http/apiError.js';
import { defineMemberRoute, defineOperatorRoute, definePublicRoute } from '../../http/defineRoute.js';
import { createPageSchema, createSinglePage } from '../../http/pagination.js';
import { createTextSchema, idParamsSchema } from '../../http/schemas.js';
import { ALL_ROLES } from '../accounts/accounts.tables.js';
import {
  categoryQuerySchema,
  categorySchema,
  operatorProductSchema,
  productChangesSchema,
  productSchema,
  skuSchema,
} from './catalog.schemas.js';
import { images, products } from './catalog.tables.js';
import { listCategories } from './categories.js';
import { IMAGE_SIZES } from './imageUrls.js';
import { listRelatedProducts } from './listRelatedProducts.js';
import { getProduct, getProductByCode } from './productDetails.js';
import { productSummarySchema } from './productSummary.schemas.js';
import { updateProduct } from './updateProduct.js';

const skuParamsSchema = z.object({ sku: skuSchema });

export const catalogRoutes = [
  defineMemberRoute({
    operationId: 'listCategories',
    method: 'get',
    path: '/categories',
    summary: 'Lists the categories that have products',
    roles: ALL_ROLES,
    query: categoryQuerySchema,
    response: createPageSchema(categorySchema),
    handle: (context, { query }) => listCategories(context.database, query),
  }),
  defineMemberRoute({
    operationId: 'getProduct',
    method: 'get',
    path: '/products/{id}',
    summary: "Returns a product with the caller's prices and policy",
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: productSchema,
    handle: (context, { params }) => getProduct(context, params.id),
  }),
  defineMemberRoute({
    operationId: 'getProductByCode',
    method: 'get',
    path: '/products/by-code/{code}',
    summary: 'Returns the product with a barcode or SKU. An unknown barcode is 404, and an invalid code is 422.',
    roles: ALL_ROLES,
    params: z.object({ code: createTextSchema(500) }),
    query: z.object({ symbology: createTextSchema(40, 0).optional().describe('For example upc-e or ean-8') }),
    response: productSchema,
    handle: (context, { params, query }) => getProductByCode(context, params.code, query.symbology),
  }),
  defineMemberRoute({
    operationId: 'listRelatedProducts',
    method: 'get',
    path: '/products/{id}/related',
    summary: 'Lists up to 10 similar products of the same category',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: createPageSchema(productSummarySchema),
    handle: async (context, { params }) => createSinglePage(await listRelatedProducts(context, params.id)),
  }),
  definePublicRoute({
    operationId: 'getProductImage',
    method: 'get',
    path: '/images/{id}/{size}',
    summary: 'Returns a product image. Its content never changes.',
    params: z.object({ id: z.string().regex(/^[\da-f]{32}$/), size: z.enum(IMAGE_SIZES) }),
    response: { contentTypes: ['image/jpeg'] },
    async handle(context, { params }) {
      const rows = await context.database
        .select({ content: images[params.size] })
        .from(images)
        .where(eq(images.id, params.id));
      return { ...getRowOrNotFound(rows, 'image'), cacheControl: 'public, max-age=31536000, immutable' };
    },
  }),
  defineOperatorRoute({
    operationId: 'getProductBySku',
    method: 'get',
    path: '/operator/products/{sku}',
    summary: 'Returns the product with exactly this SKU, active or not',
    params: skuParamsSchema,
    response: operatorProductSchema,
    handle: async (context, { params }) =>
      getRowOrNotFound(await context.database.select().from(products).where(eq(products.sku, params.sku)), 'product'),
  }),
  defineOperatorRoute({
    operationId: 'updateProduct',
    method: 'patch',
    path: '/operator/products/{sku}',
    summary: "Sets a product's stock, price, tiers or active flag. Absent fields keep their values.",
    params: skuParamsSchema,
    body: productChangesSchema,
    response: operatorProductSchema,
    handle: (context, { params, body }) => updateProduct(context.database, params.sku, body),
  }),
];
