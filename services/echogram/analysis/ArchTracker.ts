import type {Arch} from '../../../models/ping';
import type {Target} from './findTargets';
import {fitArch, type TracePoint} from './fitArch';

/** A target continues a trace when it is this near to the depth that the trace's slope predicts. */
const GATE_M = 0.12;
const SLOPE_POINT_COUNT = 6;
const MAX_MISS_COUNT = 2;
/** Noise and interference seldom repeat at one depth for as many pings. */
const MIN_POINT_COUNT = 5;
const MIN_HIT_SHARE = 0.7;
/** A faint trace needs more pings than a strong one. */
const MIN_STRENGTH_SUM = 2.8;
/** A longer trace is a layer, such as a thermocline. */
const MAX_POINT_COUNT = 256;
const MEDIUM_STRENGTH = 0.7;
const LARGE_STRENGTH = 0.95;

interface Trace {
  points: TracePoint[];
  /** In metres per ping. */
  slope: number;
  maxStrength: number;
  strengthSum: number;
  isLayer: boolean;
}

function extendTrace(trace: Trace, target: Target, pingIndex: number): void {
  const {points} = trace;
  const earlier = points[Math.max(0, points.length - SLOPE_POINT_COUNT)];
  // The added pings damp the slope of a short trace, which is mostly noise.
  trace.slope =
    (target.depthM - earlier.depthM) / (pingIndex - earlier.pingIndex + 1);
  trace.maxStrength = Math.max(trace.maxStrength, target.strength);
  trace.strengthSum += target.strength;
  if (points.push({pingIndex, depthM: target.depthM}) > MAX_POINT_COUNT) {
    points.shift();
    trace.isLayer = true;
  }
}

/** Follows targets from ping to ping. The range to a fish falls and rises again as it crosses the beam. */
export class ArchTracker {
  /** The oldest first, so that it has the first choice of targets. */
  private traces: Trace[] = [];
  private pingIndex = 0;

  /** Returns the arches that have ended. */
  push(targets: readonly Target[]): Arch[] {
    const pingIndex = ++this.pingIndex;
    const unmatched = [...targets];
    const arches: Arch[] = [];
    this.traces = this.traces.filter(trace => {
      const last = trace.points[trace.points.length - 1];
      const age = pingIndex - last.pingIndex;
      const index = findNearestIndex(
        unmatched,
        last.depthM + trace.slope * age,
      );
      if (index !== -1) {
        extendTrace(trace, unmatched.splice(index, 1)[0], pingIndex);
      } else if (age > Math.min(MAX_MISS_COUNT, trace.points.length - 1)) {
        const arch = toArch(trace, pingIndex);
        if (arch) {
          arches.push(arch);
        }
        return false;
      }
      return true;
    });
    for (const {depthM, strength} of unmatched) {
      const points = [{pingIndex, depthM}];
      this.traces.push({
        points,
        slope: 0,
        maxStrength: strength,
        strengthSum: strength,
        isLayer: false,
      });
    }
    return arches;
  }
}

/** -1 when no target is within `GATE_M` of `depthM`. */
function findNearestIndex(targets: readonly Target[], depthM: number): number {
  let nearestIndex = -1;
  let nearestM = GATE_M;
  for (let index = 0; index < targets.length; index++) {
    const distanceM = Math.abs(targets[index].depthM - depthM);
    if (distanceM < nearestM) {
      nearestIndex = index;
      nearestM = distanceM;
    }
  }
  return nearestIndex;
}

function getSize(strength: number): Arch['size'] {
  if (strength >= LARGE_STRENGTH) {
    return 3;
  }
  return strength >= MEDIUM_STRENGTH ? 2 : 1;
}

function toArch(trace: Trace, pingIndex: number): Arch | null {
  const {points} = trace;
  const pingCount =
    points[points.length - 1].pingIndex - points[0].pingIndex + 1;
  const isCandidate =
    !trace.isLayer &&
    trace.strengthSum >= MIN_STRENGTH_SUM &&
    points.length >= Math.max(MIN_POINT_COUNT, MIN_HIT_SHARE * pingCount);
  const apex = isCandidate ? fitArch(points) : null;
  return (
    apex && {
      depthM: apex.depthM,
      size: getSize(trace.maxStrength),
      delayPingCount: pingIndex - apex.pingIndex,
    }
  );
}
