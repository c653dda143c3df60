import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CredentialCard } from '../../components/documents/CredentialCard';
import { SubmissionList } from '../../components/documents/SubmissionList';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { Screen } from '../../components/shared/Screen';
import { SegmentedControl } from '../../components/shared/SegmentedControl';
import { TopBar } from '../../components/shared/TopBar';
import { useMember } from '../../hooks/core/useMember';
import { useCredentialsQuery, type CredentialScope } from '../../hooks/finance/useSubmissions';
import type { AppScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/spacing';
import { hasRole } from '../../utils/roles';

const SCOPES = [
  { value: 'mine', label: 'Mine' },
  { value: 'team', label: 'Whole team' },
] as const;

export function CredentialsScreen({ navigation }: AppScreenProps<'Credentials'>): ReactElement {
  const isAdmin = hasRole(useMember(), 'admin');
  const [scope, setScope] = useState<CredentialScope>('mine');
  const query = useCredentialsQuery(scope);
  return (
    <Screen>
      <TopBar title="Credentials" subtitle="For specialty products" />
      <OfflineBanner message="Reconnect to add or withdraw a credential." />
      {isAdmin && (
        <View style={styles.pinned}>
          <SegmentedControl options={SCOPES} value={scope} onChange={setScope} />
        </View>
      )}
      <SubmissionList
        query={query}
        renderCard={(credential, credentials) => <CredentialCard credential={credential} credentials={credentials} />}
        emptyTitle={scope === 'mine' ? 'No credentials' : 'No team credentials'}
        emptyMessage="Medical, lab and trade products need the buyer's own license. Upload it once to unlock them."
        addLabel="Add a credential"
        onAdd={() => navigation.navigate('CredentialForm')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
