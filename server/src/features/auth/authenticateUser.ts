import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import { ApiError } from '../../http/apiError.js';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../../http/rateLimits.js';
import { users, type User } from '../accounts/accounts.tables.js';
import type { SignInInput } from './auth.schemas.js';
import { verifyPassword } from './passwords.js';

const FAILURES_PER_EMAIL: RateLimit = { name: 'sign_in_email', maxCount: 10, windowSeconds: 15 * 60 };
const FAILURES_PER_IP_ADDRESS: RateLimit = { name: 'sign_in_ip', maxCount: 100, windowSeconds: 15 * 60 };

const createCredentialsError = (): ApiError =>
  new ApiError(401, 'invalid_credentials', "That e-mail and password don't match.");

/** An unknown `email` and a wrong `password` get the same 401. Call it outside a transaction. */
export async function authenticateUser(
  context: ServerContext,
  { email, password }: SignInInput,
  ipAddress: string,
): Promise<User> {
  // Counted before the check and refunded after it, so that concurrent guesses cannot exceed the limit.
  await consumeRateLimit(context, FAILURES_PER_IP_ADDRESS, ipAddress);
  await consumeRateLimit(context, FAILURES_PER_EMAIL, email);
  const [user] = await context.database.select().from(users).where(eq(users.email, email));
  const isPasswordCorrect = await verifyPassword(user?.passwordHash, password);
  if (!user || !isPasswordCorrect) throw createCredentialsError();
  await refundRateLimit(context, FAILURES_PER_IP_ADDRESS, ipAddress);
  await refundRateLimit(context, FAILURES_PER_EMAIL, email);
  return user;
}

/** Locks the result of `authenticateUser`, and refuses if a reset has replaced the password since. */
export async function lockAuthenticatedUser(
  transaction: Transaction,
  user: User,
  lockStrength: 'share' | 'update',
): Promise<void> {
  const [currentUser] = await transaction.select().from(users).where(eq(users.id, user.id)).for(lockStrength);
  if (currentUser?.passwordHash !== user.passwordHash) throw createCredentialsError();
}
