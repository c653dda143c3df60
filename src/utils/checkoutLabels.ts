import type { DeliveryPref, PaymentKind } from '../types/checkout';

export const DELIVERY_PREFS: readonly DeliveryPref[] = ['standard', 'fastest', 'consolidated_weekly'];

export const DELIVERY_PREF_LABELS: Record<DeliveryPref, string> = {
  standard: 'Standard',
  fastest: 'Fastest',
  consolidated_weekly: 'Weekly',
};

export const PAYMENT_KIND_LABELS: Record<PaymentKind, string> = {
  invoice: 'Pay by invoice, net 30',
  prepaid: 'Prepaid balance',
};

/** "Ana", "Ana or Ben", "Ana or 3 others" */
export function formatApproverNames([firstName, ...otherNames]: string[]): string {
  if (otherNames.length > 1) {
    return `${firstName} or ${otherNames.length} others`;
  }
  return [firstName, ...otherNames].join(' or ');
}
