import type { ReactElement } from 'react';
import { ConnectionDetails } from '../../components/accounting/ConnectionDetails';
import { SyncProblems } from '../../components/accounting/SyncProblems';
import { SyncStatusCard } from '../../components/accounting/SyncStatusCard';
import { ExportRow } from '../../components/dashboard/ExportRow';
import { AdminOnlyView } from '../../components/shared/AdminOnlyView';
import { EmptyState } from '../../components/shared/EmptyState';
import { ListGroup } from '../../components/shared/ListGroup';
import { ListSkeleton } from '../../components/shared/ListSkeleton';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { QueryView } from '../../components/shared/QueryView';
import { Screen } from '../../components/shared/Screen';
import { ScrollContent } from '../../components/shared/ScrollContent';
import { TopBar } from '../../components/shared/TopBar';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { useMember } from '../../hooks/core/useMember';
import { useAccountingQuery } from '../../hooks/finance/useAccounting';
import type { AppScreenProps } from '../../navigation/routes';
import { hasRole } from '../../utils/roles';

export function AccountingScreen({ navigation }: AppScreenProps<'Accounting'>): ReactElement {
  const isAdmin = hasRole(useMember(), 'admin');
  const isOffline = useIsOffline();
  const query = useAccountingQuery({ isLive: true });
  if (!isAdmin) {
    return <AdminOnlyView title="Accounting" message="Only admins can manage the accounting sync." />;
  }
  return (
    <Screen>
      <TopBar title="Accounting" />
      <OfflineBanner message="Reconnect to change the sync." />
      <QueryView query={query} skeleton={<ListSkeleton rowCount={2} rowHeight={160} />}>
        {status => (
          <ScrollContent onRefresh={query.refetch}>
            {status.connection ? (
              <>
                <SyncStatusCard status={status} />
                <SyncProblems status={status} />
                <ConnectionDetails connection={status.connection} />
              </>
            ) : (
              <>
                <EmptyState
                  illustration="documents"
                  title="Keep your books up to date"
                  message="Send every order and credit note to your accounting partner, with its lines, tax and cost centre."
                  action={{
                    label: 'Connect a partner',
                    icon: 'link-variant',
                    isDisabled: isOffline,
                    onPress: () => navigation.navigate('AccountingForm'),
                  }}
                />
                <ListGroup title="Or send a file">
                  <ExportRow />
                </ListGroup>
              </>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
