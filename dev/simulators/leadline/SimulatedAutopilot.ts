import type {AutopilotState} from '../../../models/boatStatus';
import type {DeviceInfo} from '../../../models/device';
import type {DeviceWaypoint} from '../../../models/deviceCommand';
import type {Message} from '../../../protocols/leadline/messages';
import {refuseUnless} from './refuseUnless';

/** Route storage and mission state. An upload leaves the running mission alone until `start`. */
export class SimulatedAutopilot {
  state: AutopilotState = 'idle';
  /** The mission that `start` last began. */
  waypoints: DeviceWaypoint[] = [];
  /** Of that mission; undefined for the top speed. */
  speedMps?: number;
  private targetIndex = 0;
  private uploadedSpeedMps?: number;
  private uploadedWaypoints: DeviceWaypoint[] = [];
  private isUploadComplete = false;

  constructor(
    private readonly limits: Pick<
      DeviceInfo,
      'maxWaypointCount' | 'hopperCount'
    >,
  ) {}

  get isActive(): boolean {
    return this.state === 'running' || this.state === 'paused';
  }

  get waypointIndex(): number | null {
    return this.isActive ? this.targetIndex : null;
  }

  get target(): DeviceWaypoint {
    return this.waypoints[this.targetIndex];
  }

  /** Returns the route once its last chunk is stored. */
  storeChunk(chunk: Message<'routeChunk'>): DeviceWaypoint[] | null {
    const {totalCount, startIndex, waypoints} = chunk;
    const {maxWaypointCount, hopperCount} = this.limits;
    this.isUploadComplete = false;
    this.uploadedSpeedMps = undefined;
    refuseUnless(
      totalCount > 0 &&
        totalCount <= maxWaypointCount &&
        startIndex <= this.uploadedWaypoints.length &&
        startIndex + waypoints.length <= totalCount &&
        waypoints.every(({hopperIndex}) => (hopperIndex ?? -1) < hopperCount),
      'invalidArgument',
    );
    this.uploadedWaypoints = this.uploadedWaypoints
      .slice(0, startIndex)
      .concat(waypoints);
    this.isUploadComplete = this.uploadedWaypoints.length === totalCount;
    return this.isUploadComplete ? this.uploadedWaypoints : null;
  }

  storeSpeed(speedMps: number): void {
    refuseUnless(this.isUploadComplete, 'noRoute');
    refuseUnless(speedMps > 0, 'invalidArgument');
    this.uploadedSpeedMps = speedMps;
  }

  start(): void {
    refuseUnless(this.isUploadComplete, 'noRoute');
    this.waypoints = this.uploadedWaypoints;
    this.speedMps = this.uploadedSpeedMps;
    this.targetIndex = 0;
    this.state = 'running';
    this.discardUpload();
  }

  pause(): void {
    if (this.isActive) {
      this.state = 'paused';
    }
  }

  resume(): void {
    refuseUnless(this.isActive, 'noRoute');
    this.state = 'running';
  }

  /** Also discards the upload, so that a late `go` cannot start it. */
  abort(): void {
    this.discardUpload();
    if (this.isActive) {
      this.state = 'aborted';
    }
  }

  completeWaypoint(): void {
    this.targetIndex++;
    if (this.targetIndex === this.waypoints.length) {
      this.state = 'arrived';
    }
  }

  private discardUpload(): void {
    this.uploadedWaypoints = [];
    this.isUploadComplete = false;
  }
}
