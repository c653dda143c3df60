import Geolocation, { type GeoOptions } from 'react-native-geolocation-service';
import type { LocationSource } from '../services/device/locationSource';

const POSITION_OPTIONS: GeoOptions = {
  timeout: 15_000,
  maximumAge: 60_000,
  // Uses Android's own provider instead of Google Play services.
  forceLocationManager: true,
};

export function createSystemLocationSource(): LocationSource {
  return {
    getCoordinates: () =>
      new Promise((resolve, reject) => {
        Geolocation.getCurrentPosition(
          ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
          ({ code, message }) => reject(new Error(`Position unavailable: code=${code} message=${message}`)),
          POSITION_OPTIONS,
        );
      }),
  };
}
