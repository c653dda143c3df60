import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { budgetSchema } from '../costCentres/costCentres.schemas.js';
import { orderSchema, orderSummarySchema } from '../orders/orders.schemas.js';

export const approvalListQuerySchema = pageQuerySchema.extend({
  state: z.enum(['waiting', 'decided']).default('waiting'),
});

const pendingBudgetSchema = budgetSchema
  .nullable()
  .describe("The cost centre's budget, with this order counted. Null once the order is decided.");

export const approvalSchema = z
  .object({
    ...orderSummarySchema.shape,
    ...orderSchema.pick({ approvalReasons: true, costCentre: true, approverName: true, approvalNote: true }).shape,
    budget: pendingBudgetSchema,
  })
  .meta({ id: 'Approval' });

export const approvalDetailSchema = z
  .object({ ...orderSchema.shape, budget: pendingBudgetSchema })
  .meta({ id: 'ApprovalDetail' });

export type ApprovalListQuery = z.output<typeof approvalListQuerySchema>;
export type Approval = z.input<typeof approvalSchema>;
export type ApprovalDetail = z.input<typeof approvalDetailSchema>;
