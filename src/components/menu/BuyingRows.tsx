import type { ReactElement } from 'react';
import { useWaitingApprovalCount } from '../../hooks/approvals/useWaitingApprovalCount';
import { useMember } from '../../hooks/core/useMember';
import { useCanReceive } from '../../hooks/receiving/useCanReceive';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { hasRole } from '../../utils/roles';
import { CountBadge } from '../shared/CountBadge';
import { ListGroup } from '../shared/ListGroup';
import { ListRow } from '../shared/ListRow';

export function BuyingRows(): ReactElement {
  const navigation = useAppNavigation();
  const member = useMember();
  const canReceive = useCanReceive();
  const waitingCount = useWaitingApprovalCount();

  return (
    <ListGroup title="Buying">
      <ListRow
        icon="package-variant-closed"
        title="Orders"
        onPress={() => navigation.navigate('Tabs', { screen: 'OrdersTab' })}
      />
      {hasRole(member, 'approver', 'admin') && (
        <ListRow
          icon="clipboard-check-outline"
          title="Approvals"
          accessibilityLabel={waitingCount > 0 ? `Approvals, ${waitingCount} waiting` : 'Approvals'}
          trailing={<CountBadge count={waitingCount} />}
          onPress={() => navigation.navigate('Approvals')}
        />
      )}
      <ListRow icon="format-list-checks" title="Lists" onPress={() => navigation.navigate('Lists')} />
      {canReceive && (
        <ListRow icon="barcode-scan" title="Receive a delivery" onPress={() => navigation.navigate('Receive')} />
      )}
    </ListGroup>
  );
}
