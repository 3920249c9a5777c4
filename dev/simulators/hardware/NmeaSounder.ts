import {strFromU8, strToU8} from 'fflate';

import type {NetworkEndpoint} from '../../../models/device';
import {
  DEEPER_ENDPOINT,
  DEEPER_RANGE_EXTENDER_ENDPOINT,
  GATEWAY_TCP_ENDPOINT,
  GATEWAY_UDP_ENDPOINT,
} from '../../../protocols/nmea/endpoints';
import {PHYSICS_STEP_MS} from '../BoatPhysics';
import {getReportedPosition} from '../getReportedPosition';
import type {SimulationContext} from '../SimulatedDevice';
import {HardwareDevice} from './HardwareDevice';
import {
  createDeeperSentences,
  createGatewaySentences,
  type SounderState,
} from './nmeaSentences';
import type {SonarCarrier} from './SonarCarrier';

const OUTPUT_INTERVAL_MS = 1000;
/** As Deeper documents them. */
const IS_STREAMING_BY_COMMAND = new Map([
  ['$DEEP230,1*38\r\n', true],
  ['$DEEP230,0*39\r\n', false],
]);

interface SounderModel {
  endpoints: [NetworkEndpoint, NetworkEndpoint];
  needsStartCommand: boolean;
  createSentences(state: SounderState): string;
}

export const DEEPER: SounderModel = {
  endpoints: [DEEPER_ENDPOINT, DEEPER_RANGE_EXTENDER_ENDPOINT],
  needsStartCommand: true,
  createSentences: createDeeperSentences,
};

export const NMEA_GATEWAY: SounderModel = {
  endpoints: [GATEWAY_UDP_ENDPOINT, GATEWAY_TCP_ENDPOINT],
  needsStartCommand: false,
  createSentences: createGatewaySentences,
};

export class NmeaSounder extends HardwareDevice {
  /** False makes it silent, so that a test can `write` its own sentences. */
  isAutomatic = true;
  isStreaming = false;

  constructor(
    private readonly model: SounderModel,
    readonly carrier: SonarCarrier,
    context: SimulationContext,
  ) {
    super('nmea', model.endpoints, context);
  }

  protected startSession(): (bytes: Uint8Array) => void {
    const {needsStartCommand} = this.model;
    this.isStreaming = !needsStartCommand;
    this.scheduleInterval(
      () => this.carrier.step(PHYSICS_STEP_MS),
      PHYSICS_STEP_MS,
    );
    this.scheduleInterval(() => this.sendSentences(), OUTPUT_INTERVAL_MS);
    return bytes => {
      if (needsStartCommand) {
        this.isStreaming =
          IS_STREAMING_BY_COMMAND.get(strFromU8(bytes)) ?? this.isStreaming;
      }
    };
  }

  private sendSentences(): void {
    if (this.isStreaming && this.isAutomatic) {
      const {physics} = this.carrier;
      const failures = this.context.failures.getState();
      const fix = failures.gpsLoss
        ? null
        : getReportedPosition(physics.position, failures);
      this.write(strToU8(this.model.createSentences({physics, fix})));
    }
  }
}
