import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import type { MemberContext, ServerContext } from '../../context.js';
import { runTransaction, type Transaction } from '../../database/database.js';
import { ApiError } from '../../http/apiError.js';
import type { SignInInput } from '../auth/auth.schemas.js';
import { authenticateUser, lockAuthenticatedUser } from '../auth/authenticateUser.js';
import { deleteMemberDocuments } from '../credentials/deleteMemberDocuments.js';
import { deletePersonalLists } from '../lists/manageLists.js';
import { orderLines, orders } from '../orders/orders.tables.js';
import { lockProducts } from '../orders/stock.js';
import { deleteMemberReviews } from '../reviews/deleteReviews.js';
import { reviews } from '../reviews/reviews.tables.js';
import { deactivateMember } from '../team/removeMember.js';
import { members, users, type User } from './accounts.tables.js';
import { lockBusiness } from './businesses.js';
import { confirmPassword, findActiveMembership, lockConfirmedUser } from './users.js';

/** Locks the products of the user's pending orders and reviews at once: separate locks would break the id order. */
export async function lockUserProducts(transaction: Transaction, user: User): Promise<void> {
  const memberIds = transaction.select({ id: members.id }).from(members).where(eq(members.userId, user.id));
  const rows = await transaction
    .select({ productId: orderLines.productId })
    .from(orders)
    .innerJoin(orderLines, eq(orderLines.orderId, orders.id))
    .where(and(inArray(orders.buyerId, memberIds), eq(orders.status, 'pending_approval')))
    .union(
      transaction.select({ productId: reviews.productId }).from(reviews).where(inArray(reviews.memberId, memberIds)),
    );
  const productIds = rows.map(row => row.productId);
  await lockProducts(transaction, productIds);
}

/**
 * Deletes the user and the personal data of their past memberships. Orders and invoices keep their snapshots.
 * The caller has called `lockUserProducts`.
 */
export async function eraseUser(transaction: Transaction, user: User): Promise<void> {
  const memberships = await transaction.select({ id: members.id }).from(members).where(eq(members.userId, user.id));
  for (const { id } of memberships) {
    await deleteMemberReviews(transaction, id);
    await deleteMemberDocuments(transaction, id);
    await deletePersonalLists(transaction, id);
  }
  // Orders refer to the member's row, so it stays, anonymized.
  await transaction
    .update(members)
    .set({ email: sql`${members.id} || '@deleted.invalid'`, displayName: 'Former member' })
    .where(and(eq(members.userId, user.id), ne(members.status, 'invited')));
  // An open invite to return to a former business keeps the address, which is all that a new invite holds.
  await transaction
    .update(members)
    .set({ displayName: user.email })
    .where(and(eq(members.userId, user.id), eq(members.status, 'invited')));
  await transaction.delete(users).where(eq(users.id, user.id));
}

export async function deleteAccount(context: MemberContext, currentPassword: string): Promise<void> {
  const user = await confirmPassword(context, currentPassword);
  await runTransaction(context.database, async transaction => {
    await lockBusiness(transaction, context.business.id);
    await lockConfirmedUser(transaction, user);
    await lockUserProducts(transaction, user);
    await deactivateMember(transaction, context, context.member);
    await eraseUser(transaction, user);
  });
}

/** A user without a business has no session, so the request carries their e-mail address and password. */
export async function deleteUser(context: ServerContext, input: SignInInput, ipAddress: string): Promise<void> {
  const user = await authenticateUser(context, input, ipAddress);
  await runTransaction(context.database, async transaction => {
    // Joining a business takes this lock too, so no membership can begin after the check.
    await lockAuthenticatedUser(transaction, user, 'update');
    if (await findActiveMembership(transaction, user.email)) {
      throw new ApiError(409, 'already_in_business', 'This account is part of a business. Sign in to delete it.');
    }
    await lockUserProducts(transaction, user);
    await eraseUser(transaction, user);
  });
}
