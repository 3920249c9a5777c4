import type {FindingCode} from './boatCheck';
import type {Hopper} from './hopper';
import type {Position} from './position';

/** A waypoint as a boat stores it; see `toDeviceWaypoints`. */
export interface DeviceWaypoint extends Position {
  /** Hopper that the boat releases on arrival. */
  hopperIndex: number | null;
}

export type DeviceCommand =
  /** Both axes are in [-1, 1]; positive is forward and right. Zero never changes the autopilot state. */
  | {type: 'joystick'; throttle: number; steering: number}
  /** The app left the foreground during manual driving; the boat must stay stopped without further commands. */
  | {type: 'suspendDriving'}
  /** The app's messages are about to end. An idle boat near Home must not start its failsafe. Needs the `failsafe` capability. */
  | {type: 'holdNearHome'}
  | {type: 'releaseHopper'; hopperIndex: number}
  | {type: 'setLights'; lightsOn: boolean}
  /** `speedMps` needs the `tripSpeed` capability; without it the boat uses its own cruise speed. */
  | {type: 'uploadRoute'; waypoints: DeviceWaypoint[]; speedMps?: number}
  | {type: 'go'}
  | {type: 'pause'}
  | {type: 'resume'}
  | {type: 'abort'}
  | {type: 'setArmed'; armed: boolean}
  /** Writes the boat's parameters for those of `codes` that it has findings for. Needs the `failsafe` capability. */
  | {type: 'correctFindings'; codes: FindingCode[]}
  /** Disarms if necessary, and closes the link. Refused with `busy` unless the boat is at rest at Home. */
  | {type: 'reboot'}
  /** Opens and closes `hopper`, which need not be saved. Changes no parameter. */
  | {type: 'testHopper'; hopper: Hopper}
  /** Fixes the position that the boat's own failsafe returns to. Needs the `failsafe` capability. */
  | {type: 'setHome'; position: Position}
  /** `code` is 16 upper-case letters and digits. */
  | {type: 'activate'; code: string}
  | {type: 'firmwareBegin'; version: string; sizeBytes: number; sha256: string}
  /** `bytes` holds at most `FIRMWARE_CHUNK_BYTES`. Several chunks may be unacknowledged at once. */
  | {type: 'firmwareChunk'; offset: number; bytes: Uint8Array}
  /** The device verifies the image, acknowledges, and restarts, which closes the link. */
  | {type: 'firmwareCommit'};

export const FIRMWARE_CHUNK_BYTES = 512;

export type RefusalReason =
  | 'unsupported'
  | 'locked'
  | 'busy'
  | 'noFix'
  | 'lowBattery'
  | 'notArmed'
  | 'noRoute'
  | 'invalidArgument'
  | 'invalidCode'
  | 'codeUsed'
  | 'invalidImage'
  | 'other';

export type CommandFailure =
  | RefusalReason
  /** A finding of the Boat check blocks driving. */
  | 'unsafeSettings'
  /** The boat's settings do not let this hopper open. */
  | 'hopperUnusable'
  | 'timeout'
  | 'disconnected'
  /** An abort overtook the command. */
  | 'cancelled';

export class CommandError extends Error {
  constructor(
    readonly failure: CommandFailure,
    /** The device's own explanation, where its protocol carries text. */
    readonly deviceMessage: string | null = null,
  ) {
    super(`Command failed: ${failure} ${deviceMessage ?? ''}`.trim());
  }
}

/** True when the device neither acknowledged nor refused a command, and so may have carried it out. */
export function isUnanswered(error: unknown): boolean {
  return (
    error instanceof CommandError &&
    (error.failure === 'timeout' || error.failure === 'disconnected')
  );
}
