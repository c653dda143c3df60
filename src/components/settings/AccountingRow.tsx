import type { ReactElement } from 'react';
import { useMember } from '../../hooks/core/useMember';
import { useHasSyncFailed } from '../../hooks/finance/useAccounting';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Badge } from '../shared/Badge';
import { ListRow } from '../shared/ListRow';

export function AccountingRow(): ReactElement {
  const navigation = useAppNavigation();
  const connectionLabel = useMember().business.accountingConnected ? 'Connected' : 'Not connected';
  const hasSyncFailed = useHasSyncFailed();
  return (
    <ListRow
      icon="book-sync-outline"
      iconTone="neutral"
      title="Accounting"
      subtitle={hasSyncFailed ? undefined : connectionLabel}
      badge={hasSyncFailed && <Badge label="Sync failed" tone="error" icon="sync-alert" />}
      onPress={() => navigation.navigate('Accounting')}
    />
  );
}
