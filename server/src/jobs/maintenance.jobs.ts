import { lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { deleteExpiredSessions } from '../features/auth/sessions.js';
import { rateLimits } from '../http/rateLimits.tables.js';
import { defineJob } from './defineJob.js';

// graphile-worker keeps the jobs of a killed process locked for four hours.
export const unlockAbandonedJobs = defineJob({
  name: 'unlock_abandoned_jobs',
  payloadSchema: z.object({}),
  schedule: '* * * * *',
  async run({ database }) {
    await database.execute(sql`
      select graphile_worker.force_unlock_workers(array(
        select distinct locked_by from graphile_worker.jobs where locked_at < now() - interval '2 minutes'))`);
  },
});

export const deleteExpiredRows = defineJob({
  name: 'delete_expired_rows',
  payloadSchema: z.object({}),
  schedule: '17 * * * *',
  async run(context) {
    await context.database.delete(rateLimits).where(lt(rateLimits.expire, context.clock.now().getTime()));
    await deleteExpiredSessions(context);
  },
});

export const maintenanceJobs = [unlockAbandonedJobs, deleteExpiredRows];
