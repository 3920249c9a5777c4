import type {DepthMap} from '../../../models/depthMap';
import {logEvent} from '../../../models/log';
import {isLandKind} from '../../../models/mapArea';
import {SOUNDING_BATCH_SIZE} from '../../../models/soundings';
import type {Task} from '../../common/Task';
import {getShoreKey} from '../../depthMap/CachedMapBuilder';
import {DepthMapBuilder} from '../../depthMap/DepthMapBuilder';
import type {ReducedScan} from '../../depthMap/levels/estimateLevels';
import {ScanReducer} from '../../depthMap/reduction/ScanReducer';
import {runSteps} from '../../depthMap/steps';
import {ScanFileError} from '../../scans/storage/ScanFileError';
import type {ScanReader} from '../../scans/storage/ScanReader';
import type {BackupDependencies} from '../backup/BackupDependencies';
import {selectPings, type PingRange} from './selectPings';
import type {WaterContents} from './selectRecords';

/**
 * The depth map of a picture, from the pings that `selectPings` allows with no spot selected; null if they paint nothing.
 * The water's own map would paint each trip as a strip that ends at its spot.
 */
export async function buildSharedMap(
  {
    depthMaps,
    scanLibrary,
    settings,
  }: Pick<BackupDependencies, 'depthMaps' | 'scanLibrary' | 'settings'>,
  waterId: string,
  {scans, areas, secretTargets}: WaterContents,
  task: Task,
): Promise<DepthMap | null> {
  const origin = (await depthMaps.load(waterId))?.origin;
  if (!origin) {
    return null;
  }
  const levels = await depthMaps.loadLevels(waterId);
  const onStep = (): Promise<void> => task.checkpoint();

  const reducedScans: ReducedScan[] = [];
  for (const scan of scans) {
    try {
      const reader = await scanLibrary.open(scan);
      const ranges = await selectPings(reader, secretTargets, task);
      const reducer = new ScanReducer(origin, scan.deviceId === null);
      await addRanges(reducer, reader, ranges, task);
      reducedScans.push({
        ...scan,
        cells: await runSteps(reducer.finish(), onStep),
      });
    } catch (error) {
      if (!(error instanceof ScanFileError)) {
        throw error;
      }
      logEvent(`Failed to map scan ${scan.id} for a picture`, error);
    }
  }

  const builder = new DepthMapBuilder(origin);
  const outlines = areas.filter(area => isLandKind(area.kind));
  builder.setShore(getShoreKey(outlines), outlines);
  await runSteps(builder.update(reducedScans, levels, false), onStep);
  const {depthUnit} = settings.store.getState();
  return runSteps(
    builder.draw({depthUnit, includeHardness: false, levelM: 0}),
    onStep,
  );
}

/** A ping outside `ranges` loses only its depth, because the track filters would take a gap for a GPS jump. */
function addRanges(
  reducer: ScanReducer,
  reader: ScanReader,
  ranges: PingRange[],
  task: Task,
): Promise<void> {
  const selectionMask = new Uint8Array(reader.frameCount);
  ranges.forEach(({start, end}) => selectionMask.fill(1, start, end));
  const addBatch = async (start: number, end: number): Promise<void> => {
    const soundings = await reader.readSoundings(start, end - start);
    const depthM = soundings.depthM.map((value, offset) =>
      selectionMask[start + offset] ? value : NaN,
    );
    reducer.add({...soundings, depthM});
  };
  return task.forEachBatch(reader.frameCount, addBatch, SOUNDING_BATCH_SIZE);
}
