import { z } from 'zod';
import { defineMemberRoute, definePublicRoute } from '../../http/defineRoute.js';
import { idParamsSchema } from '../../http/schemas.js';
import { linkTokenSchema } from '../accounts/accounts.schemas.js';
import { sessionSchema } from '../auth/auth.schemas.js';
import { acceptInvite, previewInvite } from './acceptInvite.js';
import { inviteMember, resendInvite, revokeInvite } from './inviteMember.js';
import { removeMember } from './removeMember.js';
import {
  acceptInviteSchema,
  inviteInputSchema,
  invitePreviewSchema,
  memberAccessSchema,
  teamMemberSchema,
  teamPageSchema,
  teamQuerySchema,
} from './team.schemas.js';
import { getTeamMember, listTeamMembers } from './teamMembers.js';
import { updateMemberAccess } from './updateMemberAccess.js';

export const teamRoutes = [
  defineMemberRoute({
    operationId: 'listTeamMembers',
    method: 'get',
    path: '/team/members',
    summary: 'Lists the invites, then the active members by name',
    roles: ['admin'],
    query: teamQuerySchema,
    response: teamPageSchema,
    handle: (context, { query }) => listTeamMembers(context, query),
  }),
  defineMemberRoute({
    operationId: 'getTeamMember',
    method: 'get',
    path: '/team/members/{id}',
    summary: 'Returns a member, and the count of pending orders that their removal would cancel',
    roles: ['admin'],
    params: idParamsSchema,
    response: z.object({ member: teamMemberSchema, pendingOrderCount: z.int() }),
    handle: (context, { params }) => getTeamMember(context, params.id),
  }),
  defineMemberRoute({
    operationId: 'updateMemberAccess',
    method: 'put',
    path: '/team/members/{id}',
    summary: "Sets a member's roles and approval limit. Demoting the last admin is 409.",
    roles: ['admin'],
    params: idParamsSchema,
    body: memberAccessSchema,
    response: teamMemberSchema,
    handle: (context, { params, body }) => updateMemberAccess(context, params.id, body),
  }),
  defineMemberRoute({
    operationId: 'removeMember',
    method: 'delete',
    path: '/team/members/{id}',
    summary: 'Removes a member and cancels their pending orders. The last admin is 409.',
    roles: ['admin'],
    params: idParamsSchema,
    response: null,
    handle: (context, { params }) => removeMember(context, params.id),
  }),
  defineMemberRoute({
    operationId: 'inviteMember',
    method: 'post',
    path: '/team/invites',
    summary: 'E-mails an invite. An active member or an open invite is 409.',
    status: 201,
    roles: ['admin'],
    body: inviteInputSchema,
    response: teamMemberSchema,
    handle: (context, { body }) => inviteMember(context, body),
  }),
  defineMemberRoute({
    operationId: 'resendInvite',
    method: 'post',
    path: '/team/invites/{id}/resend',
    summary: "Replaces an invited member's link and restarts its 14 days",
    roles: ['admin'],
    params: idParamsSchema,
    response: teamMemberSchema,
    handle: (context, { params }) => resendInvite(context, params.id),
  }),
  defineMemberRoute({
    operationId: 'revokeInvite',
    method: 'delete',
    path: '/team/invites/{id}',
    summary: "Cancels an invited member's link. An accepted invite is 409.",
    roles: ['admin'],
    params: idParamsSchema,
    response: null,
    handle: (context, { params }) => revokeInvite(context, params.id),
  }),
  definePublicRoute({
    operationId: 'previewInvite',
    method: 'post',
    path: '/invites/preview',
    summary: 'Describes an invite link without using it. An expired or used link is 410.',
    body: linkTokenSchema,
    response: invitePreviewSchema,
    handle: (context, { body }) => previewInvite(context, body.token),
  }),
  definePublicRoute({
    operationId: 'acceptInvite',
    method: 'post',
    path: '/invites/accept',
    summary: 'Sets the name and password, joins the business and signs in. A member of another business is 409.',
    body: acceptInviteSchema,
    response: sessionSchema,
    handle: (context, { body }) => acceptInvite(context, body),
  }),
];
