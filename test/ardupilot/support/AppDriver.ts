import dgram from 'node:dgram';
import net from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';

import {createTcpAdapter} from '../../../adapters/native/tcp';
import {createUdpAdapter} from '../../../adapters/native/udp';
import {isCorrectable, isUnreadCode} from '../../../models/boatCheck';
import {isOnMission} from '../../../models/missionState';
import {createTestEnvironment} from '../../support/createTestEnvironment';
import {createTestServices} from '../../support/createTestServices';
import {returnHome, sendBoat} from '../../support/startMission';
import {waitUntil} from './waitUntil';

/** Longer than the interval between two statuses. */
const STATUS_DELAY_MS = 1500;
const MAX_CORRECTION_COUNT = 4;

export const BOAT_SETTINGS = {
  outputChannels: {
    hopperServos: [9],
    hopperTravels: [{openPulseUs: 1900, closedPulseUs: 1100, openDurationS: 2}],
    lightRelay: null,
  },
  packType: 'lithium3S',
  packCapacityMah: 20_000,
};

/** Does what the screens do, on the app's real services and socket adapters. */
export class AppDriver {
  services = null;
  missionEnds = [];

  private environment = null;

  constructor(
    private readonly address,
    private readonly log,
  ) {}

  get connection() {
    return this.services.connections.store.getState().boat;
  }

  /** Null while the link is down. */
  get status() {
    const status = this.connection?.status;
    return status?.connected ? status : null;
  }

  get findingCodes() {
    return this.status.findings.map(({code}) => code);
  }

  get missionState() {
    return this.services.autopilot.getMissionState();
  }

  get isStopOffered() {
    return isOnMission(this.missionState);
  }

  /** A second call starts the app again on its stored data. */
  async launch() {
    this.environment ??= await createTestEnvironment({
      tcp: createTcpAdapter(net),
      udp: createUdpAdapter(dgram),
    });
    const {services} = await createTestServices({
      environment: this.environment,
    });
    this.services = services;
    services.autopilot.onMissionEnd(end => {
      this.missionEnds.push(end);
      this.log(`app ends the mission: ${end.outcome}, release ${end.release}`);
    });
    services.connections.store.subscribe(() => this.logState());
  }

  leaveForeground() {
    this.environment.phone.setForeground(false);
  }

  async connect() {
    await this.services.connections.connect(this.address);
    await this.waitUntilChecked();
  }

  waitUntilChecked() {
    return waitUntil(
      () => this.status?.lat && !this.findingCodes.some(isUnreadCode),
      60_000,
    );
  }

  async updateBoat(settings) {
    const {id} = this.connection.device;
    await this.services.connections.updateDevice(id, settings);
    await sleep(STATUS_DELAY_MS);
    await this.waitUntilChecked();
  }

  /** Accepts every correction that the Boat check offers, but for `keptCodes`. Resolves with the corrected codes. */
  async correctBoat(keptCodes = []) {
    const correctedCodes = [];
    for (let count = 0; count < MAX_CORRECTION_COUNT; count++) {
      const findings = this.status.findings.filter(
        finding => isCorrectable(finding) && !keptCodes.includes(finding.code),
      );
      if (findings.length === 0) {
        return correctedCodes;
      }
      correctedCodes.push(...findings.map(({code}) => code));
      const result = await this.services.boatControls.correctFindings(findings);
      this.log(`app corrects the boat: ${result}`);
      if (result === 'rebooting') {
        await waitUntil(() => !this.status);
      }
      await sleep(STATUS_DELAY_MS);
      await this.waitUntilChecked();
    }
    throw new Error(`Findings remain after correction: ${this.findingCodes}`);
  }

  async setArmed(armed) {
    await this.services.boatControls.setArmed(armed);
    await waitUntil(() => this.status?.armed === armed);
  }

  holdJoystick(throttle, steering = 0) {
    this.services.driving.beginTouch();
    this.services.driving.move({throttle, steering});
  }

  releaseJoystick() {
    this.services.driving.release();
  }

  sendBoat(target, options = {}) {
    return sendBoat(this.services, {target, ...options});
  }

  returnHome() {
    return returnHome(this.services);
  }

  waitForMissionEnd(timeoutMs = 120_000) {
    return waitUntil(() => this.missionEnds.shift(), timeoutMs);
  }

  private logState() {
    const {state, status} = this.connection ?? {state: 'disconnected'};
    const details = status && [
      `phase ${this.missionState.phase}`,
      `autopilot ${status.autopilotState}`,
      `maneuver ${status.maneuver}`,
      `cause ${status.failsafeCause}`,
      `failsafe ${status.failsafe}`,
      `findings [${status.findings.map(({code}) => code)}]`,
    ];
    this.log(`app is ${[state, ...(details ?? [])].join(', ')}`);
  }
}
