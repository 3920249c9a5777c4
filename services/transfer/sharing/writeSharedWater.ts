import {sum} from 'd3-array';

import type {FileAdapter} from '../../../adapters/storage';
import {logEvent} from '../../../models/log';
import {getEndedAt} from '../../../models/scan';
import type {ScanLevels} from '../../../models/waterLevel';
import type {Task} from '../../common/Task';
import type {ScanLibrary} from '../../scans/ScanLibrary';
import {ScanFileError} from '../../scans/storage/ScanFileError';
import {RECORDS_PATH, writeContainer} from '../backup/container';
import {
  MAX_LOG_BYTES,
  MAX_OUTLINE_COUNT,
  MAX_RECORD_COUNT,
} from '../import/limits';
import {openSourceFile} from '../import/sourceFile';
import {TextFileWriter} from '../TextFileWriter';
import {TransferError} from '../TransferError';
import {STAGING_DIRECTORY} from '../Workspace';
import {describeScans} from './describeScans';
import {estimateFileBytes} from './estimateFileBytes';
import {countRecords, type WaterContents} from './selectRecords';
import {
  computeCrc32,
  SHARED_WATER_FORMAT,
  sharedLineSchema,
  type SharedEntry,
  type SharedLine,
  type SharedScan,
} from './sharedWaterFormat';
import {writeSharedScan} from './writeSharedScan';

/** Its records are those from `selectRecords`. */
export interface SharedWater extends Omit<WaterContents, 'secretPositions'> {
  levels: ScanLevels;
  includeEchoes: boolean;
}

interface Dependencies {
  files: FileAdapter;
  scanLibrary: Pick<ScanLibrary, 'open'>;
}

interface StagedEntry {
  entry: SharedEntry;
  fromPath: string;
}

interface StagedScans {
  sources: StagedEntry[];
  scans: SharedScan[];
  unreadableCount: number;
}

/** Returns how many scans were left out because their file is missing or damaged. */
export async function writeSharedWater(
  dependencies: Dependencies,
  water: SharedWater,
  path: string,
  task: Task,
): Promise<number> {
  const {files} = dependencies;
  await assertImportable(files, water);
  const staged = await stageScans(dependencies, water, task);
  const lines: SharedLine[] = [
    ...addType('spot', water.spots),
    ...addType('launchSite', water.launchSites),
    ...addType('route', water.routes),
    ...addType('area', water.areas),
    ...addType('scan', staged.scans),
  ];
  if (lines.length === 0) {
    throw new TransferError({reason: 'sharedWater', problem: 'empty'});
  }
  lines.unshift({type: 'water', name: water.name});
  const sources = [await stageRecords(files, lines, task), ...staged.sources];
  await writeContainer(
    files,
    {format: SHARED_WATER_FORMAT, sources, path},
    task,
  );
  return staged.unreadableCount;
}

function addType<Type extends SharedLine['type'], Fields>(
  type: Type,
  records: Fields[],
): (Fields & {type: Type})[] {
  return records.map(record => ({...record, type}));
}

async function assertImportable(
  files: FileAdapter,
  water: SharedWater,
): Promise<void> {
  const {areas, includeEchoes} = water;
  const {withEchoes, withoutEchoes} = await estimateFileBytes(files, water);
  if (
    (includeEchoes ? withEchoes : withoutEchoes) > MAX_LOG_BYTES ||
    areas.length > MAX_OUTLINE_COUNT ||
    countRecords(water) > MAX_RECORD_COUNT
  ) {
    throw new TransferError({reason: 'sharedWater', problem: 'tooLarge'});
  }
}

async function stageScans(
  {files, scanLibrary}: Dependencies,
  {scans, levels, secretTargets, includeEchoes}: SharedWater,
  task: Task,
): Promise<StagedScans> {
  const staged: StagedScans = {sources: [], scans: [], unreadableCount: 0};
  const descriptions = describeScans(scans, levels);
  const onFramesRead = task.trackProgress(sum(scans, scan => scan.frameCount));
  for (const [index, scan] of scans.entries()) {
    const entryPath = `${staged.scans.length}.scan`;
    const path = `${STAGING_DIRECTORY}/${entryPath}`;
    try {
      const reader = await scanLibrary.open(scan);
      const options = {
        reader,
        path,
        secretTargets,
        includeEchoes,
        onFramesRead,
      };
      const {frameCount, startMs} = await writeSharedScan(files, options, task);
      if (frameCount > 0) {
        const sizeBytes = (await files.getSize(path)) ?? 0;
        const entry = {path: entryPath, sizeBytes};
        staged.sources.push({entry, fromPath: path});
        const {startedAt} = descriptions[index];
        staged.scans.push({
          ...descriptions[index],
          frameCount,
          startedAt: startedAt && getEndedAt(startedAt, startMs),
        });
      }
    } catch (error) {
      if (!(error instanceof ScanFileError)) {
        throw error;
      }
      logEvent(`Failed to share scan ${scan.id}`, error);
      staged.unreadableCount++;
    }
  }
  return staged;
}

async function stageRecords(
  files: FileAdapter,
  lines: SharedLine[],
  task: Task,
): Promise<StagedEntry> {
  const fromPath = `${STAGING_DIRECTORY}/${RECORDS_PATH}`;
  const writer = new TextFileWriter(files, fromPath, task);
  for (const line of lines) {
    // Parsing removes the private fields.
    await writer.write(`${JSON.stringify(sharedLineSchema.parse(line))}\n`);
  }
  await writer.flush();
  const file = await openSourceFile(files, fromPath);
  const crc32 = await computeCrc32(file, task);
  return {
    entry: {path: RECORDS_PATH, sizeBytes: file.sizeBytes, crc32},
    fromPath,
  };
}
