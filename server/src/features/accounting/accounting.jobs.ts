import { and, eq, lte } from 'drizzle-orm';
import { z } from 'zod';
import { defineJob, enqueueJobs } from '../../jobs/defineJob.js';
import { accountingSyncs } from './accounting.tables.js';
import { deliverDueEvents } from './deliverDueEvents.js';

export const deliverAccountingEvents = defineJob({
  name: 'deliver_accounting_events',
  payloadSchema: z.object({ businessId: z.uuid() }),
  run: (context, { businessId }) => deliverDueEvents(context, businessId),
});

/** Starts the retries that are due, and continues a backlog that one run did not finish. */
export const resumeAccountingSyncs = defineJob({
  name: 'resume_accounting_syncs',
  payloadSchema: z.object({}),
  schedule: '* * * * *',
  async run({ database, clock }) {
    const payloads = await database
      .selectDistinct({ businessId: accountingSyncs.businessId })
      .from(accountingSyncs)
      .where(and(eq(accountingSyncs.status, 'pending'), lte(accountingSyncs.nextAttemptAt, clock.now())));
    await enqueueJobs(database, deliverAccountingEvents, payloads);
  },
});

export const accountingJobs = [deliverAccountingEvents, resumeAccountingSyncs];
