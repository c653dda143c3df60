import { defineMemberRoute } from '../../http/defineRoute.js';
import { createPageSchema, createSinglePage } from '../../http/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { ALL_ROLES } from '../accounts/accounts.tables.js';
import { archiveAddress, createAddress, listAddresses, updateAddress } from './addresses.js';
import { addressInputSchema, addressSchema } from './addresses.schemas.js';

export const addressRoutes = [
  defineMemberRoute({
    operationId: 'listAddresses',
    method: 'get',
    path: '/addresses',
    summary: "Lists the business's delivery addresses, oldest first",
    roles: ALL_ROLES,
    response: createPageSchema(addressSchema),
    handle: async context => createSinglePage(await listAddresses(context)),
  }),
  defineMemberRoute({
    operationId: 'createAddress',
    method: 'post',
    path: '/addresses',
    summary: 'Adds a delivery address',
    roles: ['admin'],
    body: addressInputSchema,
    status: 201,
    response: addressSchema,
    handle: (context, { body }) => createAddress(context, body),
  }),
  defineMemberRoute({
    operationId: 'updateAddress',
    method: 'put',
    path: '/addresses/{id}',
    summary: 'Replaces an address. Existing orders keep their snapshot.',
    roles: ['admin'],
    params: idParamsSchema,
    body: addressInputSchema,
    response: addressSchema,
    handle: (context, { params, body }) => updateAddress(context, params.id, body),
  }),
  defineMemberRoute({
    operationId: 'archiveAddress',
    method: 'delete',
    path: '/addresses/{id}',
    summary: 'Archives an address',
    roles: ['admin'],
    params: idParamsSchema,
    response: null,
    handle: (context, { params }) => archiveAddress(context, params.id),
  }),
];
