import type {PickedDocument} from '../../../adapters/documents';
import {containsPosition, type MapAreaKind} from '../../../models/mapArea';
import {toPosition} from '../../../models/position';
import type {Task} from '../../common/Task';
import type {CoreServices} from '../../core';
import type {Workspace} from '../Workspace';
import {guessInnerKind} from './areaKinds';
import {
  commitImport,
  type ImportOptions,
  type ImportResult,
} from './commitImport';
import {fitName, getBaseName} from './fitText';
import {groupByWater} from './groupByWater';
import {assertImportSize, parseFile} from './parseFile';
import {isOnWater} from './planAreas';
import {planImport, type ImportPlan} from './planImport';
import type {WaterTarget} from './saveRecords';

export interface ImportPreview extends ImportPlan {
  suggestedWater: WaterTarget;
  suggestedWaterName: string;
  suggestedAreaKind: MapAreaKind;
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
    const plan = await planImport(
      {files: adapters.files, records},
      file,
      document.name,
      task,
    );
    const outermost = plan.areas.find(
      ({kind}) => kind === null || kind === 'shoreline',
    );
    const suggestedWaterName =
      outermost?.name || fitName(getBaseName(document.name));
    return {
      ...plan,
      suggestedWaterName,
      suggestedAreaKind: await this.suggestAreaKind(plan),
      suggestedWater: await this.suggestWater(plan, suggestedWaterName, task),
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
