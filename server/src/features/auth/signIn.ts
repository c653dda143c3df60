import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { ApiError } from '../../http/apiError.js';
import { findActiveMembership } from '../accounts/users.js';
import type { Session, SignInInput } from './auth.schemas.js';
import { authenticateUser, lockAuthenticatedUser } from './authenticateUser.js';
import { startSession } from './sessions.js';

export async function signIn(context: ServerContext, input: SignInInput, ipAddress: string): Promise<Session> {
  const user = await authenticateUser(context, input, ipAddress);
  return runTransaction(context.database, async transaction => {
    await lockAuthenticatedUser(transaction, user, 'share');
    const account = await findActiveMembership(transaction, user.email);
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
