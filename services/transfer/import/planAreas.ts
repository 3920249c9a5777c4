import {reduceOutline} from '../../../models/editOutline';
import {
  type AreaOutline,
  containsPosition,
  getEnclosedAreaM2,
  isClosedKind,
  type MapAreaKind,
} from '../../../models/mapArea';
import {
  findOutlineProblem,
  MAX_AREA_CORNER_COUNT,
  type OutlineProblem,
  removeRepeatedCorners,
} from '../../../models/outlineProblem';
import type {Position} from '../../../models/position';
import type {Task} from '../../common/Task';
import {guessInnerKind} from './areaKinds';
import {collapseWhitespace, fitName} from './fitText';
import type {ParsedArea, ParsedRecord} from './parsedFile';
import type {SkipLog} from './SkipLog';

const MIN_TOLERANCE_M = 0.1;
/** A larger outline is another version of the same shoreline. */
const MAX_INNER_AREA_RATIO = 0.7;

export interface PlannedArea extends ParsedRecord {
  /** Null for an outermost polygon that the file does not explain; the user chooses. */
  kind: MapAreaKind | null;
  corners: Position[];
  holes: Position[][];
}

export type ImportedArea = AreaOutline & ParsedRecord;

interface Context {
  /** Whether an area with these corners is stored already, or came earlier in the file. */
  isDuplicate(corners: Position[]): boolean;
  skipLog: SkipLog;
  onSimplified(name: string): void;
  task: Task;
}

function createIsland(corners: Position[]): ImportedArea {
  return {name: '', kind: 'island', corners};
}

function getProblemLabel(name: string, problem: OutlineProblem): string {
  if (problem.reason !== 'selfCrossing') {
    return name;
  }
  const {lat, lon} = problem.position;
  return `${name} (${lat.toFixed(5)}, ${lon.toFixed(5)})`.trim();
}

/** Null after noting why the outline cannot be used. */
async function prepareOutline(
  name: string,
  {kind, corners: rawCorners}: AreaOutline,
  {skipLog, onSimplified, task}: Context,
): Promise<Position[] | null> {
  await task.checkpoint();
  let corners = removeRepeatedCorners(rawCorners, isClosedKind(kind));
  if (corners.length > MAX_AREA_CORNER_COUNT) {
    const steps = reduceOutline({kind, corners}, MIN_TOLERANCE_M);
    let step = steps.next();
    for (; !step.done; step = steps.next()) {
      await task.checkpoint();
    }
    corners = step.value;
    onSimplified(name);
  }
  const problem = findOutlineProblem({kind, corners});
  if (problem) {
    skipLog.add(
      problem.reason === 'selfCrossing' ? 'areaSelfCrossing' : 'areaTooSmall',
      getProblemLabel(name, problem),
    );
  }
  return problem ? null : corners;
}

async function prepareHoles(
  name: string,
  holes: Position[][],
  context: Context,
): Promise<Position[][]> {
  const newHoles: Position[][] = [];
  for (const hole of holes) {
    const corners = await prepareOutline(name, createIsland(hole), context);
    if (corners && !context.isDuplicate(corners)) {
      newHoles.push(corners);
    }
  }
  return newHoles;
}

/** Whether an outline is much smaller than a water and reaches onto it; a no-go area may also cover some bank. */
export function isOnWater(
  corners: Position[],
  waterCorners: Position[],
): boolean {
  const water = {kind: 'shoreline', corners: waterCorners} as const;
  const step = Math.ceil(corners.length / 8);
  return (
    getEnclosedAreaM2(corners) <
      MAX_INNER_AREA_RATIO * getEnclosedAreaM2(waterCorners) &&
    corners.some(
      (corner, index) => index % step === 0 && containsPosition(water, corner),
    )
  );
}

/** Validates the areas of a file, and tells those on a water from those that may be one. */
export async function planAreas(
  parsedAreas: ParsedArea[],
  context: Context,
): Promise<PlannedArea[]> {
  const waters = parsedAreas.filter(
    ({kind}) => kind === null || kind === 'shoreline',
  );
  const areas: PlannedArea[] = [];
  for (const parsed of parsedAreas) {
    const name = fitName(collapseWhitespace(parsed.name));
    const corners = await prepareOutline(
      name,
      {kind: parsed.kind ?? 'shoreline', corners: parsed.corners},
      context,
    );
    if (!corners) {
      continue;
    }
    let {kind} = parsed;
    for (const water of waters) {
      await context.task.checkpoint();
      kind ??= isOnWater(corners, water.corners) ? guessInnerKind(name) : null;
    }
    const holes =
      kind === null || kind === 'shoreline'
        ? await prepareHoles(name, parsed.holes, context)
        : [];
    if (context.isDuplicate(corners)) {
      context.skipLog.add('duplicateArea', name);
      areas.push(...holes.map(hole => ({...createIsland(hole), holes: []})));
    } else {
      areas.push({id: parsed.id, name, kind, corners, holes});
    }
  }
  return areas;
}

/** The areas that would be saved. A shoreline's holes are islands; any other kind is forbidden whole. */
export function resolveAreas(
  areas: PlannedArea[],
  unknownKind: MapAreaKind,
): ImportedArea[] {
  return areas.flatMap(({kind: knownKind, holes, ...area}) => {
    const kind = knownKind ?? unknownKind;
    const islands = kind === 'shoreline' ? holes.map(createIsland) : [];
    return [{...area, kind}, ...islands];
  });
}
