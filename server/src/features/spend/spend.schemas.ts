import { z } from 'zod';
import { dateSchema } from '../../http/schemas.js';

export const periodQuerySchema = z.object({ from: dateSchema.optional(), to: dateSchema.optional() });

const spendGroupSchema = z
  .object({
    id: z.string().nullable().meta({ description: 'Null for spend without a cost centre' }),
    name: z.string(),
    totalCents: z.int(),
  })
  .meta({ id: 'SpendGroup' });

export const dashboardSchema = z
  .object({
    from: z.string(),
    to: z.string(),
    currency: z.string(),
    totalCents: z.int(),
    savingsCents: z.int(),
    previousPeriod: z.object({ from: z.string(), to: z.string(), totalCents: z.int() }),
    pending: z
      .object({ orderCount: z.int(), totalCents: z.int() })
      .meta({ description: 'The orders that wait for approval now, whatever the period' }),
    byMonth: z.array(z.object({ month: z.string(), totalCents: z.int() })),
    byCategory: z.array(spendGroupSchema),
    byMember: z.array(spendGroupSchema),
    byCostCentre: z.array(spendGroupSchema),
  })
  .meta({ id: 'Dashboard' });

export type SpendGroup = z.input<typeof spendGroupSchema>;
export type Dashboard = z.input<typeof dashboardSchema>;
