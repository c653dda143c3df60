import { and, eq, ne } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { sessions } from '../auth/auth.tables.js';
import { hashPassword } from '../auth/passwords.js';
import { enqueueMail } from '../notifications/enqueueNotification.js';
import type { Message } from '../notifications/notifications.schemas.js';
import { confirmPassword, lockConfirmedUser, saveUserPassword } from './users.js';

export const PASSWORD_CHANGED_MAIL: Message = {
  title: 'Your password was changed',
  body: 'The password of your Tallycrate account was changed, and your other devices were signed out.',
  path: '/app/',
  footnote: "If this wasn't you, choose “Forgot password?” in the app now and tell your admin.",
};

/** Keeps the caller's session and revokes the others. */
export async function changePassword(
  context: MemberContext,
  { currentPassword, password }: { currentPassword: string; password: string },
): Promise<void> {
  const user = await confirmPassword(context, currentPassword);
  const passwordHash = await hashPassword(password);

  await runTransaction(context.database, async transaction => {
    await lockConfirmedUser(transaction, user);
    await saveUserPassword(transaction, user.email, passwordHash);
    await transaction
      .delete(sessions)
      .where(and(eq(sessions.memberId, context.member.id), ne(sessions.id, context.sessionId)));
    await enqueueMail(transaction, user.email, PASSWORD_CHANGED_MAIL);
  });
}
