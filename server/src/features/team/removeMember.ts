import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { runTransaction, type Transaction } from '../../database/database.js';
import { members, type Member } from '../accounts/accounts.tables.js';
import { reroutePendingOrders } from '../approvals/reroutePendingOrders.js';
import { revokeMemberSessions } from '../auth/sessions.js';
import { carts } from '../cart/cart.tables.js';
import { transferSharedLists } from '../lists/manageLists.js';
import { cancelPendingOrdersOfBuyer } from '../orders/closePendingOrder.js';
import { assertNotLastAdmin, findLongestServingAdmin, lockBusinessAsAdmin } from './admins.js';
import { invites } from './team.tables.js';
import { getTeamRow } from './teamMembers.js';

/** Ends a membership, and passes its shared lists to an admin. The caller holds the business's lock. */
export async function deactivateMember(
  transaction: Transaction,
  context: MemberContext,
  member: Member,
): Promise<void> {
  await assertNotLastAdmin(transaction, member);
  await transaction.update(members).set({ status: 'removed' }).where(eq(members.id, member.id));
  await transaction.delete(invites).where(eq(invites.memberId, member.id));
  await transaction.delete(carts).where(eq(carts.memberId, member.id));
  const successor =
    member.id === context.member.id ? await findLongestServingAdmin(transaction, member.businessId) : context.member;
  if (successor) await transferSharedLists(transaction, member.id, successor.id);
  await revokeMemberSessions(transaction, member.id);
  await cancelPendingOrdersOfBuyer(transaction, context, member.id);
  await reroutePendingOrders(transaction, context.business.id);
}

export async function removeMember(context: MemberContext, memberId: string): Promise<void> {
  await runTransaction(context.database, async transaction => {
    const business = await lockBusinessAsAdmin(transaction, context);
    const { member } = await getTeamRow(transaction, business.id, memberId);
    await deactivateMember(transaction, context, member);
  });
}
