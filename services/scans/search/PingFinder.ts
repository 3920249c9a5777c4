import {range, sort} from 'd3-array';

import type {FileAdapter} from '../../../adapters/storage';
import {CancelledError} from '../../../models/cancellation';
import {METRES_PER_DEGREE, RADIANS_PER_DEGREE} from '../../../models/geometry';
import {logEvent} from '../../../models/log';
import type {Position} from '../../../models/position';
import {getSurfaceDepthM, type Scan} from '../../../models/scan';
import {type Soundings, toNullable} from '../../../models/soundings';
import type {Task} from '../../common/Task';
import type {ScanLibrary} from '../ScanLibrary';
import {
  BLOCK_PING_COUNT,
  type BlockBounds,
  computeBlockBounds,
  readBlockBounds,
  VALUES_PER_BLOCK,
  writeBlockBounds,
} from './blockBounds';

/** A ping from further away shows another piece of bottom. */
export const PING_SEARCH_RADIUS_M = 25;
/** Far below the error of GPS. Without it, hours at rest would all be read for the last centimetre. */
const TOLERANCE_M = 0.25;

export interface NearbyPing {
  scan: Scan;
  frameIndex: number;
  /** Since the start of the scan. */
  timeMs: number;
  /** As playback shows it; null without a bottom lock. */
  depthM: number | null;
  distanceM: number;
}

export interface PingSearchResult {
  /** One per scan, nearest first. */
  pings: NearbyPing[];
  unreadableScanCount: number;
}

function getMetresPerLonDegree({lat}: Position): number {
  return METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** The blocks that can hold a ping within the radius, nearest first. */
function listNearBlocks(
  bounds: BlockBounds,
  position: Position,
): {start: number; distanceM: number}[] {
  const {lat, lon} = position;
  const metresPerLonDegree = getMetresPerLonDegree(position);
  const blocks = range(bounds.length / VALUES_PER_BLOCK).map(block => {
    const [south, west, north, east] = bounds.subarray(
      block * VALUES_PER_BLOCK,
    );
    return {
      start: block * BLOCK_PING_COUNT,
      distanceM: Math.hypot(
        Math.max(0, west - lon, lon - east) * metresPerLonDegree,
        Math.max(0, south - lat, lat - north) * METRES_PER_DEGREE,
      ),
    };
  });
  return sort(
    blocks.filter(block => block.distanceM <= PING_SEARCH_RADIUS_M),
    block => block.distanceM,
  );
}

function findNearestSounding(
  {count, lat, lon}: Soundings,
  position: Position,
): {index: number; distanceM: number} {
  const metresPerLonDegree = getMetresPerLonDegree(position);
  let nearestIndex = 0;
  let minSquareM2 = Infinity;
  for (let index = 0; index < count; index++) {
    const x = (lon[index] - position.lon) * metresPerLonDegree;
    const y = (lat[index] - position.lat) * METRES_PER_DEGREE;
    if (x * x + y * y < minSquareM2) {
      minSquareM2 = x * x + y * y;
      nearestIndex = index;
    }
  }
  return {index: nearestIndex, distanceM: Math.sqrt(minSquareM2)};
}

/** Finds the recorded pings nearest to a position. It reads only the blocks of a scan that pass near it. */
export class PingFinder {
  constructor(
    private readonly dependencies: {
      files: FileAdapter;
      scanLibrary: Pick<ScanLibrary, 'open'>;
    },
  ) {}

  /** Skips the scans without echoes, and counts those that cannot be read. */
  async findNearestPings(
    scans: readonly Scan[],
    position: Position,
    task: Task,
  ): Promise<PingSearchResult> {
    const pings: NearbyPing[] = [];
    let unreadableScanCount = 0;
    for (const scan of scans.filter(({hasEcho}) => hasEcho)) {
      try {
        const ping = await this.searchScan(scan, position, task);
        if (ping) {
          pings.push(ping);
        }
      } catch (error) {
        if (error instanceof CancelledError) {
          throw error;
        }
        logEvent(`Searching scan ${scan.id} failed`, error);
        unreadableScanCount++;
      }
    }
    return {pings: sort(pings, ping => ping.distanceM), unreadableScanCount};
  }

  private async searchScan(
    scan: Scan,
    position: Position,
    task: Task,
  ): Promise<NearbyPing | null> {
    await task.checkpoint();
    const blocks = listNearBlocks(await this.loadBounds(scan, task), position);
    if (blocks.length === 0) {
      return null;
    }
    const reader = await this.dependencies.scanLibrary.open(scan);
    let nearest: NearbyPing | null = null;
    for (const block of blocks) {
      if (nearest && nearest.distanceM <= block.distanceM + TOLERANCE_M) {
        break;
      }
      await task.checkpoint();
      const soundings = await reader.readSoundings(
        block.start,
        BLOCK_PING_COUNT,
      );
      const {index, distanceM} = findNearestSounding(soundings, position);
      if (distanceM < (nearest?.distanceM ?? PING_SEARCH_RADIUS_M)) {
        nearest = {
          scan,
          frameIndex: block.start + index,
          timeMs: soundings.timeMs[index],
          depthM: getSurfaceDepthM(
            toNullable(soundings.depthM[index]),
            scan.transducerOffsetM,
          ),
          distanceM,
        };
      }
    }
    return nearest;
  }

  private async loadBounds(scan: Scan, task: Task): Promise<BlockBounds> {
    const {files, scanLibrary} = this.dependencies;
    const isFinished = scan.endedAt !== null;
    const storedBounds = isFinished ? await readBlockBounds(files, scan) : null;
    if (storedBounds) {
      return storedBounds;
    }
    const reader = await scanLibrary.open(scan);
    const bounds = await computeBlockBounds(reader, task);
    if (isFinished) {
      await writeBlockBounds(
        files,
        {...scan, frameCount: reader.frameCount},
        bounds,
      );
    }
    return bounds;
  }
}
