import type { ReactElement } from 'react';
import { NoAddressState } from '../../components/addresses/NoAddressState';
import { EmptyCart } from '../../components/cart/EmptyCart';
import { CheckoutForm } from '../../components/checkout/CheckoutForm';
import { CheckoutSkeleton } from '../../components/checkout/CheckoutSkeleton';
import { SubmissionSheets } from '../../components/checkout/SubmissionSheets';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { QueryView } from '../../components/shared/QueryView';
import { Screen } from '../../components/shared/Screen';
import { TopBar } from '../../components/shared/TopBar';
import { useCheckoutOptions, type CheckoutOptions } from '../../hooks/checkout/useCheckoutOptions';
import { useSubmitOrder, type Submission } from '../../hooks/checkout/useSubmitOrder';
import type { AppScreenProps } from '../../navigation/routes';
import type { OrderInput } from '../../types/checkout';

export function CheckoutScreen({ navigation }: AppScreenProps<'Checkout'>): ReactElement {
  const optionsQuery = useCheckoutOptions();
  const submission = useSubmitOrder();

  function openConfirmation({ order, isEarlierOrder }: Submission): void {
    if (!isEarlierOrder) {
      // Back from Confirmation must lead to the tabs, not to a finished checkout.
      navigation.popToTop();
      navigation.navigate('Confirmation', { orderId: order.id });
    }
  }

  function submitOrder(input: OrderInput): void {
    submission.mutate(input, { onSuccess: openConfirmation });
  }

  function renderContent(options: CheckoutOptions): ReactElement {
    const { lines, address, notices } = options.cart;
    if (lines.length === 0) {
      // After a lost reply, the order that is being retried has emptied the cart.
      return submission.isPending ? <CheckoutSkeleton /> : <EmptyCart notices={notices} />;
    }
    if (!address) {
      return <NoAddressState />;
    }
    return <CheckoutForm options={options} address={address} submission={submission} onSubmit={submitOrder} />;
  }

  return (
    <Screen>
      <TopBar title="Checkout" />
      <OfflineBanner message="Reconnect to place this order." />
      <QueryView query={optionsQuery} skeleton={<CheckoutSkeleton />}>
        {renderContent}
      </QueryView>
      <SubmissionSheets submission={submission} onRetry={submitOrder} />
    </Screen>
  );
}
