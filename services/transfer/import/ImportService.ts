import {v4 as createUuid} from 'uuid';

import type {PickedDocument} from '../../../adapters/documents';
import {containsPosition, type MapAreaKind} from '../../../models/mapArea';
import {toPosition} from '../../../models/position';
import type {Task} from '../../common/Task';
import type {BackupDependencies} from '../backup/BackupDependencies';
import {TransferError} from '../TransferError';
import {findSameWater} from '../sharing/findSameWater';
import {IMPORT_DIRECTORY} from '../Workspace';
import {guessInnerKind} from './areaKinds';
import {
  commitImport,
  type ImportOptions,
  type ImportResult,
} from './commitImport';
import {fitName, getBaseName} from './fitText';
import {findSizeRefusal} from './formats';
import {groupByWater} from './groupByWater';
import type {FileContents} from './parsedFile';
import {parseFiles, type RefusedFile} from './parseFile';
import {isOnWater} from './planAreas';
import {planImport, type ImportPlan} from './planImport';
import type {WaterTarget} from './saveRecords';
import {openSourceFile, type SourceFile} from './sourceFile';

export interface ImportPreview extends ImportPlan {
  /** How many were read; `fileName` is the first one's. */
  fileCount: number;
  refusedFiles: RefusedFile[];
  /** Holds the copies from which `commit` reads the echoes. */
  sourceDirectory: string;
  suggestedWater: WaterTarget;
  suggestedWaterName: string;
  suggestedAreaKind: MapAreaKind;
}

/** Imports a file in two steps: a preview that changes nothing, then one transaction. */
export class ImportService {
  constructor(private readonly dependencies: BackupDependencies) {}

  /** Rejects with a `TransferError` when every file is refused. Pass the result to `commit` or `discard`. */
  async createPreview(
    documents: PickedDocument[],
    task: Task,
  ): Promise<ImportPreview> {
    const {adapters, workspace} = this.dependencies;
    const sourceDirectory = `${IMPORT_DIRECTORY}/${createUuid()}`;
    return workspace.run(async () => {
      try {
        const files: SourceFile[] = [];
        const oversizedFiles: RefusedFile[] = [];
        for (const [index, document] of documents.entries()) {
          const refusal = findSizeRefusal(document);
          if (refusal) {
            oversizedFiles.push({name: document.name, refusal});
            continue;
          }
          const path = `${sourceDirectory}/${index}`;
          await document.copyTo(path);
          await task.checkpoint();
          files.push(await openSourceFile(adapters.files, path, document.name));
        }
        if (files.length === 0) {
          throw new TransferError(oversizedFiles[0].refusal);
        }
        const preview = await this.readFiles(files, task);
        preview.refusedFiles.push(...oversizedFiles);
        return {...preview, sourceDirectory};
      } catch (error) {
        await workspace.removeDirectory(sourceDirectory);
        throw error;
      }
    });
  }

  /** After a failure or a cancel, it can be called again with the same preview. */
  commit(
    preview: ImportPreview,
    options: ImportOptions,
    task: Task,
  ): Promise<ImportResult> {
    const {adapters, journal, records, scanLibrary, workspace} =
      this.dependencies;
    return workspace.run(async () => {
      const result = await commitImport(
        {files: adapters.files, records, journal, scanLibrary},
        preview,
        options,
        task,
      );
      await workspace.removeDirectory(preview.sourceDirectory);
      return result;
    });
  }

  discard({sourceDirectory}: ImportPreview): Promise<void> {
    const {workspace} = this.dependencies;
    return workspace.run(() => workspace.removeDirectory(sourceDirectory));
  }

  private async readFiles(
    files: SourceFile[],
    task: Task,
  ): Promise<Omit<ImportPreview, 'sourceDirectory'>> {
    const {adapters, records} = this.dependencies;
    const [{name}] = files;
    const contents = await parseFiles(files, task);
    const plan = await planImport(
      {files: adapters.files, records},
      contents,
      name,
      task,
    );
    const outermost = plan.areas.find(
      ({kind}) => kind === null || kind === 'shoreline',
    );
    const suggestedWaterName =
      contents.waterName || outermost?.name || fitName(getBaseName(name));
    return {
      ...plan,
      fileCount: files.length,
      refusedFiles: contents.refusedFiles,
      suggestedWaterName,
      suggestedAreaKind: await this.suggestAreaKind(plan),
      suggestedWater: await (contents.waterName === undefined
        ? this.suggestWater(plan, suggestedWaterName, task)
        : this.suggestSameWater(contents, suggestedWaterName, task)),
    };
  }

  private async suggestSameWater(
    contents: FileContents,
    name: string,
    task: Task,
  ): Promise<WaterTarget> {
    const {records} = this.dependencies;
    const waterId = await findSameWater(records, contents, task);
    return waterId ? {type: 'existing', waterId} : {type: 'new', name};
  }

  /** All areas go to one water; spots and scans may span many. */
  private async suggestWater(
    {areas, tracks}: ImportPlan,
    name: string,
    task: Task,
  ): Promise<WaterTarget> {
    const groups = await groupByWater(this.dependencies.records, tracks, task);
    const {mapAreas, waters} = this.dependencies.records;
    const position = groups.at(0)?.position ?? areas.at(0)?.corners[0];
    if (!position || (groups.length > 1 && areas.length === 0)) {
      return {type: 'nearest'};
    }
    // The corner of a large lake can be far from where its water was named.
    const surroundedWaters = (await waters.list()).filter(water => {
      const waterPosition = toPosition(water);
      return (
        waterPosition &&
        areas.some(({corners}) =>
          containsPosition({kind: 'shoreline', corners}, waterPosition),
        )
      );
    });
    const [waterId] = [
      ...(await mapAreas.findEnclosingWaterIds(position)),
      ...surroundedWaters.map(water => water.id),
      ...(await waters.findNearbyIds(position)),
    ];
    return waterId ? {type: 'existing', waterId} : {type: 'new', name};
  }

  /** A polygon on a water that has its shoreline is not another one. */
  private async suggestAreaKind({areas}: ImportPlan): Promise<MapAreaKind> {
    const area = areas.find(({kind}) => kind === null);
    if (!area) {
      return 'shoreline';
    }
    const shorelines = (await this.dependencies.records.mapAreas.list()).filter(
      ({kind}) => kind === 'shoreline',
    );
    return shorelines.some(({corners}) => isOnWater(area.corners, corners))
      ? guessInnerKind(area.name)
      : 'shoreline';
  }
}
