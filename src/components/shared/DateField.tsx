import { type ReactElement, useState } from 'react';
import { formatFullDate } from '../../utils/dates';
import { Calendar, type CalendarProps } from './Calendar';
import { PickerField, type PickerFieldProps } from './PickerField';
import { Sheet } from './Sheet';

type DateFieldProps = CalendarProps & Omit<PickerFieldProps, 'valueText' | 'onPress' | 'icon'>;

export function DateField({ value, onChange, minDate, maxDate, ...fieldProps }: DateFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date: string): void {
    onChange(date);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        placeholder="Choose a date"
        {...fieldProps}
        icon="calendar-blank-outline"
        valueText={value ? formatFullDate(value) : undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={fieldProps.label}>
        <Calendar value={value} onChange={selectDate} minDate={minDate} maxDate={maxDate} />
      </Sheet>
    </>
  );
}
