import { expect, test } from 'vitest';
import { estimateDeliveryDates } from './deliveryDates.js';

test("counts business days from the date in the business's time zone", () => {
  const thursdayEveningInLosAngeles = new Date('2027-01-15T03:00Z');

  expect(estimateDeliveryDates(thursdayEveningInLosAngeles, 'America/Los_Angeles', 'monday')).toEqual({
    fastest: '2027-01-18',
    standard: '2027-01-20',
    consolidated_weekly: '2027-01-25',
  });
});
