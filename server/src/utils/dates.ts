const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Returns the calendar date of `time` in `timeZone`, as YYYY-MM-DD. */
export function getLocalDate(time: Date, timeZone: string): string {
  const formatter = formattersByTimeZone.get(timeZone) ?? new Intl.DateTimeFormat('sv-SE', { timeZone });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter.format(time);
}
