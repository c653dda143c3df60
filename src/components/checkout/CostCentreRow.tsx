import type { ReactElement } from 'react';
import type { CostCentre } from '../../types/checkout';
import { formatMoney } from '../../utils/money';
import { ListRow } from '../shared/ListRow';
import { OptionSheet } from '../shared/OptionSheet';

function describeBudget({ budget }: CostCentre): string | undefined {
  if (!budget) {
    return undefined;
  }
  const amount = formatMoney(Math.abs(budget.remainingCents));
  return `${amount} ${budget.remainingCents < 0 ? 'over budget' : 'left'} in ${budget.month}`;
}

interface CostCentreRowProps {
  costCentres: CostCentre[];
  value: CostCentre | undefined;
  onChange: (costCentreId: string) => void;
  /** Controlled by the parent, because the footer also opens the sheet. */
  isSheetOpen: boolean;
  onToggleSheet: (isOpen: boolean) => void;
}

export function CostCentreRow({
  costCentres,
  value,
  onChange,
  isSheetOpen,
  onToggleSheet,
}: CostCentreRowProps): ReactElement {
  const remark = value ? describeBudget(value) : 'required';
  return (
    <>
      <ListRow
        icon="briefcase-outline"
        iconTone={value ? 'neutral' : 'brand'}
        caption={remark ? `Cost centre · ${remark}` : 'Cost centre'}
        title={value?.name ?? 'Choose one'}
        onPress={() => onToggleSheet(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => onToggleSheet(false)}
        title="Cost centre"
        subtitle="Where this order is booked."
        options={costCentres.map(centre => ({
          value: centre.id,
          label: centre.name,
          description: describeBudget(centre),
          icon: 'briefcase-outline',
        }))}
        value={value?.id}
        onSelect={onChange}
      />
    </>
  );
}
