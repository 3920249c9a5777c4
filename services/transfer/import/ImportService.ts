import type {PickedDocument} from '../../../adapters/documents';
import type {Task} from '../../common/Task';
import type {CoreServices} from '../../core';
import type {Workspace} from '../Workspace';
import {
  commitImport,
  type ImportOptions,
  type ImportResult,
} from './commitImport';
import {fitName, getBaseName} from './fitText';
import {assertImportSize, parseFile} from './parseFile';
import {planImport, type ImportPlan} from './planImport';
import type {WaterTarget} from './saveRecords';
import {getStartPosition} from './trackColumns';

export interface ImportPreview extends ImportPlan {
  suggestedWater: WaterTarget;
  suggestedWaterName: string;
}

/** Imports a file in two steps: a preview that changes nothing, then one transaction. */
export class ImportService {
  constructor(
    private readonly dependencies: CoreServices & {workspace: Workspace},
  ) {}

  /** Rejects with a `TransferError` when the file is refused. */
  async createPreview(
    document: PickedDocument,
    task: Task,
  ): Promise<ImportPreview> {
    const {adapters, records, workspace} = this.dependencies;
    assertImportSize(document.sizeBytes);
    const file = await workspace.run(async () =>
      parseFile(adapters.files, await workspace.stageDocument(document), task),
    );
    const plan = await planImport(records, file, document.name, task);
    const suggestedWaterName = fitName(getBaseName(document.name));
    return {
      ...plan,
      suggestedWaterName,
      suggestedWater: await this.suggestWater(plan, suggestedWaterName),
    };
  }

  commit(
    plan: ImportPlan,
    options: ImportOptions,
    task: Task,
  ): Promise<ImportResult> {
    const {adapters, journal, records, workspace} = this.dependencies;
    return workspace.run(() =>
      commitImport(
        {files: adapters.files, records, journal},
        plan,
        options,
        task,
      ),
    );
  }

  /** Soundings need a water to show on a depth map; a collection of spots may span many. */
  private async suggestWater(
    plan: ImportPlan,
    name: string,
  ): Promise<WaterTarget> {
    if (plan.tracks.length === 0) {
      return {type: 'nearest'};
    }
    const position = getStartPosition(plan.tracks[0].soundings);
    const [waterId] =
      await this.dependencies.records.waters.findNearbyIds(position);
    return waterId ? {type: 'existing', waterId} : {type: 'new', name};
  }
}
