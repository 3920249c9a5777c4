import {v4 as createUuid} from 'uuid';

import type {FileAdapter} from '../../../adapters/storage';
import type {Scan} from '../../../models/scan';
import type {Records} from '../../database/Records';
import {getIndexPath, getScanFilePath} from '../../scans/scanFiles';
import {listAll} from '../listAll';
import type {ScanFileJournal} from '../ScanFileJournal';
import type {Task} from '../../core/Task';
import {removeAllRecords} from './backupRecords';
import type {ExtractedBackup} from './extractBackup';

interface Dependencies {
  files: FileAdapter;
  records: Records;
  journal: ScanFileJournal;
}

interface FileMove {
  fromPath: string;
  toPath: string;
}

/**
 * Replaces all records with a backup's. The backup's files go beside the existing ones first,
 * so the one database commit is the only step that switches from the old data to the new.
 */
export async function replaceRecords(
  {files, records, journal}: Dependencies,
  backup: ExtractedBackup,
  task: Task,
): Promise<void> {
  const {devices, waters, spots, routes} = backup.contents;
  const scans: Scan[] = [];
  const moves: FileMove[] = [];
  for (const scan of backup.contents.scans) {
    await task.checkpoint();
    const plan = await planScanFiles(files, scan.filePath, backup);
    scans.push({...scan, filePath: plan.filePath});
    moves.push(...plan.moves);
  }

  const oldScans = await listAll(records.scans, task);
  const filePaths = [...oldScans, ...scans].map(scan => scan.filePath);
  const addProgress = task.trackProgress(
    [moves, devices, waters, spots, routes, scans].flat().length,
  );
  async function forEachItem<Item>(
    items: Item[],
    visit: (item: Item) => Promise<void>,
  ): Promise<void> {
    for (const item of items) {
      await visit(item);
      addProgress(1);
      await task.checkpoint();
    }
  }

  await journal.run(filePaths, async () => {
    await forEachItem(moves, move => files.move(move.fromPath, move.toPath));
    await records.transaction(async tables => {
      await removeAllRecords(tables);
      await forEachItem(devices, device => tables.devices.save(device));
      await forEachItem(waters, water => tables.waters.save(water));
      await forEachItem(spots, spot => tables.spots.save(spot));
      await forEachItem(routes, route => tables.routes.save(route));
      await forEachItem(scans, scan => tables.scans.save(scan));
    });
  });
}

/** Never overwrites a scan: an identical file is reused, and a different one keeps its path. */
async function planScanFiles(
  files: FileAdapter,
  backupPath: string,
  {scanFiles}: ExtractedBackup,
): Promise<{filePath: string; moves: FileMove[]}> {
  const frameFile = scanFiles.get(backupPath);
  const indexFile = scanFiles.get(getIndexPath(backupPath));
  const isPathInUse = (await files.getSize(backupPath)) !== null;
  if (
    isPathInUse &&
    (!frameFile || frameFile.sha256 === (await files.computeSha256(backupPath)))
  ) {
    return {filePath: backupPath, moves: []};
  }

  const filePath = isPathInUse ? getScanFilePath(createUuid()) : backupPath;
  const moves = [
    {file: frameFile, toPath: filePath},
    {file: indexFile, toPath: getIndexPath(filePath)},
  ].flatMap(({file, toPath}) =>
    file ? [{fromPath: file.stagedPath, toPath}] : [],
  );
  return {filePath, moves};
}
