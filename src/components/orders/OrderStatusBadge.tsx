import type { ReactElement } from 'react';
import type { OrderStatus } from '../../types/orders';
import { Badge, type BadgeProps } from '../shared/Badge';

export const ORDER_STATUS_BADGES: Record<OrderStatus, BadgeProps> = {
  pending_approval: { label: 'Pending approval', tone: 'warning', icon: 'timer-sand' },
  placed: { label: 'Placed', tone: 'info', icon: 'package-variant-closed' },
  shipped: { label: 'Shipped', tone: 'info', icon: 'truck-fast-outline' },
  partially_received: { label: 'Partly received', tone: 'warning', icon: 'package-variant' },
  received: { label: 'Received', tone: 'success', icon: 'check-circle-outline' },
  rejected: { label: 'Rejected', tone: 'error', icon: 'close-circle-outline' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'cancel' },
};

export function OrderStatusBadge({ status }: { status: OrderStatus }): ReactElement {
  return <Badge variant="dashed" {...ORDER_STATUS_BADGES[status]} />;
}
