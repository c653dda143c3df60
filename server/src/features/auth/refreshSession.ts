import { addDays } from 'date-fns/addDays';
import { and, eq, gt, inArray, ne, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { runTransaction, type Transaction } from '../../database/database.js';
import { ApiError } from '../../http/apiError.js';
import { hashSecretToken } from '../../utils/secretTokens.js';
import { businesses, members } from '../accounts/accounts.tables.js';
import type { Session } from './auth.schemas.js';
import { sessions, sessionTokens } from './auth.tables.js';
import { getSignedInMember, issueTokens, SESSION_IDLE_DAYS } from './sessions.js';

const hasRefreshToken = (refreshToken: string): ReturnType<typeof inArray> =>
  inArray(
    sessions.id,
    sql`(select ${sessionTokens.sessionId} from ${sessionTokens}
      where ${sessionTokens.refreshTokenHash} = ${hashSecretToken(refreshToken)})`,
  );

async function rotateTokens(
  transaction: Transaction,
  context: ServerContext,
  refreshToken: string,
): Promise<Session | undefined> {
  const now = context.clock.now();
  // The update locks the session, so the token is read after any concurrent refresh has finished.
  const [session] = await transaction
    .update(sessions)
    .set({ expiresAt: addDays(now, SESSION_IDLE_DAYS) })
    .where(and(hasRefreshToken(refreshToken), gt(sessions.expiresAt, now)))
    .returning();
  if (!session) return undefined;

  const [row] = await transaction
    .select({ token: sessionTokens, member: members, business: businesses })
    .from(sessionTokens)
    .innerJoin(members, and(eq(members.id, session.memberId), eq(members.status, 'active')))
    .innerJoin(businesses, eq(businesses.id, members.businessId))
    .where(eq(sessionTokens.refreshTokenHash, hashSecretToken(refreshToken)));
  if (!row || row.token.isSuperseded) {
    await transaction.delete(sessions).where(eq(sessions.id, session.id));
    return undefined;
  }

  // This token and its successors stay valid, so a lost reply can be retried.
  await transaction
    .update(sessionTokens)
    .set({ isSuperseded: true })
    .where(
      and(
        eq(sessionTokens.sessionId, session.id),
        eq(sessionTokens.isSuperseded, false),
        ne(sessionTokens.id, row.token.id),
        sql`${sessionTokens.predecessorId} is distinct from ${row.token.id}`,
      ),
    );
  const tokens = await issueTokens(transaction, now, session.id, row.token.id);
  return { ...tokens, member: await getSignedInMember(transaction, context, row.member, row.business) };
}

export async function refreshSession(context: ServerContext, refreshToken: string): Promise<Session> {
  // The refusal is thrown after the commit, which keeps the revocation of a reused token's family.
  const session = await runTransaction(context.database, transaction =>
    rotateTokens(transaction, context, refreshToken),
  );
  if (!session) throw new ApiError(401, 'session_expired', 'Your session has ended. Please sign in again.');
  return session;
}

export async function endSession(context: ServerContext, refreshToken: string): Promise<void> {
  await context.database.delete(sessions).where(hasRefreshToken(refreshToken));
}
