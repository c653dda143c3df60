import { useState } from 'react';
import { usePreferencesStore } from '../../store/preferences.store';
import type { CostCentre, DeliveryPref, PaymentMethod } from '../../types/checkout';
import type { CheckoutOptions } from './useCheckoutOptions';

interface CheckoutChoices {
  deliveryPref: DeliveryPref;
  costCentre: CostCentre | undefined;
  paymentMethod: PaymentMethod;
  purchaseOrderNumber: string;
  isTaxExemptionApplied: boolean;
  setDeliveryPref: (deliveryPref: DeliveryPref) => void;
  setCostCentreId: (costCentreId: string) => void;
  setPaymentMethodId: (paymentMethodId: string) => void;
  setPurchaseOrderNumber: (purchaseOrderNumber: string) => void;
  setIsTaxExemptionApplied: (isApplied: boolean) => void;
}

/** The buyer's choice; otherwise the first method that covers the subtotal; otherwise the first method. */
function resolvePaymentMethod({ cart, paymentMethods }: CheckoutOptions, chosenId: string | undefined): PaymentMethod {
  const method =
    paymentMethods.find(({ id }) => id === chosenId) ??
    paymentMethods.find(({ availableCents }) => availableCents >= cart.subtotalCents) ??
    paymentMethods[0];
  if (!method) {
    throw new Error('GET /payment-methods returned no method');
  }
  return method;
}

/** The delivery preference and the cost centre are remembered for the next order. */
export function useCheckoutChoices(options: CheckoutOptions): CheckoutChoices {
  const { deliveryPref, setDeliveryPref, lastCostCentreId, setLastCostCentreId } = usePreferencesStore();
  const [paymentMethodId, setPaymentMethodId] = useState<string>();
  const [purchaseOrderNumber, setPurchaseOrderNumber] = useState('');
  const [isTaxExemptionApplied, setIsTaxExemptionApplied] = useState(true);
  const { costCentres } = options;

  return {
    deliveryPref,
    costCentre: costCentres.length === 1 ? costCentres[0] : costCentres.find(({ id }) => id === lastCostCentreId),
    paymentMethod: resolvePaymentMethod(options, paymentMethodId),
    purchaseOrderNumber,
    isTaxExemptionApplied,
    setDeliveryPref,
    setCostCentreId: setLastCostCentreId,
    setPaymentMethodId,
    setPurchaseOrderNumber,
    setIsTaxExemptionApplied,
  };
}
