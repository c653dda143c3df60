import { defineMemberRoute, defineOperatorRoute } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { ALL_ROLES } from '../accounts/accounts.tables.js';
import { createOffer, endOffer, listLocalOffers, listRunningOffers } from './offers.js';
import { newOfferSchema, offerQuerySchema, offerSchema, operatorOfferSchema } from './offers.schemas.js';

export const offerRoutes = [
  defineMemberRoute({
    operationId: 'listOffers',
    method: 'get',
    path: '/offers',
    summary: "Lists a region's running offers, the one that ends soonest first",
    roles: ALL_ROLES,
    query: offerQuerySchema,
    response: createPageSchema(offerSchema),
    handle: (context, { query }) => listLocalOffers(context, query),
  }),
  defineOperatorRoute({
    operationId: 'listOperatorOffers',
    method: 'get',
    path: '/operator/offers',
    summary: 'Lists the running offers of every region, or of one',
    query: offerQuerySchema.partial({ region: true }),
    response: createPageSchema(operatorOfferSchema),
    handle: (context, { query }) => listRunningOffers(context, query),
  }),
  defineOperatorRoute({
    operationId: 'createOffer',
    method: 'post',
    path: '/operator/offers',
    summary: "Starts an offer. It replaces the product's offer in that region, if there is one.",
    status: 201,
    body: newOfferSchema,
    response: operatorOfferSchema,
    handle: (context, { body }) => createOffer(context, body),
  }),
  defineOperatorRoute({
    operationId: 'endOffer',
    method: 'delete',
    path: '/operator/offers/{id}',
    summary: 'Ends an offer now',
    params: idParamsSchema,
    response: null,
    handle: (context, { params }) => endOffer(context, params.id),
  }),
];
