import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMember } from '../../hooks/core/useMember';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme/spacing';
import type { Order, OrderDetail } from '../../types/orders';
import { hasRole } from '../../utils/roles';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { Notice } from '../shared/Notice';
import { getOrderHeadline } from './orderProgress';
import { OrderStatusBadge } from './OrderStatusBadge';
import { OrderTimeline } from './OrderTimeline';

export function OrderProgressCard({ detail }: { detail: OrderDetail }): ReactElement {
  const { order } = detail;
  const { caption, title } = getOrderHeadline(detail);
  return (
    <Card>
      <View style={styles.heading}>
        <View accessible style={styles.headline}>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
          <AppText variant="title">{title}</AppText>
        </View>
        <OrderStatusBadge status={order.status} />
      </View>
      <ApprovalNotices order={order} />
      <OrderTimeline order={order} />
    </Card>
  );
}

function ApprovalNotices({ order }: { order: Order }): ReactElement {
  const navigation = useAppNavigation();
  const isAdmin = hasRole(useMember(), 'admin');
  const { status, approvalReasons, approvalNote, approverName, waitingForNames } = order;
  const isPending = status === 'pending_approval';
  const waitingTitle = waitingForNames.length > 0 ? `Waiting for ${waitingForNames.join(' or ')}` : 'No approver yet';
  const canInviteApprover = isAdmin && isPending && waitingForNames.length === 0;
  const inviteAction = {
    label: 'Invite an approver',
    onPress: () => navigation.navigate('InviteMember', { role: 'approver' }),
  };
  return (
    <>
      {!!approvalNote && (
        <Notice
          tone={status === 'rejected' ? 'error' : 'success'}
          icon="message-text-outline"
          title={`Note from ${approverName}`}
          message={approvalNote}
        />
      )}
      {approvalReasons.length > 0 && (
        <Notice
          tone={isPending ? 'warning' : 'neutral'}
          icon="shield-alert-outline"
          title={isPending ? waitingTitle : 'Why it needed approval'}
          message={approvalReasons.map(reason => reason.message).join('\n')}
          action={canInviteApprover ? inviteAction : undefined}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  headline: { flexShrink: 1 },
});
