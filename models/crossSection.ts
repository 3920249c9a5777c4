import type {MapDepth} from './depthMap';
import {createProjection, getDistanceM, getLineFraction} from './geometry';
import {clamp, interpolate} from './math';
import type {Position} from './position';
import type {DepthSample} from './profile';

/** Half of the depth map's node spacing. */
const SAMPLE_SPACING_M = 1.5;
const MIN_STEP_COUNT = 20;
/** About one for every 2 dp of a phone's chart. */
const MAX_STEP_COUNT = 140;

export interface Segment {
  start: Position;
  end: Position;
}

/** Each value is null where the map does not know it. */
export interface BottomReader {
  getDepth(position: Position): MapDepth | null;
  getHardness(position: Position): number | null;
  getWeedHeightM(position: Position): number | null;
}

/** `x` is in metres from the segment's start. */
export interface SectionSample extends DepthSample {
  hardness: number | null;
  /** 0 on clean ground; null where no echo says. */
  weedHeightM: number | null;
}

/** A part of a cross-section that is not fully known. */
export interface SectionGap {
  kind: 'unsurveyed' | 'estimated' | 'noEchoes';
  fromM: number;
  toM: number;
}

export function getSegmentPosition(
  {start, end}: Segment,
  fraction: number,
): Position {
  return {
    lat: interpolate(start.lat, end.lat, fraction),
    lon: interpolate(start.lon, end.lon, fraction),
  };
}

/** Of the segment's point that is nearest to `position`. */
export function findSegmentFraction(
  {start, end}: Segment,
  position: Position,
): number {
  const {project} = createProjection(start);
  return clamp(
    getLineFraction(project(position), project(start), project(end)),
    0,
    1,
  );
}

function sampleBottom(
  reader: BottomReader,
  position: Position,
  x: number,
): SectionSample {
  const depth = reader.getDepth(position);
  return {
    x,
    depthM: depth && depth.depthM,
    isEstimated: depth?.isMeasured === false,
    hardness: depth && reader.getHardness(position),
    weedHeightM: depth && reader.getWeedHeightM(position),
  };
}

/** Evenly spaced, with a sample on each end. */
export function sampleCrossSection(
  reader: BottomReader,
  segment: Segment,
): SectionSample[] {
  const lengthM = getDistanceM(segment.start, segment.end);
  const stepCount = clamp(
    Math.ceil(lengthM / SAMPLE_SPACING_M),
    MIN_STEP_COUNT,
    MAX_STEP_COUNT,
  );
  return Array.from({length: stepCount + 1}, (_, index) => {
    const fraction = index / stepCount;
    return sampleBottom(
      reader,
      getSegmentPosition(segment, fraction),
      fraction * lengthM,
    );
  });
}

/** Joins consecutive samples of one kind, and skips those whose kind is null. Ranges meet half way between two samples. */
export function groupSamples<Kind>(
  samples: SectionSample[],
  getKind: (sample: SectionSample) => Kind | null,
): {kind: Kind; fromM: number; toM: number}[] {
  const ranges = [];
  let previousKind: Kind | null = null;
  let fromM = 0;
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index];
    const kind = getKind(sample);
    const toM = (sample.x + (samples[index + 1] ?? sample).x) / 2;
    if (kind !== null && kind === previousKind) {
      ranges[ranges.length - 1].toM = toM;
    } else if (kind !== null) {
      ranges.push({kind, fromM, toM});
    }
    previousKind = kind;
    fromM = toM;
  }
  return ranges;
}

/** Echoes count as missing only once all scans have been searched for weed. */
export function listSectionGaps(
  samples: SectionSample[],
  isWeedMapped: boolean,
): SectionGap[] {
  return groupSamples(samples, ({depthM, isEstimated, weedHeightM}) => {
    if (depthM === null) {
      return 'unsurveyed';
    }
    if (isEstimated) {
      return 'estimated';
    }
    return isWeedMapped && weedHeightM === null ? 'noEchoes' : null;
  });
}
