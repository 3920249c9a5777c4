import {sum} from 'd3-array';
import {shallow} from 'zustand/vanilla/shallow';
import {createStore} from 'zustand/vanilla';

import type {FileAdapter} from '../../adapters/storage';
import type {BottomQuantity} from '../../models/depthMap';
import {type AreaOutline, isLandKind} from '../../models/mapArea';
import type {Position} from '../../models/position';
import type {Scan} from '../../models/scan';
import {findTodayLevelM} from '../../models/waterLevel';
import {Task} from '../common/Task';
import type {SettingsService} from '../core/SettingsService';
import type {MapAreaTable} from '../database/MapAreaTable';
import type {ScanTable} from '../database/ScanTable';
import type {ScanLibrary} from '../scans/ScanLibrary';
import type {SoundingsEvent} from '../sonar/Recording';
import {CacheFiles} from './cache/CacheFiles';
import {TileCache} from './cache/TileCache';
import {CachedMapBuilder, getScansKey, getShoreKey} from './CachedMapBuilder';
import type {DrawOptions} from './DepthMapBuilder';
import {type DepthMapState, INITIAL_STATE} from './depthMapState';
import {findScansOrigin} from './findScansOrigin';
import {PreviewTimer} from './PreviewTimer';
import {findOrigin} from './reduction/ScanReducer';
import {PROGRESS_STEP, runSteps} from './steps';
import {WeedMap} from './WeedMap';

/** Part of the progress bar that reading the scans takes. */
const READING_SHARE = 0.6;

export interface DepthMapDependencies {
  files: FileAdapter;
  scans: Pick<ScanTable, 'list'>;
  mapAreas: Pick<MapAreaTable, 'list'>;
  scanLibrary: Pick<ScanLibrary, 'open'>;
  settings: Pick<SettingsService, 'store'>;
  /** The position around which a map should appear first. */
  getFocus(): Position | null;
}

/** Brings one water's map up to date with its scans, its shore and the settings, and publishes it. */
export class MapUpdater {
  readonly store = createStore<DepthMapState>(() => INITIAL_STATE);
  readonly weedMap: WeedMap;
  /** Null until a scan with a position gives the map an origin. */
  source: CachedMapBuilder | null = null;

  /** How many users show each quantity. */
  private readonly userCounts: Record<BottomQuantity, number> = {
    hardness: 0,
    weed: 0,
  };

  private readonly files: CacheFiles;
  /** Oldest first. */
  private scans: Scan[] = [];
  private scansKey = '';
  private shoreOutlines: AreaOutline[] = [];
  private shoreKey = '';
  private areScansStale = true;
  private liveEvents: SoundingsEvent[] = [];
  private task = new Task();

  /** `requestUpdate` schedules another update after the running one. */
  constructor(
    private readonly waterId: string,
    private readonly dependencies: DepthMapDependencies,
    private readonly requestUpdate: () => void,
  ) {
    this.files = new CacheFiles(dependencies.files, waterId);
    this.weedMap = new WeedMap(dependencies.scanLibrary, this.files, weed =>
      this.store.setState({weed}),
    );
  }

  /** Updates build `quantities` too, until the returned function is called. */
  acquireQuantities(quantities: readonly BottomQuantity[]): () => void {
    quantities.forEach(quantity => this.userCounts[quantity]++);
    return () => {
      quantities.forEach(quantity => this.userCounts[quantity]--);
      if (this.userCounts.weed === 0) {
        void this.weedMap.stop();
      }
    };
  }

  /** Makes the next update read the stored scans and areas. */
  invalidateScans(): void {
    this.areScansStale = true;
  }

  /** Queues `event` for the next update. Returns false when its scan is not one of this water's. */
  queueLiveSoundings(event: SoundingsEvent): boolean {
    const isOwnScan = this.scans.some(scan => scan.id === event.scan.id);
    if (isOwnScan) {
      this.liveEvents.push(event);
    }
    return isOwnScan;
  }

  cancelUpdate(): void {
    this.task.cancel();
  }

  /** The builder may have stopped half way, so the next update starts from the cache. */
  handleFailure(): void {
    this.source = null;
    this.areScansStale = true;
    this.store.setState({status: 'failed'});
  }

  /** One update must end before the next starts. */
  async update(): Promise<void> {
    this.task = new Task(progress => this.reportProgress(progress));
    for (const event of this.liveEvents.splice(0)) {
      this.areScansStale ||= this.source
        ? !this.source.cells.addLive(event)
        : findOrigin(event.soundings) !== null;
    }
    const mustRead = this.areScansStale;
    if (mustRead) {
      this.areScansStale = false;
      const {scans, mapAreas} = this.dependencies;
      this.scans = (await scans.list({waterId: this.waterId})).reverse();
      this.scansKey = getScansKey(this.scans);
      const areas = await mapAreas.list({waterId: this.waterId});
      this.shoreOutlines = areas.filter(area => isLandKind(area.kind));
      this.shoreKey = getShoreKey(this.shoreOutlines);
    }
    if (this.scans.length === 0) {
      this.source = null;
    } else if (mustRead) {
      this.source ??= await this.openSource();
    }
    if (this.source) {
      await this.updateSource(this.source, mustRead);
    } else if (mustRead) {
      this.store.setState({...INITIAL_STATE, status: 'ready', progress: 1});
      await this.weedMap.stop();
      await this.files.removeAll();
    }
  }

  /** Restores what the cache holds, and shows it while it loads. */
  private async openSource(): Promise<CachedMapBuilder | null> {
    const {scanLibrary, getFocus} = this.dependencies;
    const index = await new TileCache(this.files).readIndex();
    if (!index) {
      const origin = await findScansOrigin(this.scans, scanLibrary, this.task);
      return origin && this.createSource(origin);
    }
    const source = new CachedMapBuilder(index.origin, scanLibrary, this.files);
    const includeHardness = this.needsHardness();
    const timer = new PreviewTimer();
    this.source = source;
    await source.restore(index, {includeHardness, focus: getFocus()}, () =>
      this.task
        .checkpoint()
        .then(() => timer.runIfDue(() => this.publish(source))),
    );
    await this.publish(source);
    return source;
  }

  /** Its empty index keeps the origin, so that an interrupted first build continues from its cells. */
  private async createSource(origin: Position): Promise<CachedMapBuilder> {
    const {scanLibrary} = this.dependencies;
    const source = new CachedMapBuilder(origin, scanLibrary, this.files);
    await source.save(this.scans, this.task);
    return source;
  }

  private async updateSource(
    source: CachedMapBuilder,
    mustRead: boolean,
  ): Promise<void> {
    const {scans, scansKey, shoreKey} = this;
    source.builder.setShore(shoreKey, this.shoreOutlines);
    const includesHardness = this.needsHardness();
    const isRecording = scans.some(scan => scan.endedAt === null);
    const isStale =
      source.state.scansKey !== scansKey ||
      source.state.shoreKey !== shoreKey ||
      (mustRead && !source.cells.areAllReadable) ||
      (includesHardness && !source.state.includesHardness);
    if (isStale) {
      this.store.setState({status: 'building', progress: 0});
    }
    if (isStale || (isRecording && mustRead)) {
      await this.readCells(source, includesHardness);
    }
    if (isStale || isRecording) {
      await source.build(scans, {scansKey, includesHardness}, progress =>
        this.endStep(READING_SHARE + (1 - READING_SHARE) * progress),
      );
    }
    await this.publish(source, {status: 'ready', progress: 1});
    if (this.userCounts.weed > 0) {
      this.weedMap.requestUpdate({
        origin: source.builder.origin,
        scans,
        levels: source.state.levels,
        shore: source.builder.depth.shore,
      });
    }

    const origin = source.builder.findCloserOrigin();
    if (origin) {
      this.source = await this.createSource(origin);
      this.requestUpdate();
    } else if (isStale && !isRecording) {
      await source.save(scans, this.task);
    }
  }

  /** A map that has nothing to show yet fills in meanwhile. */
  private async readCells(
    source: CachedMapBuilder,
    includesHardness: boolean,
  ): Promise<void> {
    const {scans, task} = this;
    const timer = source.builder.summary ? null : new PreviewTimer();
    const totalCount = sum(scans, scan => scan.frameCount);
    let readCount = 0;
    await source.cells.read(scans, task, async soundingCount => {
      readCount += soundingCount;
      await this.endStep(READING_SHARE * Math.min(1, readCount / totalCount));
      await timer?.runIfDue(async () => {
        await source.build(scans, {scansKey: null, includesHardness}, () =>
          task.checkpoint(),
        );
        await this.publish(source);
      });
    });
  }

  getTodayLevelM(): number | null {
    const levels = this.source?.state.levels ?? {};
    return findTodayLevelM(this.scans, levels, Date.now());
  }

  private needsHardness(): boolean {
    return (
      this.userCounts.hardness > 0 || this.getDrawOptions().includeHardness
    );
  }

  getDrawOptions(): DrawOptions {
    const {depthUnit, depthOverlay, depthLevel} =
      this.dependencies.settings.store.getState();
    return {
      depthUnit,
      includeHardness: depthOverlay === 'hardness',
      levelM: depthLevel === 'today' ? (this.getTodayLevelM() ?? 0) : 0,
    };
  }

  private async publish(
    {builder, state}: CachedMapBuilder,
    changes: Partial<DepthMapState> = {},
  ): Promise<void> {
    const map = await runSteps(builder.draw(this.getDrawOptions()), () =>
      this.task.checkpoint(),
    );
    const next = {
      ...this.store.getState(),
      ...changes,
      map,
      levels: state.levels,
      todayLevelM: this.getTodayLevelM(),
      hasEchoes: this.scans.some(scan => scan.hasEcho),
    };
    if (!shallow(this.store.getState(), next)) {
      this.store.setState(next);
    }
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
