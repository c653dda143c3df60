import { z } from 'zod';
import { centsSchema, createTextSchema } from '../../http/schemas.js';

export const costCentreInputSchema = z
  .object({ name: createTextSchema(60), monthlyBudgetCents: centsSchema.nullable().default(null) })
  .meta({ id: 'CostCentreInput' });

export const budgetSchema = z
  .object({
    month: z.string().describe("The current month's name, in the business's time zone"),
    budgetCents: z.int(),
    committedCents: z.int().describe("The month's placed spend, less credit notes, plus all pending orders"),
    remainingCents: z.int().describe('Negative when over budget'),
  })
  .meta({ id: 'Budget' });

export const costCentreSchema = z
  .object({ id: z.string(), name: z.string(), monthlyBudgetCents: z.int().nullable(), budget: budgetSchema.nullable() })
  .meta({ id: 'CostCentre' });

export type CostCentreInput = z.output<typeof costCentreInputSchema>;
export type Budget = z.input<typeof budgetSchema>;
export type CostCentreView = z.input<typeof costCentreSchema>;
