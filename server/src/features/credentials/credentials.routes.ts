import { getOnlyRow } from '../../database/database.js';
import { defineMemberRoute, defineOperatorRoute } from '../../http/defineRoute.js';
import { createPageSchema, createSinglePage } from '../../http/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { ALL_ROLES } from '../accounts/accounts.tables.js';
import { DOCUMENT_RESPONSE, DOCUMENT_UPLOAD } from '../documents/documents.js';
import { rejectionBodySchema, reviewQueueQuerySchema } from '../documents/documents.schemas.js';
import {
  getCredentialDocument,
  listCredentials,
  revokeCredential,
  submitCredential,
  withdrawCredential,
} from './credentials.js';
import {
  credentialBodySchema,
  credentialQuerySchema,
  credentialSchema,
  credentialTypeSchema,
  operatorCredentialSchema,
} from './credentials.schemas.js';
import { listCredentialTypes } from './credentialTypes.js';
import { getCredentialDocumentForReview, listCredentialsForReview, reviewCredential } from './reviewCredentials.js';

export const credentialRoutes = [
  defineMemberRoute({
    operationId: 'listCredentialTypes',
    method: 'get',
    path: '/credential-types',
    summary: 'Lists the credentials that products require',
    roles: ALL_ROLES,
    response: createPageSchema(credentialTypeSchema),
    handle: async context => createSinglePage(await listCredentialTypes(context.database)),
  }),
  defineMemberRoute({
    operationId: 'listCredentials',
    method: 'get',
    path: '/credentials',
    summary: "Lists the caller's credentials, or for an admin the team's, newest first",
    roles: ALL_ROLES,
    query: credentialQuerySchema,
    response: createPageSchema(credentialSchema),
    handle: (context, { query }) => listCredentials(context, query),
  }),
  defineMemberRoute({
    operationId: 'submitCredential',
    method: 'post',
    path: '/credentials',
    summary: "Uploads the caller's credential for review: a PDF, JPEG or PNG file of at most 10 MB",
    roles: ALL_ROLES,
    status: 201,
    upload: DOCUMENT_UPLOAD,
    body: credentialBodySchema,
    response: credentialSchema,
    handle: (context, { body, files }) => submitCredential(context, body, getOnlyRow(files)),
  }),
  defineMemberRoute({
    operationId: 'withdrawCredential',
    method: 'delete',
    path: '/credentials/{id}',
    summary: "Deletes one of the caller's credentials with its document",
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: null,
    handle: (context, { params }) => withdrawCredential(context, params.id),
  }),
  defineMemberRoute({
    operationId: 'revokeCredential',
    method: 'post',
    path: '/credentials/{id}/revoke',
    summary: "Revokes a team member's pending or approved credential",
    roles: ['admin'],
    params: idParamsSchema,
    response: credentialSchema,
    handle: (context, { params }) => revokeCredential(context, params.id),
  }),
  defineMemberRoute({
    operationId: 'getCredentialDocument',
    method: 'get',
    path: '/credentials/{id}/document',
    summary: 'Downloads the document, for its owner or an admin',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: DOCUMENT_RESPONSE,
    handle: (context, { params }) => getCredentialDocument(context, params.id),
  }),
  defineOperatorRoute({
    operationId: 'listCredentialsForReview',
    method: 'get',
    path: '/operator/credentials',
    summary: 'Lists credentials by status, oldest first',
    query: reviewQueueQuerySchema,
    response: createPageSchema(operatorCredentialSchema),
    handle: (context, { query }) => listCredentialsForReview(context, query),
  }),
  defineOperatorRoute({
    operationId: 'getCredentialDocumentForReview',
    method: 'get',
    path: '/operator/credentials/{id}/document',
    summary: 'Downloads the document',
    params: idParamsSchema,
    response: DOCUMENT_RESPONSE,
    handle: (context, { params }) => getCredentialDocumentForReview(context, params.id),
  }),
  defineOperatorRoute({
    operationId: 'approveCredential',
    method: 'post',
    path: '/operator/credentials/{id}/approve',
    summary: 'Approves a pending credential and notifies its owner',
    params: idParamsSchema,
    response: operatorCredentialSchema,
    handle: (context, { params }) =>
      reviewCredential(context, params.id, { status: 'approved', rejectionReason: null }),
  }),
  defineOperatorRoute({
    operationId: 'rejectCredential',
    method: 'post',
    path: '/operator/credentials/{id}/reject',
    summary: 'Rejects a pending or approved credential and notifies its owner',
    params: idParamsSchema,
    body: rejectionBodySchema,
    response: operatorCredentialSchema,
    handle: (context, { params, body }) =>
      reviewCredential(context, params.id, { status: 'rejected', rejectionReason: body.reason }),
  }),
];
