import type { Coordinates, LocationSource } from '../../src/services/device/locationSource';

export interface FakeLocationSource extends LocationSource {
  /** Null simulates a device without a position. */
  setCoordinates: (coordinates: Coordinates | null) => void;
}

export const SAN_FRANCISCO: Coordinates = { lat: 37.7749, lng: -122.4194 };

export function createFakeLocationSource(): FakeLocationSource {
  let currentCoordinates: Coordinates | null = SAN_FRANCISCO;
  return {
    getCoordinates: async () => {
      if (!currentCoordinates) {
        throw new Error('Position unavailable: coordinates=null');
      }
      return currentCoordinates;
    },
    setCoordinates: coordinates => {
      currentCoordinates = coordinates;
    },
  };
}
