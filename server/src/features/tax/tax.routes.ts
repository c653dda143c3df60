import { z } from 'zod';
import { defineMemberRoute, defineOperatorRoute } from '../../http/defineRoute.js';
import { createPageSchema, createSinglePage } from '../../http/pagination.js';
import { createTextSchema, idSchema, regionCodeSchema } from '../../http/schemas.js';
import { ALL_ROLES } from '../accounts/accounts.tables.js';
import { getAddressTaxRate, listTaxRates, setTaxRate } from './taxRates.js';

const regionSchema = z.object({ regionCode: z.string(), regionName: z.string() }).meta({ id: 'Region' });
const taxRateSchema = z.object({ ...regionSchema.shape, ratePpm: z.int() }).meta({ id: 'TaxRate' });

export const taxRoutes = [
  defineMemberRoute({
    operationId: 'getTaxRate',
    method: 'get',
    path: '/tax',
    summary: "Returns the tax rate of an address's region. A region without a rate is 422.",
    roles: ALL_ROLES,
    query: z.object({ address: idSchema }),
    response: taxRateSchema,
    handle: (context, { query }) => getAddressTaxRate(context, query.address),
  }),
  defineMemberRoute({
    operationId: 'listRegions',
    method: 'get',
    path: '/regions',
    summary: 'Lists the regions that the store delivers to',
    roles: ALL_ROLES,
    response: createPageSchema(regionSchema),
    handle: async context => createSinglePage(await listTaxRates(context.database)),
  }),
  defineOperatorRoute({
    operationId: 'listTaxRates',
    method: 'get',
    path: '/operator/tax-rates',
    summary: 'Lists the tax rates',
    response: createPageSchema(taxRateSchema),
    handle: async context => createSinglePage(await listTaxRates(context.database)),
  }),
  defineOperatorRoute({
    operationId: 'setTaxRate',
    method: 'put',
    path: '/operator/tax-rates/{regionCode}',
    summary: "Sets a region's rate in parts per million, which opens the region for delivery",
    params: z.object({ regionCode: regionCodeSchema }),
    body: z.object({ regionName: createTextSchema(100), ratePpm: z.int().min(0).max(1_000_000) }),
    response: taxRateSchema,
    handle: (context, { params, body }) => setTaxRate(context.database, { ...params, ...body }),
  }),
];
