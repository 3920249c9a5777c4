import {createStore} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';

import type {Adapters} from '../../adapters';
import {throwIfAborted} from '../../models/cancellation';
import type {Device} from '../../models/device';
import {CommandError} from '../../models/deviceCommand';
import type {Unsubscribe} from '../../models/emitter';
import {
  FirmwareError,
  getOverallProgress,
  isNewerVersion,
  type FirmwareBlocker,
  type FirmwareFailure,
  type FirmwareInfo,
  type FirmwareStage,
} from '../../models/firmware';
import {logEvent} from '../../models/log';
import type {Operation} from '../../models/operation';
import {SerialQueue} from '../common/SerialQueue';
import type {ConnectionManager} from '../connection/ConnectionManager';
import type {DeviceTable} from '../database/DeviceTable';
import {commitImage} from './commitImage';
import {FirmwareCache} from './FirmwareCache';
import {FirmwareSource} from './FirmwareSource';
import {getFirmwareBlocker} from './getFirmwareBlocker';
import {transferImage} from './transferImage';

export type FirmwareState =
  | {phase: 'idle' | 'checking' | 'upToDate' | 'noRelease'}
  | {phase: 'available'; info: FirmwareInfo; isDownloaded: boolean}
  /** A download for a later installation. */
  | {phase: 'downloading'; info: FirmwareInfo; progress: number}
  | {
      phase: 'installing';
      deviceId: string;
      info: FirmwareInfo;
      stage: FirmwareStage;
      /** Over all three stages, in [0, 1]. */
      progress: number;
    }
  | {phase: 'installed'; info: FirmwareInfo}
  | {phase: 'failed'; failure: FirmwareFailure};

interface Dependencies {
  adapters: Pick<
    Adapters,
    'config' | 'files' | 'http' | 'keyValue' | 'network'
  >;
  connections: ConnectionManager;
  devices: DeviceTable;
  keepAwake: {acquire(): Unsubscribe};
  getActiveOperation(): Operation | null;
}

interface OperationContext {
  signal: AbortSignal;
  /** Does nothing once the operation is cancelled. */
  publish(state: FirmwareState): void;
}

function toFirmwareFailure(error: unknown): FirmwareFailure {
  if (error instanceof FirmwareError) {
    return error.failure;
  }
  if (!(error instanceof CommandError)) {
    return 'storageError';
  }
  if (error.failure === 'busy') {
    return 'deviceBusy';
  }
  return error.failure === 'lowBattery' ? 'lowBattery' : 'transferFailed';
}

/** Whole percent, so that a thousand chunks cause at most a hundred renders. */
function roundProgress(progress: number): number {
  return Math.round(progress * 100) / 100;
}

/** Runs one check, download or installation at a time; a new one cancels the last. Outcomes are in `store`. */
export class FirmwareService {
  readonly store = createStore<FirmwareState>(() => ({phase: 'idle'}));

  private readonly source: FirmwareSource;
  private readonly cache: FirmwareCache;
  private controller: AbortController | null = null;
  /** The initial state of the last operation. */
  private lastRequest: FirmwareState = {phase: 'idle'};
  private readonly queue = new SerialQueue();

  constructor(private readonly dependencies: Dependencies) {
    this.source = new FirmwareSource(dependencies.adapters);
    this.cache = new FirmwareCache(dependencies.adapters, dependencies.devices);
  }

  check(device: Device): Promise<void> {
    return this.runOperation({phase: 'checking'}, async ({signal}) => {
      const info = await this.findLatestInfo(device, signal);
      if (!info) {
        return {phase: 'noRelease'};
      }
      if (!isNewerVersion(info.version, device.firmware)) {
        return {phase: 'upToDate'};
      }
      const isDownloaded = await this.cache.retainImage(info);
      return {phase: 'available', info, isDownloaded};
    });
  }

  download(info: FirmwareInfo): Promise<void> {
    const initialState = {phase: 'downloading', info, progress: 0} as const;
    return this.runOperation(initialState, async ({signal, publish}) => {
      await this.ensureImage(info, signal, progress =>
        publish({...initialState, progress: roundProgress(progress)}),
      );
      return {phase: 'available', info, isDownloaded: true};
    });
  }

  install(device: Device, info: FirmwareInfo): Promise<void> {
    const {adapters, connections} = this.dependencies;
    const getState = (stage: FirmwareStage, fraction = 0): FirmwareState => ({
      phase: 'installing',
      deviceId: device.id,
      info,
      stage,
      progress: roundProgress(getOverallProgress(stage, fraction)),
    });
    return this.runOperation(
      getState('download'),
      async ({signal, publish}) => {
        this.requireInstallable(device);
        await this.ensureImage(info, signal, fraction =>
          publish(getState('download', fraction)),
        );
        // A slow download leaves time for the link or the battery to fail.
        this.requireInstallable(device);
        throwIfAborted(signal);
        publish(getState('transfer'));
        await transferImage(info, {
          files: adapters.files,
          send: command => connections.send(device.kind, command),
          onProgress: fraction => publish(getState('transfer', fraction)),
          signal,
        });
        publish(getState('verify'));
        await commitImage(connections, device, info.version, signal);
        return {phase: 'installed', info};
      },
    );
  }

  /** Repeats the last operation. If an installation is no longer possible or necessary, a new check shows why. */
  retry(device: Device): Promise<void> {
    const request = this.lastRequest;
    if (request.phase === 'downloading') {
      return this.download(request.info);
    }
    const canInstall =
      request.phase === 'installing' &&
      isNewerVersion(request.info.version, device.firmware) &&
      !this.getBlocker(device);
    return canInstall ? this.install(device, request.info) : this.check(device);
  }

  /** An image that has not been committed leaves the device on its previous firmware. */
  cancel(): void {
    this.controller?.abort();
    this.store.setState({phase: 'idle'}, true);
  }

  private runOperation(
    initialState: FirmwareState,
    task: (context: OperationContext) => Promise<FirmwareState>,
  ): Promise<void> {
    this.controller?.abort();
    this.controller = new AbortController();
    const {signal} = this.controller;
    const publish = (state: FirmwareState): void => {
      if (!signal.aborted && !shallow(state, this.store.getState())) {
        this.store.setState(state, true);
      }
    };
    publish(initialState);
    this.lastRequest = initialState;

    // The queue lets a cancelled operation finish with the download file and the link first.
    return this.queue.run(async () => {
      const releaseKeepAwake = this.dependencies.keepAwake.acquire();
      try {
        throwIfAborted(signal);
        publish(await task({signal, publish}));
      } catch (error) {
        logEvent(
          `Firmware operation failed while ${initialState.phase}`,
          error,
        );
        publish({phase: 'failed', failure: toFirmwareFailure(error)});
      } finally {
        releaseKeepAwake();
      }
    });
  }

  /** Falls back to a kept image that is newer than the device's firmware. */
  private async findLatestInfo(
    device: Device,
    signal: AbortSignal,
  ): Promise<FirmwareInfo | null> {
    try {
      return await this.source.fetchInfo(device.model, signal);
    } catch (error) {
      const info = await this.cache.findInfo(device.model);
      if (info && isNewerVersion(info.version, device.firmware)) {
        return info;
      }
      throw error;
    }
  }

  private async ensureImage(
    info: FirmwareInfo,
    signal: AbortSignal,
    onProgress: (fraction: number) => void,
  ): Promise<void> {
    if (!(await this.cache.retainImage(info))) {
      await this.cache.addImage(info, path =>
        this.source.downloadImage(info, path, onProgress, signal),
      );
    }
  }

  private getBlocker(device: Device): FirmwareBlocker | null {
    const {connections, getActiveOperation} = this.dependencies;
    return getFirmwareBlocker(
      connections.store.getState(),
      device.id,
      getActiveOperation(),
    );
  }

  private requireInstallable(device: Device): void {
    const blocker = this.getBlocker(device);
    if (blocker) {
      throw new FirmwareError(blocker);
    }
  }
}
