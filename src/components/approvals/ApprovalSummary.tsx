import { differenceInHours } from 'date-fns/differenceInHours';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import type { Approval } from '../../types/governance';
import { formatTimeAgo } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { formatTimeLeft } from '../orders/orderProgress';
import { OrderStatusBadge } from '../orders/OrderStatusBadge';
import { AppText } from '../shared/AppText';
import { Avatar } from '../shared/Avatar';
import { Badge } from '../shared/Badge';
import { Notice } from '../shared/Notice';
import { ThumbnailRow } from '../shared/ThumbnailRow';
import { BudgetMeter } from './BudgetMeter';

const URGENT_HOURS = 36;

/** Who asks for how much and why, or else how the request ended. */
export function ApprovalSummary({ approval }: { approval: Approval }): ReactElement {
  const { budget, expiresAt, approvalReasons: reasons } = approval;
  const isWaiting = approval.status === 'pending_approval';
  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <Avatar name={approval.buyerName} />
        <View style={styles.heading}>
          <View style={styles.requester}>
            <AppText variant="subheading" numberOfLines={2}>
              {approval.buyerName}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {approval.number} · {formatTimeAgo(approval.createdAt)}
            </AppText>
          </View>
          <AppText variant="title" isTabular>
            {formatMoney(approval.totalCents, approval.currency)}
          </AppText>
        </View>
      </View>
      <View style={[styles.row, styles.products]}>
        <ThumbnailRow urls={approval.imageUrls} totalCount={approval.lineCount} maxCount={3} size={44} />
        {isWaiting && expiresAt ? (
          <TimeLeftBadge expiresAt={expiresAt} />
        ) : (
          <OrderStatusBadge status={approval.status} />
        )}
      </View>
      {isWaiting && (
        <Notice tone="warning" icon="shield-alert-outline" message={reasons.map(reason => reason.message)} />
      )}
      {!isWaiting && <Outcome approval={approval} />}
      {budget && (
        <BudgetMeter
          label={`${approval.costCentre} budget, ${budget.month}`}
          budget={budget}
          orderCents={approval.totalCents}
        />
      )}
    </View>
  );
}

function TimeLeftBadge({ expiresAt }: { expiresAt: string }): ReactElement {
  const isUrgent = differenceInHours(parseISO(expiresAt), new Date()) < URGENT_HOURS;
  return (
    <Badge
      label={formatTimeLeft(expiresAt)}
      tone={isUrgent ? 'error' : 'neutral'}
      icon={isUrgent ? 'clock-alert-outline' : 'clock-outline'}
      style={styles.badge}
    />
  );
}

function Outcome({ approval: { status, approverName, approvalNote } }: { approval: Approval }): ReactElement {
  const decision = `${status === 'rejected' ? 'Rejected' : 'Approved'} by ${approverName}`;
  return (
    <AppText variant="footnote" color="textSecondary">
      {approverName ? decision : 'Cancelled or expired before anyone decided'}
      {approvalNote && `: “${approvalNote}”`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heading: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  requester: { flexGrow: 1, flexBasis: 130 },
  products: { flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
  badge: { alignSelf: 'center' },
});
