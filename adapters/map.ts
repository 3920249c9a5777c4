export interface OnlineMapAdapter {
  /** Yandex opens satellite imagery only to keys that it has approved. */
  hasSatellite: boolean;
  /** Starts the map SDK, which contacts its provider. Call it only with the user's consent. */
  initialize(): Promise<void>;
}
