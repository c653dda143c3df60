import { z } from 'zod';
import { emailSchema } from '../../http/schemas.js';
import { ALL_ROLES, BUSINESS_TYPES } from '../accounts/accounts.tables.js';
import { legalLinksSchema } from '../accounts/legalLinks.js';

export const signInSchema = z.object({ email: emailSchema, password: z.string().min(1).max(200) });

export const roleSchema = z.enum(ALL_ROLES).meta({ id: 'Role' });

export const signedInMemberSchema = z
  .object({
    id: z.string(),
    businessId: z.string(),
    email: z.string(),
    displayName: z.string(),
    roles: z.array(roleSchema),
    approvalLimitCents: z.int().nullable(),
    business: z.object({
      id: z.string(),
      name: z.string(),
      type: z.enum(BUSINESS_TYPES),
      timeZone: z.string(),
      plan: z.enum(['standard', 'premium']),
      accountingConnected: z.boolean(),
      currency: z.string(),
    }),
    ...legalLinksSchema.shape,
  })
  .meta({ id: 'SignedInMember' });

export const sessionSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), member: signedInMemberSchema })
  .meta({ id: 'Session' });

export type SignedInMember = z.input<typeof signedInMemberSchema>;
export type Session = z.input<typeof sessionSchema>;
export type SignInInput = z.output<typeof signInSchema>;
