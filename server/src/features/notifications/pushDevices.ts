import { and, eq, ne } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { sessions } from '../auth/auth.tables.js';
import type { DeviceRegistration } from './notifications.schemas.js';
import { pushDevices } from './notifications.tables.js';

/** A session has one token, and a token belongs to the session that registered it last. */
export async function registerDevice(
  { database, sessionId }: MemberContext,
  { platform, token, toggles }: DeviceRegistration,
): Promise<void> {
  await runTransaction(database, async transaction => {
    // The lock serializes this session's registrations with each other and with its sign-out.
    const [session] = await transaction.select().from(sessions).where(eq(sessions.id, sessionId)).for('no key update');
    if (!session) return;

    await transaction
      .delete(pushDevices)
      .where(and(eq(pushDevices.sessionId, sessionId), ne(pushDevices.token, token)));
    const values = {
      sessionId,
      platform,
      isApprovalsEnabled: toggles.approvals,
      isShipmentsEnabled: toggles.shipments,
    };
    await transaction
      .insert(pushDevices)
      .values({ token, ...values })
      .onConflictDoUpdate({ target: pushDevices.token, set: values });
  });
}

export async function unregisterDevice({ database, sessionId }: MemberContext): Promise<void> {
  await database.delete(pushDevices).where(eq(pushDevices.sessionId, sessionId));
}
