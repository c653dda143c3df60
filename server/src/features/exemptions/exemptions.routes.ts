import { getOnlyRow } from '../../database/database.js';
import { defineMemberRoute, defineOperatorRoute } from '../../http/defineRoute.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { DOCUMENT_RESPONSE, DOCUMENT_UPLOAD } from '../documents/documents.js';
import { rejectionBodySchema, reviewQueueQuerySchema } from '../documents/documents.schemas.js';
import { getExemptionDocument, listExemptions, submitExemption, withdrawExemption } from './exemptions.js';
import { exemptionBodySchema, exemptionSchema, operatorExemptionSchema } from './exemptions.schemas.js';
import { getExemptionDocumentForReview, listExemptionsForReview, reviewExemption } from './reviewExemptions.js';

export const exemptionRoutes = [
  defineMemberRoute({
    operationId: 'listExemptions',
    method: 'get',
    path: '/exemptions',
    summary: "Lists the business's tax exemptions, newest first",
    roles: ['admin'],
    query: pageQuerySchema,
    response: createPageSchema(exemptionSchema),
    handle: (context, { query }) => listExemptions(context, query),
  }),
  defineMemberRoute({
    operationId: 'submitExemption',
    method: 'post',
    path: '/exemptions',
    summary: 'Uploads a certificate for review: a PDF, JPEG or PNG file of at most 10 MB',
    roles: ['admin'],
    status: 201,
    upload: DOCUMENT_UPLOAD,
    body: exemptionBodySchema,
    response: exemptionSchema,
    handle: (context, { body, files }) => submitExemption(context, body, getOnlyRow(files)),
  }),
  defineMemberRoute({
    operationId: 'withdrawExemption',
    method: 'delete',
    path: '/exemptions/{id}',
    summary: 'Withdraws a tax exemption',
    roles: ['admin'],
    params: idParamsSchema,
    response: null,
    handle: (context, { params }) => withdrawExemption(context, params.id),
  }),
  defineMemberRoute({
    operationId: 'getExemptionDocument',
    method: 'get',
    path: '/exemptions/{id}/document',
    summary: 'Downloads the certificate',
    roles: ['admin'],
    params: idParamsSchema,
    response: DOCUMENT_RESPONSE,
    handle: (context, { params }) => getExemptionDocument(context, params.id),
  }),
  defineOperatorRoute({
    operationId: 'listExemptionsForReview',
    method: 'get',
    path: '/operator/exemptions',
    summary: 'Lists tax exemptions by status, oldest first',
    query: reviewQueueQuerySchema,
    response: createPageSchema(operatorExemptionSchema),
    handle: (context, { query }) => listExemptionsForReview(context, query),
  }),
  defineOperatorRoute({
    operationId: 'getExemptionDocumentForReview',
    method: 'get',
    path: '/operator/exemptions/{id}/document',
    summary: 'Downloads the certificate',
    params: idParamsSchema,
    response: DOCUMENT_RESPONSE,
    handle: (context, { params }) => getExemptionDocumentForReview(context, params.id),
  }),
  defineOperatorRoute({
    operationId: 'approveExemption',
    method: 'post',
    path: '/operator/exemptions/{id}/approve',
    summary: 'Approves a pending tax exemption and notifies the admins',
    params: idParamsSchema,
    response: exemptionSchema,
    handle: (context, { params }) => reviewExemption(context, params.id, { status: 'approved', rejectionReason: null }),
  }),
  defineOperatorRoute({
    operationId: 'rejectExemption',
    method: 'post',
    path: '/operator/exemptions/{id}/reject',
    summary: 'Rejects a pending or approved tax exemption and notifies the admins',
    params: idParamsSchema,
    body: rejectionBodySchema,
    response: exemptionSchema,
    handle: (context, { params, body }) =>
      reviewExemption(context, params.id, { status: 'rejected', rejectionReason: body.reason }),
  }),
];
