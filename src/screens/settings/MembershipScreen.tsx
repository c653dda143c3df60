import type { ReactElement } from 'react';
import { PremiumView } from '../../components/membership/PremiumView';
import { UpgradeView } from '../../components/membership/UpgradeView';
import { ListSkeleton } from '../../components/shared/ListSkeleton';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { QueryView } from '../../components/shared/QueryView';
import { Screen } from '../../components/shared/Screen';
import { TopBar } from '../../components/shared/TopBar';
import { useMembershipQuery } from '../../hooks/finance/useMembership';

export function MembershipScreen(): ReactElement {
  const query = useMembershipQuery();
  return (
    <Screen>
      <TopBar title="Membership" />
      <OfflineBanner />
      <QueryView query={query} skeleton={<ListSkeleton rowCount={2} rowHeight={200} />}>
        {membership =>
          membership.plan === 'premium' ? (
            <PremiumView membership={membership} />
          ) : (
            <UpgradeView membership={membership} />
          )
        }
      </QueryView>
    </Screen>
  );
}
