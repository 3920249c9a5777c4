import {sum} from 'd3-array';

import {toPosition} from '../../../models/position';
import {parseOrRefuse} from '../backup/container';
import {readLines, readManifest} from '../backup/readContainer';
import {collapseWhitespace, fitName} from '../import/fitText';
import type {
  FileContents,
  ParsedLaunchSite,
  ParsedTrack,
} from '../import/parsedFile';
import {RecordCollector} from '../import/RecordCollector';
import type {ReadContext, SourceFile} from '../import/sourceFile';
import {assertIntact, readSharedScan} from './readSharedScan';
import {
  computeCrc32,
  SHARED_WATER_FORMAT,
  sharedLineSchema,
  type SharedScan,
} from './sharedWaterFormat';

/** Of all scans together, for the preview. */
const SAMPLE_SOUNDING_COUNT = 10_000;

/** Checks every byte of a shared water. Rejects with a `TransferError`. */
export async function readSharedWater(
  file: SourceFile,
  context: ReadContext,
): Promise<FileContents> {
  const {task} = context;
  const {entries, dataOffset} = await readManifest(
    file,
    SHARED_WATER_FORMAT,
    task,
  );
  let end = dataOffset;
  const [recordsEntry, ...scanEntries] = entries.map(({sizeBytes}) => {
    end += sizeBytes;
    return sliceFile(file, end - sizeBytes, sizeBytes);
  });
  assertIntact(entries[0].crc32 === (await computeCrc32(recordsEntry, task)));
  const {scans, ...contents} = await readRecords(recordsEntry, context);
  assertIntact(scans.length === scanEntries.length);

  const stride = Math.ceil(
    sum(scans, scan => scan.frameCount) / SAMPLE_SOUNDING_COUNT,
  );
  const tracks: ParsedTrack[] = [];
  for (const [index, scan] of scans.entries()) {
    tracks.push(
      await readSharedScan(scanEntries[index], {scan, stride}, context),
    );
  }
  return {...contents, tracks};
}

function sliceFile(
  file: SourceFile,
  start: number,
  sizeBytes: number,
): SourceFile {
  return {
    name: file.name,
    sizeBytes,
    async *readFrom(offset, task) {
      let remainingBytes = sizeBytes - offset;
      for await (const bytes of file.readFrom(start + offset, task)) {
        yield bytes.subarray(0, remainingBytes);
        remainingBytes -= bytes.length;
        if (remainingBytes <= 0) {
          return;
        }
      }
    },
  };
}

async function readRecords(
  entry: SourceFile,
  {skipLog, task}: ReadContext,
): Promise<FileContents & {scans: SharedScan[]}> {
  const collector = new RecordCollector(skipLog);
  const launchSites: ParsedLaunchSite[] = [];
  const scans: SharedScan[] = [];
  let waterName: string | undefined;

  await readLines(entry, SHARED_WATER_FORMAT, task, text => {
    const line = parseOrRefuse(SHARED_WATER_FORMAT, () =>
      sharedLineSchema.parse(JSON.parse(text)),
    );
    // The water is the first line, and no other.
    assertIntact((line.type === 'water') === (waterName === undefined));
    if (line.type === 'water') {
      waterName = fitName(collapseWhitespace(line.name));
      return;
    }
    collector.countRecord();
    if (line.type === 'scan') {
      scans.push(line);
      return;
    }
    const {id, name} = line;
    if (line.type === 'spot') {
      const {notes, depthM, bottomType} = line;
      collector.addSpot(
        {id, name, notes, depthM, bottomType, createdAt: null},
        toPosition(line),
      );
    } else if (line.type === 'launchSite') {
      const position = toPosition(line);
      assertIntact(position !== null);
      launchSites.push({id, name, ...position});
    } else if (line.type === 'route') {
      collector.addRoute(name, '', line.waypoints.map(toPosition), id);
    } else {
      collector.addArea(name, line.kind, [line.corners.map(toPosition)], id);
    }
  });
  return {...(await collector.finish(task)), waterName, launchSites, scans};
}
