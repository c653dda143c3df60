import { formatDateInTimeZone } from './timeZones';

test("the date follows the given time zone, not the device's", () => {
  expect(formatDateInTimeZone(new Date('2027-01-14T20:00:00Z'), 'Asia/Tokyo')).toBe('2027-01-15');
});

test("a time zone that the device lacks yields the device's date", () => {
  expect(formatDateInTimeZone(new Date(2027, 0, 14, 12), 'America/Unknown')).toBe('2027-01-14');
});
