export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationSource {
  /** Requires the location permission. Rejects if no position is available. */
  getCoordinates: () => Promise<Coordinates>;
}
