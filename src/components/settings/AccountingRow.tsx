import type { ReactElement } from 'react';
import { useAccountingQuery, useHasSyncFailed } from '../../hooks/finance/useAccounting';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { AccountingStatus } from '../../types/finance';
import { Badge } from '../shared/Badge';
import { ListRow } from '../shared/ListRow';

function describeConnection(status: AccountingStatus | undefined): string {
  if (!status) {
    return 'Sync orders to your books';
  }
  return status.connection ? 'Connected' : 'Not connected';
}

export function AccountingRow(): ReactElement {
  const navigation = useAppNavigation();
  const status = useAccountingQuery().data;
  const hasSyncFailed = useHasSyncFailed();
  return (
    <ListRow
      icon="book-sync-outline"
      iconTone="neutral"
      title="Accounting"
      subtitle={hasSyncFailed ? undefined : describeConnection(status)}
      badge={hasSyncFailed && <Badge label="Sync failed" tone="error" icon="sync-alert" />}
      onPress={() => navigation.navigate('Accounting')}
    />
  );
}
