import type {Point} from '../../../models/geometry';
import type {Vertex} from '../surface/mergeCells';
import {MAX_MEASURED_GAP_M} from '../surface/triangulate';
import type {Crest} from './Crest';

/** Passes 20 m apart that cross a bar at 22°. */
export const MAX_LINK_LENGTH_M = 54;
/** Passes that are closer need no breakline. */
export const MIN_PASS_SPACING_M = 4;
/** The cosine of the largest angle between two neighbouring passes. */
const MIN_PASS_ALIGNMENT = 0.8;
/** As a share of the smaller relief. */
const MAX_DEPTH_DIFFERENCE_RATIO = 0.3;
const MAX_SIZE_RATIO = 2;
/** A pass that crosses a link has a vertex this close to it. */
export const LINK_CLEARANCE_M = 6;

/** Two like crests on neighbouring passes, which may be one bar. */
export interface Link {
  from: Crest;
  to: Crest;
}

/** How far `point` lies to the left of the pass over `crest`. */
export function getLateralM(crest: Crest, {x, y}: Point): number {
  return (y - crest.y) * crest.direction.x - (x - crest.x) * crest.direction.y;
}

export function getPassAlignment({from, to}: Link): number {
  return from.direction.x * to.direction.x + from.direction.y * to.direction.y;
}

export function getLinkLengthM({from, to}: Link): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function areSizesAlike(first: number, second: number): boolean {
  return Math.max(first, second) <= MAX_SIZE_RATIO * Math.min(first, second);
}

export function areCrestsAlike(link: Link): boolean {
  const {from, to} = link;
  const spacingM = Math.abs(getLateralM(from, to));
  return (
    spacingM >= MIN_PASS_SPACING_M &&
    spacingM <= MAX_MEASURED_GAP_M &&
    getLinkLengthM(link) <= MAX_LINK_LENGTH_M &&
    Math.abs(getPassAlignment(link)) >= MIN_PASS_ALIGNMENT &&
    Math.abs(from.depthM - to.depthM) <=
      MAX_DEPTH_DIFFERENCE_RATIO * Math.min(from.reliefM, to.reliefM) &&
    areSizesAlike(from.reliefM, to.reliefM) &&
    areSizesAlike(from.lengthM, to.lengthM)
  );
}

/** Whether another pass runs between the link's two, so that they are no neighbours. */
export function hasPassBetween(link: Link, vertices: Vertex[]): boolean {
  const {from, to} = link;
  const lengthM = getLinkLengthM(link);
  const axisX = (to.x - from.x) / lengthM;
  const axisY = (to.y - from.y) / lengthM;
  const fromSign = Math.sign(getLateralM(from, to));
  const toSign = Math.sign(getLateralM(to, from));
  return vertices.some(
    vertex =>
      Math.abs((vertex.x - from.x) * axisY - (vertex.y - from.y) * axisX) <=
        LINK_CLEARANCE_M &&
      fromSign * getLateralM(from, vertex) >= MIN_PASS_SPACING_M &&
      toSign * getLateralM(to, vertex) >= MIN_PASS_SPACING_M,
  );
}
