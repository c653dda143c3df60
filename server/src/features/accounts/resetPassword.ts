import { addHours } from 'date-fns/addHours';
import { and, eq, gt } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../context.js';
import { runTransaction, type Executor } from '../../database/database.js';
import { defineJob, enqueueJob } from '../../jobs/defineJob.js';
import { createSecretToken, hashSecretToken } from '../../utils/secretTokens.js';
import type { Session } from '../auth/auth.schemas.js';
import { hashPassword } from '../auth/passwords.js';
import { revokeMemberSessions, startSession } from '../auth/sessions.js';
import { enqueueMail } from '../notifications/enqueueNotification.js';
import type { LinkPassword } from './accounts.schemas.js';
import { users, type User } from './accounts.tables.js';
import { PASSWORD_CHANGED_MAIL } from './changePassword.js';
import { consumeLinkRateLimits, getRowOrLinkExpired } from './emailLinks.js';
import { passwordResets } from './emailLinks.tables.js';
import { findActiveMembership, saveUserPassword } from './users.js';

export const sendPasswordResetLink = defineJob({
  name: 'send_password_reset_link',
  payloadSchema: z.object({ email: z.string() }),
  run: ({ database, clock }, { email }) =>
    runTransaction(database, async transaction => {
      const [user] = await transaction.select().from(users).where(eq(users.email, email));
      if (!user) return;

      const token = createSecretToken();
      await transaction
        .insert(passwordResets)
        .values({ tokenHash: hashSecretToken(token), userId: user.id, expiresAt: addHours(clock.now(), 1) });
      await enqueueMail(transaction, email, {
        title: 'Reset your password',
        body: 'Choose a new password for your Tallycrate account. This signs you out on your other devices.',
        path: `/app/reset-password?token=${token}`,
        buttonLabel: 'Choose a new password',
        footnote: "The link works once, for 1 hour. If you didn't ask for it, ignore this e-mail.",
      });
    }),
});

/** A job looks the address up, so neither the reply nor its timing reveals whether it has an account. */
export async function requestPasswordReset(context: ServerContext, email: string, ipAddress: string): Promise<void> {
  await consumeLinkRateLimits(context, email, ipAddress);
  await enqueueJob(context.database, sendPasswordResetLink, { email });
}

export async function getPasswordResetUser(executor: Executor, token: string, now: Date): Promise<User> {
  const rows = await executor
    .select({ user: users })
    .from(passwordResets)
    .innerJoin(users, eq(users.id, passwordResets.userId))
    .where(and(eq(passwordResets.tokenHash, hashSecretToken(token)), gt(passwordResets.expiresAt, now)));
  return getRowOrLinkExpired(rows).user;
}

/** Revokes every session and starts a new one. Returns null for a user without a business. */
export async function resetPassword(
  context: ServerContext,
  { token, password }: LinkPassword,
): Promise<Session | null> {
  const now = context.clock.now();
  const user = await getPasswordResetUser(context.database, token, now);
  const passwordHash = await hashPassword(password);

  return runTransaction(context.database, async transaction => {
    // The token is checked again under the user's lock, so that concurrent requests use it once.
    await transaction.select().from(users).where(eq(users.id, user.id)).for('no key update');
    await getPasswordResetUser(transaction, token, now);
    await saveUserPassword(transaction, user.email, passwordHash);
    await enqueueMail(transaction, user.email, PASSWORD_CHANGED_MAIL);

    const membership = await findActiveMembership(transaction, user.email);
    if (!membership) return null;
    await revokeMemberSessions(transaction, membership.member.id);
    return startSession(transaction, context, membership.member, membership.business);
  });
}
