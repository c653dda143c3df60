import { z } from 'zod';
import { defineMemberRoute } from '../../http/defineRoute.js';
import { createPageSchema, createSinglePage } from '../../http/pagination.js';
import { ALL_ROLES } from '../accounts/accounts.tables.js';
import { categorySchema } from '../catalog/catalog.schemas.js';
import { listSearchCategories } from './listSearchCategories.js';
import { productPageSchema, productQuerySchema, searchTextSchema, suggestionsSchema } from './search.schemas.js';
import { searchProducts } from './searchProducts.js';
import { suggestSearches } from './suggestSearches.js';

const textQuerySchema = z.object({ query: searchTextSchema });

export const searchRoutes = [
  defineMemberRoute({
    operationId: 'listProducts',
    method: 'get',
    path: '/products',
    summary: 'Searches the active products by text, SKU or GTIN, or lists them when there is no query',
    roles: ALL_ROLES,
    query: productQuerySchema,
    response: productPageSchema,
    handle: (context, { query }) => searchProducts(context, query),
  }),
  defineMemberRoute({
    operationId: 'getSearchSuggestions',
    method: 'get',
    path: '/search/suggestions',
    summary: 'Suggests queries, categories and products for a partly typed query',
    roles: ALL_ROLES,
    query: textQuerySchema,
    response: suggestionsSchema,
    handle: (context, { query }) => suggestSearches(context, query.query),
  }),
  defineMemberRoute({
    operationId: 'listSearchCategories',
    method: 'get',
    path: '/search/categories',
    summary: "Lists up to 30 categories of a query's matches, with counts over the first 1,000 matches",
    roles: ALL_ROLES,
    query: textQuerySchema,
    response: createPageSchema(categorySchema),
    handle: async (context, { query }) => createSinglePage(await listSearchCategories(context, query.query)),
  }),
];
