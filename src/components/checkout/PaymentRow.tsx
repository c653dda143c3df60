import { useState, type ReactElement } from 'react';
import type { PaymentMethod } from '../../types/checkout';
import { PAYMENT_KIND_LABELS } from '../../utils/checkoutLabels';
import { formatMoney } from '../../utils/money';
import { ListRow } from '../shared/ListRow';
import { OptionSheet } from '../shared/OptionSheet';

const PAYMENT_ICONS = { invoice: 'file-document-outline', prepaid: 'wallet-outline' } as const;

function describeFunds(method: PaymentMethod): string {
  return method.isUnderReview ? 'Credit under review' : `${formatMoney(method.availableCents)} available`;
}

interface PaymentRowProps {
  paymentMethods: PaymentMethod[];
  value: PaymentMethod;
  onChange: (paymentMethodId: string) => void;
  isDeclined: boolean;
}

export function PaymentRow({ paymentMethods, value, onChange, isDeclined }: PaymentRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={PAYMENT_ICONS[value.kind]}
        iconTone={isDeclined ? 'warning' : 'neutral'}
        caption={isDeclined ? `Payment · ${describeFunds(value)}` : 'Payment'}
        title={PAYMENT_KIND_LABELS[value.kind]}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Payment"
        options={paymentMethods.map(method => ({
          value: method.id,
          label: PAYMENT_KIND_LABELS[method.kind],
          description: describeFunds(method),
          icon: PAYMENT_ICONS[method.kind],
        }))}
        value={value.id}
        onSelect={onChange}
      />
    </>
  );
}
