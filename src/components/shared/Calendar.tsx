import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/spacing';
import { formatFullDate, formatIsoDate } from '../../utils/dates';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const WEEKDAY_LABELS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
// Always six weeks, so the sheet keeps its height from month to month.
const WEEK_INDEXES = [0, 1, 2, 3, 4, 5];

/** Dates are calendar dates in the form "2027-01-14". */
export interface CalendarProps {
  value: string | null | undefined;
  onChange: (date: string) => void;
  minDate?: string;
  maxDate?: string;
}

export function Calendar(props: CalendarProps): ReactElement {
  const [month, setMonth] = useState(() => startOfMonth(props.value ? parseISO(props.value) : new Date()));
  const shiftMonth = (monthCount: number): void => setMonth(addMonths(month, monthCount));
  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton variant="plain" icon="chevron-double-left" label="Previous year" onPress={() => shiftMonth(-12)} />
        <IconButton variant="plain" icon="chevron-left" label="Previous month" onPress={() => shiftMonth(-1)} />
        <AppText variant="subheading" align="center" aria-live="polite" style={styles.cell}>
          {format(month, 'MMM yyyy')}
        </AppText>
        <IconButton variant="plain" icon="chevron-right" label="Next month" onPress={() => shiftMonth(1)} />
        <IconButton variant="plain" icon="chevron-double-right" label="Next year" onPress={() => shiftMonth(12)} />
      </View>
      <View style={[styles.row, styles.weekdays]} aria-hidden>
        {WEEKDAY_LABELS.map(label => (
          <AppText key={label} variant="caption" color="textSecondary" align="center" style={styles.cell}>
            {label}
          </AppText>
        ))}
      </View>
      {WEEK_INDEXES.map(weekIndex => (
        <View key={weekIndex} style={styles.row}>
          {WEEKDAY_LABELS.map((label, dayIndex) => {
            const day = addDays(startOfWeek(month), weekIndex * 7 + dayIndex);
            return isSameMonth(day, month) ? (
              <CalendarDay key={label} day={day} {...props} />
            ) : (
              <View key={label} style={styles.day} />
            );
          })}
        </View>
      ))}
    </View>
  );
}

function CalendarDay({ day, value, onChange, minDate, maxDate }: CalendarProps & { day: Date }): ReactElement {
  const date = formatIsoDate(day);
  const isSelected = date === value;
  const isDisabled = date < (minDate ?? date) || date > (maxDate ?? date);
  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatFullDate(day)}
      disabled={isDisabled}
      onPress={() => onChange(date)}
      style={[styles.day, isToday(day) && styles.today, isSelected && styles.selected, isDisabled && styles.disabled]}
    >
      <AppText variant="bodyLarge" color={isSelected ? 'textInverse' : 'text'} isTabular>
        {day.getDate()}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  // Extends into the sheet's padding, so that seven days are 44 pt wide each at 320 pt.
  calendar: { marginHorizontal: -14 },
  row: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { paddingVertical: spacing.sm },
  cell: { flex: 1 },
  day: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.notice,
  },
  today: { backgroundColor: colors.brandTint },
  selected: { backgroundColor: colors.brand },
  disabled: { opacity: 0.3 },
});
