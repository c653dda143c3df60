import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import type { Order, OrderEvent, OrderStatus } from '../../types/orders';
import { formatDateTime } from '../../utils/dates';
import { AppText } from '../shared/AppText';
import { Icon } from '../shared/Icon';

const MARKER_SIZE = 20;

const EVENT_TITLES: Record<OrderEvent['kind'], string> = {
  submitted: 'Submitted',
  placed: 'Placed',
  approved: 'Approved and placed',
  rejected: 'Rejected',
  expired: 'Expired unapproved',
  cancelled: 'Cancelled',
  shipped: 'Shipped',
  delivered: 'Delivered by carrier',
  partially_received: 'Partly received',
  received: 'Received',
  credited: 'Credited',
};

const UPCOMING_TITLES: Partial<Record<OrderStatus, string[]>> = {
  pending_approval: ['Approved and placed', 'Shipped', 'Received'],
  placed: ['Shipped', 'Received'],
  shipped: ['Received'],
  partially_received: ['Received'],
};

interface TimelineStep {
  title: string;
  state: 'done' | 'current' | 'ended' | 'upcoming';
  time?: string;
  detail?: string;
}

function listSteps({ timeline, status }: Order): TimelineStep[] {
  const upcomingTitles = UPCOMING_TITLES[status] ?? [];
  const finalState = status === 'received' ? 'done' : 'ended';
  const lastState = upcomingTitles.length > 0 ? 'current' : finalState;
  const pastSteps = timeline.map(({ kind, actorName, note, createdAt }, index): TimelineStep => {
    // An approver's note has its own notice above the timeline.
    const visibleNote = kind === 'approved' || kind === 'rejected' ? null : note;
    return {
      title: EVENT_TITLES[kind],
      state: index === timeline.length - 1 ? lastState : 'done',
      time: formatDateTime(createdAt),
      detail: [actorName, visibleNote].filter(Boolean).join(' · '),
    };
  });
  return [...pastSteps, ...upcomingTitles.map((title): TimelineStep => ({ title, state: 'upcoming' }))];
}

export function OrderTimeline({ order }: { order: Order }): ReactElement {
  const steps = listSteps(order);
  return (
    <View role="list" aria-label="Timeline">
      {steps.map((step, index) => (
        <StepRow key={index} step={step} isLast={index === steps.length - 1} />
      ))}
    </View>
  );
}

function StepRow({ step, isLast }: { step: TimelineStep; isLast: boolean }): ReactElement {
  const { title, state, time, detail } = step;
  const isUpcoming = state === 'upcoming';
  return (
    <View accessible role="listitem" aria-label={isUpcoming ? `Not yet: ${title}` : undefined} style={styles.step}>
      <View style={styles.track}>
        <View style={[styles.marker, styles[state]]}>
          {state === 'done' && <Icon name="check" size={13} color="textInverse" />}
          {state === 'ended' && <Icon name="close" size={13} color="textInverse" />}
        </View>
        {!isLast && <View style={[styles.connector, state === 'done' && styles.done]} />}
      </View>
      <View style={[styles.texts, !isLast && styles.spaced]}>
        <View style={styles.titleRow}>
          <AppText variant={isUpcoming ? 'body' : 'label'} color={isUpcoming ? 'textSecondary' : 'text'}>
            {title}
          </AppText>
          {!!time && (
            <AppText variant="caption" color="textSecondary">
              {time}
            </AppText>
          )}
        </View>
        {!!detail && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  done: { backgroundColor: colors.success },
  ended: { backgroundColor: colors.neutral },
  current: { borderWidth: 5, borderColor: colors.brand },
  upcoming: { borderWidth: 2, borderColor: colors.outlineLight },
  connector: { flex: 1, width: 2, backgroundColor: colors.divider },
  texts: { flex: 1 },
  spaced: { paddingBottom: spacing.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
