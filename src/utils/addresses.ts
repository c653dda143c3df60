import type { Coordinates } from '../services/device/locationSource';
import type { Address } from '../types/checkout';

const EARTH_RADIUS_KM = 6371;
const MAX_NEARBY_DISTANCE_KM = 80;

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The haversine formula. */
function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  const cosineProduct = Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat));
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(latitudeTerm + cosineProduct * longitudeTerm));
}

export function getAddressCoordinates({ lat, lng }: Pick<Address, 'lat' | 'lng'>): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** The address closest to `position`, among those that have coordinates and lie within 80 km. */
export function findNearestAddress(
  addresses: readonly Address[],
  position: Coordinates | undefined,
): Address | undefined {
  if (!position) {
    return undefined;
  }
  return addresses
    .map(address => {
      const coordinates = getAddressCoordinates(address);
      return { address, distanceKm: coordinates ? getDistanceKm(position, coordinates) : Infinity };
    })
    .filter(({ distanceKm }) => distanceKm <= MAX_NEARBY_DISTANCE_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm)[0]?.address;
}

/** "410 Pier Road, Oakland, CA 94607" */
export function formatAddress(address: Pick<Address, 'lines' | 'city' | 'regionCode' | 'postalCode'>): string {
  const subdivisionCode = address.regionCode.slice(address.regionCode.indexOf('-') + 1);
  return `${address.lines.replace(/\s*\n\s*/g, ', ')}, ${address.city}, ${subdivisionCode} ${address.postalCode}`;
}

/** "monday" → "Monday" */
export function formatWeekday(weekday: Address['consolidatedWeekday']): string {
  return weekday.charAt(0).toUpperCase() + weekday.slice(1);
}

/** "Ana Ruiz · 555 0100", or an empty string without a contact. */
export function formatContact({ contactName, contactPhone }: Pick<Address, 'contactName' | 'contactPhone'>): string {
  return [contactName, contactPhone].filter(Boolean).join(' · ');
}
