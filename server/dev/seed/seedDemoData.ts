import type { ServerContext } from '../../src/context.js';
import { taxRates } from '../../src/features/tax/tax.tables.js';
import { SAMPLE_TAX_RATES } from './sampleTaxRates.js';
import { seedAccounts } from './seedAccounts.js';
import { seedCatalog } from './seedCatalog.js';
import { seedOffers } from './seedOffers.js';
import { seedReviews } from './seedReviews.js';

export async function seedDemoData(context: ServerContext): Promise<void> {
  console.log('Seeding the demo data…');
  await context.database.insert(taxRates).values(SAMPLE_TAX_RATES);
  await seedCatalog(context);
  const team = await seedAccounts(context);
  await seedOffers(context);
  await seedReviews(context, team);
}
