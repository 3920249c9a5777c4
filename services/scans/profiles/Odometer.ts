import {getDistanceM} from '../../../models/geometry';
import {interpolate} from '../../../models/math';
import type {Position} from '../../../models/position';
import type {Soundings} from '../../../models/soundings';

/** Shorter steps are GPS jitter, which would lengthen the track of a boat at rest. */
const MIN_STEP_M = 2;
/** A longer step is a GPS glitch or a move between two tracks, not distance sounded. */
const MAX_STEP_M = 100;

/** Measures the distance along a scan's track, batch by batch. */
export class Odometer {
  distanceM = 0;
  private anchor: Position | null = null;

  /** The distance at each sounding, rising evenly between the fixes. */
  measure({count, lat, lon}: Soundings): Float64Array {
    const distancesM = new Float64Array(count);
    let anchorIndex = -1;
    for (let index = 0; index < count; index++) {
      if (
        Number.isNaN(lat[index]) ||
        (lat[index] === lat[index - 1] && lon[index] === lon[index - 1])
      ) {
        continue;
      }
      const position = {lat: lat[index], lon: lon[index]};
      const stepM = this.anchor
        ? getDistanceM(this.anchor, position)
        : Infinity;
      if (stepM < MIN_STEP_M) {
        continue;
      }
      const endM = this.distanceM + (stepM <= MAX_STEP_M ? stepM : 0);
      for (let between = anchorIndex + 1; between <= index; between++) {
        const fraction = (between - anchorIndex) / (index - anchorIndex);
        distancesM[between] = interpolate(this.distanceM, endM, fraction);
      }
      this.distanceM = endM;
      this.anchor = position;
      anchorIndex = index;
    }
    return distancesM.fill(this.distanceM, anchorIndex + 1);
  }
}
