import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LedgerEntryCard } from '../../components/payments/LedgerEntryCard';
import { PaymentOverview } from '../../components/payments/PaymentOverview';
import { EmptyState } from '../../components/shared/EmptyState';
import { ListSkeleton } from '../../components/shared/ListSkeleton';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { PagedList } from '../../components/shared/PagedList';
import { QueryView } from '../../components/shared/QueryView';
import { Screen } from '../../components/shared/Screen';
import { SectionTitle } from '../../components/shared/SectionTitle';
import { TopBar } from '../../components/shared/TopBar';
import { usePaymentMethodsQuery } from '../../hooks/checkout/usePaymentMethodsQuery';
import { useLedgerQuery } from '../../hooks/finance/useLedgerQuery';
import { spacing } from '../../theme/spacing';

const SKELETON = <ListSkeleton rowCount={3} rowHeight={150} />;

export function PaymentsScreen(): ReactElement {
  const methodsQuery = usePaymentMethodsQuery();
  const ledgerQuery = useLedgerQuery();

  // The balances are the sum of the entries, so a pull refreshes both.
  const refetch: typeof ledgerQuery.refetch = async () =>
    (await Promise.all([ledgerQuery.refetch(), methodsQuery.refetch()]))[0];

  return (
    <Screen>
      <TopBar title="Payment and credit" />
      <OfflineBanner />
      <QueryView query={methodsQuery} skeleton={SKELETON}>
        {methods => (
          <PagedList
            query={{ ...ledgerQuery, refetch }}
            keyExtractor={entry => String(entry.id)}
            renderItem={({ item }) => <LedgerEntryCard entry={item} />}
            skeleton={SKELETON}
            header={
              <View style={styles.header}>
                <PaymentOverview methods={methods} />
                <SectionTitle title="Activity" style={styles.activityTitle} />
              </View>
            }
            empty={
              <EmptyState
                isCompact
                illustration="documents"
                title="No activity yet"
                message="Charges, refunds and your payments appear here."
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  activityTitle: { marginTop: spacing.sm },
});
