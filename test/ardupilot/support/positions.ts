import {LANDMARKS} from '../../../dev/simulators/lake/lake';
import {createProjection} from '../../../models/geometry';

/** The boat starts here, heading north. */
export const LAUNCH_POSITION = LANDMARKS.launch;

const PROJECTION = createProjection(LAUNCH_POSITION);

/** Measured from the launch position. */
export function createPosition(northM, eastM = 0) {
  return PROJECTION.unproject({x: eastM, y: northM});
}

export function getNorthM(position) {
  return PROJECTION.project(position).y;
}
