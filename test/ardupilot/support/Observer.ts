import {
  ardupilotmega,
  common,
  MavLinkPacketParser,
  MavLinkPacketSplitter,
  MavLinkProtocolV2,
  minimal,
} from 'node-mavlink';

import {REFERENCE_CLASSES} from '../../protocols/mavlink/referenceCodec';
import {waitUntil} from './waitUntil';

/** Not the ground station's 255, so nothing that the observer sends feeds the failsafe. */
const OBSERVER_SYSTEM_ID = 200;
const AUTOPILOT = {targetSystem: 1, targetComponent: 1};
const SAMPLE_INTERVAL_US = 100_000;
const SAMPLED_CLASSES = [
  minimal.Heartbeat,
  common.SimState,
  common.ServoOutputRaw,
  common.HomePosition,
  ardupilotmega.EkfStatusReport,
];
const NEUTRAL_PULSE_US = 1500;

/** The throttle output's range around neutral. It limits the 10 m/s motorboat model to a bait boat's 2.5 m/s. */
export const THROTTLE_RANGE_US = 32;

/**
 * Records the simulator's true state ten times a simulated second, on a serial port of its own and
 * with a codec that is not the app's.
 */
export class Observer {
  readonly samples = [];
  /** The values that the boat has announced, as it does after each write. */
  readonly parameters = new Map();

  private readonly latestMessages = new Map();

  private readonly protocol = new MavLinkProtocolV2(OBSERVER_SYSTEM_ID, 1);
  private sequence = 0;
  private lastSampleTimeMs = -Infinity;

  constructor(
    private readonly serialPort,
    private readonly log,
  ) {
    const splitter = new MavLinkPacketSplitter();
    serialPort.onData(bytes => splitter.write(bytes));
    splitter
      .pipe(new MavLinkPacketParser())
      .on('data', packet => this.handlePacket(packet));
  }

  get state() {
    return this.samples.at(-1);
  }

  /** False after a boot, until the boat can navigate. */
  get hasPositionEstimate() {
    const flags = this.latestMessages.get(ardupilotmega.EkfStatusReport)?.flags;
    return Boolean(flags & ardupilotmega.EkfStatusFlags.POS_HORIZ_ABS);
  }

  get homePosition() {
    const home = this.latestMessages.get(common.HomePosition);
    return home && {lat: home.latitude / 1e7, lon: home.longitude / 1e7};
  }

  getSamplesSince(sample) {
    return this.samples.slice(this.samples.indexOf(sample));
  }

  /** Resolves with the samples of the next `durationS` simulated seconds. */
  async record(durationS) {
    const start = this.state;
    await waitUntil(
      () => this.state.timeS >= start.timeS + durationS,
      10_000 + durationS * 3000,
    );
    return this.getSamplesSince(start);
  }

  async setParameter(paramId, paramValue) {
    this.parameters.delete(paramId);
    const fields = {paramId, paramValue, paramType: common.MavParamType.REAL32};
    await waitUntil(
      () =>
        this.parameters.get(paramId) === Math.fround(paramValue) ||
        this.send(new common.ParamSet(), fields),
    );
  }

  private send(message, fields) {
    Object.assign(message, AUTOPILOT, fields);
    this.serialPort.write(
      this.protocol.serialize(message, this.sequence++ % 256),
    );
  }

  private requestSamples() {
    for (const {MSG_ID} of SAMPLED_CLASSES) {
      this.send(new common.SetMessageIntervalCommand(), {
        messageId: MSG_ID,
        interval: SAMPLE_INTERVAL_US,
      });
    }
  }

  private handlePacket({header, protocol, payload}) {
    const MessageClass = REFERENCE_CLASSES[header.msgid];
    if (!MessageClass || header.sysid !== AUTOPILOT.targetSystem) {
      return;
    }
    const message = protocol.data(payload, MessageClass);
    this.latestMessages.set(MessageClass, message);
    switch (MessageClass) {
      case minimal.Heartbeat:
        // Intervals are lost at each boot.
        if (performance.now() - this.lastSampleTimeMs > 500) {
          this.requestSamples();
        }
        return;
      case common.ParamValue:
        this.parameters.set(message.paramId, message.paramValue);
        return;
      case common.StatusText:
        return this.log(`boat says "${message.text}"`);
      case common.ServoOutputRaw:
        return this.addSample(message);
    }
  }

  private addSample(outputs) {
    const truth = this.latestMessages.get(common.SimState);
    const heartbeat = this.latestMessages.get(minimal.Heartbeat);
    if (!truth || !heartbeat || outputs.port !== 0) {
      return;
    }
    const previous = this.state;
    const sample = {
      timeS: outputs.timeUsec / 1e6,
      lat: truth.latInt / 1e7,
      lon: truth.lonInt / 1e7,
      speedMps: Math.hypot(truth.vn, truth.ve),
      mode: ardupilotmega.RoverMode[heartbeat.customMode],
      isArmed: Boolean(heartbeat.baseMode & minimal.MavModeFlag.SAFETY_ARMED),
      throttle:
        ((outputs.servo3Raw || NEUTRAL_PULSE_US) - NEUTRAL_PULSE_US) /
        THROTTLE_RANGE_US,
      rudderUs: (outputs.servo1Raw || NEUTRAL_PULSE_US) - NEUTRAL_PULSE_US,
      hopperPulseUs: outputs.servo9Raw,
      secondHopperPulseUs: outputs.servo10Raw,
    };
    this.samples.push(sample);
    this.lastSampleTimeMs = performance.now();
    const describeState = state =>
      state &&
      `${state.mode}, ${state.isArmed ? 'armed' : 'disarmed'}, motor ${state.throttle ? 'on' : 'off'}, hopper ${state.hopperPulseUs} µs`;
    if (describeState(sample) !== describeState(previous)) {
      this.log(`boat is ${describeState(sample)}`);
    }
  }
}
