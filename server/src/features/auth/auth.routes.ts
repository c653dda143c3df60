import { z } from 'zod';
import { defineMemberRoute, definePublicRoute } from '../../http/defineRoute.js';
import { ALL_ROLES } from '../accounts/accounts.tables.js';
import { sessionSchema, signedInMemberSchema, signInSchema } from './auth.schemas.js';
import { endSession, refreshSession } from './refreshSession.js';
import { getSignedInMember } from './sessions.js';
import { signIn } from './signIn.js';

const refreshTokenBodySchema = z.object({ refreshToken: z.string().min(1).max(200) });

export const authRoutes = [
  definePublicRoute({
    operationId: 'signIn',
    method: 'post',
    path: '/auth/login',
    summary: 'Signs in. A wrong password is 401, and a user without a business is 403.',
    body: signInSchema,
    response: sessionSchema,
    handle: (context, { body, ipAddress }) => signIn(context, body, ipAddress),
  }),
  definePublicRoute({
    operationId: 'refreshSession',
    method: 'post',
    path: '/auth/refresh',
    summary: 'Exchanges a refresh token for new tokens',
    body: refreshTokenBodySchema,
    response: sessionSchema,
    handle: (context, { body }) => refreshSession(context, body.refreshToken),
  }),
  definePublicRoute({
    operationId: 'signOut',
    method: 'post',
    path: '/auth/logout',
    summary: "Revokes every token of the refresh token's session",
    body: refreshTokenBodySchema,
    response: null,
    handle: (context, { body }) => endSession(context, body.refreshToken),
  }),
  defineMemberRoute({
    operationId: 'getSignedInMember',
    method: 'get',
    path: '/me',
    summary: 'Returns the caller with their current roles and business',
    roles: ALL_ROLES,
    response: signedInMemberSchema,
    handle: context => getSignedInMember(context.database, context, context.member, context.business),
  }),
];
