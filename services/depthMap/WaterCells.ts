import {CancelledError} from '../../models/cancellation';
import {logEvent} from '../../models/log';
import type {Position} from '../../models/position';
import type {Scan} from '../../models/scan';
import {SOUNDING_BATCH_SIZE} from '../../models/soundings';
import type {Task} from '../common/Task';
import type {ScanLibrary} from '../scans/ScanLibrary';
import type {ScanReader} from '../scans/storage/ScanReader';
import type {SoundingsEvent} from '../sonar/Recording';
import type {CellCache} from './cache/CellCache';
import type {ReducedScan} from './levels/estimateLevels';
import type {ScanCells} from './reduction/ScanCells';
import {ScanReducer} from './reduction/ScanReducer';
import {runSteps} from './steps';

type AttributeReader = (
  reader: ScanReader,
  start: number,
  count: number,
  task: Task,
) => Promise<Float32Array>;

/** A scan that is being recorded or read. */
interface OpenScan {
  reducer: ScanReducer;
  readCount: number;
}

interface CompleteScan {
  frameCount: number;
  cells: ScanCells;
  isReadable: boolean;
}

/** The cells of a water's scans: from the cache, or else from their soundings, each read once. */
export class WaterCells {
  private readonly openScans = new Map<string, OpenScan>();
  private readonly completeScans = new Map<string, CompleteScan>();

  constructor(
    private readonly origin: Position,
    private readonly scanLibrary: Pick<ScanLibrary, 'open'>,
    private readonly cache: CellCache,
    /** Without it, the cells' attribute is hardness. */
    private readonly readAttributes?: AttributeReader,
  ) {}

  /** False when a scan's file could not be read, which may change. */
  get areAllReadable(): boolean {
    return [...this.completeScans.values()].every(scan => scan.isReadable);
  }

  /** Those of `scans` that have been read, at least in part. */
  listReducedScans(scans: Scan[]): ReducedScan[] {
    return scans.flatMap(scan => {
      const cells =
        this.completeScans.get(scan.id)?.cells ??
        this.openScans.get(scan.id)?.reducer.getPartialCells();
      return cells ? {...scan, cells} : [];
    });
  }

  /** Returns false when `event` does not continue what was added, and its scan must be read. */
  addLive({scan, startIndex, soundings}: SoundingsEvent): boolean {
    const open = this.openScans.get(scan.id);
    if (open?.readCount !== startIndex) {
      return false;
    }
    open.reducer.add(soundings);
    open.readCount += soundings.count;
    return true;
  }

  /** Catches up with `scans` and forgets all others. Awaits `onRead` after each batch of soundings. */
  async read(
    scans: Scan[],
    task: Task,
    onRead: (soundingCount: number) => Promise<void>,
  ): Promise<void> {
    const scanIds = new Set(scans.map(scan => scan.id));
    for (const entries of [this.openScans, this.completeScans]) {
      [...entries.keys()]
        .filter(id => !scanIds.has(id))
        .forEach(id => entries.delete(id));
    }
    for (const scan of scans) {
      const {id, frameCount} = scan;
      const complete = this.completeScans.get(id);
      if (complete?.frameCount === frameCount && complete.isReadable) {
        await onRead(frameCount);
        continue;
      }
      this.completeScans.delete(id);
      const cells = await this.cache.read(scan, this.origin, task);
      if (cells) {
        this.completeScans.set(id, {frameCount, cells, isReadable: true});
        await onRead(frameCount);
      } else {
        await this.reduceScan(scan, task, onRead);
      }
    }
  }

  private async reduceScan(
    scan: Scan,
    task: Task,
    onRead: (soundingCount: number) => Promise<void>,
  ): Promise<void> {
    const open = this.openScans.get(scan.id) ?? {
      reducer: new ScanReducer(this.origin, scan.deviceId === null),
      readCount: 0,
    };
    this.openScans.set(scan.id, open);
    const isReadable = await this.readSoundings(scan, open, task, onRead);
    if (scan.endedAt === null) {
      return;
    }
    const cells = await runSteps(open.reducer.finish(), () =>
      task.checkpoint(),
    );
    const {id, frameCount} = scan;
    this.openScans.delete(id);
    this.completeScans.set(id, {frameCount, cells, isReadable});
    if (isReadable) {
      await this.cache.write(scan, this.origin, cells, task);
    }
  }

  private async readSoundings(
    scan: Scan,
    open: OpenScan,
    task: Task,
    onRead: (soundingCount: number) => Promise<void>,
  ): Promise<boolean> {
    try {
      const reader = await this.scanLibrary.open(scan);
      while (open.readCount < reader.frameCount) {
        const soundings = await reader.readSoundings(
          open.readCount,
          SOUNDING_BATCH_SIZE,
        );
        const attributes = await this.readAttributes?.(
          reader,
          open.readCount,
          soundings.count,
          task,
        );
        open.reducer.add(soundings, attributes);
        open.readCount += soundings.count;
        await onRead(soundings.count);
      }
      return true;
    } catch (error) {
      if (error instanceof CancelledError) {
        throw error;
      }
      // A failed map would refuse every trip. Without this scan, its water counts as unsurveyed.
      logEvent('Reading a scan for a depth map failed', error);
      return false;
    }
  }
}
