import {createStore} from 'zustand/vanilla';

import {type Finding, needsReboot, isUnreadCode} from '../../models/boatCheck';
import type {BoatStatus} from '../../models/boatStatus';
import {isUnanswered} from '../../models/deviceCommand';
import {logEvent} from '../../models/log';
import type {DeviceServices} from '../connection';
import {
  findConnection,
  getFreshStatus,
  isConnected,
} from '../connection/selectors';
import type {Connection} from '../connection/types';
import type {CoreServices} from '../core';
import type {BoatControlService} from './BoatControlService';

const STAGES = ['write', 'reboot', 'reconnect', 'verify'] as const;
const STAGES_WITHOUT_REBOOT = ['write', 'verify'] as const;

export type CorrectionStage = (typeof STAGES)[number];

const TIMEOUTS_MS = {reboot: 10_000, reconnect: 60_000, verify: 15_000};

export type CorrectionOutcome =
  /** The boat reports none of the findings any more. */
  | 'corrected'
  /** The boat was not at rest at Home. */
  | 'rebootPostponed'
  /** The boat refused a command, or still reports a finding. */
  | 'refused'
  /** The boat stopped answering, with any number of the parameters written. */
  | 'interrupted'
  | 'notReconnected';

export type Correction = {deviceId: string} & (
  | {
      phase: 'running';
      stages: readonly CorrectionStage[];
      stage: CorrectionStage;
    }
  | {phase: 'ended'; outcome: CorrectionOutcome}
);

interface Dependencies
  extends Pick<DeviceServices, 'connections'>, Pick<CoreServices, 'disposer'> {
  boatControls: BoatControlService;
}

function isRead(status: BoatStatus | null): status is BoatStatus {
  return (
    status !== null && status.findings.every(({code}) => !isUnreadCode(code))
  );
}

function areCorrected(findings: Finding[], status: BoatStatus | null): boolean {
  const codes = [...findings.map(({code}) => code), 'rebootPending'];
  return (
    isRead(status) && status.findings.every(({code}) => !codes.includes(code))
  );
}

/** Follows a correction of the Boat check through the reboot, until the boat reports the result. */
export class CorrectionService {
  readonly store = createStore(() => ({correction: null as Correction | null}));

  private cancelWait: (() => void) | null = null;

  constructor(private readonly dependencies: Dependencies) {
    dependencies.disposer.add(() => this.cancelWait?.());
  }

  /** Never rejects; the outcome is in the store. */
  async correctFindings(deviceId: string, findings: Finding[]): Promise<void> {
    if (this.store.getState().correction?.phase === 'running') {
      return;
    }
    const outcome = await this.runStages(deviceId, findings).catch(
      (error: unknown): CorrectionOutcome => {
        logEvent('Correction of the findings failed', error);
        return isUnanswered(error) ? 'interrupted' : 'refused';
      },
    );
    this.store.setState({correction: {deviceId, phase: 'ended', outcome}});
  }

  clearOutcome(): void {
    if (this.store.getState().correction?.phase === 'ended') {
      this.store.setState({correction: null});
    }
  }

  private async runStages(
    deviceId: string,
    findings: Finding[],
  ): Promise<CorrectionOutcome> {
    const stages = findings.some(needsReboot) ? STAGES : STAGES_WITHOUT_REBOOT;
    const setStage = (stage: CorrectionStage): void =>
      this.store.setState({
        correction: {deviceId, phase: 'running', stages, stage},
      });
    const runStage = (
      stage: keyof typeof TIMEOUTS_MS,
      isComplete: (boat: Connection) => boolean,
    ): Promise<boolean> => {
      setStage(stage);
      return this.waitForBoat(deviceId, isComplete, TIMEOUTS_MS[stage]);
    };

    setStage('write');
    const result =
      await this.dependencies.boatControls.correctFindings(findings);
    if (result === 'rebootPostponed') {
      return result;
    }
    if (result === 'rebooting') {
      await runStage('reboot', boat => !isConnected(boat));
      if (!(await runStage('reconnect', isConnected))) {
        return 'notReconnected';
      }
    }
    const isCorrected = await runStage('verify', boat =>
      areCorrected(findings, getFreshStatus(boat)),
    );
    if (isCorrected) {
      return 'corrected';
    }
    return isRead(getFreshStatus(this.findBoat(deviceId)))
      ? 'refused'
      : 'interrupted';
  }

  /** Resolves to false after `timeoutMs`, and when the app stops connecting to the boat. */
  private waitForBoat(
    deviceId: string,
    isComplete: (boat: Connection) => boolean,
    timeoutMs: number,
  ): Promise<boolean> {
    return new Promise(resolve => {
      const finishWait = (result: boolean): void => {
        this.cancelWait?.();
        resolve(result);
      };
      const checkBoat = (): void => {
        const boat = this.findBoat(deviceId);
        if (!boat || boat.state === 'disconnected') {
          finishWait(false);
        } else if (isComplete(boat)) {
          finishWait(true);
        }
      };
      const timer = setTimeout(() => finishWait(false), timeoutMs);
      const unsubscribe =
        this.dependencies.connections.store.subscribe(checkBoat);
      this.cancelWait = () => {
        clearTimeout(timer);
        unsubscribe();
      };
      checkBoat();
    });
  }

  private findBoat(deviceId: string): Connection | null {
    return findConnection(
      this.dependencies.connections.store.getState(),
      deviceId,
    );
  }
}
