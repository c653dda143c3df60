import { useState, type ReactElement } from 'react';
import { useCheckoutChoices } from '../../hooks/checkout/useCheckoutChoices';
import type { CheckoutOptions } from '../../hooks/checkout/useCheckoutOptions';
import { useQuoteQuery } from '../../hooks/checkout/useQuoteQuery';
import type { SubmitOrderMutation } from '../../hooks/checkout/useSubmitOrder';
import type { Address, OrderInput, Quote, QuoteInput } from '../../types/checkout';
import { ListGroup } from '../shared/ListGroup';
import { ScrollContent } from '../shared/ScrollContent';
import { CheckoutFooter } from './CheckoutFooter';
import { CostCentreRow } from './CostCentreRow';
import { DeliveryCard } from './DeliveryCard';
import { ExemptionRow } from './ExemptionRow';
import { PaymentRow } from './PaymentRow';
import { PurchaseOrderRow } from './PurchaseOrderRow';
import { QuoteCard } from './QuoteCard';
import { QuoteNotices } from './QuoteNotices';

interface CheckoutFormProps {
  options: CheckoutOptions;
  address: Address;
  submission: SubmitOrderMutation;
  onSubmit: (input: OrderInput) => void;
}

export function CheckoutForm({ options, address, submission, onSubmit }: CheckoutFormProps): ReactElement {
  const { cart, costCentres, paymentMethods } = options;
  const choices = useCheckoutChoices(options);
  const [isChoosingCostCentre, setIsChoosingCostCentre] = useState(false);
  const quoteInput: QuoteInput = {
    addressId: address.id,
    deliveryPref: choices.deliveryPref,
    paymentMethodId: choices.paymentMethod.id,
    costCentreId: choices.costCentre?.id,
    isTaxExemptionApplied: choices.isTaxExemptionApplied,
  };
  const quoteQuery = useQuoteQuery(quoteInput, cart);
  const quote = quoteQuery.data;

  function submitQuote({ totalCents }: Quote): void {
    onSubmit({
      ...quoteInput,
      purchaseOrderNumber: choices.purchaseOrderNumber.trim() || null,
      expectedTotalCents: totalCents,
    });
  }

  return (
    <>
      <ScrollContent>
        {quote && (
          <QuoteNotices
            quote={quote}
            removedLineNotices={cart.notices}
            isCreditUnderReview={choices.paymentMethod.isUnderReview}
          />
        )}
        <DeliveryCard
          address={address}
          deliveryPref={choices.deliveryPref}
          onChangeDeliveryPref={choices.setDeliveryPref}
          estimatedDates={quote?.estimatedDeliveryDates}
          isLoading={quoteQuery.isPending}
        />
        <ListGroup>
          {costCentres.length > 0 && (
            <CostCentreRow
              costCentres={costCentres}
              value={choices.costCentre}
              onChange={choices.setCostCentreId}
              isSheetOpen={isChoosingCostCentre}
              onToggleSheet={setIsChoosingCostCentre}
            />
          )}
          <PurchaseOrderRow value={choices.purchaseOrderNumber} onChange={choices.setPurchaseOrderNumber} />
          <PaymentRow
            paymentMethods={paymentMethods}
            value={choices.paymentMethod}
            onChange={choices.setPaymentMethodId}
            isDeclined={!!quote?.paymentDeclineReason}
          />
          <ExemptionRow
            exemption={quote?.exemption}
            isApplied={choices.isTaxExemptionApplied}
            onChange={choices.setIsTaxExemptionApplied}
          />
        </ListGroup>
        <QuoteCard query={quoteQuery} />
      </ScrollContent>
      <CheckoutFooter
        quoteQuery={quoteQuery}
        cartLines={cart.lines}
        submission={submission}
        isCostCentreMissing={costCentres.length > 0 && !choices.costCentre}
        onChooseCostCentre={() => setIsChoosingCostCentre(true)}
        onSubmit={submitQuote}
      />
    </>
  );
}
