import {least} from 'd3-array';

import type {Point} from '../../../models/geometry';
import {interpolate} from '../../../models/math';
import {getSeparationM} from '../filters/Sample';
import type {Vertex} from '../surface/mergeCells';

/** A peak's sides depend on no vertex farther from it than this, along either axis. */
export const PEAK_REACH_M = 30;
/** The bottom falls at least this much along a side. */
const MIN_RELIEF_M = 0.5;
/** Vertices this close are on the same pass. */
const TRACK_RADIUS_M = 7;
/** Across a track, vertices vary by at most this share of their variance along it. */
const MAX_LATERAL_VARIANCE_RATIO = 0.2;
const TRACK_HALF_WIDTH_M = 3;
/** The largest squares leave up to this distance between the vertices of a track. */
const MAX_STEP_M = 12;
/** A vertex at most this much deeper than the shallowest one is on the top. */
const TOP_TOLERANCE_M = 0.1;
/** A side ends where it is flatter than this. */
const MIN_SIDE_SLOPE = 0.08;

export type ProfilePoint = Pick<Vertex, 'x' | 'y' | 'depthM' | 'value'>;

/** The bottom along a pass, from a peak down to where it levels out. */
export interface Side {
  top: Vertex[];
  shoulder: ProfilePoint;
  middle: ProfilePoint;
  foot: ProfilePoint;
}

/** The shallowest vertex of a stretch of a pass. The bottom falls on its side `behind`. */
export interface Peak {
  vertex: Vertex;
  /** The unit direction of the pass, from `behind` to `ahead`. */
  direction: Point;
  behind: Side;
  /** Null where the pass ends at the peak. */
  ahead: Side | null;
}

export function interpolatePoint(
  from: ProfilePoint,
  to: ProfilePoint,
  fraction: number,
): ProfilePoint {
  return {
    x: interpolate(from.x, to.x, fraction),
    y: interpolate(from.y, to.y, fraction),
    depthM: interpolate(from.depthM, to.depthM, fraction),
    value: interpolate(from.value, to.value, fraction),
  };
}

/** Ties are broken by position, so that a level top has one peak. */
function isShallower(a: Vertex, b: Vertex): boolean {
  return (a.depthM - b.depthM || a.x - b.x || a.y - b.y) < 0;
}

/** A quick test that rules out most vertices. It searches outwards from `index`, since neighbours in the list are mostly neighbours on a track. */
function isLocalMinimum(details: Vertex[], index: number): boolean {
  const {x, y, depthM} = details[index];
  const count = details.length;
  for (let step = 1; step < count; step++) {
    const other =
      details[
        (index + (step & 1 ? count - 1 - (step >> 1) : step >> 1)) % count
      ];
    if (other.depthM < depthM) {
      const dx = other.x - x;
      const dy = other.y - y;
      if (dx * dx + dy * dy < TRACK_RADIUS_M * TRACK_RADIUS_M) {
        return false;
      }
    }
  }
  return true;
}

/** The principal axis of the vertices around `peak`; null unless they form a line. */
function findTrackDirection(peak: Vertex, nearby: Vertex[]): Point | null {
  let xx = 0;
  let xy = 0;
  let yy = 0;
  for (let index = 0; index < nearby.length; index++) {
    const vertex = nearby[index];
    const dx = vertex.x - peak.x;
    const dy = vertex.y - peak.y;
    // A large square of the bottom below may average two passes, and so lie on neither.
    if (
      dx * dx + dy * dy < TRACK_RADIUS_M * TRACK_RADIUS_M &&
      (vertex.isDetail || vertex.depthM < peak.depthM + MIN_RELIEF_M)
    ) {
      xx += dx * dx;
      xy += dx * dy;
      yy += dy * dy;
    }
  }
  const spread = Math.hypot(xx - yy, 2 * xy);
  const angle = Math.atan2(2 * xy, xx - yy) / 2;
  return xx + yy - spread < MAX_LATERAL_VARIANCE_RATIO * (xx + yy + spread)
    ? {x: Math.cos(angle), y: Math.sin(angle)}
    : null;
}

/** `peak` and the vertices of its pass, nearest first: along `axis`, and against it. */
function listTracks(peak: Vertex, nearby: Vertex[], axis: Point): Vertex[][] {
  const {x, y} = peak;
  const {x: axisX, y: axisY} = axis;
  const onPass: {vertex: Vertex; alongM: number}[] = [];
  for (let index = 0; index < nearby.length; index++) {
    const vertex = nearby[index];
    const dx = vertex.x - x;
    const dy = vertex.y - y;
    if (Math.abs(dx * axisY - dy * axisX) <= TRACK_HALF_WIDTH_M) {
      onPass.push({vertex, alongM: dx * axisX + dy * axisY});
    }
  }
  return [1, -1].map(sign => [
    peak,
    ...onPass
      .filter(({alongM}) => sign * alongM > 0)
      .sort((a, b) => sign * (a.alongM - b.alongM))
      .map(({vertex}) => vertex),
  ]);
}

/** The top's edge lies between two vertices, where the slope below them would reach the top's depth. */
function findShoulder(side: Vertex[], top: Vertex[]): ProfilePoint {
  const last = top[top.length - 1];
  const [first, second] = side.slice(side.indexOf(last) + 1);
  if (!second || second.depthM <= first.depthM) {
    return last;
  }
  const slope = (second.depthM - first.depthM) / getSeparationM(first, second);
  const runM = (first.depthM - last.depthM) / slope;
  const fraction = Math.max(0, 1 - runM / getSeparationM(last, first));
  const {x, y} = interpolatePoint(last, first, fraction);
  return {x, y, depthM: last.depthM, value: last.value};
}

/** Follows `track` down from its first vertex. Null when it falls too little, or meets a shallower peak first. */
function findSide(track: Vertex[]): Side | null {
  const [peak] = track;
  let footIndex = 0;
  for (let index = 1; index < track.length; index++) {
    const vertex = track[index];
    const foot = track[footIndex];
    const distanceM = getSeparationM(foot, vertex);
    const hasRelief = foot.depthM - peak.depthM >= MIN_RELIEF_M;
    const isFalling = vertex.depthM - foot.depthM >= MIN_SIDE_SLOPE * distanceM;
    if (getSeparationM(track[index - 1], vertex) > MAX_STEP_M) {
      break;
    }
    if (isFalling || !hasRelief) {
      if (vertex.isDetail && isShallower(vertex, peak)) {
        return null;
      }
      footIndex = index;
    } else if (distanceM > TRACK_HALF_WIDTH_M) {
      break;
    }
  }
  const foot = track[footIndex];
  if (foot.depthM - peak.depthM < MIN_RELIEF_M) {
    return null;
  }
  const side = track.slice(0, footIndex + 1);
  const top = side.filter(
    vertex => vertex.depthM <= peak.depthM + TOP_TOLERANCE_M,
  );
  const middleDepthM = (peak.depthM + foot.depthM) / 2;
  const belowIndex = side.findIndex(vertex => vertex.depthM > middleDepthM);
  const above = side[belowIndex - 1];
  const below = side[belowIndex];
  const middle = interpolatePoint(
    above,
    below,
    (middleDepthM - above.depthM) / (below.depthM - above.depthM),
  );
  return {top, shoulder: findShoulder(side, top), middle, foot};
}

type ListNearby = (point: Point, reachM: number) => Vertex[];

function describePeak(vertex: Vertex, listNearby: ListNearby): Peak | null {
  const axis = findTrackDirection(vertex, listNearby(vertex, TRACK_RADIUS_M));
  if (!axis) {
    return null;
  }
  const nearby = listNearby(vertex, PEAK_REACH_M);
  const directions = [axis, {x: -axis.x, y: -axis.y}];
  const tracks = listTracks(vertex, nearby, axis);
  const sides = tracks.map(findSide);
  const aheadIndex = sides[1] ? 0 : 1;
  const behind = sides[1 - aheadIndex];
  const ahead = sides[aheadIndex];
  // An even top has no details, so the search may have started on its shoulder.
  const shallowest = least(
    sides.flatMap(side => side?.top ?? []),
    top => top.depthM,
  );
  if (
    ahead &&
    shallowest &&
    shallowest.depthM < vertex.depthM - TOP_TOLERANCE_M
  ) {
    return describePeak(shallowest, () => nearby);
  }
  const isEnd = tracks[aheadIndex].every(other => {
    const distanceM = getSeparationM(vertex, other);
    return distanceM <= TRACK_HALF_WIDTH_M || distanceM > MAX_STEP_M;
  });
  return behind && (ahead || isEnd)
    ? {vertex, direction: directions[aheadIndex], behind, ahead}
    : null;
}

/** The peaks among `vertices`. `listNearby` gives the vertices around a point, from any tile. */
export function findPeaks(vertices: Vertex[], listNearby: ListNearby): Peak[] {
  const details = vertices.filter(vertex => vertex.isDetail);
  return details
    .filter(
      (vertex, index) => !vertex.isSparse && isLocalMinimum(details, index),
    )
    .flatMap(vertex => describePeak(vertex, listNearby) ?? []);
}
