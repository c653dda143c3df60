import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { ApiError } from '../../http/apiError.js';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../../http/rateLimits.js';
import { users } from '../accounts/accounts.tables.js';
import { findActiveMembership } from '../accounts/users.js';
import type { Session } from './auth.schemas.js';
import { verifyPassword } from './passwords.js';
import { startSession } from './sessions.js';

const FAILURES_PER_EMAIL: RateLimit = { name: 'sign_in_email', maxCount: 10, windowSeconds: 15 * 60 };
const FAILURES_PER_IP_ADDRESS: RateLimit = { name: 'sign_in_ip', maxCount: 100, windowSeconds: 15 * 60 };

const createCredentialsError = (): ApiError =>
  new ApiError(401, 'invalid_credentials', "That e-mail and password don't match.");

export async function signIn(
  context: ServerContext,
  { email, password }: { email: string; password: string },
  ipAddress: string,
): Promise<Session> {
  // Counted before the check and refunded after it, so that concurrent guesses cannot exceed the limit.
  await consumeRateLimit(context, FAILURES_PER_IP_ADDRESS, ipAddress);
  await consumeRateLimit(context, FAILURES_PER_EMAIL, email);
  const [user] = await context.database.select().from(users).where(eq(users.email, email));
  const isPasswordCorrect = await verifyPassword(user?.passwordHash, password);
  if (!user || !isPasswordCorrect) throw createCredentialsError();
  await refundRateLimit(context, FAILURES_PER_IP_ADDRESS, ipAddress);
  await refundRateLimit(context, FAILURES_PER_EMAIL, email);

  return runTransaction(context.database, async transaction => {
    // A password reset that committed during the check must not leave a session for the old password.
    const [currentUser] = await transaction.select().from(users).where(eq(users.id, user.id)).for('share');
    if (currentUser?.passwordHash !== user.passwordHash) throw createCredentialsError();

    const account = await findActiveMembership(transaction, email);
    if (!account) {
      throw new ApiError(
        403,
        'no_business',
        "This account isn't part of a business. Ask your admin for an invite, or create a business account.",
      );
    }
    return startSession(transaction, context, account.member, account.business);
  });
}
