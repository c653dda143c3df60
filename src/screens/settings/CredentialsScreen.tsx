import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CredentialCard } from '../../components/documents/CredentialCard';
import { isSubmissionActive } from '../../components/documents/isSubmissionActive';
import { Button } from '../../components/shared/Button';
import { EmptyState } from '../../components/shared/EmptyState';
import { ListSkeleton } from '../../components/shared/ListSkeleton';
import { Notice } from '../../components/shared/Notice';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { PagedList } from '../../components/shared/PagedList';
import { Screen } from '../../components/shared/Screen';
import { SegmentedControl } from '../../components/shared/SegmentedControl';
import { StickyFooter } from '../../components/shared/StickyFooter';
import { TopBar } from '../../components/shared/TopBar';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { useMember } from '../../hooks/core/useMember';
import { useCredentialsQuery, useCredentialTypesQuery, type CredentialScope } from '../../hooks/finance/useSubmissions';
import type { AppScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/spacing';
import { hasRole } from '../../utils/roles';

const SCOPES = [
  { value: 'mine', label: 'Mine' },
  { value: 'team', label: 'Whole team' },
] as const;

export function CredentialsScreen({ route, navigation }: AppScreenProps<'Credentials'>): ReactElement {
  const neededType = route.params?.type;
  const isAdmin = hasRole(useMember(), 'admin');
  const [scope, setScope] = useState<CredentialScope>('mine');
  const query = useCredentialsQuery(scope);
  const addAction = {
    label: 'Add a credential',
    icon: 'plus',
    isDisabled: useIsOffline(),
    onPress: () => navigation.navigate('CredentialForm', { type: neededType }),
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
      {!!neededType && <NeededCredentialNotice type={neededType} />}
      <PagedList
        query={query}
        keyExtractor={credential => credential.id}
        renderItem={({ item }) => <CredentialCard credential={item} />}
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
      {!!query.data?.pages[0]?.items.length && (
        <StickyFooter>
          <Button {...addAction} />
        </StickyFooter>
      )}
    </Screen>
  );
}

/** Names what the product that linked here needs, until the member has uploaded it. */
function NeededCredentialNotice({ type }: { type: string }): ReactElement | null {
  const label = useCredentialTypesQuery().data?.find(candidate => candidate.type === type)?.label;
  const credentials = useCredentialsQuery('mine').data?.pages.flatMap(page => page.items);
  if (
    !label ||
    !credentials ||
    credentials.some(credential => credential.type === type && isSubmissionActive(credential))
  ) {
    return null;
  }
  return (
    <View style={styles.pinned}>
      <Notice title={`${label} needed`} message="Add yours. You can buy the product once it is approved." />
    </View>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
