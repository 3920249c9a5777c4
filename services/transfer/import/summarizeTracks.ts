import {max, min, sum} from 'd3-array';

import {getSurfaceDepthM} from '../../../models/scan';
import type {DepthUnit} from '../../../models/settings';
import {getDepthScale} from './getDepthScale';
import type {ParsedTrack} from './parsedFile';

export interface TrackSummary {
  /** Rows with their own fix. */
  soundingCount: number;
  interpolatedCount: number;
  minDepthM: number | null;
  maxDepthM: number | null;
}

/** Depths are below the surface, as the stored scans will show them. */
export function summarizeTracks(
  tracks: ParsedTrack[],
  depthUnit: DepthUnit,
): TrackSummary {
  const getDepthM = (track: ParsedTrack, depth: number | null): number | null =>
    getSurfaceDepthM(
      depth && depth * getDepthScale(track, depthUnit),
      track.transducerOffsetM,
    );
  return {
    ...countSoundings(tracks),
    minDepthM: roundReading(
      min(tracks, track => getDepthM(track, track.minDepthM)),
    ),
    maxDepthM: roundReading(
      max(tracks, track => getDepthM(track, track.maxDepthM)),
    ),
  };
}

export function countSoundings(
  tracks: ParsedTrack[],
): Pick<TrackSummary, 'soundingCount' | 'interpolatedCount'> {
  const interpolatedCount = sum(tracks, track => track.interpolatedCount);
  return {
    soundingCount:
      sum(tracks, track => track.soundingCount) - interpolatedCount,
    interpolatedCount,
  };
}

/** Readings are stored as 32-bit floats, which print 0.52 as 0.5199999809. */
export function roundReading(value: number | undefined): number | null {
  return value === undefined ? null : Number(value.toFixed(3));
}
