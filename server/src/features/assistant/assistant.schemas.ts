import { z } from 'zod';
import { createTextSchema, idSchema } from '../../http/schemas.js';
import { quantitySchema } from '../cart/cart.schemas.js';
import { productSummarySchema } from '../catalog/productSummary.schemas.js';
import { orderSummarySchema } from '../orders/orders.schemas.js';

export const MAX_PRODUCT_COUNT = 6;
const MAX_MESSAGE_LENGTH = 300;

const topicSchema = z
  .object({
    productIds: z.array(idSchema).max(MAX_PRODUCT_COUNT).optional(),
    quantity: quantitySchema.optional(),
    orderNumber: z.int32().optional(),
  })
  .describe('What "it" and "the second one" refer to. Send it back with the next message.');

export const assistantMessageSchema = z.object({
  text: createTextSchema(MAX_MESSAGE_LENGTH),
  topic: topicSchema.default({}),
  hasOpenProposal: z.boolean().default(false),
});

const proposalSchema = z
  .discriminatedUnion('kind', [
    z.object({
      kind: z.literal('add_to_cart'),
      products: z.array(productSummarySchema).describe('The user chooses one'),
      selectedProductId: z.string().nullable().describe('Set when the message identifies one product'),
      quantity: z.int(),
    }),
    z.object({ kind: z.literal('reorder'), order: orderSummarySchema }),
  ])
  .meta({ id: 'AssistantProposal' });

const linkSchema = z
  .object({
    screen: z.enum(['search', 'cart', 'orders', 'approvals', 'dashboard', 'credentials']),
    label: z.string(),
    query: z.string().optional(),
  })
  .meta({ id: 'AssistantLink' });

export const assistantReplySchema = z
  .object({
    text: z.string(),
    products: z.array(productSummarySchema).optional(),
    orders: z.array(orderSummarySchema).optional(),
    proposal: proposalSchema.optional().describe('A cart change, which the client makes once the user accepts it'),
    decision: z.enum(['accept', 'decline']).optional().describe("The message's answer to the open proposal"),
    link: linkSchema.optional(),
    suggestions: z.array(z.string()).optional(),
    topic: topicSchema.optional(),
  })
  .meta({ id: 'AssistantReply' });

export type Topic = z.output<typeof topicSchema>;
export type AssistantMessage = z.output<typeof assistantMessageSchema>;
export type AssistantReply = z.input<typeof assistantReplySchema>;
