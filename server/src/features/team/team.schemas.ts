import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { centsSchema, createTextSchema, emailSchema } from '../../http/schemas.js';
import { displayNameSchema, linkPasswordSchema } from '../accounts/accounts.schemas.js';
import { ALL_ROLES } from '../accounts/accounts.tables.js';
import { roleSchema } from '../auth/auth.schemas.js';

const listedStatusSchema = z.enum(['invited', 'active']);

export const memberAccessSchema = z.object({
  roles: z
    .array(roleSchema)
    .min(1, 'Choose at least one role.')
    .max(ALL_ROLES.length)
    .transform(roles => ALL_ROLES.filter(role => roles.includes(role))),
  approvalLimitCents: centsSchema.nullable(),
});

export const inviteInputSchema = memberAccessSchema.extend({
  email: emailSchema,
  approvalLimitCents: centsSchema.nullable().default(null),
});

export const acceptInviteSchema = linkPasswordSchema.extend({ displayName: displayNameSchema });

export const teamQuerySchema = pageQuerySchema.extend({
  query: createTextSchema(254, 0).optional(),
  role: roleSchema.optional(),
  status: listedStatusSchema.optional(),
});

export const teamMemberSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    displayName: z.string().describe('The e-mail address, until an invite is accepted'),
    roles: z.array(roleSchema),
    status: listedStatusSchema,
    approvalLimitCents: z.int().nullable(),
    invite: z.object({ expiresAt: z.date(), isExpired: z.boolean() }).nullable(),
  })
  .meta({ id: 'TeamMember' });

/** The counts cover the whole team, whatever the filter. */
export const teamPageSchema = createPageSchema(teamMemberSchema).extend({
  activeCount: z.int(),
  invitedCount: z.int(),
});

export const invitePreviewSchema = z.object({
  email: z.string(),
  businessName: z.string(),
  inviterName: z.string(),
  roles: z.array(roleSchema),
  approvalLimitCents: z.int().nullable(),
  currency: z.string(),
});

export type MemberAccess = z.output<typeof memberAccessSchema>;
export type InviteInput = z.output<typeof inviteInputSchema>;
export type AcceptInviteInput = z.output<typeof acceptInviteSchema>;
export type TeamQuery = z.output<typeof teamQuerySchema>;
export type TeamMember = z.input<typeof teamMemberSchema>;
export type TeamPage = z.input<typeof teamPageSchema>;
export type InvitePreview = z.input<typeof invitePreviewSchema>;
