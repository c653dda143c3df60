import type { ReactElement } from 'react';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { useMember } from '../../hooks/core/useMember';
import { usePremiumOfferQuery, usePurchaseMutation } from '../../hooks/finance/useMembership';
import type { Membership } from '../../types/finance';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Notice } from '../shared/Notice';
import { ScrollContent } from '../shared/ScrollContent';
import { StickyFooter } from '../shared/StickyFooter';
import { LegalLinks } from '../shared/LegalLinks';
import { PlanCard } from './PlanCard';
import { PremiumBenefits } from './PremiumBenefits';
import { PurchaseNotice } from './PurchaseNotice';

export function UpgradeView({ membership }: { membership: Membership }): ReactElement {
  const { subscription } = membership;
  const { business } = useMember();
  const isOffline = useIsOffline();
  const offerQuery = usePremiumOfferQuery();
  const purchase = usePurchaseMutation();
  const offer = offerQuery.data;
  const pendingAction = purchase.isPending ? purchase.variables : undefined;
  return (
    <>
      <ScrollContent>
        <PlanCard
          title="Know what you spend, before month end"
          message={`${business.name} is on the Standard plan. One subscription covers the whole business.`}
        />
        {subscription && (
          <Notice
            tone="neutral"
            message={`Your last subscription ${subscription.state === 'refunded' ? 'was refunded' : 'has ended'}. Your orders and budgets are kept.`}
          />
        )}
        <PremiumBenefits />
        {offer && (
          <AppText variant="footnote" color="textSecondary" align="center">
            Your store account is charged {offer.displayPrice} every {offer.period} until you cancel. Cancel in the
            store at least 24 hours before a renewal.
          </AppText>
        )}
        <LegalLinks links={membership} />
      </ScrollContent>
      <StickyFooter>
        {!offer && !offerQuery.isFetching && !isOffline && (
          <Notice
            tone="warning"
            message="The store isn't offering Premium on this device right now."
            action={{ label: 'Retry', onPress: () => void offerQuery.refetch() }}
          />
        )}
        <PurchaseNotice outcome={purchase.data} error={purchase.error} />
        <Button
          label={offer ? `Subscribe for ${offer.displayPrice} a ${offer.period}` : 'Subscribe'}
          isLoading={offerQuery.isLoading || pendingAction === 'subscribe'}
          isDisabled={!offer || isOffline || pendingAction === 'restore'}
          onPress={() => purchase.mutate('subscribe')}
        />
        <Button
          variant="text"
          size="medium"
          label="Restore purchase"
          isLoading={pendingAction === 'restore'}
          isDisabled={isOffline || pendingAction === 'subscribe'}
          onPress={() => purchase.mutate('restore')}
        />
      </StickyFooter>
    </>
  );
}
