import type { ReactElement } from 'react';
import type { Quote } from '../../types/checkout';
import { formatDate } from '../../utils/dates';
import { SwitchRow } from '../shared/SwitchRow';

function describeExemption({ expiresAt, regionName, unavailableReason }: Quote['exemption']): string | undefined {
  return expiresAt ? `${regionName}, valid to ${formatDate(expiresAt)}` : (unavailableReason ?? undefined);
}

interface ExemptionRowProps {
  /** Undefined until there is a quote. */
  exemption: Quote['exemption'] | undefined;
  isApplied: boolean;
  onChange: (isApplied: boolean) => void;
}

export function ExemptionRow({ exemption, isApplied, onChange }: ExemptionRowProps): ReactElement {
  const isAvailable = exemption?.isAvailable ?? false;
  return (
    <SwitchRow
      icon="receipt-text-check-outline"
      iconTone="neutral"
      caption={exemption ? describeExemption(exemption) : 'Checked with your total'}
      title="Use tax exemption"
      isOn={isAvailable && isApplied}
      isDisabled={!isAvailable}
      onChange={onChange}
    />
  );
}
