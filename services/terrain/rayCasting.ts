import type {Point} from '../../models/geometry';
import {interpolate} from '../../models/math';
import {sampleDepthM, type TerrainPoint} from './heightField';
import {
  getViewportCentre,
  type TerrainCamera,
  type TerrainView,
  unprojectPoint,
} from './terrainCamera';

const PICK_STEPS_PER_NODE = 4;
/** Starts the ray above a dry bottom, and ends it below the deepest one. */
const PICK_MARGIN_M = 0.01;
/** Limits the cost of a frame, which casts one ray per marker and label. */
const MAX_OCCLUSION_STEP_COUNT = 32;
/** Keeps a point from being hidden by the ground that it lies on. */
const OCCLUSION_TOLERANCE_DP = 1;

/** The nearest bottom that is drawn at `screenPoint`, or null. */
export function pickBottom(
  view: TerrainView,
  screenPoint: Point,
): TerrainPoint | null {
  'worklet';
  const {field} = view;
  const start = unprojectPoint(view, screenPoint, -PICK_MARGIN_M);
  const end = unprojectPoint(
    view,
    screenPoint,
    field.maxDepthM + PICK_MARGIN_M,
  );
  const lengthM = Math.hypot(end.x - start.x, end.y - start.y);
  const stepCount =
    1 + Math.ceil((PICK_STEPS_PER_NODE * lengthM) / field.spacingM);
  let previousClearanceM = NaN;
  for (let step = 0; step <= stepCount; step++) {
    const fraction = step / stepCount;
    const x = interpolate(start.x, end.x, fraction);
    const y = interpolate(start.y, end.y, fraction);
    const clearanceM =
      sampleDepthM(field, x, y) -
      interpolate(start.depthM, end.depthM, fraction);
    if (clearanceM * previousClearanceM <= 0) {
      const hitStep =
        step - clearanceM / (clearanceM - previousClearanceM || 1);
      const depthM = interpolate(start.depthM, end.depthM, hitStep / stepCount);
      return unprojectPoint(view, screenPoint, depthM);
    }
    previousClearanceM = clearanceM;
  }
  return null;
}

/** How far down the vertical through `point` is in view: `point.depthM`, unless nearer ground hides the point. */
export function getVisibleDepthM(
  view: TerrainView,
  point: TerrainPoint,
): number {
  'worklet';
  const {field, sinAzimuth, cosAzimuth, dropPerM} = view;
  // The ray from the point to the camera reaches the surface after this distance.
  const lengthM = (point.depthM * dropPerM) / view.cosTilt;
  const stepCount = Math.min(
    MAX_OCCLUSION_STEP_COUNT,
    Math.ceil(lengthM / field.spacingM),
  );
  const toleranceM = OCCLUSION_TOLERANCE_DP / (view.dpPerM * dropPerM);
  let previousClearanceM = toleranceM;
  let minClearanceM = 0;
  let isHidden = false;
  for (let step = 1; step <= stepCount; step++) {
    // The steps are shortest near the point, where the ray is lowest.
    const fraction = (step * (step + stepCount)) / (2 * stepCount * stepCount);
    const x = point.x - fraction * lengthM * sinAzimuth;
    const y = point.y - fraction * lengthM * cosAzimuth;
    const clearanceM =
      sampleDepthM(field, x, y) - point.depthM * (1 - fraction) + toleranceM;
    // Only a crossing hides: a ray can also pass below a separate patch of the map.
    isHidden = isHidden || clearanceM * previousClearanceM < 0;
    minClearanceM = clearanceM < minClearanceM ? clearanceM : minClearanceM;
    previousClearanceM = clearanceM;
  }
  return isHidden ? point.depthM + minClearanceM : point.depthM;
}

/** The same picture from a camera that orbits the bottom at its centre. The whole water keeps turning about its middle. */
export function anchorCamera(view: TerrainView): TerrainCamera {
  'worklet';
  const {camera} = view;
  return camera.zoom > 0
    ? {...camera, ...pickBottom(view, getViewportCentre(view))}
    : camera;
}
