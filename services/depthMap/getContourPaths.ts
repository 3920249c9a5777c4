import {group, sort} from 'd3-array';

import {type Coordinates, type DepthMap, toPoints} from '../../models/depthMap';
import {createProjection} from '../../models/geometry';
import type {Position} from '../../models/position';
import type {Task} from '../common/Task';

export interface ContourPaths {
  depthM: number;
  /** A closed loop repeats its first position. */
  paths: Position[][];
}

// Neighbouring tiles compute the point where a contour crosses their border identically.
function getStartKey(line: Coordinates): string {
  return line.slice(0, 2).join();
}

function getEndKey(line: Coordinates): string {
  return line.slice(-2).join();
}

function joinLines(lines: Coordinates[]): Coordinates[] {
  const endKeys = new Set(lines.map(getEndKey));
  const linesByStart = new Map(lines.map(line => [getStartKey(line), line]));
  const remaining = new Set(lines);
  // Open paths must start at their first segment; what is left after them are loops.
  const startSegments = lines.filter(line => !endKeys.has(getStartKey(line)));
  const paths: Coordinates[] = [];
  for (const first of [...startSegments, ...lines]) {
    if (!remaining.delete(first)) {
      continue;
    }
    const path = [...first];
    let next = linesByStart.get(getEndKey(first));
    while (next && remaining.delete(next)) {
      path.push(...next.slice(2));
      next = linesByStart.get(getEndKey(next));
    }
    paths.push(path);
  }
  return paths;
}

/** The map's contours joined across its tiles, from the shallowest to the deepest. */
export async function getContourPaths(
  map: DepthMap,
  task: Task,
): Promise<ContourPaths[]> {
  const {unproject} = createProjection(map.origin);
  const contoursByLevel = group(
    map.tiles.flatMap(tile => tile.contours),
    contour => contour.level,
  );
  const levels: ContourPaths[] = [];
  for (const [depthM, contours] of sort(contoursByLevel, ([level]) => level)) {
    const paths: Position[][] = [];
    for (const line of joinLines(contours.flatMap(contour => contour.lines))) {
      await task.checkpoint();
      paths.push(toPoints(line).map(unproject));
    }
    levels.push({depthM, paths});
  }
  return levels;
}
