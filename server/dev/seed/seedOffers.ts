import { addDays } from 'date-fns';
import type { ServerContext } from '../../src/context.js';
import { createOffer } from '../../src/features/offers/offers.js';

const DISCOUNTS_BY_REGION = {
  'US-CA': { 'BRK-102': 15, 'OFF-103': 10, 'ELE-104': 12, 'CLN-101': 20, 'PAK-106': 15, 'SAF-102': 10 },
  'US-TX': { 'TLS-101': 18, 'SAF-101': 15, 'BRK-101': 10, 'OFF-109': 25 },
};

export async function seedOffers(context: ServerContext): Promise<void> {
  for (const [regionCode, discounts] of Object.entries(DISCOUNTS_BY_REGION)) {
    for (const [index, [sku, discountPct]] of Object.entries(discounts).entries()) {
      await createOffer(context, { sku, regionCode, discountPct, endsAt: addDays(new Date(), 14 + 9 * index) });
    }
  }
}
