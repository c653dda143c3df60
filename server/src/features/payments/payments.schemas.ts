import { z } from 'zod';
import { BUSINESS_TYPES } from '../accounts/accounts.tables.js';
import { LEDGER_ENTRY_KINDS, PAYMENT_METHOD_KINDS } from './payments.tables.js';

export const paymentKindSchema = z.enum(PAYMENT_METHOD_KINDS).meta({ id: 'PaymentKind' });

export const paymentMethodSchema = z
  .object({
    id: z.string(),
    kind: paymentKindSchema,
    creditLimitCents: z.int(),
    balanceCents: z.int().describe('Negative while the business owes money'),
    heldCents: z.int().describe('Held for orders that wait for approval'),
    availableCents: z.int(),
    isUnderReview: z.boolean().describe('True for pay by invoice until the operator grants credit'),
    instructions: z.string().describe('How to pay an invoice or add to the prepaid balance'),
  })
  .meta({ id: 'PaymentMethod' });

export const ledgerEntrySchema = z
  .object({
    id: z.int(),
    paymentMethodId: z.string(),
    kind: z.enum(LEDGER_ENTRY_KINDS),
    amountCents: z.int(),
    paymentRef: z.string().describe("An order's number, or the reference of a payment or deposit"),
    createdAt: z.date(),
  })
  .meta({ id: 'LedgerEntry' });

export const businessAccountSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    type: z.enum(BUSINESS_TYPES),
    adminEmails: z.array(z.string()),
    creditLimitCents: z.int(),
    owedCents: z.int(),
    prepaidCents: z.int(),
    createdAt: z.date(),
  })
  .meta({ id: 'BusinessAccount' });

export type PaymentMethodView = z.input<typeof paymentMethodSchema>;
export type BusinessAccount = z.input<typeof businessAccountSchema>;
