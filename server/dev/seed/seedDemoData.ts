import { subYears } from 'date-fns';
import { sql } from 'drizzle-orm';
import type { ServerContext } from '../../src/context.js';
import { notificationJobs } from '../../src/features/notifications/notifications.jobs.js';
import { taxRates } from '../../src/features/tax/tax.tables.js';
import { SAMPLE_TAX_RATES } from './sampleTaxRates.js';
import { seedAccounts } from './seedAccounts.js';
import { seedCatalog } from './seedCatalog.js';
import { seedDocuments } from './seedDocuments.js';
import { seedLists } from './seedLists.js';
import { seedOffers } from './seedOffers.js';
import { seedOrders } from './seedOrders.js';
import { seedPolicies } from './seedPolicies.js';
import { seedReviews } from './seedReviews.js';

async function discardNotifications({ database }: ServerContext): Promise<void> {
  const jobNames = notificationJobs.map(job => job.name);
  await database.execute(sql`
    select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs where task_identifier in ${jobNames}))`);
}

export async function seedDemoData(context: ServerContext): Promise<void> {
  console.log('Seeding the demo data…');
  await context.database.insert(taxRates).values(SAMPLE_TAX_RATES);
  await seedCatalog(context);
  const team = await seedAccounts(context, subYears(new Date(), 1));
  await seedPolicies(team);
  await seedOrders(team);
  await seedDocuments(context, team);
  await seedOffers(context);
  await seedLists(context, team);
  await seedReviews(context, team);
  await discardNotifications(context);
}
