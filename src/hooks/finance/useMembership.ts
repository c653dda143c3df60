import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getMembership, submitPurchase } from '../../services/api/membership.service';
import type { PremiumOffer, PurchaseResult, StorePurchase } from '../../services/device/billing';
import { useDevice } from '../../services/device/DeviceProvider';
import type { Membership } from '../../types/finance';
import { MEMBER_QUERY_KEY, useMember } from '../core/useMember';

const MEMBERSHIP_QUERY_KEY = ['membership'] as const;

type PurchaseAction = 'subscribe' | 'restore';
export type PurchaseOutcome = PurchaseResult['status'] | 'nothing_to_restore';

export function useMembershipQuery(): UseQueryResult<Membership> {
  return useQuery({ queryKey: MEMBERSHIP_QUERY_KEY, queryFn: ({ signal }) => getMembership(signal), staleTime: 0 });
}

export function usePremiumOfferQuery(): UseQueryResult<PremiumOffer | null> {
  const { billing } = useDevice();
  return useQuery({ queryKey: ['premiumOffer'], queryFn: () => billing.getOffer() });
}

export function usePurchaseMutation(): UseMutationResult<PurchaseOutcome, Error, PurchaseAction> {
  const { billing } = useDevice();
  const { businessId } = useMember();
  const queryClient = useQueryClient();

  async function redeemPurchase(purchase: StorePurchase): Promise<PurchaseOutcome> {
    const membership = await submitPurchase(purchase);
    // Finishing follows the grant, so that the store refunds a purchase that was never granted.
    // Its failure loses nothing: the server acknowledges a granted purchase too.
    await Promise.allSettled([
      billing.finishPurchase(purchase),
      queryClient.invalidateQueries({ queryKey: MEMBER_QUERY_KEY }),
    ]);
    queryClient.setQueryData(MEMBERSHIP_QUERY_KEY, membership);
    return 'purchased';
  }

  async function buySubscription(): Promise<PurchaseOutcome> {
    const result = await billing.purchasePremium(businessId);
    return result.status === 'purchased' ? redeemPurchase(result.purchase) : result.status;
  }

  // A store account holds at most one current subscription to the product.
  async function restoreSubscription(): Promise<PurchaseOutcome> {
    const [purchase] = await billing.restorePurchases();
    return purchase ? redeemPurchase(purchase) : 'nothing_to_restore';
  }

  return useMutation({ mutationFn: action => (action === 'subscribe' ? buySubscription() : restoreSubscription()) });
}
