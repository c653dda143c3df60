import { z } from 'zod';
import { STORES, SUBSCRIPTION_STATES } from '../../adapters/purchases/purchaseVerifier.js';
import { createTextSchema } from '../../http/schemas.js';
import { legalLinksSchema } from '../accounts/legalLinks.js';

export const purchaseBodySchema = z.object({ store: z.enum(STORES), purchaseToken: createTextSchema(20_000) });

export const membershipSchema = z
  .object({
    plan: z.enum(['standard', 'premium']),
    subscription: z
      .object({
        store: z.enum(STORES),
        state: z.enum(SUBSCRIPTION_STATES),
        expiresAt: z.date(),
        isAutoRenewing: z.boolean(),
      })
      .nullable(),
    ...legalLinksSchema.shape,
  })
  .meta({ id: 'Membership' });

export type Membership = z.input<typeof membershipSchema>;
