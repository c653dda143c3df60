import type { ReactElement } from 'react';
import type { ProductSummary } from '../../types/catalog';
import { Badge, type BadgeProps } from '../shared/Badge';

const POLICY_BADGES = {
  preferred: { label: 'Preferred', tone: 'success', icon: 'check-decagram' },
  non_preferred: { label: 'Not preferred', tone: 'warning', icon: 'shield-alert-outline' },
  blocked: { label: 'Blocked', tone: 'error', icon: 'cancel' },
} as const satisfies Record<string, BadgeProps>;

export function PolicyBadge({ status }: { status: ProductSummary['policyStatus'] }): ReactElement | null {
  return status === 'none' ? null : <Badge {...POLICY_BADGES[status]} />;
}
