import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CredentialCard } from '../../components/documents/CredentialCard';
import { Button } from '../../components/shared/Button';
import { EmptyState } from '../../components/shared/EmptyState';
import { ListSkeleton } from '../../components/shared/ListSkeleton';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { PagedList } from '../../components/shared/PagedList';
import { Screen } from '../../components/shared/Screen';
import { SegmentedControl } from '../../components/shared/SegmentedControl';
import { StickyFooter } from '../../components/shared/StickyFooter';
import { TopBar } from '../../components/shared/TopBar';
import { useIsOffline } from '../../hooks/core/useIsOffline';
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
  const credentials = query.data?.pages.flatMap(page => page.items) ?? [];
  const addAction = {
    label: 'Add a credential',
    icon: 'plus',
    isDisabled: useIsOffline(),
    onPress: () => navigation.navigate('CredentialForm'),
  } as const;
  return (
    <Screen>
      <TopBar title="Credentials" subtitle="For specialty products" />
      <OfflineBanner message="Reconnect to add or withdraw a credential." />
      {isAdmin && (
        <View style={styles.pinned}>
          <SegmentedControl options={SCOPES} value={scope} onChange={setScope} />
        </View>
      )}
      <PagedList
        query={query}
        keyExtractor={credential => credential.id}
        renderItem={({ item }) => <CredentialCard credential={item} credentials={credentials} />}
        skeleton={<ListSkeleton rowCount={3} rowHeight={136} />}
        empty={
          <EmptyState
            illustration="documents"
            title={scope === 'mine' ? 'No credentials' : 'No team credentials'}
            message="Medical, lab and trade products need the buyer's own license. Upload it once to unlock them."
            action={addAction}
          />
        }
      />
      {credentials.length > 0 && (
        <StickyFooter>
          <Button {...addAction} />
        </StickyFooter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
