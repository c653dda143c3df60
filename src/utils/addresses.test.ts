import { buildAddress } from '../../test/factories/checkout';
import { findNearestAddress, formatAddress } from './addresses';

// One degree of latitude is 111.2 km.
const POSITION = { lat: 40, lng: -100 };

test('the nearest of several addresses is chosen', () => {
  const nearAddress = buildAddress({ lat: 40.1, lng: -100 });

  expect(findNearestAddress([buildAddress({ lat: 40.5, lng: -100 }), nearAddress], POSITION)).toBe(nearAddress);
});

test('an address 79 km away is nearby', () => {
  expect(findNearestAddress([buildAddress({ lat: 40.71, lng: -100 })], POSITION)).toBeDefined();
});

test('an address 81 km away is not nearby', () => {
  expect(findNearestAddress([buildAddress({ lat: 40.73, lng: -100 })], POSITION)).toBeUndefined();
});

test('an address without coordinates is never nearby', () => {
  expect(findNearestAddress([buildAddress()], { lat: 0, lng: 0 })).toBeUndefined();
});

test('an address of several lines is formatted on one', () => {
  expect(formatAddress(buildAddress({ lines: '410 Pier Road\nSuite 2' }))).toBe(
    '410 Pier Road, Suite 2, Oakland, CA 94607',
  );
});
