import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { AccountingStatus } from '../../types/finance';
import { formatCount } from '../../utils/text';
import { ListGroup } from '../shared/ListGroup';
import { ListRow } from '../shared/ListRow';

export function SyncProblems({ status }: { status: AccountingStatus }): ReactElement | null {
  const navigation = useAppNavigation();
  if (status.problems.length === 0) {
    return null;
  }
  return (
    <ListGroup title="Latest problems">
      {status.problems.map(({ id, orderId, orderNumber, eventType, lastError, attemptCount }) => (
        <ListRow
          key={id}
          title={eventType === 'order.placed' ? `Order ${orderNumber}` : `Credit note for ${orderNumber}`}
          subtitle={`${lastError} Tried ${formatCount(attemptCount, 'time')}.`}
          onPress={() => navigation.navigate('OrderDetail', { orderId })}
        />
      ))}
    </ListGroup>
  );
}
