import { z } from 'zod';
import { centsSchema, createOptionalTextSchema, idSchema } from '../../http/schemas.js';
import { productSummarySchema } from '../catalog/productSummary.schemas.js';
import { POLICY_KINDS } from './policies.tables.js';

const createIdSetSchema = (maxCount: number): z.ZodType<string[], string[]> =>
  z
    .array(idSchema)
    .max(maxCount)
    .transform(ids => [...new Set(ids)]);

export const policyInputSchema = z
  .object({
    categoryId: idSchema,
    kind: z.enum(POLICY_KINDS),
    reason: createOptionalTextSchema(200),
    preferredProductIds: createIdSetSchema(100).default([]),
  })
  .refine(policy => policy.kind === 'prefer' || policy.reason !== null, {
    path: ['reason'],
    error: 'Give a reason, so that your team knows what to do instead.',
  })
  .meta({ id: 'PolicyInput' });

export const policySchema = z
  .object({
    id: z.string(),
    categoryId: z.string(),
    category: z.string(),
    kind: z.enum(POLICY_KINDS),
    reason: z.string().nullable(),
    preferredProducts: z.array(productSummarySchema).describe('When empty, a prefer policy covers the whole category'),
  })
  .meta({ id: 'Policy' });

export const approvalRuleInputSchema = z
  .object({
    thresholdAmountCents: centsSchema,
    approverIds: createIdSetSchema(50).describe('Empty means any approver'),
  })
  .meta({ id: 'ApprovalRuleInput' });

export const approverSchema = z.object({ id: z.string(), displayName: z.string() }).meta({ id: 'Approver' });

export const approvalRuleSchema = z
  .object({
    id: z.string(),
    thresholdAmountCents: z.int(),
    approvers: z.array(approverSchema).describe("The rule's members who are still active approvers"),
  })
  .meta({ id: 'ApprovalRule' });

export type PolicyInput = z.output<typeof policyInputSchema>;
export type PolicyView = z.input<typeof policySchema>;
export type ApprovalRuleInput = z.output<typeof approvalRuleInputSchema>;
export type Approver = z.input<typeof approverSchema>;
export type ApprovalRuleView = z.input<typeof approvalRuleSchema>;
