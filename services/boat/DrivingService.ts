import {createStore} from 'zustand/vanilla';

import {isDrivingBlocked} from '../../models/boatCheck';
import {hasCapability} from '../../models/device';
import type {DeviceCommand} from '../../models/deviceCommand';
import {Emitter} from '../../models/emitter';
import {
  isNeutral,
  NEUTRAL_INPUT,
  type JoystickInput,
} from '../../models/joystick';
import type {MissionPhase, MissionState} from '../../models/missionState';
import type {DeviceServices} from '../connection';
import {isConnected} from '../connection/selectors';
import type {CoreServices} from '../core';
import type {AutopilotService} from './AutopilotService';

const JOYSTICK_INTERVAL_MS = 100;
const AUTOPILOT_OVERRIDE_MS = 300;
const PULSE_DURATION_MS = 1000;
/** Zero has no acknowledgement, so it is repeated in case one copy is corrupted. */
const ZERO_REPEAT_COUNT = 2;

interface Dependencies extends CoreServices, DeviceServices {
  autopilot: AutopilotService;
}

function isManualPhase(phase: MissionPhase): boolean {
  return phase === 'idle' || phase === 'paused';
}

/** A finger left on the joystick must not undo Go, Resume, Stop or a failsafe. */
function isTakeover(
  previous: MissionState | undefined,
  next: MissionState,
): boolean {
  const cause = next.status?.failsafeCause;
  const isNewFailsafe =
    cause && previous?.status && cause !== previous.status.failsafeCause;
  return (
    Boolean(isNewFailsafe) ||
    (next.phase !== previous?.phase && !isManualPhase(next.phase))
  );
}

/** Manual driving. The motors get a non-zero value only between `beginTouch` and the next `release`. */
export class DrivingService {
  readonly store = createStore(() => ({isDriving: false}));
  private readonly overrides = new Emitter();
  /** Fires when holding the joystick has paused the autopilot. */
  readonly onAutopilotOverride = this.overrides.subscribe;

  private input = NEUTRAL_INPUT;
  private remainingZeroCount = 0;
  private sendTimer: ReturnType<typeof setInterval> | undefined;
  private pulseTimer: ReturnType<typeof setTimeout> | undefined;
  private overrideTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: Dependencies) {
    const {adapters, autopilot, connections, disposer} = dependencies;
    disposer.add(
      connections.onDisconnected(({kind}) => {
        if (kind === 'boat') {
          this.endTouch();
        }
      }),
    );
    disposer.add(
      adapters.appState.onInteractiveChange(isInteractive => {
        if (!isInteractive) {
          this.suspend();
        }
      }),
    );
    disposer.add(
      adapters.appState.onChange(isForeground => {
        if (!isForeground) {
          void this.holdNearHome();
        }
      }),
    );
    disposer.add(
      autopilot.store.subscribe(({states}, previous) => {
        if (
          states.some((state, index) =>
            isTakeover(previous.states[index], state),
          )
        ) {
          this.release();
        }
      }),
    );
    disposer.add(() => {
      this.release();
      this.endTouch();
    });
  }

  beginTouch(): void {
    const {adapters, connections} = this.dependencies;
    const {boat} = connections.store.getState();
    if (
      !isConnected(boat) ||
      isDrivingBlocked(boat?.status) ||
      !adapters.appState.isInteractive()
    ) {
      return;
    }
    this.endTouch();
    this.store.setState({isDriving: true});
    this.sendTimer = setInterval(() => this.sendInput(), JOYSTICK_INTERVAL_MS);
  }

  /** Ignored after `release`, so that driving again needs a new touch. */
  move(input: JoystickInput): void {
    if (!this.store.getState().isDriving) {
      return;
    }
    if (isNeutral(this.input) && !isNeutral(input) && this.hasManualControl()) {
      this.dependencies.autopilot.dispatch({type: 'commandSent'});
    }
    this.input = input;
    if (isNeutral(input)) {
      this.cancelOverride();
    } else {
      this.scheduleOverride();
    }
  }

  /** One short touch, for a screen reader's actions. */
  sendPulse(input: JoystickInput): void {
    this.beginTouch();
    this.move(input);
    if (this.store.getState().isDriving) {
      this.pulseTimer = setTimeout(() => this.release(), PULSE_DURATION_MS);
    }
  }

  /** Sends zero at once. Does nothing when nobody is driving. */
  release(): void {
    if (!this.store.getState().isDriving) {
      return;
    }
    this.endTouch();
    this.sendJoystick(NEUTRAL_INPUT);
    this.remainingZeroCount = ZERO_REPEAT_COUNT;
    this.sendTimer = setInterval(() => this.repeatZero(), JOYSTICK_INTERVAL_MS);
  }

  /** Call before ending the link, so that the boat's failsafe does not start the motors at the bank. Never rejects. */
  async holdNearHome(): Promise<void> {
    const {connections} = this.dependencies;
    const {boat} = connections.store.getState();
    if (
      boat &&
      isConnected(boat) &&
      hasCapability(boat.device, 'failsafe') &&
      this.hasManualControl()
    ) {
      // After a failure the status still says that the boat may move.
      await connections
        .send('boat', {type: 'holdNearHome'})
        .catch(() => undefined);
    }
  }

  private suspend(): void {
    // Timers can stop in the background, so the repeats of a recent zero may not be sent either.
    const wasDriving =
      this.store.getState().isDriving || this.remainingZeroCount > 0;
    this.release();
    this.endTouch();
    if (wasDriving && this.hasManualControl()) {
      this.send({type: 'suspendDriving'});
    }
  }

  private endTouch(): void {
    clearInterval(this.sendTimer);
    clearTimeout(this.pulseTimer);
    this.cancelOverride();
    this.input = NEUTRAL_INPUT;
    this.remainingZeroCount = 0;
    this.store.setState({isDriving: false});
  }

  private hasManualControl(): boolean {
    return isManualPhase(this.dependencies.autopilot.getMissionState().phase);
  }

  private sendInput(): void {
    if (this.hasManualControl()) {
      this.sendJoystick(this.input);
    } else if (!isNeutral(this.input)) {
      this.scheduleOverride();
    }
  }

  private repeatZero(): void {
    this.sendJoystick(NEUTRAL_INPUT);
    if (--this.remainingZeroCount === 0) {
      clearInterval(this.sendTimer);
    }
  }

  private scheduleOverride(): void {
    const {phase} = this.dependencies.autopilot.getMissionState();
    if (phase === 'running') {
      this.overrideTimer ??= setTimeout(
        () => this.overrideAutopilot(),
        AUTOPILOT_OVERRIDE_MS,
      );
    }
  }

  private async overrideAutopilot(): Promise<void> {
    const {autopilot} = this.dependencies;
    // After a failure the next tick schedules another attempt, as long as the stick is held.
    await autopilot.pause().catch(() => undefined);
    this.cancelOverride();
    if (autopilot.getMissionState().phase === 'paused') {
      this.overrides.emit();
    }
  }

  private cancelOverride(): void {
    clearTimeout(this.overrideTimer);
    this.overrideTimer = undefined;
  }

  private sendJoystick(input: JoystickInput): void {
    this.send({type: 'joystick', ...input});
  }

  private send(command: DeviceCommand): void {
    // A failed write means a lost link, which `onDisconnected` reports.
    this.dependencies.connections.send('boat', command).catch(() => undefined);
  }
}
