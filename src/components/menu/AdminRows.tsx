import type { ReactElement, ReactNode } from 'react';
import { useMember } from '../../hooks/core/useMember';
import { useHasSyncFailed } from '../../hooks/finance/useAccounting';
import { useTeamQuery } from '../../hooks/team/useTeam';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatCount } from '../../utils/text';
import { Badge } from '../shared/Badge';
import { ListGroup } from '../shared/ListGroup';
import { ListRow, type ListRowProps } from '../shared/ListRow';
import { useIsStackedLayout } from '../shared/useIsStackedLayout';

export function AdminRows(): ReactElement {
  const navigation = useAppNavigation();
  const isPremium = useMember().business.plan === 'premium';
  const hasSyncFailed = useHasSyncFailed();
  const isStacked = useIsStackedLayout();
  const placeBadge = (badge: ReactNode): Pick<ListRowProps, 'badge' | 'trailing'> =>
    isStacked ? { badge } : { trailing: badge };
  const memberCount = useTeamQuery().data?.pages[0]?.activeCount;

  return (
    <ListGroup title="Manage">
      <ListRow
        icon="chart-bar"
        title="Dashboard"
        {...placeBadge(!isPremium && <Badge label="Premium" icon="crown" tone="brand" />)}
        onPress={() => navigation.navigate('Dashboard')}
      />
      <ListRow
        icon="account-multiple-outline"
        title="Team"
        value={memberCount === undefined ? undefined : formatCount(memberCount, 'member')}
        onPress={() => navigation.navigate('Team')}
      />
      <ListRow icon="shield-check-outline" title="Policies" onPress={() => navigation.navigate('Policies')} />
      <ListRow
        icon="cog-outline"
        title="Settings"
        {...placeBadge(hasSyncFailed && <Badge label="Sync failed" icon="sync-alert" tone="error" />)}
        onPress={() => navigation.navigate('Settings')}
      />
    </ListGroup>
  );
}
