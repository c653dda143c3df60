import { parseISO } from 'date-fns/parseISO';
import { subYears } from 'date-fns/subYears';
import type { ReactElement } from 'react';
import { useBusinessToday } from '../../hooks/core/useBusinessToday';
import type { Period } from '../../types/finance';
import { formatIsoDate } from '../../utils/dates';
import { DateField } from '../shared/DateField';

const MAX_HISTORY_YEARS = 10;

interface PeriodFieldsProps {
  period: Period;
  onChange: (period: Period) => void;
}

/** A date that passes the other end moves that end too, so the period is always valid. */
export function PeriodFields({ period: { from, to }, onChange }: PeriodFieldsProps): ReactElement {
  const today = useBusinessToday();
  const bounds = { minDate: formatIsoDate(subYears(parseISO(today), MAX_HISTORY_YEARS)), maxDate: today };
  return (
    <>
      <DateField
        label="From"
        value={from}
        {...bounds}
        onChange={date => onChange({ from: date, to: date > to ? date : to })}
      />
      <DateField
        label="To"
        value={to}
        {...bounds}
        onChange={date => onChange({ from: date < from ? date : from, to: date })}
      />
    </>
  );
}
