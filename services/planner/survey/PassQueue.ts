import {least, sort} from 'd3-array';

import {getPointDistanceM, type Point} from '../../../models/geometry';
import type {Position} from '../../../models/position';
import type {SurveyPass} from '../../../models/surveyCoverage';
import type {Task} from '../../common/Task';
import type {FreeSpace} from '../search/FreeSpace';
import type {Stop} from '../WayPlanner';

/** So many of the nearest ends are tried for one that a straight leg reaches. */
const CANDIDATE_COUNT = 6;
/** Such an end wins over the nearest unless it is this many times as far. */
const MAX_DISTANCE_RATIO = 3;

/** A pass in one of its two directions. */
export interface DirectedPass {
  pass: SurveyPass;
  entry: Stop;
  exit: Stop;
}

/** The passes that remain, and the order to drive them in. */
export class PassQueue {
  private remaining: DirectedPass[];

  /** `passes` are in order across the area. */
  constructor(
    passes: readonly SurveyPass[],
    project: (position: Position) => Point,
    private readonly space: FreeSpace,
  ) {
    this.remaining = passes.flatMap(pass => {
      const [from, to] = [pass.from, pass.to].map(position => ({
        position,
        point: project(position),
      }));
      return [
        {pass, entry: from, exit: to},
        {pass, entry: to, exit: from},
      ];
    });
  }

  /** An outermost pass, so that the survey sweeps across the area once. */
  takeFirst(origin: Point): DirectedPass | undefined {
    const outermost = [
      ...this.remaining.slice(0, 2),
      ...this.remaining.slice(-2),
    ];
    return this.take(
      least(outermost, ({entry}) => getPointDistanceM(origin, entry.point)),
    );
  }

  takeNext(origin: Point): DirectedPass | undefined {
    const getGapM = ({entry}: DirectedPass): number =>
      getPointDistanceM(origin, entry.point);
    const nearest = sort(this.remaining, getGapM).slice(0, CANDIDATE_COUNT);
    const inSight = nearest.find(
      candidate =>
        getGapM(candidate) <= MAX_DISTANCE_RATIO * getGapM(nearest[0]) &&
        this.space.isLegClear(origin, candidate.entry.point),
    );
    return this.take(inSight ?? nearest[0]);
  }

  /** Removes and returns the passes that straight legs connect with `first`, which spares a search for each. */
  async takeConnected(first: DirectedPass, task: Task): Promise<SurveyPass[]> {
    const group = [first];
    for (const {entry, exit} of group) {
      for (const origin of [entry.point, exit.point]) {
        await task.checkpoint();
        const nearest = sort(this.remaining, other =>
          getPointDistanceM(origin, other.entry.point),
        );
        for (const other of nearest.slice(0, CANDIDATE_COUNT)) {
          if (
            this.remaining.includes(other) &&
            this.space.isLegClear(origin, other.entry.point)
          ) {
            this.take(other);
            group.push(other);
          }
        }
      }
    }
    return group.map(({pass}) => pass);
  }

  private take(taken: DirectedPass | undefined): DirectedPass | undefined {
    this.remaining = this.remaining.filter(({pass}) => pass !== taken?.pass);
    return taken;
  }
}
