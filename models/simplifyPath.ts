import {bisector} from 'd3-array';

import {createProjection, getPathLengthM, type Point} from './geometry';
import type {Position} from './position';

const MIN_TOLERANCE_M = 0.01;
const TOLERANCE_PRECISION = 1.02;

export interface SimplifiedPath<Item extends Position = Position> {
  points: Item[];
  /** No original point is farther than this from the simplified path. */
  toleranceM: number;
}

/** The points between two kept ones, and the one of them that is farthest from their line. */
interface Section {
  firstIndex: number;
  lastIndex: number;
  farthestIndex: number;
  deviationM: number;
}

const deviationBisector = bisector((section: Section) => section.deviationM);

/**
 * Douglas–Peucker that splits the worst section first, and stops one point past `maxPointCount`.
 * The recursive form, as in simplify-js, needs quadratic time and overflows the stack on a long zigzag.
 */
export class PathSimplifier<Item extends Position> {
  private readonly points: Point[];
  /** Not yet split, by ascending deviation. */
  private readonly openSections: Section[] = [];
  private readonly splitSections: Section[] = [];

  constructor(
    private readonly path: readonly Item[],
    private readonly maxPointCount: number,
  ) {
    this.points = path.map(createProjection(path[0]).project);
    this.addSection(0, path.length - 1);
  }

  /** Does the costly part of the other methods in advance, and yields so that a caller can share the thread. */
  *prepare(): Generator<void, void> {
    do {
      yield;
    } while (this.splitWorstSection());
  }

  /** A result with over `maxPointCount` points is incomplete, and only shows that `toleranceM` is too small. */
  simplify(toleranceM: number): SimplifiedPath<Item> {
    const indexes = new Set([0, this.path.length - 1]);
    for (let splitIndex = 0; ; splitIndex++) {
      const section =
        this.splitSections.at(splitIndex) ?? this.splitWorstSection();
      if (!section || section.deviationM <= toleranceM) {
        break;
      }
      indexes.add(section.farthestIndex);
    }
    const points = [...indexes]
      .sort((a, b) => a - b)
      .map(index => this.path[index]);
    return {points, toleranceM};
  }

  /** The closest fit with both ends of the path, and at most `maxPointCount` points if that is 2 or more. */
  fitToLimit(): SimplifiedPath<Item> {
    let lowM = MIN_TOLERANCE_M;
    let closest = this.simplify(getPathLengthM(this.path));
    while (closest.toleranceM > lowM * TOLERANCE_PRECISION) {
      const trial = this.simplify(Math.sqrt(lowM * closest.toleranceM));
      if (trial.points.length > this.maxPointCount) {
        lowM = trial.toleranceM;
      } else {
        closest = trial;
      }
    }
    return closest;
  }

  private splitWorstSection(): Section | undefined {
    const isOverLimit =
      this.splitSections.length + 2 > Math.max(2, this.maxPointCount);
    const section = isOverLimit ? undefined : this.openSections.pop();
    if (section) {
      this.splitSections.push(section);
      this.addSection(section.firstIndex, section.farthestIndex);
      this.addSection(section.farthestIndex, section.lastIndex);
    }
    return section;
  }

  /** The distance is computed inline, because a zigzag has each point measured once for each split. */
  private addSection(firstIndex: number, lastIndex: number): void {
    const {points, openSections} = this;
    const {x: startX, y: startY} = points[firstIndex];
    const dx = points[lastIndex].x - startX;
    const dy = points[lastIndex].y - startY;
    const squaredLength = dx * dx + dy * dy || 1;
    let farthestIndex = firstIndex;
    let maxSquaredDistance = 0;
    for (let index = firstIndex + 1; index < lastIndex; index++) {
      const x = points[index].x - startX;
      const y = points[index].y - startY;
      const along = (x * dx + y * dy) / squaredLength;
      const fraction = along < 0 ? 0 : Math.min(along, 1);
      const offsetX = x - fraction * dx;
      const offsetY = y - fraction * dy;
      const squaredDistance = offsetX * offsetX + offsetY * offsetY;
      if (squaredDistance > maxSquaredDistance) {
        farthestIndex = index;
        maxSquaredDistance = squaredDistance;
      }
    }
    const deviationM = Math.sqrt(maxSquaredDistance);
    if (deviationM > MIN_TOLERANCE_M) {
      openSections.splice(deviationBisector.left(openSections, deviationM), 0, {
        firstIndex,
        lastIndex,
        farthestIndex,
        deviationM,
      });
    }
  }
}
