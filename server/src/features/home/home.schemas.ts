import { z } from 'zod';
import { addressSchema } from '../addresses/addresses.schemas.js';
import { categorySchema } from '../catalog/catalog.schemas.js';
import { productSummarySchema } from '../catalog/productSummary.schemas.js';
import { listSummarySchema } from '../lists/lists.schemas.js';
import { orderSummarySchema } from '../orders/orders.schemas.js';
import { arrivingOrderSchema } from '../shipments/listArrivingOrders.js';

export const homeSchema = z
  .object({
    pendingApprovalCount: z.int(),
    arrivingOrders: z.array(arrivingOrderSchema),
    categories: z.array(categorySchema),
    addresses: z.array(addressSchema).describe('The device picks the nearest, so its position never leaves it'),
    offers: z
      .array(z.object({ regionCode: z.string(), product: productSummarySchema }))
      .describe('The first offers of each region that has an address with coordinates'),
    curatedLists: z.array(listSummarySchema),
    buyAgainProducts: z.array(productSummarySchema),
    recentOrders: z.array(orderSummarySchema),
  })
  .meta({ id: 'Home' });

export type Home = z.input<typeof homeSchema>;
