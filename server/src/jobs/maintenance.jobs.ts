import { subDays } from 'date-fns/subDays';
import { lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../context.js';
import { deleteExpiredSessions } from '../features/auth/sessions.js';
import { rateLimits } from '../http/rateLimits.tables.js';
import { defineJob } from './defineJob.js';

const FAILED_JOB_RETENTION_DAYS = 7;

// graphile-worker keeps the jobs of a killed process locked for four hours.
const unlockAbandonedJobs = defineJob({
  name: 'unlock_abandoned_jobs',
  payloadSchema: z.object({}),
  schedule: '* * * * *',
  async run({ database }) {
    await database.execute(sql`
      select graphile_worker.force_unlock_workers(array(
        select distinct locked_by from graphile_worker.jobs where locked_at < now() - interval '2 minutes'))`);
  },
});

/** graphile-worker keeps a job that has used all of its attempts, and a payload can hold an address or a link token. */
async function deleteFailedJobs({ database, clock }: ServerContext): Promise<void> {
  await database.execute(sql`
    select graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where attempts >= max_attempts and created_at < ${subDays(clock.now(), FAILED_JOB_RETENTION_DAYS)}))`);
}

export const deleteExpiredRows = defineJob({
  name: 'delete_expired_rows',
  payloadSchema: z.object({}),
  schedule: '17 * * * *',
  async run(context) {
    await context.database.delete(rateLimits).where(lt(rateLimits.expire, context.clock.now().getTime()));
    await deleteExpiredSessions(context);
    await deleteFailedJobs(context);
  },
});

export const maintenanceJobs = [unlockAbandonedJobs, deleteExpiredRows];
