import type { ReactElement } from 'react';
import { useMember } from '../../hooks/core/useMember';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useDevice } from '../../services/device/DeviceProvider';
import { showToast } from '../../store/toast.store';
import type { Membership } from '../../types/finance';
import { formatFullDate } from '../../utils/dates';
import { Button } from '../shared/Button';
import { ListGroup } from '../shared/ListGroup';
import { ListRow } from '../shared/ListRow';
import { Notice } from '../shared/Notice';
import { ScrollContent } from '../shared/ScrollContent';
import { StickyFooter } from '../shared/StickyFooter';
import { LegalLinks } from '../shared/LegalLinks';
import { PlanCard } from './PlanCard';
import { PremiumBenefits } from './PremiumBenefits';

const STORE_NAMES = { app_store: 'App Store', google_play: 'Google Play' };

export function PremiumView({ membership }: { membership: Membership }): ReactElement {
  const { subscription } = membership;
  const navigation = useAppNavigation();
  const { business } = useMember();
  return (
    <>
      <ScrollContent>
        <PlanCard
          title="Premium is active"
          message={`Every admin of ${business.name} has the dashboard and budgets.`}
        />
        {subscription && <SubscriptionDetails {...subscription} />}
        <PremiumBenefits />
        <LegalLinks links={membership} />
      </ScrollContent>
      <StickyFooter>
        <Button label="Open the dashboard" icon="chart-bar" onPress={() => navigation.popTo('Dashboard')} />
      </StickyFooter>
    </>
  );
}

function SubscriptionDetails({
  store,
  state,
  expiresAt,
  isAutoRenewing,
}: NonNullable<Membership['subscription']>): ReactElement {
  const { billing } = useDevice();

  function openStore(): void {
    billing
      .openSubscriptionManagement()
      .catch(() => showToast("The store didn't open. Please try again.", { tone: 'error' }));
  }

  return (
    <>
      {state === 'grace_period' && (
        <Notice
          tone="warning"
          title="Your last payment failed"
          message="Update your payment details in the store to keep Premium."
        />
      )}
      <ListGroup title="Subscription" footnote="It is managed from the store account that bought it.">
        <ListRow
          title={isAutoRenewing && state === 'active' ? 'Renews on' : 'Ends on'}
          value={formatFullDate(expiresAt)}
        />
        <ListRow title="Billed by" value={STORE_NAMES[store]} />
        <ListRow title="Manage subscription" onPress={openStore} />
      </ListGroup>
    </>
  );
}
