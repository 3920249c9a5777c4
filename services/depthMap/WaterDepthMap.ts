import {sum} from 'd3-array';
import {shallow} from 'zustand/vanilla/shallow';
import {createStore} from 'zustand/vanilla';

import type {DepthMap} from '../../models/depthMap';
import type {Position} from '../../models/position';
import type {Scan} from '../../models/scan';
import type {SettingsService} from '../core/SettingsService';
import type {ScanTable} from '../database/ScanTable';
import type {SoundingsEvent} from '../sonar/Recording';
import type {ScanLibrary} from '../sonar/ScanLibrary';
import {Task} from '../core/Task';
import type {BuildOptions, DepthMapBuilder} from './DepthMapBuilder';
import {WaterSoundings} from './WaterSoundings';

/** Part of the progress bar that reading the scans takes. */
const READING_SHARE = 0.3;
/** Each report renders the map's screen. */
const PROGRESS_STEP = 0.05;

export interface DepthMapState {
  /** A live recording extends a `ready` map without a `building` phase. */
  status: 'building' | 'ready' | 'failed';
  progress: number;
  /** Null when nothing is surveyed. While `building`, the previous map. */
  map: DepthMap | null;
}

export const INITIAL_STATE: DepthMapState = {
  status: 'building',
  progress: 0,
  map: null,
};

export interface DepthMapDependencies {
  scans: Pick<ScanTable, 'list'>;
  scanLibrary: Pick<ScanLibrary, 'open'>;
  settings: Pick<SettingsService, 'store'>;
}

/** Keeps one water's map in step with its scans and the settings, one update at a time. */
export class WaterDepthMap {
  readonly store = createStore<DepthMapState>(() => INITIAL_STATE);

  private soundings: WaterSoundings;
  /** What the published map was built from. */
  private published: {
    builder: DepthMapBuilder;
    revision: number;
    options: BuildOptions;
  } | null = null;
  private scans: Scan[] = [];
  private areScansStale = true;
  private liveEvents: SoundingsEvent[] = [];
  private isUpdateRequested = false;
  private runningUpdates: Promise<void> | null = null;
  private task = new Task();
  private isDisposed = false;

  constructor(
    private readonly waterId: string,
    private readonly dependencies: DepthMapDependencies,
  ) {
    this.soundings = new WaterSoundings(dependencies.scanLibrary);
  }

  getDepthM(position: Position): number | null {
    return this.published?.builder.getDepthM(position) ?? null;
  }

  getHardness(position: Position): number | null {
    return this.published?.builder.getHardness(position) ?? null;
  }

  /** Compares the map with the stored scans. Resolves when it is up to date or has failed. */
  reloadScans(): Promise<void> {
    this.areScansStale = true;
    if (this.store.getState().status === 'failed') {
      this.store.setState({status: 'building', progress: 0});
    }
    return this.requestUpdate();
  }

  addLiveSoundings(event: SoundingsEvent): void {
    if (this.scans.some(scan => scan.id === event.scan.id)) {
      this.liveEvents.push(event);
      void this.requestUpdate();
    }
  }

  requestUpdate(): Promise<void> {
    this.isUpdateRequested = true;
    this.runningUpdates ??= this.runUpdates();
    return this.runningUpdates;
  }

  dispose(): void {
    this.isDisposed = true;
    this.task.cancel();
  }

  private async runUpdates(): Promise<void> {
    do {
      this.isUpdateRequested = false;
      try {
        await this.update();
      } catch {
        // The builder may have stopped half way, so the next update starts afresh.
        this.soundings = new WaterSoundings(this.dependencies.scanLibrary);
        this.areScansStale = true;
        this.store.setState({status: 'failed'});
      }
    } while (this.isUpdateRequested && !this.isDisposed);
    this.runningUpdates = null;
  }

  private async update(): Promise<void> {
    this.task = new Task(progress => this.reportProgress(progress));
    for (const event of this.liveEvents.splice(0)) {
      this.areScansStale ||= !this.soundings.addLive(event);
    }
    if (this.areScansStale) {
      this.areScansStale = false;
      await this.readScans();
    }
    await this.buildMap();
  }

  private async readScans(): Promise<void> {
    const {scans, scanLibrary} = this.dependencies;
    // Oldest first, which is the order in which a live map receives them.
    this.scans = (await scans.list({waterId: this.waterId})).reverse();
    if (!this.soundings.canExtendTo(this.scans)) {
      this.soundings = new WaterSoundings(scanLibrary);
    }
    const unreadCount = sum(this.scans, scan =>
      this.soundings.getUnreadCount(scan),
    );
    if (unreadCount > 0) {
      this.store.setState({status: 'building', progress: 0});
    }
    let readCount = 0;
    for (const scan of this.scans) {
      await this.soundings.read(scan, batchCount => {
        readCount += batchCount;
        return this.endStep(
          READING_SHARE * Math.min(1, readCount / unreadCount),
        );
      });
    }
  }

  private async buildMap(): Promise<void> {
    const {depthUnit, depthOverlay} =
      this.dependencies.settings.store.getState();
    const options = {depthUnit, includeHardness: depthOverlay === 'hardness'};
    const {builder, revision} = this.soundings;
    if (
      this.published?.builder === builder &&
      this.published.revision === revision &&
      shallow(this.published.options, options)
    ) {
      return;
    }
    const steps = builder.build(options);
    let step = steps.next();
    for (; !step.done; step = steps.next()) {
      await this.endStep(READING_SHARE + (1 - READING_SHARE) * step.value);
    }
    this.published = {builder, revision, options};
    this.store.setState({status: 'ready', progress: 1, map: step.value});
  }

  /** The joystick shares this thread, so a long build yields to it. */
  private endStep(progress: number): Promise<void> {
    this.task.setProgress(progress);
    return this.task.checkpoint();
  }

  private reportProgress(progress: number): void {
    const state = this.store.getState();
    if (
      state.status === 'building' &&
      progress >= state.progress + PROGRESS_STEP
    ) {
      this.store.setState({progress});
    }
  }
}
