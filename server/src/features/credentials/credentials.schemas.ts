import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { createTextSchema, dateSchema } from '../../http/schemas.js';
import { submissionSchema } from '../documents/documents.schemas.js';
import { CREDENTIAL_STATUSES } from './credentials.tables.js';

export const credentialQuerySchema = pageQuerySchema.extend({ scope: z.enum(['mine', 'team']).default('mine') });

export const credentialBodySchema = z.object({ type: createTextSchema(100), expiresAt: dateSchema.optional() });

export const credentialTypeSchema = z.object({ type: z.string(), label: z.string() }).meta({ id: 'CredentialType' });

export const credentialSchema = submissionSchema
  .extend({
    memberId: z.string(),
    memberName: z.string(),
    type: z.string(),
    typeLabel: z.string(),
    expiresAt: z.string().nullable(),
    status: z.enum([...CREDENTIAL_STATUSES, 'expired']),
  })
  .meta({ id: 'Credential' });

export const operatorCredentialSchema = credentialSchema
  .extend({ businessId: z.string(), businessName: z.string() })
  .meta({ id: 'OperatorCredential' });

export type CredentialQuery = z.output<typeof credentialQuerySchema>;
export type CredentialBody = z.output<typeof credentialBodySchema>;
export type CredentialReply = z.input<typeof credentialSchema>;
export type OperatorCredential = z.input<typeof operatorCredentialSchema>;
