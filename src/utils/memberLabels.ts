import type { IconName } from '../components/shared/Icon';
import type { Role } from '../types/member';
import { formatMoney } from './money';

export const ROLE_DETAILS: Record<Role, { label: string; description: string; icon: IconName }> = {
  buyer: { label: 'Buyer', description: 'Orders and receives deliveries', icon: 'cart-outline' },
  approver: {
    label: 'Approver',
    description: "Approves or rejects colleagues' orders",
    icon: 'clipboard-check-outline',
  },
  admin: { label: 'Admin', description: 'Manages team, policies and spend', icon: 'shield-account-outline' },
};

const ROLES_BY_RANK: Role[] = ['admin', 'approver', 'buyer'];

export function sortRoles(roles: Role[]): Role[] {
  return ROLES_BY_RANK.filter(role => roles.includes(role));
}

/** ['buyer', 'admin'] → "Admin, Buyer" */
export function formatRoles(roles: Role[]): string {
  return sortRoles(roles)
    .map(role => ROLE_DETAILS[role].label)
    .join(', ');
}

export function formatApprovalLimit(limitCents: number | null, currency?: string): string {
  if (limitCents === null) {
    return 'No order limit';
  }
  return limitCents === 0 ? 'Every order needs approval' : `Up to ${formatMoney(limitCents, currency)} an order`;
}
