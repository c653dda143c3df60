import { and, eq, ne, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { runTransaction, type Transaction } from '../../database/database.js';
import { deleteMemberDocuments } from '../credentials/deleteMemberDocuments.js';
import { deletePersonalLists } from '../lists/manageLists.js';
import { deleteMemberReviews } from '../reviews/deleteReviews.js';
import { deactivateMember } from '../team/removeMember.js';
import { members, users, type User } from './accounts.tables.js';
import { lockBusiness } from './businesses.js';
import { confirmPassword, lockConfirmedUser } from './users.js';

/** Deletes the user and the personal data of their past memberships. Orders and invoices keep their snapshots. */
export async function eraseUser(transaction: Transaction, user: User): Promise<void> {
  const memberships = await transaction.select({ id: members.id }).from(members).where(eq(members.userId, user.id));
  for (const { id } of memberships) {
    await deleteMemberReviews(transaction, id);
    await deleteMemberDocuments(transaction, id);
    await deletePersonalLists(transaction, id);
  }
  // Orders refer to the member's row, so it stays, anonymized. An open invite to the address still needs the address.
  await transaction
    .update(members)
    .set({ email: sql`${members.id} || '@deleted.invalid'`, displayName: 'Former member' })
    .where(and(eq(members.userId, user.id), ne(members.status, 'invited')));
  await transaction.delete(users).where(eq(users.id, user.id));
}

export async function deleteAccount(context: MemberContext, currentPassword: string): Promise<void> {
  const user = await confirmPassword(context, currentPassword);
  await runTransaction(context.database, async transaction => {
    await lockBusiness(transaction, context.business.id);
    await lockConfirmedUser(transaction, user);
    await deactivateMember(transaction, context, context.member);
    await eraseUser(transaction, user);
  });
}
