import { eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Member, Role } from '../accounts/accounts.tables.js';
import { orders, type Order } from './orders.tables.js';
import { canTransition } from './transitionOrder.js';

/** A member, or placeholders for one in a prepared query. */
interface Viewer {
  id: string | Placeholder;
  businessId: string | Placeholder;
  roles: Role[];
}

export function matchRoutedOrders(member: Viewer): SQL {
  return sql`${orders.routedApproverIds} @> array[${member.id}::uuid]`;
}

/** Buyers see their own orders, approvers also those routed to them, and admins all of the business's. */
export function listVisibilityScopes(member: Viewer): SQL[] {
  const isInBusiness = eq(orders.businessId, member.businessId);
  if (member.roles.includes('admin')) return [isInBusiness];
  const scopes = [eq(orders.buyerId, member.id)];
  if (member.roles.includes('approver')) scopes.push(matchRoutedOrders(member));
  return scopes.map(scope => sql`(${isInBusiness} and ${scope})`);
}

export function matchVisibleOrders(member: Member): SQL {
  return sql`(${sql.join(listVisibilityScopes(member), sql` or `)})`;
}

export function isOrderOwner(member: Member, order: Order): boolean {
  return order.buyerId === member.id || member.roles.includes('admin');
}

export function canCancelOrder(member: Member, order: Order): boolean {
  return isOrderOwner(member, order) && canTransition(order, 'cancelled');
}

export function isRoutedTo(member: Member, order: Order): boolean {
  return order.routedApproverIds?.includes(member.id) ?? false;
}

export function hasExpired(order: Order, now: Date): boolean {
  return order.status === 'pending_approval' && order.expiresAt !== null && order.expiresAt <= now;
}
