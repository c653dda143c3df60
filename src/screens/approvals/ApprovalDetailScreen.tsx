import { type ReactElement, useState } from 'react';
import { ApprovalSummary } from '../../components/approvals/ApprovalSummary';
import { DecisionButtons } from '../../components/approvals/DecisionButtons';
import { OrderDetailSkeleton } from '../../components/orders/OrderDetailSkeleton';
import { OrderFacts } from '../../components/orders/OrderFacts';
import { OrderLinesCard } from '../../components/orders/OrderLinesCard';
import { Button } from '../../components/shared/Button';
import { Card } from '../../components/shared/Card';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { QueryView } from '../../components/shared/QueryView';
import { Screen } from '../../components/shared/Screen';
import { ScrollContent } from '../../components/shared/ScrollContent';
import { StickyFooter } from '../../components/shared/StickyFooter';
import { TextField } from '../../components/shared/TextField';
import { TopBar } from '../../components/shared/TopBar';
import { UnsavedChangesGuard } from '../../components/shared/UnsavedChangesGuard';
import { useApprovalQuery } from '../../hooks/approvals/useApprovals';
import type { AppScreenProps } from '../../navigation/routes';

export function ApprovalDetailScreen({ navigation, route }: AppScreenProps<'ApprovalDetail'>): ReactElement {
  const query = useApprovalQuery(route.params.orderId);
  const [note, setNote] = useState('');

  return (
    <Screen>
      <TopBar title={query.data ? `Review ${query.data.number}` : 'Review order'} />
      {query.data && <OfflineBanner message="Reconnect to approve or reject." />}
      <QueryView query={query} skeleton={<OrderDetailSkeleton />}>
        {approval => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <Card>
                <ApprovalSummary approval={approval} />
              </Card>
              <OrderLinesCard order={approval} />
              <OrderFacts order={approval} />
              {approval.canDecide && (
                <TextField
                  label="Note with your approval (optional)"
                  multiline
                  maxLength={1000}
                  value={note}
                  onChangeText={setNote}
                />
              )}
            </ScrollContent>
            <StickyFooter>
              {approval.canDecide ? (
                <DecisionButtons approval={approval} approvalNote={note} />
              ) : (
                <Button label="See all approvals" variant="secondary" onPress={() => navigation.popTo('Approvals')} />
              )}
            </StickyFooter>
            <UnsavedChangesGuard hasUnsavedChanges={approval.canDecide && note.trim() !== ''} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
