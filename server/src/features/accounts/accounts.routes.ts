import { z } from 'zod';
import { defineMemberRoute, definePublicRoute } from '../../http/defineRoute.js';
import { createPageSchema, createSinglePage } from '../../http/pagination.js';
import { emailSchema } from '../../http/schemas.js';
import { sessionSchema, signedInMemberSchema, signInSchema } from '../auth/auth.schemas.js';
import {
  businessProfileSchema,
  currentPasswordSchema,
  displayNameSchema,
  linkPasswordSchema,
  linkTokenSchema,
  newPasswordSchema,
  signUpSchema,
} from './accounts.schemas.js';
import { ALL_ROLES } from './accounts.tables.js';
import { changePassword } from './changePassword.js';
import { closeBusiness } from './closeBusiness.js';
import { deleteAccount, deleteUser } from './deleteAccount.js';
import { updateBusinessProfile, updateProfile } from './profiles.js';
import { getPasswordResetUser, requestPasswordReset, resetPassword } from './resetPassword.js';
import { completeSignUp, getSignUp, requestSignUp } from './signUp.js';
import { listTimeZones } from './timeZones.js';

export const accountRoutes = [
  definePublicRoute({
    operationId: 'listTimeZones',
    method: 'get',
    path: '/time-zones',
    summary: 'Lists the IANA time zones that a business can have',
    response: createPageSchema(z.string()),
    handle: async ({ database }) => createSinglePage(await listTimeZones(database)),
  }),
  definePublicRoute({
    operationId: 'requestSignUp',
    method: 'post',
    path: '/sign-ups',
    summary: 'E-mails a link that creates the business. The reply is the same for every address.',
    status: 202,
    body: signUpSchema,
    response: null,
    handle: (context, { body, ipAddress }) => requestSignUp(context, body, ipAddress),
  }),
  definePublicRoute({
    operationId: 'previewSignUp',
    method: 'post',
    path: '/sign-ups/preview',
    summary: 'Describes a sign-up link without using it. An expired or used link is 410.',
    body: linkTokenSchema,
    response: z.object({ email: z.string(), displayName: z.string(), businessName: z.string() }),
    handle: ({ database, clock }, { body }) => getSignUp(database, body.token, clock.now()),
  }),
  definePublicRoute({
    operationId: 'completeSignUp',
    method: 'post',
    path: '/sign-ups/complete',
    summary: 'Sets the password, creates the business and signs in',
    status: 201,
    body: linkPasswordSchema,
    response: sessionSchema,
    handle: (context, { body }) => completeSignUp(context, body),
  }),
  definePublicRoute({
    operationId: 'requestPasswordReset',
    method: 'post',
    path: '/password-resets',
    summary: 'E-mails a reset link if the address has an account. The reply is the same for every address.',
    status: 202,
    body: z.object({ email: emailSchema }),
    response: null,
    handle: (context, { body, ipAddress }) => requestPasswordReset(context, body.email, ipAddress),
  }),
  definePublicRoute({
    operationId: 'previewPasswordReset',
    method: 'post',
    path: '/password-resets/preview',
    summary: 'Describes a reset link without using it. An expired or used link is 410.',
    body: linkTokenSchema,
    response: z.object({ email: z.string() }),
    handle: ({ database, clock }, { body }) => getPasswordResetUser(database, body.token, clock.now()),
  }),
  definePublicRoute({
    operationId: 'completePasswordReset',
    method: 'post',
    path: '/password-resets/complete',
    summary: 'Sets the password, revokes every session and signs in. Without a business, the session is null.',
    body: linkPasswordSchema,
    response: z.object({ session: sessionSchema.nullable() }),
    handle: async (context, { body }) => ({ session: await resetPassword(context, body) }),
  }),
  definePublicRoute({
    operationId: 'deleteUser',
    method: 'post',
    path: '/users/delete',
    summary: 'Deletes the account of a user without a business. A wrong password is 401, and an active member is 409.',
    body: signInSchema,
    response: null,
    handle: (context, { body, ipAddress }) => deleteUser(context, body, ipAddress),
  }),
  defineMemberRoute({
    operationId: 'updateProfile',
    method: 'patch',
    path: '/me',
    summary: "Changes the caller's name",
    roles: ALL_ROLES,
    body: z.object({ displayName: displayNameSchema }),
    response: signedInMemberSchema,
    handle: (context, { body }) => updateProfile(context, body.displayName),
  }),
  defineMemberRoute({
    operationId: 'changePassword',
    method: 'put',
    path: '/me/password',
    summary: "Changes the caller's password and revokes their other sessions",
    roles: ALL_ROLES,
    body: z.object({ currentPassword: currentPasswordSchema, password: newPasswordSchema }),
    response: null,
    handle: (context, { body }) => changePassword(context, body),
  }),
  defineMemberRoute({
    operationId: 'deleteAccount',
    method: 'post',
    path: '/me/delete',
    summary: "Deletes the caller's account and personal data. The last admin is 409.",
    roles: ALL_ROLES,
    body: z.object({ currentPassword: currentPasswordSchema }),
    response: null,
    handle: (context, { body }) => deleteAccount(context, body.currentPassword),
  }),
  defineMemberRoute({
    operationId: 'updateBusinessProfile',
    method: 'put',
    path: '/business',
    summary: "Changes the business's name, type and time zone",
    roles: ['admin'],
    body: businessProfileSchema,
    response: signedInMemberSchema,
    handle: (context, { body }) => updateBusinessProfile(context, body),
  }),
  defineMemberRoute({
    operationId: 'closeBusiness',
    method: 'post',
    path: '/business/close',
    summary: 'Closes the business and removes every member. An open order is 409.',
    roles: ['admin'],
    body: z.object({ currentPassword: currentPasswordSchema, shouldDeleteAccount: z.boolean().default(false) }),
    response: null,
    handle: (context, { body }) => closeBusiness(context, body),
  }),
];
