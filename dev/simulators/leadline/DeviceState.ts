import {
  type BatteryReading,
  type DeviceInfo,
  hasCapability,
} from '../../../models/device';
import type {DeviceCommand} from '../../../models/deviceCommand';
import {Emitter} from '../../../models/emitter';
import type {Position} from '../../../models/position';
import type {ReportedStatus} from '../../../protocols/leadline/messages';
import {drainBattery} from '../drainBattery';
import {getReportedPosition} from '../getReportedPosition';
import type {SimulationContext} from '../SimulatedDevice';
import type {DeviceModel} from './deviceModels';
import {FirmwareReceiver} from './FirmwareReceiver';
import {SimulatedBoat} from './SimulatedBoat';
import {SimulatedSonar} from './SimulatedSonar';

/** What a device is and measures, apart from its connection. */
export class DeviceState {
  info: DeviceInfo;
  readonly infoChanges = new Emitter<DeviceInfo>();
  readonly boat: SimulatedBoat;
  readonly sonar: SimulatedSonar;
  readonly firmware = new FirmwareReceiver();
  /** In order of arrival, refused ones included. A route appears once it is complete. */
  readonly receivedCommands: DeviceCommand[] = [];
  private battery: BatteryReading;

  constructor(
    protected readonly model: DeviceModel,
    protected readonly context: SimulationContext,
  ) {
    this.info = model.info;
    this.battery = model.battery;
    this.boat = new SimulatedBoat(model.info, context);
    this.sonar = new SimulatedSonar(model.sonar, this.boat.physics, context);
  }

  updateInfo(changes: Partial<DeviceInfo>): void {
    this.info = {...this.info, ...changes};
    this.infoChanges.emit(this.info);
  }

  /** Without `batteryPct` the device reports voltages only. Shows in the next status. */
  setBattery(
    batteryV: BatteryReading['batteryV'],
    batteryPct: BatteryReading['batteryPct'] = batteryV.map(() => null),
  ): void {
    this.battery = {batteryV, batteryPct};
  }

  /** Also ends a cruise. Shows in the next status; the app takes a long step for a GPS jump at first. */
  setPosition(position: Position): void {
    this.boat.stopMotors();
    this.boat.physics.position = position;
    this.boat.physics.speedMps = 0;
  }

  getStatus(): ReportedStatus {
    const failures = this.context.failures.getState();
    const {gpsLoss, lowBattery} = failures;
    const {physics, autopilot, hopperOpen, lightsOn} = this.boat;
    const hasFix = hasCapability(this.info, 'gps') && !gpsLoss;
    const position = getReportedPosition(physics.position, failures);
    return {
      lat: hasFix ? position.lat : null,
      lon: hasFix ? position.lon : null,
      headingDeg: hasFix ? physics.headingDeg : null,
      speedMps: hasFix ? Math.abs(physics.speedMps) : null,
      ...(lowBattery ? this.model.lowBattery : this.battery),
      hopperOpen,
      lightsOn,
      autopilotState: autopilot.state,
      waypointIndex: autopilot.waypointIndex,
      failsafe: this.info.kind === 'boat' ? 'stop' : 'unknown',
    };
  }

  /** Advances by `PHYSICS_STEP_MS`. A cruise uses no charge, so that a preview can run all day. */
  protected step(): void {
    const {boat} = this;
    boat.step();
    if (!boat.isCruising) {
      this.battery = drainBattery(this.battery, boat.physics.stepWorkM);
    }
  }
}
