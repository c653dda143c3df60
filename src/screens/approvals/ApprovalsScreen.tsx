import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ApprovalCard } from '../../components/approvals/ApprovalCard';
import { PushPermissionNotice } from '../../components/device/PushPermissionNotice';
import { EmptyState } from '../../components/shared/EmptyState';
import { ListSkeleton } from '../../components/shared/ListSkeleton';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { PagedList } from '../../components/shared/PagedList';
import { Screen } from '../../components/shared/Screen';
import { SegmentedControl } from '../../components/shared/SegmentedControl';
import { TopBar } from '../../components/shared/TopBar';
import { useApprovalListQuery } from '../../hooks/approvals/useApprovals';
import { useWaitingApprovalCount } from '../../hooks/approvals/useWaitingApprovalCount';
import type { AppScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/spacing';
import type { ApprovalState } from '../../types/governance';

const EMPTY_TEXTS = {
  waiting: { title: "You're all caught up", message: 'Orders that need your approval appear here.' },
  decided: { title: 'No decisions yet', message: 'Orders stay here after they are approved or rejected.' },
};

export function ApprovalsScreen({ navigation }: AppScreenProps<'Approvals'>): ReactElement {
  const [state, setState] = useState<ApprovalState>('waiting');
  const query = useApprovalListQuery(state);
  const waitingCount = useWaitingApprovalCount();
  const options = [
    { value: 'waiting', label: waitingCount > 0 ? `Waiting · ${waitingCount}` : 'Waiting' },
    { value: 'decided', label: 'Decided' },
  ] as const;

  return (
    <Screen>
      <TopBar title="Approvals" />
      <OfflineBanner message="Reconnect to approve or reject." />
      <View style={styles.segments}>
        <SegmentedControl options={options} value={state} onChange={setState} />
      </View>
      <PagedList
        key={state}
        query={query}
        keyExtractor={approval => approval.id}
        renderItem={({ item }) => <ApprovalCard approval={item} />}
        header={<PushPermissionNotice message="Know as soon as an order needs your approval." style={styles.notice} />}
        skeleton={<ListSkeleton rowCount={3} rowHeight={260} />}
        empty={
          <EmptyState
            illustration="approvals"
            {...EMPTY_TEXTS[state]}
            action={{ label: 'See orders', onPress: () => navigation.popTo('Tabs', { screen: 'OrdersTab' }) }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  notice: { marginBottom: spacing.md },
});
