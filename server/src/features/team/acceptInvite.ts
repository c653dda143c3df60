import { and, eq, gt } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { ServerContext } from '../../context.js';
import { getOnlyRow, runTransaction, type Executor } from '../../database/database.js';
import { hashSecretToken } from '../../utils/secretTokens.js';
import { businesses, members, type Business, type Member } from '../accounts/accounts.tables.js';
import { lockBusiness } from '../accounts/businesses.js';
import { getRowOrLinkExpired } from '../accounts/emailLinks.js';
import { prepareJoiningUser } from '../accounts/users.js';
import { reroutePendingOrders } from '../approvals/reroutePendingOrders.js';
import type { Session } from '../auth/auth.schemas.js';
import { hashPassword } from '../auth/passwords.js';
import { revokeMemberSessions, startSession } from '../auth/sessions.js';
import type { AcceptInviteInput, InvitePreview } from './team.schemas.js';
import { invites } from './team.tables.js';

const inviters = alias(members, 'inviters');

async function getOpenInvite(
  executor: Executor,
  token: string,
  now: Date,
): Promise<{ member: Member; business: Business; inviterName: string }> {
  return getRowOrLinkExpired(
    await executor
      .select({ member: members, business: businesses, inviterName: inviters.displayName })
      .from(invites)
      .innerJoin(members, eq(members.id, invites.memberId))
      .innerJoin(inviters, eq(inviters.id, invites.inviterId))
      .innerJoin(businesses, eq(businesses.id, members.businessId))
      .where(and(eq(invites.tokenHash, hashSecretToken(token)), gt(invites.expiresAt, now))),
  );
}

export async function previewInvite({ database, clock, config }: ServerContext, token: string): Promise<InvitePreview> {
  const { member, business, inviterName } = await getOpenInvite(database, token, clock.now());
  return { ...member, businessName: business.name, inviterName, currency: config.CURRENCY };
}

export async function acceptInvite(
  context: ServerContext,
  { token, displayName, password }: AcceptInviteInput,
): Promise<Session> {
  const now = context.clock.now();
  const invite = await getOpenInvite(context.database, token, now);
  const passwordHash = await hashPassword(password);

  return runTransaction(context.database, async transaction => {
    const business = await lockBusiness(transaction, invite.business.id);
    // A resend, a revocation or another acceptance can have committed before the lock.
    getRowOrLinkExpired(
      await transaction
        .delete(invites)
        .where(eq(invites.tokenHash, hashSecretToken(token)))
        .returning(),
    );

    const user = await prepareJoiningUser(transaction, invite.member.email, passwordHash);
    const member = getOnlyRow(
      await transaction
        .update(members)
        .set({ userId: user.id, displayName, status: 'active' })
        .where(eq(members.id, invite.member.id))
        .returning(),
    );
    // A sign-in that raced with an earlier removal can have left a session, which must not become valid again.
    await revokeMemberSessions(transaction, member.id);
    await reroutePendingOrders(transaction, business.id);
    return startSession(transaction, context, member, business);
  });
}
