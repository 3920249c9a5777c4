// Two like crests may be two humps. They are one bar only when a third continues their line.
import {min, range} from 'd3-array';

import {type Point, RADIANS_PER_DEGREE} from '../../../models/geometry';
import {clamp, interpolate} from '../../../models/math';
import {getSeparationM} from '../filters/Sample';
import type {Circle} from '../surface/findLand';
import type {Vertex} from '../surface/mergeCells';
import type {Crest} from './Crest';
import {interpolatePoint} from './findPeaks';
import {
  getLateralM,
  getLinkLengthM,
  getPassAlignment,
  type Link,
} from './linkCrests';
import type {Flank} from './listFlanks';

/** The most that a bar turns at one pass. */
const MAX_TURN = 32 * RADIANS_PER_DEGREE;
/** Of two links that leave a crest on the same side, one must be straighter by this much to be chosen. */
const MIN_TURN_ADVANTAGE = 6 * RADIANS_PER_DEGREE;
/** With longer steps, triangles would cut through a shoulder. A steep side needs the shortest. */
const MIN_BREAKLINE_STEP_M = 2;
const MAX_BREAKLINE_STEP_M = 3;
const UNCERTAIN_RADIUS_M = 5;
const UNCERTAIN_STEP_M = 3;
/** Beside a pass, this much stays measured. */
const SOUNDED_MARGIN_M = 1;

export interface Bars {
  /** Along the top, the shoulders, the sides and the feet of each bar, between the passes. */
  breaklineVertices: Vertex[];
  /** Where a bar may or may not run. */
  uncertainAreas: Circle[];
}

/** The crests that each crest is linked to, by its key. */
type Graph = Map<string, Crest[]>;

/** How a link's line goes on behind one of its ends. Angles are in radians, positive to the left on arrival. */
interface Continuation {
  turn: number;
  /** The part of `turn` that falls to the link, were the bar an arc. */
  tangentAngle: number;
}

function listLinkedCrests(graph: Graph, crest: Crest): Crest[] {
  return graph.get(crest.key) ?? [];
}

function createGraph(links: Link[]): Graph {
  const graph: Graph = new Map();
  for (const {from, to} of links) {
    graph.set(from.key, [...listLinkedCrests(graph, from), to]);
    graph.set(to.key, [...listLinkedCrests(graph, to), from]);
  }
  return graph;
}

function reverseLink({from, to}: Link): Link {
  return {from: to, to: from};
}

function getTurn(a: Point, b: Point, c: Point): number {
  const inX = b.x - a.x;
  const inY = b.y - a.y;
  const outX = c.x - b.x;
  const outY = c.y - b.y;
  return Math.atan2(inX * outY - inY * outX, inX * outX + inY * outY);
}

/** The straightest one behind `link.to`. */
function findContinuation(graph: Graph, link: Link): Continuation | undefined {
  const {from, to} = link;
  const lengthM = getLinkLengthM(link);
  let best: Continuation | undefined;
  for (const next of listLinkedCrests(graph, to)) {
    const turn = getTurn(from, to, next);
    if (Math.abs(turn) <= Math.abs(best?.turn ?? MAX_TURN)) {
      const share = lengthM / (lengthM + getSeparationM(to, next));
      best = {turn, tangentAngle: turn * share};
    }
  }
  return best;
}

/** The smaller turn at the link's two ends; infinite when nothing continues it. */
function getLeastTurn(graph: Graph, link: Link): number {
  const ahead = findContinuation(graph, link)?.turn ?? Infinity;
  const behind = findContinuation(graph, reverseLink(link))?.turn ?? Infinity;
  return Math.min(Math.abs(ahead), Math.abs(behind));
}

/** Those on the same side of the crest's pass as `point`. */
function listLinkedCrestsTowards(
  graph: Graph,
  crest: Crest,
  point: Point,
): Crest[] {
  return listLinkedCrests(graph, crest).filter(
    other => getLateralM(crest, other) * getLateralM(crest, point) > 0,
  );
}

/** The other links that leave `from` towards the same pass. */
function listRivals(graph: Graph, {from, to}: Link): Link[] {
  return listLinkedCrestsTowards(graph, from, to)
    .filter(other => other.key !== to.key)
    .map(other => ({from, to: other}));
}

/** Joins like points of the two profiles by curves whose tangents follow the neighbouring links. */
function listBreaklineVertices(graph: Graph, link: Link): Vertex[] {
  const {from, to} = link;
  const ahead = findContinuation(graph, link)?.tangentAngle;
  const behind = findContinuation(graph, reverseLink(link))?.tangentAngle;
  // The angles by which the bar lies to the left of the link, at its ends.
  const fromAngle = behind ?? -(ahead ?? 0);
  const toAngle = ahead === undefined ? fromAngle : -ahead;
  const toProfile =
    getPassAlignment(link) > 0 ? to.profile : [...to.profile].reverse();
  const stepM = clamp(
    Math.min(from.upperSideM, to.upperSideM),
    MIN_BREAKLINE_STEP_M,
    MAX_BREAKLINE_STEP_M,
  );
  const stepCount = Math.ceil(getLinkLengthM(link) / stepM);
  return range(1, stepCount).flatMap(step => {
    const fraction = step / stepCount;
    const bulge =
      fraction * (1 - fraction) * interpolate(fromAngle, toAngle, fraction);
    return from.profile.map((start, index) => {
      const {x, y, depthM, value} = interpolatePoint(
        start,
        toProfile[index],
        fraction,
      );
      return {
        x: x - bulge * (to.y - from.y),
        y: y + bulge * (to.x - from.x),
        value,
        depthM,
        isDetail: false,
        isSparse: true,
      };
    });
  });
}

/** Covers a line but for its ends. */
function listCirclesAlong(from: Point, to: Point, radiusM: number): Circle[] {
  const stepCount = Math.ceil(getSeparationM(from, to) / UNCERTAIN_STEP_M);
  return range(1, stepCount).map(step => ({
    x: interpolate(from.x, to.x, step / stepCount),
    y: interpolate(from.y, to.y, step / stepCount),
    radiusM,
  }));
}

/** Decides each of `links` and `flanks`. `context` holds the links within two steps of them. */
export function traceBars(
  links: Link[],
  flanks: Flank[],
  context: Link[],
): Bars {
  const graph = createGraph(context);
  const bars: Bars = {breaklineVertices: [], uncertainAreas: []};
  for (const link of links) {
    const turn = getLeastTurn(graph, link);
    const rivalTurn =
      min(
        [link, reverseLink(link)].flatMap(end => listRivals(graph, end)),
        rival => getLeastTurn(graph, rival),
      ) ?? Infinity;
    if (turn + MIN_TURN_ADVANTAGE < rivalTurn) {
      bars.breaklineVertices.push(...listBreaklineVertices(graph, link));
    } else if (turn <= rivalTurn + MIN_TURN_ADVANTAGE) {
      bars.uncertainAreas.push(
        ...listCirclesAlong(link.from, link.to, UNCERTAIN_RADIUS_M),
      );
    }
  }
  for (const {crest, from, to, spacingM} of flanks) {
    if (listLinkedCrestsTowards(graph, crest, from).length === 0) {
      bars.uncertainAreas.push(
        ...listCirclesAlong(
          from,
          to,
          Math.min(UNCERTAIN_RADIUS_M, spacingM / 2 - SOUNDED_MARGIN_M),
        ),
      );
    }
  }
  return bars;
}
