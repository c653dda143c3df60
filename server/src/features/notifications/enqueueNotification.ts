import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Executor } from '../../database/database.js';
import { enqueueJob } from '../../jobs/defineJob.js';
import { members } from '../accounts/accounts.tables.js';
import { sessions } from '../auth/auth.tables.js';
import { sendMail, sendPush } from './notifications.jobs.js';
import type { Message } from './notifications.schemas.js';
import { pushDevices } from './notifications.tables.js';

const TOGGLES_BY_CATEGORY = {
  approvals: pushDevices.isApprovalsEnabled,
  shipments: pushDevices.isShipmentsEnabled,
  account: sql`true`,
};

export interface Notification extends Message {
  /** The toggle that filters the push. `account` has none, and e-mail is always sent. */
  category: keyof typeof TOGGLES_BY_CATEGORY;
}

/** Enqueues, in one statement, one job per active member's address and one per device, so each retries alone. */
export async function enqueueNotification(
  executor: Executor,
  memberIds: string[],
  { category, ...message }: Notification,
): Promise<void> {
  if (memberIds.length === 0) return;
  const isRecipient = and(inArray(members.id, memberIds), eq(members.status, 'active'));
  const messageJson = sql`${JSON.stringify(message)}::json`;
  await executor.execute(sql`
    select count(*) from graphile_worker.add_jobs(array(
      select json_populate_record(null::graphile_worker.job_spec, row_to_json(delivery)) from (
        select ${sendMail.name}::text as identifier,
          json_build_object('to', ${members.email}, 'message', ${messageJson}) as payload
        from ${members} where ${isRecipient}
        union all
        select ${sendPush.name}::text, json_build_object('sessionId', ${sessions.id}, 'message', ${messageJson})
        from ${members}
        join ${sessions} on ${sessions.memberId} = ${members.id}
        join ${pushDevices} on ${pushDevices.sessionId} = ${sessions.id}
        where ${isRecipient} and ${TOGGLES_BY_CATEGORY[category]}
      ) as delivery))`);
}

/** Enqueues a branded e-mail to an address that need not belong to a member. */
export function enqueueMail(executor: Executor, to: string, message: Message): Promise<void> {
  return enqueueJob(executor, sendMail, { to, message });
}
