import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AddressForm } from '../../components/addresses/AddressForm';
import { EmptyState } from '../../components/shared/EmptyState';
import { QueryView } from '../../components/shared/QueryView';
import { Screen } from '../../components/shared/Screen';
import { Skeleton, SkeletonGroup } from '../../components/shared/Skeleton';
import { TopBar } from '../../components/shared/TopBar';
import { useAddressesQuery } from '../../hooks/addresses/useAddressesQuery';
import { useRegionsQuery } from '../../hooks/addresses/useRegionsQuery';
import type { AppScreenProps } from '../../navigation/routes';
import { radii, sizes, spacing } from '../../theme/spacing';

const SKELETON_FIELD_COUNT = 5;

export function AddressFormScreen({ route }: AppScreenProps<'AddressForm'>): ReactElement {
  const { addressId, isForCart = false } = route.params ?? {};
  const title = addressId ? 'Edit address' : 'New address';
  const regionsQuery = useRegionsQuery();
  const addressesQuery = useAddressesQuery();
  const address = addressesQuery.data?.find(({ id }) => id === addressId);

  if (regionsQuery.data && (address || !addressId)) {
    return <AddressForm title={title} address={address} regions={regionsQuery.data} isForCart={isForCart} />;
  }
  return (
    <Screen>
      <TopBar title={title} />
      <QueryView<unknown> query={regionsQuery.data ? addressesQuery : regionsQuery} skeleton={<FieldsSkeleton />}>
        {() => (
          <EmptyState illustration="addresses" title="This address was removed" message="Go back to see the others." />
        )}
      </QueryView>
    </Screen>
  );
}

function FieldsSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {Array.from({ length: SKELETON_FIELD_COUNT }, (_, index) => (
        <Skeleton key={index} height={sizes.input} radius={radii.button} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xxxl, paddingHorizontal: spacing.gutter, paddingTop: spacing.xxl },
});
