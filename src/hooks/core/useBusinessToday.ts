import { formatDateInTimeZone } from '../../utils/timeZones';
import { useMember } from './useMember';

/** Today in the business's time zone, in the form "2027-01-14". It can differ from the device's date. */
export function useBusinessToday(): string {
  return formatDateInTimeZone(new Date(), useMember().business.timeZone);
}
