import { z } from 'zod';
import { dateSchema, regionCodeSchema } from '../../http/schemas.js';
import { submissionSchema } from '../documents/documents.schemas.js';
import { EXEMPTION_STATUSES } from './exemptions.tables.js';

export const exemptionBodySchema = z.object({ regionCode: regionCodeSchema, expiresAt: dateSchema });

export const exemptionSchema = submissionSchema
  .extend({ regionCode: z.string(), expiresAt: z.string(), status: z.enum([...EXEMPTION_STATUSES, 'expired']) })
  .meta({ id: 'TaxExemption' });

export const operatorExemptionSchema = exemptionSchema
  .extend({ businessId: z.string(), businessName: z.string() })
  .meta({ id: 'OperatorTaxExemption' });

export type ExemptionBody = z.output<typeof exemptionBodySchema>;
export type ExemptionReply = z.input<typeof exemptionSchema>;
export type OperatorExemption = z.input<typeof operatorExemptionSchema>;
