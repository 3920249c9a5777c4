import {sum} from 'd3-array';
import {shallow} from 'zustand/vanilla/shallow';

import {CancelledError} from '../../models/cancellation';
import {type MapTile, WEED_SCALE} from '../../models/depthMap';
import {createProjection, type Projection} from '../../models/geometry';
import {logEvent} from '../../models/log';
import type {Position} from '../../models/position';
import type {Scan} from '../../models/scan';
import type {ScanLevels} from '../../models/waterLevel';
import {MIN_WEED_HEIGHT_M} from '../../models/weed';
import {SerialQueue} from '../common/SerialQueue';
import {Task} from '../common/Task';
import {readWeedHeights} from '../scans/profiles/readWeedHeights';
import type {ScanLibrary} from '../scans/ScanLibrary';
import type {CacheFiles} from './cache/CacheFiles';
import {CellCache} from './cache/CellCache';
import {getScansKey} from './CachedMapBuilder';
import {ContourCache} from './contours/ContourCache';
import {toSurfaceScans} from './DepthMapBuilder';
import {PROGRESS_STEP, runSteps} from './steps';
import type {Shore} from './surface/Shore';
import {Surface} from './surface/Surface';
import {WaterCells} from './WaterCells';

export interface WeedMapState {
  status: 'idle' | 'building' | 'ready' | 'failed';
  progress: number;
  /** Bands of `WEED_SCALE`, painted only where there are echoes. Null until all of them have been read. */
  tiles: MapTile[] | null;
}

export const IDLE_WEED_STATE: WeedMapState = {
  status: 'idle',
  progress: 0,
  tiles: null,
};

/** What the water's depth map was built from. */
interface WeedMapInput {
  origin: Position;
  scans: Scan[];
  levels: ScanLevels;
  shore: Shore;
}

interface Source {
  projection: Projection;
  cells: WaterCells;
  surface: Surface;
}

/** The height of weed over one water. Reading echoes is slow, so it has its own queue, for which no depth map waits. */
export class WeedMap {
  private readonly updates = new SerialQueue();
  private readonly contours = new ContourCache();
  private state = IDLE_WEED_STATE;
  private source: Source | null = null;
  /** Null while stopped. */
  private input: WeedMapInput | null = null;
  /** Of the scans that `state.tiles` show. */
  private scansKey: string | null = null;
  private readingTask = new Task();

  constructor(
    private readonly scanLibrary: Pick<ScanLibrary, 'open'>,
    private readonly files: CacheFiles,
    private readonly onChange: (state: WeedMapState) => void,
  ) {}

  /** 0 on clean ground; null where no echo says. */
  getHeightM(position: Position): number | null {
    const {source, state} = this;
    const sample =
      state.tiles &&
      source?.surface.getDrawnSample(source.projection.project(position));
    if (!sample) {
      return null;
    }
    return sample.value < MIN_WEED_HEIGHT_M ? 0 : sample.value;
  }

  /** Supersedes the requests that have not started. */
  requestUpdate(input: WeedMapInput): void {
    this.input = input;
    void this.updates.run(async () => {
      if (input === this.input) {
        await this.update(input).catch(error => this.handleError(error));
      }
    });
  }

  /** Keeps what was read for the next update. Resolves when the map no longer writes to its cache. */
  stop(): Promise<void> {
    this.setState(IDLE_WEED_STATE);
    this.input = null;
    this.readingTask.cancel();
    return this.updates.run(async () => {});
  }

  private async update(input: WeedMapInput): Promise<void> {
    const scans = input.scans.filter(scan => scan.hasEcho);
    const scansKey = getScansKey(scans);
    if (this.source?.projection.origin !== input.origin) {
      this.source = this.createSource(input.origin);
      this.setState({tiles: null});
    }
    if (scansKey !== this.scansKey || this.state.tiles === null) {
      this.setState({status: 'building', progress: 0});
    }
    const {cells, surface} = this.source;
    await this.readCells(cells, scans);

    // A surface cannot be left half updated, so this task is never cancelled.
    const task = new Task();
    surface.shore = input.shore;
    await runSteps(
      surface.update(
        toSurfaceScans(cells.listReducedScans(scans), input.levels),
      ),
      () => task.checkpoint(),
    );
    const tiles = await runSteps(
      this.contours.getTiles(surface.listSmoothedTiles(), {
        ...WEED_SCALE,
        valueOffset: 0,
      }),
      () => task.checkpoint(),
    );
    this.scansKey = scansKey;
    this.setState({
      status: 'ready',
      progress: 1,
      tiles: shallow(tiles, this.state.tiles) ? this.state.tiles : tiles,
    });
  }

  private createSource(origin: Position): Source {
    const cache = new CellCache(this.files, 'weed.');
    return {
      projection: createProjection(origin),
      cells: new WaterCells(origin, this.scanLibrary, cache, readWeedHeights),
      surface: new Surface('weed'),
    };
  }

  private readCells(cells: WaterCells, scans: Scan[]): Promise<void> {
    const task = new Task(progress => {
      if (progress <= 1 && progress >= this.state.progress + PROGRESS_STEP) {
        this.setState({progress});
      }
    });
    this.readingTask = task;
    const addProgress = task.trackProgress(sum(scans, scan => scan.frameCount));
    return cells.read(scans, task, soundingCount => {
      addProgress(soundingCount);
      return task.checkpoint();
    });
  }

  private handleError(error: unknown): void {
    if (!(error instanceof CancelledError)) {
      logEvent('Building a weed map failed', error);
      this.source = null;
      this.setState({status: 'failed', tiles: null});
    }
  }

  private setState(changes: Partial<WeedMapState>): void {
    const state = {...this.state, ...changes};
    if (this.input && !shallow(state, this.state)) {
      this.state = state;
      this.onChange(state);
    }
  }
}
