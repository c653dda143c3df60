import { formatIsoDate } from './dates';

const COMMON_ZONE_LABELS: Partial<Record<string, string>> = {
  'America/New_York': 'Eastern Time (New York)',
  'America/Chicago': 'Central Time (Chicago)',
  'America/Denver': 'Mountain Time (Denver)',
  'America/Los_Angeles': 'Pacific Time (Los Angeles)',
  'America/Anchorage': 'Alaska Time (Anchorage)',
  'Pacific/Honolulu': 'Hawaii Time (Honolulu)',
};

/** The server accepts regional names and UTC. A device can also report an alias such as GMT. */
export function getDeviceTimeZone(): string {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return timeZone.includes('/') ? timeZone : 'UTC';
}

/** "America/Sao_Paulo" → "Sao Paulo, America" */
function formatTimeZone(timeZone: string): string {
  return COMMON_ZONE_LABELS[timeZone] ?? timeZone.replace(/_/g, ' ').split('/').reverse().join(', ');
}

/** The current zone comes first, then the common ones, then the rest by label. */
export function buildTimeZoneOptions(timeZones: string[], currentTimeZone: string): { value: string; label: string }[] {
  const sortedZones = [...timeZones].sort((left, right) =>
    formatTimeZone(left).toLowerCase() < formatTimeZone(right).toLowerCase() ? -1 : 1,
  );
  const orderedZones = new Set([currentTimeZone, ...Object.keys(COMMON_ZONE_LABELS), ...sortedZones]);
  return [...orderedZones].map(timeZone => ({ value: timeZone, label: formatTimeZone(timeZone) }));
}

/** The calendar date of `instant` in `timeZone`, such as "2027-01-14". */
export function formatDateInTimeZone(instant: Date, timeZone: string): string {
  try {
    const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' } as const;
    const [month, day, year] = instant.toLocaleDateString('en-US', options).split('/');
    return `${year}-${month}-${day}`;
  } catch {
    // Hermes throws for a zone that the phone's time zone database lacks, such as a recently added one.
    return formatIsoDate(instant);
  }
}
