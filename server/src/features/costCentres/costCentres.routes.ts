import { defineMemberRoute } from '../../http/defineRoute.js';
import { createPageSchema, createSinglePage } from '../../http/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { ALL_ROLES } from '../accounts/accounts.tables.js';
import { costCentreInputSchema, costCentreSchema } from './costCentres.schemas.js';
import { listCostCentres } from './listCostCentres.js';
import { archiveCostCentre, saveCostCentre } from './saveCostCentre.js';

export const costCentreRoutes = [
  defineMemberRoute({
    operationId: 'listCostCentres',
    method: 'get',
    path: '/cost-centres',
    summary: "Lists the cost centres with the state of this month's budgets",
    roles: ALL_ROLES,
    response: createPageSchema(costCentreSchema),
    handle: async context => createSinglePage(await listCostCentres(context.database, context)),
  }),
  defineMemberRoute({
    operationId: 'createCostCentre',
    method: 'post',
    path: '/cost-centres',
    summary: 'Adds a cost centre. A budget needs the premium plan.',
    roles: ['admin'],
    body: costCentreInputSchema,
    status: 201,
    response: costCentreSchema,
    handle: (context, { body }) => saveCostCentre(context, body),
  }),
  defineMemberRoute({
    operationId: 'updateCostCentre',
    method: 'put',
    path: '/cost-centres/{id}',
    summary: 'Replaces a cost centre. On the standard plan a budget can only be kept or removed.',
    roles: ['admin'],
    params: idParamsSchema,
    body: costCentreInputSchema,
    response: costCentreSchema,
    handle: (context, { params, body }) => saveCostCentre(context, body, params.id),
  }),
  defineMemberRoute({
    operationId: 'archiveCostCentre',
    method: 'delete',
    path: '/cost-centres/{id}',
    summary: 'Archives a cost centre. Existing orders keep it.',
    roles: ['admin'],
    params: idParamsSchema,
    response: null,
    handle: (context, { params }) => archiveCostCentre(context, params.id),
  }),
];
