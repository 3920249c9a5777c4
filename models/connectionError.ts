export type ConnectionFailure =
  | 'permissionDenied'
  | 'bluetoothOff'
  | 'pairingFailed'
  /** No answer at the address, or out of range. */
  | 'unreachable'
  /** The device answered with an unsupported protocol version. */
  | 'incompatible'
  /** The autopilot controls another type of vehicle. */
  | 'notABoat'
  /** A device with another hardware ID answered at a saved address. */
  | 'differentDevice';

export class ConnectionError extends Error {
  constructor(
    readonly failure: ConnectionFailure,
    options?: ErrorOptions,
  ) {
    super(`Connection failed: ${failure}`, options);
  }
}
