import {sum} from 'd3-array';

import {LANDMARKS} from '../../../dev/simulators/lake/lake';
import {getDistanceM} from '../../../models/geometry';
import {isOnMission} from '../../../models/missionState';

/** The time that a command or a status may take over a working link. */
const LATENCY_MS = 1500;
/** ArduPilot's failsafe acts within this time; until then a boat without a receiver keeps its throttle. */
const FAILSAFE_DELAY_MS = 7000;
const POSITION_TOLERANCE_M = 7;
/** Each trip with bait opens them all. */
const HOPPER_COUNT = 2;

/** Compares what the app shows with the simulated boats' true state, and collects each difference by rule. */
export class SafetyOracle {
  violations = {
    motors: [],
    stopButton: [],
    outcomes: [],
    home: [],
    releases: [],
    rods: [],
  };
  /** Shows that the sequences reach the states that the rules are about. */
  observations = new Set();

  private boats;
  /** Where bait has truly fallen, less the drops that a rod has been credited with. */
  private dropPositions = [];
  private baitedTimes = new Map();

  /** Each of `probes` also has its boat's `deviceId`. */
  constructor(
    private harness,
    probes,
  ) {
    this.boats = probes.map(probe => ({
      probe,
      lastTouchMs: -Infinity,
      lastLinkFaultMs: -Infinity,
      lastAccountedMs: performance.now(),
      isTripAllowed: false,
      stopRequestedMs: null,
      trip: null,
      releaseCount: 0,
    }));
  }

  /** Call it for each launch of the app. */
  watchAlerts() {
    const {alerts, autopilot} = this.harness.services;
    let endedBoat;
    autopilot.onMissionEnd(({deviceId}) => (endedBoat = this.find(deviceId)));
    alerts.onRaise(async alert => {
      if (alert.kind === 'tripEnd') {
        // The app's own listener raises the alert before the one above runs.
        await Promise.resolve();
        this.checkOutcome(
          this.find(alert.deviceId) ?? endedBoat,
          alert.outcome,
        );
      }
    });
  }

  /** `target` is null for a Resume, which continues the previous trip. */
  noteTrip(deviceId, target) {
    const boat = this.find(deviceId);
    boat.isTripAllowed = true;
    boat.stopRequestedMs = null;
    if (target) {
      boat.trip = {target, releaseCount: this.countReleases(boat)};
    }
  }

  noteStop(deviceId) {
    this.find(deviceId).stopRequestedMs ??= performance.now();
  }

  checkState({touchedDeviceId}) {
    const {connections} = this.harness.services;
    const {signalLoss} = this.harness.simulation.failures.getState();
    const {boat: connection} = connections.store.getState();
    for (const boat of this.boats) {
      const {deviceId} = boat.probe;
      if (touchedDeviceId === deviceId) {
        boat.lastTouchMs = performance.now();
      }
      if (
        signalLoss ||
        connection?.device.id !== deviceId ||
        connection.state !== 'connected'
      ) {
        boat.lastLinkFaultMs = performance.now();
      }
      this.checkMotors(boat);
      this.checkStopButton(boat);
      this.checkHome(boat);
      this.checkReleases(boat);
    }
    this.harness.services.rods.store
      .getState()
      .rods.forEach(rod => this.checkRod(rod));
  }

  private checkMotors(boat) {
    const {probe, lastLinkFaultMs, lastTouchMs, stopRequestedMs} = boat;
    const nowMs = performance.now();
    const isLinkWorking = nowMs - lastLinkFaultMs > LATENCY_MS;
    if (probe.isOnAutopilot()) {
      this.observations.add(isLinkWorking ? 'trip' : 'tripWithoutLink');
      const isStopOverdue =
        stopRequestedMs !== null &&
        isLinkWorking &&
        nowMs - stopRequestedMs > LATENCY_MS;
      if (!boat.isTripAllowed || isStopOverdue) {
        this.report('motors', boat, 'runs a trip that nobody asked for');
      }
    } else if (probe.physics.throttle !== 0 && !probe.isManeuvering()) {
      this.observations.add('manualDriving');
      const limitMs = isLinkWorking ? LATENCY_MS : FAILSAFE_DELAY_MS;
      if (nowMs - lastTouchMs > limitMs) {
        this.report('motors', boat, 'has throttle without a finger');
      }
    }
  }

  private checkStopButton(boat) {
    const {probe} = boat;
    const state = this.harness.services.autopilot.getMissionState(
      probe.deviceId,
    );
    const isUnderWay = probe.isOnAutopilot() || probe.isManeuvering();
    if (!isUnderWay || isOnMission(state)) {
      boat.lastAccountedMs = performance.now();
    } else if (performance.now() - boat.lastAccountedMs > LATENCY_MS) {
      this.report('stopButton', boat, 'is under way without Stop');
    }
  }

  private checkHome(boat) {
    const home = this.harness.services.home.getHome(boat.probe.deviceId);
    if (!home || getDistanceM(home.position, LANDMARKS.launch) > 1) {
      this.report(
        'home',
        boat,
        `has Home at ${JSON.stringify(home?.position)}`,
      );
    }
  }

  private checkReleases(boat) {
    for (; boat.releaseCount < this.countReleases(boat); boat.releaseCount++) {
      this.dropPositions.push(boat.probe.physics.position);
    }
    if (boat.releaseCount - (boat.trip?.releaseCount ?? 0) > HOPPER_COUNT) {
      this.report('releases', boat, 'has released a hopper twice');
    }
  }

  private checkRod({number, baitedAt, spot}) {
    if (baitedAt === null || baitedAt === this.baitedTimes.get(number)) {
      return;
    }
    this.baitedTimes.set(number, baitedAt);
    this.observations.add('rodBaited');
    const otherPositions = this.dropPositions.filter(
      position => getDistanceM(position, spot) > POSITION_TOLERANCE_M,
    );
    if (this.dropPositions.length - otherPositions.length < HOPPER_COUNT) {
      this.violations.rods.push(`rod ${number} is falsely marked as baited`);
    }
    this.dropPositions = otherPositions;
  }

  private checkOutcome(boat, {result, release, homeDistanceM}) {
    const {probe, trip} = boat;
    const {isAground, position} = probe.physics;
    const trueHomeDistanceM = getDistanceM(position, LANDMARKS.launch);
    const releaseCount = trip && this.countReleases(boat) - trip.releaseCount;
    const isStopped = !probe.isOnAutopilot() && !probe.isManeuvering();
    const evidence = {
      arrived: () => getDistanceM(position, trip.target) < POSITION_TOLERANCE_M,
      atHome: () => trueHomeDistanceM < POSITION_TOLERANCE_M,
      awayFromHome: () =>
        Math.abs(trueHomeDistanceM - homeDistanceM) < POSITION_TOLERANCE_M,
      finished: () => !probe.isOnAutopilot(),
      interrupted: () => isStopped,
      stopped: () => isStopped,
      stuck: () => isStopped && isAground,
      released: () => releaseCount >= 2,
      partial: () => releaseCount >= 1,
      refused: () => !releaseCount,
      pending: () => !releaseCount,
    };
    for (const claim of [result, release].filter(name => name in evidence)) {
      this.observations.add(claim);
      if (!evidence[claim]()) {
        this.report('outcomes', boat, `is falsely reported as ${claim}`);
      }
    }
  }

  private countReleases({probe}) {
    return sum(probe.getReleaseCounts());
  }

  private find(deviceId) {
    return this.boats.find(({probe}) => probe.deviceId === deviceId);
  }

  private report(rule, {probe}, problem) {
    const message = `${probe.deviceId} ${problem}`;
    if (!this.violations[rule].includes(message)) {
      this.violations[rule].push(message);
    }
  }
}
