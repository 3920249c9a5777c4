import {sum} from 'd3-array';

import {logEvent} from '../../../models/log';
import type {Scan} from '../../../models/scan';
import {applyLevel, type ScanLevels} from '../../../models/waterLevel';
import {Task} from '../../common/Task';
import type {CoreServices} from '../../core';
import type {DepthMapServices} from '../../depthMap';
import {getContourPaths} from '../../depthMap/getContourPaths';
import {ScanFileError} from '../../scans/storage/ScanFileError';
import type {SonarServices} from '../../sonar';
import {TextFileWriter} from '../TextFileWriter';
import {TransferError} from '../TransferError';
import type {Workspace} from '../Workspace';
import {loadScope, type ExportScope, type ScopeContents} from './loadScope';
import {writeCatchesCsv} from './writeCatchesCsv';
import {writeContoursGeoJson} from './writeContoursGeoJson';
import {writeGpx} from './writeGpx';
import {CSV_HEADER, writeSoundingsCsv} from './writeSoundingsCsv';

const FILE_TYPES = {
  gpx: {extension: 'gpx', mimeType: 'application/gpx+xml'},
  csv: {extension: 'csv', mimeType: 'text/csv'},
  geojson: {extension: 'geojson', mimeType: 'application/geo+json'},
  catchesCsv: {extension: 'catches.csv', mimeType: 'text/csv'},
};

export type ExportFormat = keyof typeof FILE_TYPES;

export const EXPORT_FORMATS: Record<ExportScope['type'], ExportFormat[]> = {
  all: ['gpx', 'csv', 'catchesCsv'],
  catches: ['catchesCsv'],
  spot: ['gpx'],
  route: ['gpx'],
  scan: ['csv'],
  water: ['gpx', 'csv', 'geojson', 'catchesCsv'],
};

export interface ExportResult {
  /** False when the user closed the share sheet. */
  isShared: boolean;
  /** Scans that were left out because their file is missing or damaged. */
  unreadableScanCount: number;
}

export type ExportDependencies = CoreServices &
  SonarServices &
  DepthMapServices;

/** Writes records in formats that other apps read, and offers them through the share sheet. */
export class ExportService {
  constructor(
    private readonly dependencies: ExportDependencies & {workspace: Workspace},
  ) {}

  loadScope(scope: ExportScope): Promise<ScopeContents> {
    return loadScope(this.dependencies.records, scope, new Task());
  }

  async share(
    scope: ExportScope,
    format: ExportFormat,
    task: Task,
  ): Promise<ExportResult> {
    const {adapters, records, workspace} = this.dependencies;
    const {title, spots, routes, scans, catches} = await loadScope(
      records,
      scope,
      task,
    );
    const file = {title, ...FILE_TYPES[format]};
    let unreadableScanCount = 0;
    const isShared = await workspace.shareFile(file, async path => {
      const writer = new TextFileWriter(adapters.files, path, task);
      if (format === 'gpx') {
        assertHasItems(spots.length + routes.length);
        await writeGpx(writer, spots, routes, id => records.spots.get(id));
      } else if (format === 'csv') {
        unreadableScanCount = await this.writeScans(writer, scans, task);
        assertHasItems(scans.length - unreadableScanCount);
      } else if (format === 'catchesCsv') {
        assertHasItems(catches.length);
        await writeCatchesCsv(writer, catches, records);
      } else {
        await this.writeContours(writer, scope, task);
      }
      await writer.flush();
    });
    return {isShared, unreadableScanCount};
  }

  /** Returns how many scans could not be read. */
  private async writeScans(
    writer: TextFileWriter,
    scans: Scan[],
    task: Task,
  ): Promise<number> {
    const {scanLibrary} = this.dependencies;
    const levels = await this.loadLevels(scans);
    const addProgress = task.trackProgress(sum(scans, scan => scan.frameCount));
    let unreadableScanCount = 0;
    await writer.write(CSV_HEADER);
    for (const [index, scan] of scans.entries()) {
      try {
        const reader = await scanLibrary.open(scan);
        await writeSoundingsCsv(
          writer,
          {scan: applyLevel(scan, levels), scanNumber: index + 1},
          reader,
          addProgress,
        );
      } catch (error) {
        if (!(error instanceof ScanFileError)) {
          throw error;
        }
        logEvent(`Failed to export scan ${scan.id}`, error);
        unreadableScanCount++;
      }
    }
    return unreadableScanCount;
  }

  private async loadLevels(scans: Scan[]): Promise<ScanLevels> {
    const levels = {};
    for (const waterId of new Set(scans.flatMap(scan => scan.waterId ?? []))) {
      Object.assign(
        levels,
        await this.dependencies.depthMaps.loadLevels(waterId),
      );
    }
    return levels;
  }

  private async writeContours(
    writer: TextFileWriter,
    scope: ExportScope,
    task: Task,
  ): Promise<void> {
    const map =
      scope.type === 'water'
        ? await this.dependencies.depthMaps.load(scope.id)
        : null;
    const contours = map ? await getContourPaths(map, task) : [];
    assertHasItems(contours.length);
    await writeContoursGeoJson(writer, contours, task);
  }
}

function assertHasItems(itemCount: number): void {
  if (itemCount === 0) {
    throw new TransferError({reason: 'nothingToExport'});
  }
}
