import type { ReactElement } from 'react';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { useMember } from '../../hooks/core/useMember';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { hasRole } from '../../utils/roles';
import { EmptyState } from '../shared/EmptyState';

export function NoAddressState({ isCompact }: { isCompact?: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const isAdmin = hasRole(useMember(), 'admin');
  const isOffline = useIsOffline();
  return (
    <EmptyState
      illustration="addresses"
      title="No delivery address yet"
      message={isAdmin ? 'Tell us where to bring your orders.' : 'Ask an admin of your business to add one.'}
      action={
        isAdmin
          ? {
              label: 'Add an address',
              icon: 'plus',
              isDisabled: isOffline,
              onPress: () => navigation.navigate('AddressForm'),
            }
          : undefined
      }
      isCompact={isCompact}
    />
  );
}
