import { addHours } from 'date-fns/addHours';
import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { getOnlyRow, runTransaction, type Transaction } from '../../database/database.js';
import { ApiError } from '../../http/apiError.js';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimits.js';
import { createSecretToken, hashSecretToken } from '../../utils/secretTokens.js';
import { members, type Member } from '../accounts/accounts.tables.js';
import { enqueueMail } from '../notifications/enqueueNotification.js';
import { lockBusinessAsAdmin } from './admins.js';
import type { InviteInput, TeamMember } from './team.schemas.js';
import { invites } from './team.tables.js';
import { findTeamRows, getTeamRow, toTeamMember, type TeamRow } from './teamMembers.js';

const INVITE_LIFETIME_DAYS = 14;
const INVITES_PER_BUSINESS: RateLimit = { name: 'invite_business', maxCount: 200, windowSeconds: 3600 };
const INVITES_PER_ADDRESS: RateLimit = { name: 'invite_address', maxCount: 10, windowSeconds: 3600 };
const ROLE_LABELS = { buyer: 'Buyer', approver: 'Approver', admin: 'Admin' };

async function consumeInviteRateLimits(context: MemberContext, email: string): Promise<void> {
  await consumeRateLimit(context, INVITES_PER_BUSINESS, context.business.id);
  await consumeRateLimit(context, INVITES_PER_ADDRESS, `${context.business.id} ${email}`);
}

function createConflictError(code: string, member: Member, problem: string): ApiError {
  const message = `${member.email} ${problem}.`;
  return new ApiError(409, code, message, { memberId: member.id, fields: { email: message } });
}

function assertInvited({ member }: TeamRow): void {
  if (member.status === 'active') throw createConflictError('already_member', member, 'is already a member');
}

/** Replaces the member's link, which cancels the previous one. */
async function sendInvite(transaction: Transaction, context: MemberContext, member: Member): Promise<TeamMember> {
  const now = context.clock.now();
  const token = createSecretToken();
  const expiresAt = addHours(now, INVITE_LIFETIME_DAYS * 24);
  const invite = { tokenHash: hashSecretToken(token), inviterId: context.member.id, expiresAt };
  await transaction
    .insert(invites)
    .values({ memberId: member.id, ...invite })
    .onConflictDoUpdate({ target: invites.memberId, set: invite });

  await enqueueMail(transaction, member.email, {
    title: `Join ${context.business.name} on Tallycrate`,
    body: `${context.member.displayName} invited you to buy, approve and track your team's orders in one app.`,
    details: [
      { label: 'Invited by', value: context.member.email },
      { label: 'Your roles', value: member.roles.map(role => ROLE_LABELS[role]).join(', ') },
    ],
    path: `/app/invite?token=${token}`,
    buttonLabel: 'Accept invite',
    footnote: `The invite works for ${INVITE_LIFETIME_DAYS} days. If you weren't expecting it, ignore this e-mail.`,
  });
  return toTeamMember({ member, inviteExpiresAt: expiresAt }, now);
}

/** Reads no other business, so the inviter learns nothing about the address. A former member keeps their row. */
export async function inviteMember(context: MemberContext, { email, ...access }: InviteInput): Promise<TeamMember> {
  await consumeInviteRateLimits(context, email);
  return runTransaction(context.database, async transaction => {
    const business = await lockBusinessAsAdmin(transaction, context);
    const now = context.clock.now();
    const [existingRow] = await findTeamRows(transaction, business.id, eq(members.email, email));
    if (existingRow) assertInvited(existingRow);
    if (existingRow?.inviteExpiresAt && existingRow.inviteExpiresAt > now) {
      throw createConflictError('already_invited', existingRow.member, 'already has an open invite');
    }

    const values = { ...access, status: 'invited' } as const;
    const member = getOnlyRow(
      await transaction
        .insert(members)
        .values({ ...values, businessId: business.id, email, displayName: email, createdAt: now })
        .onConflictDoUpdate({ target: [members.businessId, members.email], set: values })
        .returning(),
    );
    return sendInvite(transaction, context, member);
  });
}

export async function resendInvite(context: MemberContext, memberId: string): Promise<TeamMember> {
  const { member } = await getTeamRow(context.database, context.business.id, memberId);
  await consumeInviteRateLimits(context, member.email);
  return runTransaction(context.database, async transaction => {
    const business = await lockBusinessAsAdmin(transaction, context);
    const row = await getTeamRow(transaction, business.id, memberId);
    assertInvited(row);
    return sendInvite(transaction, context, row.member);
  });
}

export async function revokeInvite(context: MemberContext, memberId: string): Promise<void> {
  await runTransaction(context.database, async transaction => {
    const business = await lockBusinessAsAdmin(transaction, context);
    assertInvited(await getTeamRow(transaction, business.id, memberId));
    await transaction.delete(invites).where(eq(invites.memberId, memberId));
    await transaction.update(members).set({ status: 'removed' }).where(eq(members.id, memberId));
  });
}
