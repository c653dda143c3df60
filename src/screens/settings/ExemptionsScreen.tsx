import type { ReactElement } from 'react';
import { ExemptionCard } from '../../components/documents/ExemptionCard';
import { Button } from '../../components/shared/Button';
import { EmptyState } from '../../components/shared/EmptyState';
import { ListSkeleton } from '../../components/shared/ListSkeleton';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { PagedList } from '../../components/shared/PagedList';
import { Screen } from '../../components/shared/Screen';
import { StickyFooter } from '../../components/shared/StickyFooter';
import { TopBar } from '../../components/shared/TopBar';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { useExemptionsQuery } from '../../hooks/finance/useSubmissions';
import type { AppScreenProps } from '../../navigation/routes';

export function ExemptionsScreen({ navigation }: AppScreenProps<'Exemptions'>): ReactElement {
  const query = useExemptionsQuery();
  const exemptions = query.data?.pages.flatMap(page => page.items) ?? [];
  const addAction = {
    label: 'Add a certificate',
    icon: 'plus',
    isDisabled: useIsOffline(),
    onPress: () => navigation.navigate('ExemptionForm'),
  } as const;
  return (
    <Screen>
      <TopBar title="Tax exemptions" subtitle="Applied at checkout" />
      <OfflineBanner message="Reconnect to add or withdraw a certificate." />
      <PagedList
        query={query}
        keyExtractor={exemption => exemption.id}
        renderItem={({ item }) => <ExemptionCard exemption={item} exemptions={exemptions} />}
        skeleton={<ListSkeleton rowCount={3} rowHeight={136} />}
        empty={
          <EmptyState
            illustration="documents"
            title="No tax exemptions"
            message="Upload a certificate, and eligible products ship to its region free of tax."
            action={addAction}
          />
        }
      />
      {exemptions.length > 0 && (
        <StickyFooter>
          <Button {...addAction} />
        </StickyFooter>
      )}
    </Screen>
  );
}
