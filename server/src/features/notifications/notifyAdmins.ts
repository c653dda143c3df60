import type { Executor } from '../../database/database.js';
import { members } from '../accounts/accounts.tables.js';
import { matchActiveAdmins } from '../team/admins.js';
import { enqueueNotification, type Notification } from './enqueueNotification.js';

export async function notifyAdmins(executor: Executor, businessId: string, notification: Notification): Promise<void> {
  const admins = await executor.select({ id: members.id }).from(members).where(matchActiveAdmins(businessId));
  const adminIds = admins.map(admin => admin.id);
  await enqueueNotification(executor, adminIds, notification);
}
