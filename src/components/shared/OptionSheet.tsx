import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { ChoiceRow } from './ChoiceRow';
import type { IconName } from './Icon';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetPanel';
import { TextField } from './TextField';

const MAX_OPTIONS_WITHOUT_FILTER = 12;
const MAX_VISIBLE_OPTIONS = 100;

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  isDisabled?: boolean;
}

interface OptionListProps<Value> {
  options: readonly SheetOption<Value>[];
  value: Value | null | undefined;
  onSelect: (value: Value) => void;
}

interface OptionSheetProps<Value>
  extends OptionListProps<Value>, Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'subtitle' | 'footer'> {
  /** Shown above the options. */
  children?: ReactNode;
}

/** A single choice. Selecting an option closes the sheet. */
export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectOption(selectedValue: Value): void {
    sheetProps.onClose();
    onSelect(selectedValue);
  }

  return (
    <Sheet {...sheetProps}>
      {children}
      <OptionList options={options} value={value} onSelect={selectOption} />
    </Sheet>
  );
}

function OptionList<Value>({ options, value, onSelect }: OptionListProps<Value>): ReactElement {
  const [filterText, setFilterText] = useState('');
  const matches = options.filter(option => option.label.toLowerCase().includes(filterText.trim().toLowerCase()));
  return (
    <>
      {options.length > MAX_OPTIONS_WITHOUT_FILTER && (
        <TextField label="Search" icon="magnify" autoCorrect={false} value={filterText} onChangeText={setFilterText} />
      )}
      <View role="radiogroup">
        {matches.slice(0, MAX_VISIBLE_OPTIONS).map(option => (
          <ChoiceRow
            key={String(option.value)}
            role="radio"
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            iconTone="neutral"
            isChecked={option.value === value}
            isDisabled={option.isDisabled}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </View>
      {matches.length > MAX_VISIBLE_OPTIONS && <AppText color="textSecondary">Search to see the rest.</AppText>}
      {matches.length === 0 && filterText !== '' && (
        <AppText color="textSecondary">Nothing matches “{filterText}”.</AppText>
      )}
    </>
  );
}
