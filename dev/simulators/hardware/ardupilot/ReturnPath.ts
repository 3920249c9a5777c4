import {getDistanceM} from '../../../../models/geometry';
import type {Position} from '../../../../models/position';
import type {BoatPhysics} from '../../BoatPhysics';

const POINT_SPACING_M = 2;
const REACHED_RADIUS_M = 1.5;

/** SmartRTL's track. It starts where the boat was last armed, whatever its home position is. */
export class ReturnPath {
  private points: Position[];

  constructor(start: Position) {
    this.points = [start];
  }

  get nextPoint(): Position {
    return this.points.at(-1)!;
  }

  /** Removes the loop that `position` closes. */
  record(position: Position): void {
    const nearIndex = this.points.findIndex(
      point => getDistanceM(point, position) < POINT_SPACING_M,
    );
    if (nearIndex < 0) {
      this.points.push(position);
    } else {
      this.points.length = nearIndex + 1;
    }
  }

  /** Sets the motors for the next step. Returns true once at the start. */
  follow(physics: BoatPhysics): boolean {
    const {points} = this;
    while (
      points.length > 1 &&
      getDistanceM(this.nextPoint, physics.position) < REACHED_RADIUS_M
    ) {
      points.pop();
    }
    return physics.steerTowards(this.nextPoint);
  }
}
