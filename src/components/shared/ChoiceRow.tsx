import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

const INDICATOR_ICONS = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
} as const;

interface ChoiceRowProps extends Omit<ListRowProps, 'role' | 'aria-checked' | 'trailing' | 'hasChevron'> {
  role: keyof typeof INDICATOR_ICONS;
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, isChecked, ...rowProps }: ChoiceRowProps): ReactElement {
  const icons = INDICATOR_ICONS[role];
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isChecked}
      hasChevron={false}
      trailing={
        <Icon
          name={isChecked ? icons.checked : icons.unchecked}
          size={24}
          color={isChecked && !rowProps.isDisabled ? 'brand' : 'outline'}
        />
      }
    />
  );
}
