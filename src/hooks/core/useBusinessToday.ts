import { useMember } from './useMember';

/** Today in the business's time zone, in the form "2027-01-14". It can differ from the device's date. */
export function useBusinessToday(): string {
  const { timeZone } = useMember().business;
  const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  const [month, day, year] = new Date().toLocaleDateString('en-US', options).split('/');
  return `${year}-${month}-${day}`;
}
