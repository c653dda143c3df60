import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { getOnlyRow, type Executor, type Transaction } from '../../database/database.js';
import { ApiError, createFieldError, getRowOrNotFound } from '../../http/apiError.js';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../../http/rateLimits.js';
import { verifyPassword } from '../auth/passwords.js';
import { businesses, members, users, type Business, type Member, type User } from './accounts.tables.js';
import { passwordResets } from './emailLinks.tables.js';

const PASSWORD_FAILURES: RateLimit = { name: 'confirm_password', maxCount: 10, windowSeconds: 15 * 60 };

const createPasswordError = (): ApiError => createFieldError('currentPassword', "That password isn't right.");

export async function findActiveMembership(
  executor: Executor,
  email: string,
): Promise<{ member: Member; business: Business } | undefined> {
  const [membership] = await executor
    .select({ member: members, business: businesses })
    .from(users)
    .innerJoin(members, and(eq(members.userId, users.id), eq(members.status, 'active')))
    .innerJoin(businesses, eq(businesses.id, members.businessId))
    .where(eq(users.email, email));
  return membership;
}

/** Creates the user or replaces their password, which cancels their reset links. It locks the user's row. */
export async function saveUserPassword(transaction: Transaction, email: string, passwordHash: string): Promise<User> {
  const user = getOnlyRow(
    await transaction
      .insert(users)
      .values({ email, passwordHash })
      .onConflictDoUpdate({ target: users.email, set: { passwordHash } })
      .returning(),
  );
  await transaction.delete(passwordResets).where(eq(passwordResets.userId, user.id));
  return user;
}

/**
 * Returns the user who joins a business through an e-mailed link. The link proves ownership of the address as a
 * reset link does, so it also sets the password of an existing user without a business.
 */
export async function prepareJoiningUser(transaction: Transaction, email: string, passwordHash: string): Promise<User> {
  // The user's lock comes first, so that concurrent links cannot both pass the check. A refusal rolls it back.
  const user = await saveUserPassword(transaction, email, passwordHash);
  const membership = await findActiveMembership(transaction, email);
  if (membership) {
    throw new ApiError(
      409,
      'already_in_business',
      `You're already a member of ${membership.business.name}, and an account belongs to one business at a time. ` +
        'Ask its admin to remove you, or close it if it is yours. Then use this link again.',
    );
  }
  return user;
}

/** Checks the caller's password before a sensitive change. A wrong one is 422, since the app signs out on 401. */
export async function confirmPassword(context: MemberContext, password: string): Promise<User> {
  await consumeRateLimit(context, PASSWORD_FAILURES, context.member.id);
  const user = getRowOrNotFound(
    await context.database.select().from(users).where(eq(users.email, context.member.email)),
    'account',
  );
  if (!(await verifyPassword(user.passwordHash, password))) throw createPasswordError();
  await refundRateLimit(context, PASSWORD_FAILURES, context.member.id);
  return user;
}

/** Locks the result of `confirmPassword`, and refuses if a reset has replaced the password since. */
export async function lockConfirmedUser(transaction: Transaction, user: User): Promise<void> {
  const [currentUser] = await transaction.select().from(users).where(eq(users.id, user.id)).for('update');
  if (currentUser?.passwordHash !== user.passwordHash) throw createPasswordError();
}
