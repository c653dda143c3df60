import type { ReactElement } from 'react';
import { ExemptionCard } from '../../components/documents/ExemptionCard';
import { SubmissionList } from '../../components/documents/SubmissionList';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { Screen } from '../../components/shared/Screen';
import { TopBar } from '../../components/shared/TopBar';
import { useExemptionsQuery } from '../../hooks/finance/useSubmissions';
import type { AppScreenProps } from '../../navigation/routes';

export function ExemptionsScreen({ navigation }: AppScreenProps<'Exemptions'>): ReactElement {
  const query = useExemptionsQuery();
  return (
    <Screen>
      <TopBar title="Tax exemptions" subtitle="Applied at checkout" />
      <OfflineBanner message="Reconnect to add or withdraw a certificate." />
      <SubmissionList
        query={query}
        renderCard={(exemption, exemptions) => <ExemptionCard exemption={exemption} exemptions={exemptions} />}
        emptyTitle="No tax exemptions"
        emptyMessage="Upload a certificate, and eligible products ship to its region free of tax."
        addLabel="Add a certificate"
        onAdd={() => navigation.navigate('ExemptionForm')}
      />
    </Screen>
  );
}
